import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { calculateUnpaidBalances } from "@layerworth/core/orders/unpaid-balances";
import { SPACING } from "@layerworth/core/theme/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useAllRecords, useProfile } from "@/store/stores-context";
import { useTheme } from "@/theme/theme";

import { OtherCurrencyNote } from "../month-metric-cards";

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 20;

function UnpaidRow({ order, amount }: { order: Order; amount: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { colours } = useTheme();
  return (
    <Touchable
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
      style={[styles.row, { borderColor: colours.border }]}
    >
      <Row>
        <Stack gap="none" fill>
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {order.clientName}
            </Text>
            <Text isMono>{amount}</Text>
          </Row>
          <Text variant="caption" tone="neutral" numberOfLines={1}>
            {`#${formatOrderNumber(order.number)} · ${t(`shared.status.${order.status}`)} · ${order.title}`}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="neutral" size={18} />
      </Row>
    </Touchable>
  );
}

export function UnpaidCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const orders = useAllRecords("orders");
  const { currency } = useProfile();
  const unpaid = useMemo(() => calculateUnpaidBalances(orders, currency), [orders, currency]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Card title={t("orders.report.unpaid")}>
      {unpaid.entries.length + unpaid.otherCurrencyCount === 0 ? (
        <Text tone="neutral">{t("orders.report.noneOwed")}</Text>
      ) : (
        <>
          <DetailRow
            label={t("orders.report.totalUnpaid")}
            value={formatter.formatMoney(unpaid.total, currency)}
            tone="warning"
            isStrong
          />
          <Stack gap="none" style={{ marginBottom: -SPACING.sm }}>
            {unpaid.entries.slice(0, rowCount).map(({ order, balance }) => (
              <UnpaidRow
                key={order.id}
                order={order}
                amount={formatter.formatMoney(balance, currency)}
              />
            ))}
          </Stack>
        </>
      )}
      {unpaid.entries.length > rowCount && (
        <Button
          variant="secondary"
          label={t("orders.report.showMore")}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
      <OtherCurrencyNote count={unpaid.otherCurrencyCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
});
