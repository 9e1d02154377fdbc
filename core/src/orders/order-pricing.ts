import { calculateQuote, type QuoteInput } from "../pricing/calculate-quote";
import { type Snapshot, snapshotSchema } from "./order";

/** Returns `order` with a snapshot calculated from its own copies of the rates. */
export function priceOrder<T extends QuoteInput>(order: T): T & { snapshot: Snapshot } {
  const { cost, price, fees, tax, net } = calculateQuote(order);
  return { ...order, snapshot: { cost, price, fees, tax, net } };
}

/** Valid fields can still multiply to a total above `MAX_ORDER_TOTAL`. */
export function exceedsMaxTotal(order: { snapshot: Snapshot }): boolean {
  return !snapshotSchema.safeParse(order.snapshot).success;
}
