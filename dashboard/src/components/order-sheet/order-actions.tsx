import { createDocumentLocale } from "@layerworth/core/documents/document-locale";
import { buildJobSheet } from "@layerworth/core/documents/job-sheet/build-job-sheet";
import { renderHtmlPage } from "@layerworth/core/documents/print-document";
import type { Order } from "@layerworth/core/orders/order";
import type { OrderStage } from "@layerworth/core/orders/order-status";
import { Printer } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../i18n/locale-provider";
import { STAGE_ICONS } from "../orders/stages";
import { usePendingMoves } from "../orders/use-order-moves";
import { Button } from "../ui/button";
import { printPage } from "./print-page";

const NEXT_STATUS = { open: "queue", queue: "done", done: null } as const;

interface OrderActionsProps {
  order: Order;
  onMove(stage: OrderStage): void;
}

export function OrderActions({ order, onMove }: OrderActionsProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const isMoving = usePendingMoves().some((move) => move.order.id === order.id);
  const isDeclined = order.declinedAt !== null;
  const nextStatus = isDeclined ? order.status : NEXT_STATUS[order.status];

  function printJobSheet(): void {
    printPage(renderHtmlPage(buildJobSheet(order, createDocumentLocale(language, formatter))));
  }

  return (
    <div className="flex flex-wrap justify-between gap-2 max-sm:*:grow">
      <Button icon={Printer} onClick={printJobSheet}>
        {t("order.printJobSheet")}
      </Button>
      {nextStatus && (
        <Button
          variant="primary"
          icon={STAGE_ICONS[nextStatus]}
          isPending={isMoving}
          // A double click would otherwise move the order two stages.
          onClick={({ detail: clickCount }) => clickCount <= 1 && onMove(nextStatus)}
        >
          {t(isDeclined ? "move.reopen" : `move.to.${nextStatus}`)}
        </Button>
      )}
    </div>
  );
}
