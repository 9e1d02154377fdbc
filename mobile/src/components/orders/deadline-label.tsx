import { countDaysBetween } from "@layerworth/core/formatting/dates";
import { DUE_SOON_DAY_COUNT } from "@layerworth/core/orders/due-orders";
import type { Order } from "@layerworth/core/orders/order";
import { isOrderActive, isOrderOverdue } from "@layerworth/core/orders/order-status";
import type { Tone } from "@layerworth/core/theme/tokens";
import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

interface Countdown {
  text: string;
  tone: Tone;
}

/** Returns null for an order that is not active, or whose deadline is more than a week away. */
export function useCountdown(order: Order, today: string): Countdown | null {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, order.deadline);
  if (!isOrderActive(order) || dayCount > DUE_SOON_DAY_COUNT) return null;
  if (isOrderOverdue(order, today)) {
    return { text: t("orders.deadline.overdue", { count: -dayCount }), tone: "danger" };
  }
  if (dayCount === 0) return { text: t("orders.deadline.today"), tone: "warning" };
  if (dayCount === 1) return { text: t("orders.deadline.tomorrow"), tone: "warning" };
  return { text: t("orders.deadline.inDays", { dayCount }), tone: "neutral" };
}

export function DeadlineLabel({ order, today }: { order: Order; today: string }): ReactElement {
  const formatter = useFormatter();
  const countdown = useCountdown(order, today);
  const tone = countdown?.tone ?? "neutral";
  if (countdown?.tone === "danger") {
    return <Badge tone="danger" icon={CircleAlert} label={countdown.text} />;
  }
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon icon={Calendar} tone={tone} size={14} />
      <Text variant={tone === "neutral" ? "caption" : "captionStrong"} tone={tone}>
        {countdown?.text ?? formatter.formatDate(order.deadline)}
      </Text>
    </Row>
  );
}
