import { z } from "zod";

import { MAX_DECIMALS, roundQuantity } from "../money/decimal";

export const MAX_AMOUNT = 1_000_000_000;
export const MAX_PERCENTAGE = 1000;
export const MAX_GRAMS = 100_000;
export const MAX_NAME_LENGTH = 200;

/** The message of a custom issue is the key of its text under `shared.validation`. */
export type CustomIssueKey =
  | "required"
  | "tooManyDecimals"
  | "invalidCharacters"
  | "invalidPaymentLink"
  | "feeTooHigh"
  | "priceTooHigh"
  | "inconsistentStatus";

export function createIssueOptions(
  key: CustomIssueKey,
  path?: string[],
): { message: string; path?: string[] } {
  return path === undefined ? { message: key } : { message: key, path };
}

export function createDecimalSchema(maximum: number, minimum: number = 0): z.ZodNumber {
  return z
    .number()
    .min(minimum)
    .max(maximum)
    .refine(
      (value) => roundQuantity(value, MAX_DECIMALS) === value,
      createIssueOptions("tooManyDecimals"),
    );
}

export function createIntegerSchema(maximum: number, minimum: number = 0): z.ZodNumber {
  return z.number().int().min(minimum).max(maximum);
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), createIssueOptions("invalidCharacters"));
}

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
/** UTC with milliseconds, so that two timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(/^(19|2\d)/);
/** A calendar day without a time zone, as YYYY-MM-DD. */
export const dateSchema = z.iso.date().regex(/^(19|2\d)/);
export const amountSchema = createDecimalSchema(MAX_AMOUNT);
export const percentageSchema = createDecimalSchema(MAX_PERCENTAGE);
export const sharePercentageSchema = createDecimalSchema(100);
export const gramsSchema = createDecimalSchema(MAX_GRAMS);
export const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = optionalNameSchema.refine(
  (name) => name.trim() !== "",
  createIssueOptions("required"),
);
