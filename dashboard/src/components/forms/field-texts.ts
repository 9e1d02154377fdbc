import type { Formatter } from "@layerworth/core/formatting/formatter";
import {
  formatTypedAmount,
  formatTypedNumber,
  parseTypedNumber,
} from "@layerworth/core/formatting/typed-number";
import { describeIssue, type ValidationKey } from "@layerworth/core/i18n/validation-message";
import type { z } from "zod";

export type FieldValues = Record<string, string | number>;
/** What the inputs hold. A number stays text until the form is submitted. */
export type FieldTexts = Record<string, string>;

export interface FieldError {
  key: `shared.validation.${ValidationKey}`;
  values: { limit?: string; separator?: string };
}

const NUMBER_ERROR_KEYS = {
  empty: "shared.validation.required",
  invalid: "shared.validation.notNumber",
  ambiguous: "shared.validation.ambiguousNumber",
} as const;

const AMOUNT_FIELD_NAMES = new Set([
  "amount",
  "maintPerHour",
  "nozzleCost",
  "pricePerKg",
  "purchasePrice",
  "unitCost",
]);

export function formatFieldTexts(values: FieldValues, formatter: Formatter): FieldTexts {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => {
      const formatValue = AMOUNT_FIELD_NAMES.has(name) ? formatTypedAmount : formatTypedNumber;
      return [
        name,
        typeof value === "number" ? formatValue(value, formatter.decimalSeparator) : value,
      ];
    }),
  );
}

/** A field is read as a number when its value in `savedValues` is one. */
export function parseFieldTexts<T extends FieldValues>(
  texts: FieldTexts,
  savedValues: T,
  schema: z.ZodType<T>,
  formatter: Formatter,
): { values: T; errors: Record<string, FieldError> } {
  const values: FieldValues = { ...savedValues };
  const errors: Record<string, FieldError> = {};
  for (const [name, text] of Object.entries(texts)) {
    if (typeof savedValues[name] !== "number") {
      values[name] = text;
      continue;
    }
    const typedNumber = parseTypedNumber(text, formatter.groupingSeparator);
    if (typedNumber.kind === "number") values[name] = typedNumber.value;
    else {
      const separator = formatter.decimalSeparator;
      errors[name] = { key: NUMBER_ERROR_KEYS[typedNumber.kind], values: { separator } };
    }
  }
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const name = String(issue.path[0]);
    errors[name] ??=
      texts[name] === ""
        ? { key: "shared.validation.required", values: {} }
        : describeIssue(issue, formatter);
  }
  return { values: values as T, errors };
}
