import { type Order, ORDER_STATUSES, type OrderStatus } from "@layerworth/core/orders/order";
import { getOrderStage } from "@layerworth/core/orders/order-status";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { STAGE_ICONS, STAGE_TONES } from "../orders/stages";
import { TONE_TEXT } from "../ui/tones";

interface StatusTrackerProps {
  order: Order;
  onMove(status: OrderStatus): void;
}

export function StatusTracker({ order, onMove }: StatusTrackerProps): ReactNode {
  const { t } = useTranslation();
  const stage = getOrderStage(order);
  const currentIndex = ORDER_STATUSES.findIndex((status) => status === stage);
  return (
    <div role="group" aria-label={t("order.status")} className="grid grid-cols-3 gap-1.5">
      {ORDER_STATUSES.map((status, index) => {
        const Icon = STAGE_ICONS[status];
        return (
          <button
            key={status}
            type="button"
            aria-pressed={index === currentIndex}
            onClick={() => onMove(status)}
            className={clsx(
              "group min-h-11 text-left active:opacity-75",
              TONE_TEXT[STAGE_TONES[stage]],
            )}
          >
            <span
              className={clsx(
                "block h-1 rounded-full",
                index <= currentIndex ? "bg-current" : "bg-border group-hover:bg-input-border",
              )}
            />
            <span
              className={clsx(
                "mt-2 flex items-center gap-1.5",
                index === currentIndex ? "font-semibold" : "text-muted group-hover:text-foreground",
              )}
            >
              <Icon className="size-4 shrink-0" />
              {t(`shared.status.${status}`)}
            </span>
          </button>
        );
      })}
    </div>
  );
}
