import { z } from "zod";

import { pricingSettingsSchema } from "../pricing/pricing-settings";
import {
  amountSchema,
  createIntegerSchema,
  createIssueOptions,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  sharePercentageSchema,
  timestampSchema,
} from "../records/field-schemas";
import { recordMetadataSchema } from "../records/record-metadata";
import { jobSchema } from "./job";

export const MAX_JOB_COUNT = 50;
export const MAX_PAYMENT_COUNT = 100;
/** Below this total, a double holds every minor unit exactly. */
export const MAX_ORDER_TOTAL = 1_000_000_000_000;
export const ORDER_STATUSES = ["open", "queue", "done"] as const;
export const SALES_CHANNELS = ["direct", "card", "link"] as const;

export const paymentSchema = z.object({
  id: idSchema,
  amount: amountSchema,
  paymentDate: dateSchema,
});

const totalSchema = z
  .number()
  .refine((total) => Math.abs(total) <= MAX_ORDER_TOTAL, createIssueOptions("priceTooHigh"));

export const snapshotSchema = z.object({
  cost: totalSchema,
  price: totalSchema,
  fees: totalSchema,
  tax: totalSchema,
  net: totalSchema,
});

export const orderFieldsSchema = z.object({
  number: createIntegerSchema(999_999_999, 1),
  /** May be empty in a tombstone, which drops the client's details. */
  clientName: optionalNameSchema,
  clientContact: createTextSchema(500),
  title: nameSchema,
  notes: createTextSchema(10_000),
  jobs: z.array(jobSchema).min(1).max(MAX_JOB_COUNT),
  channel: z.enum(SALES_CHANNELS),
  status: z.enum(ORDER_STATUSES),
  deadline: dateSchema,
  depositPct: sharePercentageSchema,
  pricingSettings: pricingSettingsSchema,
  discountPct: sharePercentageSchema,
  shippingCost: amountSchema,
  /** The agreed price, tax included. */
  priceOverride: amountSchema.nullable(),
  payments: z.array(paymentSchema).max(MAX_PAYMENT_COUNT),
  completedAt: timestampSchema.nullable(),
  declinedAt: timestampSchema.nullable(),
  snapshot: snapshotSchema,
});

export const orderSchema = orderFieldsSchema
  .extend(recordMetadataSchema.shape)
  .refine(
    (order) => (order.status === "done") === (order.completedAt !== null),
    createIssueOptions("inconsistentStatus", ["completedAt"]),
  );

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type SalesChannel = (typeof SALES_CHANNELS)[number];
export type Payment = z.infer<typeof paymentSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type OrderFields = z.infer<typeof orderFieldsSchema>;
export type Order = z.infer<typeof orderSchema>;
