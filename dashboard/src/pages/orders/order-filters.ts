import type { Order } from "@layerworth/core/orders/order";
import { getOrderStage, isOrderOverdue } from "@layerworth/core/orders/order-status";
import { calculateUnpaidBalances } from "@layerworth/core/orders/unpaid-balances";
import { excludeDeleted } from "@layerworth/core/records/record-metadata";

export const ORDER_FILTERS = [
  "all",
  "open",
  "queue",
  "done",
  "declined",
  "overdue",
  "unpaid",
] as const;

export type OrderFilter = (typeof ORDER_FILTERS)[number];

export function parseOrderFilter(text: string | null): OrderFilter {
  return ORDER_FILTERS.find((filter) => filter === text) ?? "all";
}

function listUnpaidOrders(orders: readonly Order[]): Order[] {
  const currencies = new Set(orders.map((order) => order.pricingSettings.currency));
  return [...currencies].flatMap((currency) =>
    calculateUnpaidBalances(orders, currency).entries.map((entry) => entry.order),
  );
}

export function filterOrders(
  allOrders: readonly Order[],
  filter: OrderFilter,
  today: string,
): Order[] {
  const orders = excludeDeleted(allOrders);
  switch (filter) {
    case "all":
      return orders;
    case "overdue":
      return orders.filter((order) => isOrderOverdue(order, today));
    case "unpaid":
      return listUnpaidOrders(orders);
    default:
      return orders.filter((order) => getOrderStage(order) === filter);
  }
}
