import type { Order } from "@layerworth/core/orders/order";
import { getPaymentStatus, type PaymentStatus } from "@layerworth/core/orders/payments";
import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";

const TONE_BY_STATUS: Record<PaymentStatus, Tone> = {
  unpaid: "warning",
  partlyPaid: "primary",
  paid: "success",
  overpaid: "warning",
};

/** Stays hidden until it says something: after the first payment, or once the order is Done. */
export function PaymentBadge({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (order.payments.length === 0 && order.status !== "done") return null;
  const status = getPaymentStatus(order);
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`orders.payments.status.${status}`)} />;
}
