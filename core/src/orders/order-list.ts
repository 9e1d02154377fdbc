import { filterByQuery } from "../formatting/search";
import type { Order } from "./order";
import { formatOrderNumber } from "./order-number";
import { getOrderStage, type OrderStage } from "./order-status";

export type OrdersByStage = Record<OrderStage, readonly Order[]>;

/** Earliest deadline first, then the lowest number. */
export function compareByDeadline(first: Order, second: Order): number {
  if (first.deadline === second.deadline) return first.number - second.number;
  return first.deadline < second.deadline ? -1 : 1;
}

/**
 * Sorts the live orders of each stage by deadline: the most urgent first for Open and In Queue, and
 * the most recent first for Done and Declined.
 */
export function groupOrdersByStage(orders: readonly Order[]): OrdersByStage {
  const groups: Record<OrderStage, Order[]> = { open: [], queue: [], done: [], declined: [] };
  for (const order of orders) if (!order.deleted) groups[getOrderStage(order)].push(order);
  for (const group of Object.values(groups)) group.sort(compareByDeadline);
  groups.done.reverse();
  groups.declined.reverse();
  return groups;
}

function getSearchText(order: Order): string {
  let text = `#${formatOrderNumber(order.number)} #${order.number} ${order.clientName} ${order.clientContact} ${order.title}`;
  for (const job of order.jobs) text += ` ${job.name}`;
  return text;
}

/** Matches the number, client, contact, title and job names. The result keeps the given order. */
export function searchOrders(orders: readonly Order[], query: string): readonly Order[] {
  return filterByQuery(orders, query, getSearchText);
}
