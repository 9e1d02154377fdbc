import type { z } from "zod";

import type { Formatter } from "../formatting/formatter";
import { MAX_DECIMALS } from "../money/decimal";
import type en from "./locales/en/shared.json";

export type ValidationKey = keyof typeof en.validation;

export interface ValidationMessage {
  key: `shared.validation.${ValidationKey}`;
  values: { limit?: string };
}

function getIssueKey(issue: z.core.$ZodIssue): ValidationKey {
  switch (issue.code) {
    case "custom":
      return issue.message as ValidationKey;
    case "too_small":
      return issue.origin === "number" ? "tooSmall" : "required";
    case "too_big":
      if (issue.origin === "string") return "tooLong";
      return issue.origin === "array" ? "tooMany" : "tooBig";
    case "invalid_type":
      if (issue.expected === "int") return "notInteger";
      return "received" in issue && issue.received === "NaN" ? "notNumber" : "required";
    default:
      return "invalid";
  }
}

/** Returns the translation key and values of a message that says what the field allows. */
export function describeIssue(issue: z.core.$ZodIssue, formatter: Formatter): ValidationMessage {
  const key = `shared.validation.${getIssueKey(issue)}` as const;
  if (issue.code !== "too_small" && issue.code !== "too_big") return { key, values: {} };
  const limit = issue.code === "too_small" ? issue.minimum : issue.maximum;
  return { key, values: { limit: formatter.formatNumber(Number(limit), MAX_DECIMALS) } };
}
