import type { Order, OrderStatus } from "./order";

/** A declined order keeps its status, so that reopening returns it to the same stage. */
export type OrderStage = OrderStatus | "declined";

export function getOrderStage(order: Order): OrderStage {
  return order.declinedAt === null ? order.status : "declined";
}

/** Active means Open or In Queue, and neither declined nor deleted. */
export function isOrderActive(order: Order): boolean {
  return !order.deleted && order.declinedAt === null && order.status !== "done";
}

export function isOrderQueued(order: Order): boolean {
  return order.status === "queue" && isOrderActive(order);
}

/** `today` is a YYYY-MM-DD date in the device's time zone. */
export function isOrderOverdue(order: Order, today: string): boolean {
  return isOrderActive(order) && order.deadline < today;
}

export function changeOrderStatus(order: Order, status: OrderStatus, now: Date): Order {
  const completedAt = status === "done" ? (order.completedAt ?? now.toISOString()) : null;
  return { ...order, status, completedAt, declinedAt: null };
}

/** Only an active order can be declined: a Done order has used its stock and earned its price. */
export function declineOrder(order: Order, now: Date): Order {
  return isOrderActive(order) ? { ...order, declinedAt: now.toISOString() } : order;
}

export function reopenOrder(order: Order): Order {
  return { ...order, declinedAt: null };
}

/** A tombstone keeps its number and jobs, which numbering and stock need, and drops the client. */
export function createOrderTombstone(order: Order): Order {
  return { ...order, deleted: true, clientName: "", clientContact: "", notes: "" };
}
