import type { Order } from "@layerworth/core/orders/order";
import { getPaymentStatus, type PaymentStatus } from "@layerworth/core/orders/payments";
import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../ui/badge";

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  unpaid: "neutral",
  partlyPaid: "primary",
  paid: "success",
  overpaid: "warning",
};

export function PaymentBadge({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const status = getPaymentStatus(order);
  return <Badge tone={PAYMENT_TONES[status]}>{t(`payments.status.${status}`)}</Badge>;
}
