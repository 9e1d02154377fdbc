import { addDays } from "../formatting/dates";
import type { Order } from "./order";
import { compareByDeadline } from "./order-list";
import { isOrderActive } from "./order-status";

export const DUE_SOON_DAY_COUNT = 7;

/** Returns the active orders that are overdue or due within a week, earliest deadline first. */
export function listDueSoonOrders(orders: readonly Order[], today: string): Order[] {
  const lastDay = addDays(today, DUE_SOON_DAY_COUNT);
  return orders
    .filter((order) => isOrderActive(order) && order.deadline <= lastDay)
    .sort(compareByDeadline);
}
