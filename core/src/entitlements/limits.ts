import type { Job } from "../orders/job";
import { calculatePurgeGrams } from "../orders/job-usage";
import { type Order, ORDER_STATUSES, type OrderStatus } from "../orders/order";
import { isOrderActive } from "../orders/order-status";
import type { RecordLists } from "../records/collections";
import { compareByAge, excludeDeleted, type RecordMetadata } from "../records/record-metadata";

/** For orders, the limit counts the active ones. */
export const FREE_LIMITS = { printers: 1, materials: 3, orders: 3 } as const;

export type LimitedCollection = keyof typeof FREE_LIMITS;
export type ProFeature = "purge" | "materialLines" | "jobs" | "cleanPdf";
/** The limit or feature that an action needs Pro for. */
export type PaywallReason = LimitedCollection | ProFeature;

export interface PlanState {
  isPro: boolean;
  records: Pick<RecordLists, LimitedCollection>;
}

function listCountedRecords(plan: PlanState, collection: LimitedCollection): RecordMetadata[] {
  return collection === "orders"
    ? plan.records.orders.filter(isOrderActive)
    : excludeDeleted<RecordMetadata>(plan.records[collection]);
}

export function countLimitedRecords(plan: PlanState, collection: LimitedCollection): number {
  return listCountedRecords(plan, collection).length;
}

/** Returns how many more records the plan allows: Infinity on Pro. */
export function getRemainingCapacity(plan: PlanState, collection: LimitedCollection): number {
  if (plan.isPro) return Infinity;
  return Math.max(0, FREE_LIMITS[collection] - countLimitedRecords(plan, collection));
}

// Each check returns the reason for the paywall, or null when the action is allowed.

export function checkFeature(plan: PlanState, feature: ProFeature): PaywallReason | null {
  return plan.isPro ? null : feature;
}

export function checkAddition(
  plan: PlanState,
  collection: LimitedCollection,
): PaywallReason | null {
  return getRemainingCapacity(plan, collection) > 0 ? null : collection;
}

export function checkJobs(plan: PlanState, jobs: readonly Job[]): PaywallReason | null {
  if (plan.isPro) return null;
  if (jobs.length > 1) return "jobs";
  if (jobs.some((job) => job.materialLines.length > 1)) return "materialLines";
  return jobs.some((job) => calculatePurgeGrams(job) > 0) ? "purge" : null;
}

/** Checks a new or duplicated order. */
export function checkNewOrder(plan: PlanState, jobs: readonly Job[]): PaywallReason | null {
  return checkAddition(plan, "orders") ?? checkJobs(plan, jobs);
}

/** Returns the ids past the free limit. The oldest records stay editable. */
export function findExcessIds(plan: PlanState, collection: LimitedCollection): ReadonlySet<string> {
  if (plan.isPro) return new Set();
  const excess = listCountedRecords(plan, collection)
    .sort(compareByAge)
    .slice(FREE_LIMITS[collection]);
  return new Set(excess.map((record) => record.id));
}

/** A list passes `excessIds` in, so that it is calculated once for all rows. */
export function checkOrderEdit(
  plan: PlanState,
  order: Order,
  excessIds: ReadonlySet<string> = findExcessIds(plan, "orders"),
): PaywallReason | null {
  return excessIds.has(order.id) ? "orders" : checkJobs(plan, order.jobs);
}

/** Moving forward is always allowed, so that promised work can be finished. */
export function checkStatusChange(
  plan: PlanState,
  order: Order,
  status: OrderStatus,
): PaywallReason | null {
  const isForward = ORDER_STATUSES.indexOf(status) >= ORDER_STATUSES.indexOf(order.status);
  if (isOrderActive(order)) return isForward ? null : checkOrderEdit(plan, order);
  return status === "done" ? null : checkNewOrder(plan, order.jobs);
}

export function checkReopen(plan: PlanState, order: Order): PaywallReason | null {
  return checkNewOrder(plan, order.jobs);
}
