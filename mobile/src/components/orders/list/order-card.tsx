import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LockedBadge } from "@/components/billing/locked-notice";
import { Badge } from "@/components/ui/badge";
import { ListCard } from "@/components/ui/list-card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";

import { DeadlineLabel } from "../deadline-label";
import { JobSwatches } from "../job-swatches";
import { PaymentBadge } from "../payment-badge";
import type { OrderFlags } from "../use-order-flags";

interface OrderCardProps {
  order: Order;
  flags: OrderFlags;
  today: string;
}

export function OrderCard({ order, flags, today }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useFormatter();

  return (
    <ListCard
      title={order.title}
      subtitle={`#${formatOrderNumber(order.number)} ${order.clientName}`}
      accessory={
        <Text variant="title" isMono>
          {formatter.formatMoney(order.snapshot.price, order.pricingSettings.currency)}
        </Text>
      }
      footerStart={
        <Row gap="md" style={styles.footerStart}>
          <DeadlineLabel order={order} today={today} />
          <JobSwatches jobs={order.jobs} />
        </Row>
      }
      footerEnd={
        <Row gap="xs" wrap style={styles.badges}>
          {flags.hasDuplicateNumber && (
            <Badge tone="danger" label={t("orders.badge.duplicateNumber")} />
          )}
          {flags.shortages.length > 0 && (
            <Badge tone="warning" label={t("orders.badge.lowStock")} />
          )}
          {flags.lockReason !== null && <LockedBadge />}
          <PaymentBadge order={order} />
        </Row>
      }
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
}

const styles = StyleSheet.create({
  footerStart: { flexShrink: 1, marginVertical: SPACING.xs },
  badges: { flexShrink: 1 },
});
