import type { z } from "zod";

import { calculateQuote, type Quote } from "../pricing/calculate-quote";
import type { PricingSettings } from "../pricing/pricing-settings";
import { amountSchema, nameSchema } from "../records/field-schemas";
import type { Job } from "./job";
import { type OrderFields, orderFieldsSchema } from "./order";
import { priceOrder } from "./order-pricing";

const priceFieldsSchema = orderFieldsSchema
  .pick({ jobs: true, channel: true, discountPct: true, shippingCost: true, priceOverride: true })
  .extend({ minimumOrderPrice: amountSchema });

/** The record allows an empty client for the sake of tombstones. The form requires one. */
export const orderFormSchema = orderFieldsSchema
  .pick({ clientContact: true, title: true, notes: true, deadline: true, depositPct: true })
  .extend({ ...priceFieldsSchema.shape, clientName: nameSchema });

export type OrderPriceValues = z.infer<typeof priceFieldsSchema>;
export type OrderFormValues = z.infer<typeof orderFormSchema>;

export function getOrderFormValues(order: OrderFields): OrderFormValues {
  return {
    clientName: order.clientName,
    clientContact: order.clientContact,
    title: order.title,
    notes: order.notes,
    deadline: order.deadline,
    depositPct: order.depositPct,
    jobs: order.jobs,
    channel: order.channel,
    discountPct: order.discountPct,
    shippingCost: order.shippingCost,
    priceOverride: order.priceOverride,
    minimumOrderPrice: order.pricingSettings.minimumOrderPrice,
  };
}

/** Reprices `order` with its own rates, never with today's. */
export function applyOrderForm<T extends OrderFields>(order: T, values: OrderFormValues): T {
  const { minimumOrderPrice, ...fields } = values;
  return priceOrder({
    ...order,
    ...fields,
    clientName: fields.clientName.trim(),
    clientContact: fields.clientContact.trim(),
    title: fields.title.trim(),
    pricingSettings: { ...order.pricingSettings, minimumOrderPrice },
  });
}

/** Returns the quote of a form that is being typed in, or null while a price field is invalid. */
export function previewOrderQuote(
  values: OrderPriceValues,
  settings: PricingSettings,
): Quote | null {
  if (!priceFieldsSchema.safeParse(values).success) return null;
  const { minimumOrderPrice, ...fields } = values;
  return calculateQuote({ ...fields, pricingSettings: { ...settings, minimumOrderPrice } });
}

/** An only job without a name goes by the order's title. It keeps that name when another joins it. */
export function appendJob(
  { title, jobs }: Pick<OrderFormValues, "title" | "jobs">,
  job: Job,
): Job[] {
  const [firstJob] = jobs;
  const inheritsTitle =
    jobs.length === 1 && firstJob?.name.trim() === "" && nameSchema.safeParse(title).success;
  return inheritsTitle ? [{ ...firstJob, name: title.trim() }, job] : [...jobs, job];
}
