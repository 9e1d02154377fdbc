import { copyPricingSettings } from "../pricing/pricing-settings";
import type { RecordLists } from "../records/collections";
import { getProfile } from "../workshop/business-profile";
import { applyCurrentRates } from "./job-rates";
import { type OrderFields, orderFieldsSchema } from "./order";
import { priceOrder } from "./order-pricing";

type Workshop = Omit<RecordLists, "orders">;

const ratesSchema = orderFieldsSchema.pick({ jobs: true, pricingSettings: true });

function hasOtherCurrency(order: OrderFields, workshop: Pick<Workshop, "profile">): boolean {
  return order.pricingSettings.currency !== getProfile(workshop).currency;
}

/** False when today's currency would relabel payments that were received in another one. */
export function canRecalculateOrder(order: OrderFields, workshop: Workshop): boolean {
  return order.payments.length === 0 || !hasOtherCurrency(order, workshop);
}

/** Prices the order with today's rates. A price that was agreed in another currency is dropped. */
export function recalculateOrder<T extends OrderFields>(order: T, workshop: Workshop): T {
  return priceOrder({
    ...order,
    jobs: order.jobs.map((job) => applyCurrentRates(job, workshop)),
    pricingSettings: copyPricingSettings(getProfile(workshop)),
    priceOverride: hasOtherCurrency(order, workshop) ? null : order.priceOverride,
  });
}

/** Parsing puts the keys in the schema's order, which a record from the server may not have. */
function serializeRates({ jobs, pricingSettings }: OrderFields): string {
  return JSON.stringify(ratesSchema.parse({ jobs, pricingSettings }));
}

export function hasCurrentRates(order: OrderFields, workshop: Workshop): boolean {
  return serializeRates(order) === serializeRates(recalculateOrder(order, workshop));
}
