import { countDaysBetween } from "@layerworth/core/formatting/dates";
import { DUE_SOON_DAY_COUNT } from "@layerworth/core/orders/due-orders";
import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { getOrderStage, isOrderActive, isOrderOverdue } from "@layerworth/core/orders/order-status";
import { clsx } from "clsx";
import { CalendarDays, CircleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { Badge } from "../ui/badge";
import { Swatch } from "../ui/swatch";
import { STAGE_TONES } from "./stages";

const MAX_SWATCH_COUNT = 5;

export function formatOrderReference(order: Order): string {
  return `#${formatOrderNumber(order.number)}`;
}

export function StageBadge({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const stage = getOrderStage(order);
  return <Badge tone={STAGE_TONES[stage]}>{t(`shared.status.${stage}`)}</Badge>;
}

export function OrderCaption({ order }: { order: Order }): ReactNode {
  return (
    <>
      <span className="font-mono">{formatOrderReference(order)}</span>
      {order.clientName && ` · ${order.clientName}`}
    </>
  );
}

export function OrderSwatches({ order }: { order: Order }): ReactNode {
  const colours = new Set(
    order.jobs.flatMap((job) => job.materialLines.map((line) => line.colour)),
  );
  return (
    <span className="flex shrink-0 -space-x-1">
      {[...colours].slice(0, MAX_SWATCH_COUNT).map((colour) => (
        <Swatch key={colour} colour={colour} />
      ))}
    </span>
  );
}

/** Counts the days while the deadline is near or missed, and otherwise gives its date. */
export function DeadlineLabel({ order, today }: { order: Order; today: string }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(order.deadline);
  const dayCount = countDaysBetween(today, order.deadline);
  const isOverdue = isOrderOverdue(order, today);
  const isNear = isOrderActive(order) && dayCount <= DUE_SOON_DAY_COUNT;
  const Icon = isOverdue ? CircleAlert : CalendarDays;

  function describeDeadline(): string {
    if (isOverdue) return t("deadline.overdue", { count: -dayCount });
    if (!isNear) return date;
    if (dayCount === 0) return t("deadline.today");
    return dayCount === 1 ? t("deadline.tomorrow") : t("deadline.inDays", { count: dayCount });
  }

  return (
    <span
      title={date}
      className={clsx(
        "inline-flex items-center gap-1.5 align-middle text-xs whitespace-nowrap",
        isOverdue && "font-medium text-danger",
        !isOverdue && (isNear ? "text-foreground" : "text-muted"),
      )}
    >
      <Icon className="size-3.5" />
      {describeDeadline()}
    </span>
  );
}
