import { useDraggable } from "@dnd-kit/core";
import { type Order, ORDER_STATUSES } from "@layerworth/core/orders/order";
import { isOrderActive, type OrderStage } from "@layerworth/core/orders/order-status";
import { clsx } from "clsx";
import { ArrowRightLeft } from "lucide-react";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { formatOrderReference } from "../../components/orders/order-labels";
import { STAGE_ICONS } from "../../components/orders/stages";
import { IconButton } from "../../components/ui/button";
import { Menu } from "../../components/ui/menu";
import { useSelectRecord } from "../../hooks/use-selected-record";
import { OrderCard } from "./order-card";

interface BoardCardProps {
  order: Order;
  /** A card is mounted anew in its next column, which drops the keyboard focus. */
  shouldRestoreFocus: boolean;
  onMove(stage: OrderStage): void;
}

export function BoardCard({ order, shouldRestoreFocus, onMove }: BoardCardProps): ReactNode {
  const { t } = useTranslation();
  const selectOrder = useSelectRecord("order");
  const { setNodeRef, listeners, isDragging } = useDraggable({ id: order.id, data: { order } });
  const menuButtonRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    if (shouldRestoreFocus && document.activeElement === document.body)
      menuButtonRef.current?.focus();
  }, [shouldRestoreFocus]);

  const stages: OrderStage[] = ORDER_STATUSES.filter((status) => status !== order.status);
  if (isOrderActive(order)) stages.push("declined");

  return (
    <div
      ref={setNodeRef}
      {...listeners}
      className={clsx("touch-manipulation select-none", isDragging && "opacity-40")}
    >
      <OrderCard
        order={order}
        title={
          <button
            type="button"
            onClick={() => selectOrder(order.id)}
            className="text-left outline-none after:absolute after:inset-0 after:rounded-card after:outline-primary focus-visible:after:outline-2"
          >
            <span className="line-clamp-2">{order.title}</span>
          </button>
        }
        menu={
          <Menu
            trigger={
              <IconButton
                ref={menuButtonRef}
                icon={ArrowRightLeft}
                label={t("move.menu", { reference: formatOrderReference(order) })}
                className="relative -mt-1.5 -mr-1.5"
              />
            }
            items={stages.map((stage) => ({
              icon: STAGE_ICONS[stage],
              label: t(stage === "declined" ? "move.decline" : `move.to.${stage}`),
              onSelect: () => onMove(stage),
            }))}
          />
        }
      />
    </div>
  );
}
