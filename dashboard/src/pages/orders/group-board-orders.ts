import type { Order, OrderStatus } from "@layerworth/core/orders/order";
import { groupOrdersByStage } from "@layerworth/core/orders/order-list";

import type { OrderMove } from "../../components/orders/use-order-moves";

export type OrdersByStatus = Record<OrderStatus, readonly Order[]>;

function applyMoves(order: Order, moves: readonly OrderMove[]): Order {
  return moves.reduce(
    (current, move) => (move.order.id === order.id ? move.change(current) : current),
    order,
  );
}

function compareByLatestCompletion(first: Order, second: Order): number {
  if (first.completedAt === second.completedAt) return 0;
  return first.completedAt! > second.completedAt! ? -1 : 1;
}

/** Shows `pendingMoves` as made. Done starts with the latest, so that a moved card stays in view. */
export function groupBoardOrders(
  orders: readonly Order[],
  pendingMoves: readonly OrderMove[],
): OrdersByStatus {
  const { open, queue, done } = groupOrdersByStage(
    orders.map((order) => applyMoves(order, pendingMoves)),
  );
  return { open, queue, done: [...done].sort(compareByLatestCompletion) };
}
