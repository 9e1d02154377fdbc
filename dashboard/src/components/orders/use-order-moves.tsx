import type { Order } from "@layerworth/core/orders/order";
import {
  changeOrderStatus,
  declineOrder,
  getOrderStage,
  type OrderStage,
} from "@layerworth/core/orders/order-status";
import { findOrderShortages, type StockShortage } from "@layerworth/core/workshop/stock-shortage";
import { useMutation, useMutationState } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";

import { describeError } from "../../data/describe-error";
import { useRecords, useWorkspace } from "../../data/workspace";
import { formatOrderReference } from "./order-labels";
import { ShortageDialog } from "./shortage-dialog";

const MUTATION_KEY = ["moveOrder"];
const TOAST_DURATION_MS = 8000;

export interface OrderMove {
  order: Order;
  change(order: Order): Order;
  isUndo?: boolean;
}

interface OrderMoves {
  moveOrder(order: Order, stage: OrderStage): void;
  /** The low-stock question, which the caller renders. */
  dialog: ReactNode;
}

function createMove(order: Order, stage: OrderStage): OrderMove {
  const now = new Date();
  return {
    order,
    change: (current) =>
      stage === "declined" ? declineOrder(current, now) : changeOrderStatus(current, stage, now),
  };
}

/** Restores `completedAt` too, or an undone move would shift the revenue to this month. */
function createUndoMove(order: Order): OrderMove {
  const { status, completedAt, declinedAt } = order;
  return {
    order,
    isUndo: true,
    change: (current) => ({ ...current, status, completedAt, declinedAt }),
  };
}

/** Returns the moves that the server has not confirmed yet, oldest first. */
export function usePendingMoves(): OrderMove[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables as OrderMove,
  });
}

export function useOrderMoves(): OrderMoves {
  const { t } = useTranslation();
  const records = useRecords();
  const { replica } = useWorkspace();
  const [warning, setWarning] = useState<{ order: Order; shortages: StockShortage[] } | null>(null);

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ order, change }: OrderMove) => replica.changeRecord("orders", order.id, change),
    onSuccess: (movedOrder, { order, isUndo }): void => {
      const stage = t(`shared.status.${getOrderStage(movedOrder)}`);
      toast.success(t("move.succeeded", { reference: formatOrderReference(order), stage }), {
        duration: TOAST_DURATION_MS,
        action: !isUndo && { label: t("move.undo"), onClick: () => mutate(createUndoMove(order)) },
      });
    },
    onError: (error, { order }) => {
      toast.error(t("move.failed", { reference: formatOrderReference(order) }), {
        duration: TOAST_DURATION_MS,
        description: describeError(error, t),
      });
    },
  });

  return {
    moveOrder: (order, stage) => {
      if (getOrderStage(order) === stage) return;
      const shortages = stage === "done" ? findOrderShortages(order, records) : [];
      if (shortages.length > 0) setWarning({ order, shortages });
      else mutate(createMove(order, stage));
    },
    dialog: warning && (
      <ShortageDialog
        shortages={warning.shortages}
        onCancel={() => setWarning(null)}
        onConfirm={() => {
          setWarning(null);
          mutate(createMove(warning.order, "done"));
        }}
      />
    ),
  };
}
