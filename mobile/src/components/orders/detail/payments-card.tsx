import type { Order } from "@layerworth/core/orders/order";
import {
  calculateBalance,
  calculateDeposit,
  calculatePaidAmount,
} from "@layerworth/core/orders/payments";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

import { PaymentBadge } from "../payment-badge";
import { usePaymentForm } from "./use-payment-form";

function PaymentRow(props: { date: string; amount: string; onPress: () => void }): ReactElement {
  const { date, amount, onPress } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={t("orders.payments.entry", { amount, date })}
      onPress={onPress}
      style={[styles.payment, { backgroundColor: colours.background }]}
    >
      <Row>
        <Icon icon={CircleCheck} tone="success" size={16} />
        <Row fill wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text>{date}</Text>
          <Text isMono>{amount}</Text>
        </Row>
        <Icon icon={Pencil} tone="neutral" size={14} />
      </Row>
    </Touchable>
  );
}

export function PaymentsCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openPaymentForm = usePaymentForm(order);
  const formatMoney = (amount: number): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);
  const paidAmount = calculatePaidAmount(order);
  const balance = calculateBalance(order);

  return (
    <Card title={t("orders.payments.title")} accessory={<PaymentBadge order={order} />}>
      <ProgressBar fraction={paidAmount / order.snapshot.price} tone="success" />
      <Stack gap="sm">
        {order.depositPct > 0 && (
          <DetailRow
            label={t("orders.form.deposit")}
            note={formatter.formatPercentage(order.depositPct)}
            value={formatMoney(calculateDeposit(order))}
          />
        )}
        <DetailRow label={t("orders.payments.paid")} value={formatMoney(paidAmount)} />
        <DetailRow
          label={t(`orders.payments.${balance < 0 ? "overpaidBy" : "balance"}`)}
          value={formatMoney(Math.abs(balance))}
          tone={balance < 0 ? "warning" : undefined}
          isStrong
        />
        {order.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            date={formatter.formatDate(payment.paymentDate)}
            amount={formatMoney(payment.amount)}
            onPress={() => openPaymentForm(payment.id)}
          />
        ))}
      </Stack>
      {balance > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("orders.payments.record")}
          onPress={() => openPaymentForm()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
