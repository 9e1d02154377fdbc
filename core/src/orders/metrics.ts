import { convertToNumber, sumDecimals } from "../money/decimal";
import { convertFromMinorUnits, convertToMinorUnits, getMinorUnitScale } from "./minor-units";
import { addMonths, getMonthStart } from "./months";
import type { Order } from "./order";

export const HISTORY_MONTH_COUNT = 12;

/** `revenue` equals `cost + fees + tax + net`. */
export interface MonthMetrics {
  /** YYYY-MM. */
  month: string;
  revenue: number;
  cost: number;
  fees: number;
  tax: number;
  net: number;
  orderCount: number;
  /** Done orders of the month that the totals leave out. */
  otherCurrencyCount: number;
}

function selectCompletedOrders(orders: readonly Order[], start: string, end: string): Order[] {
  return orders.filter(
    ({ completedAt, deleted }) =>
      completedAt !== null && completedAt >= start && completedAt < end && !deleted,
  );
}

function sumMonth(month: string, monthOrders: readonly Order[], currency: string): MonthMetrics {
  const scale = getMinorUnitScale(currency);
  const totals = { price: 0, cost: 0, fees: 0, tax: 0, net: 0 };
  let orderCount = 0;
  for (const { snapshot, pricingSettings } of monthOrders) {
    if (pricingSettings.currency !== currency) continue;
    totals.price += convertToMinorUnits(snapshot.price, scale);
    totals.cost += convertToMinorUnits(snapshot.cost, scale);
    totals.fees += convertToMinorUnits(snapshot.fees, scale);
    totals.tax += convertToMinorUnits(snapshot.tax, scale);
    totals.net += convertToMinorUnits(snapshot.net, scale);
    orderCount += 1;
  }
  return {
    month,
    revenue: convertFromMinorUnits(totals.price, scale),
    cost: convertFromMinorUnits(totals.cost, scale),
    fees: convertFromMinorUnits(totals.fees, scale),
    tax: convertFromMinorUnits(totals.tax, scale),
    net: convertFromMinorUnits(totals.net, scale),
    orderCount,
    otherCurrencyCount: monthOrders.length - orderCount,
  };
}

/** Returns the live orders that were completed in `month` (YYYY-MM, in the device's time zone). */
export function listMonthOrders(orders: readonly Order[], month: string): Order[] {
  return selectCompletedOrders(orders, getMonthStart(month), getMonthStart(addMonths(month, 1)));
}

export function calculateMonthMetrics(
  orders: readonly Order[],
  month: string,
  currency: string,
): MonthMetrics {
  return sumMonth(month, listMonthOrders(orders, month), currency);
}

/** Returns the 12 months that end with `lastMonth`, oldest first. */
export function calculateMonthlyHistory(
  orders: readonly Order[],
  lastMonth: string,
  currency: string,
): MonthMetrics[] {
  const buckets = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - HISTORY_MONTH_COUNT);
    return { month, start: getMonthStart(month), orders: [] as Order[] };
  });
  const end = getMonthStart(addMonths(lastMonth, 1));
  for (const order of selectCompletedOrders(orders, buckets[0]!.start, end)) {
    let index = buckets.length - 1;
    while (order.completedAt! < buckets[index]!.start) index -= 1;
    buckets[index]!.orders.push(order);
  }
  return buckets.map((bucket) => sumMonth(bucket.month, bucket.orders, currency));
}

export function sumHistory(
  history: readonly MonthMetrics[],
): Pick<MonthMetrics, "revenue" | "net" | "orderCount" | "otherCurrencyCount"> {
  const sumField = (field: Exclude<keyof MonthMetrics, "month">): number =>
    convertToNumber(sumDecimals(history.map((metrics) => metrics[field])));
  return {
    revenue: sumField("revenue"),
    net: sumField("net"),
    orderCount: sumField("orderCount"),
    otherCurrencyCount: sumField("otherCurrencyCount"),
  };
}

/** Returns net profit as a share of the revenue before tax, or null without such revenue. */
export function calculateMargin({ revenue, tax, net }: MonthMetrics): number | null {
  return revenue > tax ? net / (revenue - tax) : null;
}
