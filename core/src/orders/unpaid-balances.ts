import { convertFromMinorUnits, convertToMinorUnits, getMinorUnitScale } from "./minor-units";
import type { Order } from "./order";
import { compareByDeadline } from "./order-list";
import { calculateBalance } from "./payments";

export interface UnpaidBalances {
  total: number;
  /** Earliest deadline first. */
  entries: { order: Order; balance: number }[];
  otherCurrencyCount: number;
}

/** Covers In Queue and Done orders. An Open order is a quote, on which nothing is owed yet. */
export function calculateUnpaidBalances(
  orders: readonly Order[],
  currency: string,
): UnpaidBalances {
  const scale = getMinorUnitScale(currency);
  const entries: UnpaidBalances["entries"] = [];
  let minorUnits = 0;
  let otherCurrencyCount = 0;
  for (const order of orders) {
    if (order.deleted || order.declinedAt !== null || order.status === "open") continue;
    const balance = calculateBalance(order);
    if (balance <= 0) continue;
    if (order.pricingSettings.currency === currency) {
      entries.push({ order, balance });
      minorUnits += convertToMinorUnits(balance, scale);
    } else {
      otherCurrencyCount += 1;
    }
  }
  entries.sort((first, second) => compareByDeadline(first.order, second.order));
  return { total: convertFromMinorUnits(minorUnits, scale), entries, otherCurrencyCount };
}
