import { useDroppable } from "@dnd-kit/core";
import type { Order, OrderStatus } from "@layerworth/core/orders/order";
import { clsx } from "clsx";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { STAGE_ICONS, STAGE_TONES } from "../../components/orders/stages";
import { Button } from "../../components/ui/button";
import { TONE_TEXT } from "../../components/ui/tones";
import { useFormatter } from "../../i18n/locale-provider";

const CARD_BATCH_SIZE = 20;

interface BoardColumnProps {
  status: OrderStatus;
  orders: readonly Order[];
  renderCard(order: Order): ReactNode;
}

export function BoardColumn({ status, orders, renderCard }: BoardColumnProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setNodeRef, isOver } = useDroppable({ id: status });
  const [cardLimit, setCardLimit] = useState(CARD_BATCH_SIZE);
  const Icon = STAGE_ICONS[status];

  return (
    <section
      ref={setNodeRef}
      aria-label={t(`shared.status.${status}`)}
      className={clsx(
        "flex h-[calc(100dvh-11rem)] min-h-80 min-w-0 flex-1 snap-start flex-col rounded-card border bg-background",
        "max-lg:h-[calc(100dvh-13.5rem)] max-md:min-w-[min(19rem,85%)] max-sm:h-[calc(100dvh-17rem)]",
        isOver && "border-primary outline outline-primary",
      )}
    >
      <div className="flex items-center gap-2 border-b px-3.5 py-3">
        <Icon className={clsx("size-4 shrink-0", TONE_TEXT[STAGE_TONES[status]])} />
        <h2 className="shrink-0 font-semibold">{t(`shared.status.${status}`)}</h2>
        <span className="rounded-control bg-raised px-1.5 py-0.5 font-mono text-xs">
          {formatter.formatNumber(orders.length)}
        </span>
        <span className="ml-auto truncate text-xs text-muted">
          {t(status === "done" ? "orders.latestFirst" : "orders.byDeadline")}
        </span>
      </div>
      <div className="relative flex-1 space-y-2.5 overflow-y-auto p-2.5">
        {orders.length === 0 && (
          <p className="rounded-card border border-dashed px-4 py-10 text-center text-muted">
            {t("orders.emptyColumn")}
          </p>
        )}
        {orders.slice(0, cardLimit).map(renderCard)}
        {orders.length > cardLimit && (
          <Button className="w-full" onClick={() => setCardLimit(cardLimit + CARD_BATCH_SIZE)}>
            {t("orders.showMore")}
          </Button>
        )}
      </div>
    </section>
  );
}
