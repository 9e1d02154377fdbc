import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { SPACING } from "@layerworth/core/theme/tokens";
import { memo, type ReactElement } from "react";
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

interface OrderCardProps {
  order: Order;
  today: string;
  isLocked: boolean;
  hasLowStock: boolean;
  hasDuplicateNumber: boolean;
}

/** Memoised, so that a save or a keystroke in the search renders only the cards that changed. */
export const OrderCard = memo(function OrderCard(props: OrderCardProps): ReactElement {
  const { order, today, isLocked, hasLowStock, hasDuplicateNumber } = props;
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
          {hasDuplicateNumber && <Badge tone="danger" label={t("orders.badge.duplicateNumber")} />}
          {hasLowStock && <Badge tone="warning" label={t("orders.badge.lowStock")} />}
          {isLocked && <LockedBadge />}
          <PaymentBadge order={order} />
        </Row>
      }
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
});

const styles = StyleSheet.create({
  footerStart: { flexShrink: 1, marginVertical: SPACING.xs },
  badges: { flexShrink: 1 },
});
