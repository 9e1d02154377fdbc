import Big from "big.js";
import { z } from "zod";

import { applyPercentage } from "../money/decimal";
import {
  amountSchema,
  createIssueOptions,
  currencySchema,
  percentageSchema,
} from "../records/field-schemas";

interface FeeSettings {
  feePct: number;
  taxPct: number;
  feeIncludesTax: boolean;
}

/** Returns the fee as a percentage of the pre-tax price. */
export function calculateEffectiveFeePct({ feePct, taxPct, feeIncludesTax }: FeeSettings): Big {
  return feeIncludesTax ? applyPercentage(feePct, taxPct).plus(feePct) : new Big(feePct);
}

export const pricingSettingsSchema = z
  .object({
    currency: currencySchema,
    taxPct: percentageSchema,
    laborRate: amountSchema,
    kwhPrice: amountSchema,
    feePct: percentageSchema,
    feeFixed: amountSchema,
    feeIncludesTax: z.boolean(),
    minimumOrderPrice: amountSchema,
  })
  .refine(
    (settings) => calculateEffectiveFeePct(settings).lt(100),
    createIssueOptions("feeTooHigh", ["feePct"]),
  );

export type PricingSettings = z.infer<typeof pricingSettingsSchema>;

/** Copies the settings that an order keeps out of a business profile. */
export function copyPricingSettings(profile: PricingSettings): PricingSettings {
  return {
    currency: profile.currency,
    taxPct: profile.taxPct,
    laborRate: profile.laborRate,
    kwhPrice: profile.kwhPrice,
    feePct: profile.feePct,
    feeFixed: profile.feeFixed,
    feeIncludesTax: profile.feeIncludesTax,
    minimumOrderPrice: profile.minimumOrderPrice,
  };
}
