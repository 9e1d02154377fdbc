import { z } from "zod";

import { DEFAULT_CURRENCY } from "../money/currencies";
import { pricingSettingsSchema } from "../pricing/pricing-settings";
import {
  createIntegerSchema,
  createIssueOptions,
  createTextSchema,
  optionalNameSchema,
  percentageSchema,
  sharePercentageSchema,
} from "../records/field-schemas";
import { recordMetadataSchema } from "../records/record-metadata";

/** Every device uses this id, so that their profiles are versions of one record. */
export const PROFILE_ID = "00000000-0000-4000-8000-000000000000";

/** Onboarding stamps its profile with this time, so that an account's real profile wins over it. */
export const ONBOARDING_TIMESTAMP = "1970-01-01T00:00:00.000Z";

/** https, a dotted host without credentials, an optional port, and no white space or controls. */
const PAYMENT_LINK_PATTERN =
  /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+(:[0-9]{1,5})?([/?#][^\0- \x7f-\xa0]*)?$/i;

export function isValidPaymentLink(url: string): boolean {
  return PAYMENT_LINK_PATTERN.test(url);
}

export const businessProfileFieldsSchema = pricingSettingsSchema.safeExtend({
  name: optionalNameSchema,
  /** SHA-256 of the logo's bytes, in lower-case hexadecimal. */
  logoHash: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable(),
  taxId: optionalNameSchema,
  address: createTextSchema(500),
  contact: createTextSchema(500),
  warrantyText: createTextSchema(20_000),
  leadTimeDays: createIntegerSchema(365),
  quoteValidityDays: createIntegerSchema(365, 1),
  /** Empty when the owner has none. */
  paymentLinkUrl: createTextSchema(500).refine(
    (url) => url === "" || isValidPaymentLink(url),
    createIssueOptions("invalidPaymentLink"),
  ),
  /** The defaults of a new job or order. */
  failurePct: percentageSchema,
  markupPct: percentageSchema,
  depositPct: sharePercentageSchema,
});

export const businessProfileSchema = businessProfileFieldsSchema.safeExtend({
  ...recordMetadataSchema.shape,
  id: z.string().regex(new RegExp(`^${PROFILE_ID}$`)),
});

export type BusinessProfileFields = z.infer<typeof businessProfileFieldsSchema>;
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

/** The profile of a workshop that has saved none. */
export const DEFAULT_PROFILE: BusinessProfile = {
  id: PROFILE_ID,
  createdAt: ONBOARDING_TIMESTAMP,
  updatedAt: ONBOARDING_TIMESTAMP,
  updatedBy: PROFILE_ID,
  deleted: false,
  currency: DEFAULT_CURRENCY,
  taxPct: 0,
  laborRate: 0,
  kwhPrice: 0,
  feePct: 0,
  feeFixed: 0,
  feeIncludesTax: false,
  minimumOrderPrice: 0,
  name: "",
  logoHash: null,
  taxId: "",
  address: "",
  contact: "",
  warrantyText: "",
  leadTimeDays: 7,
  quoteValidityDays: 14,
  paymentLinkUrl: "",
  failurePct: 0,
  markupPct: 0,
  depositPct: 0,
};

export function getProfile(records: { profile: readonly BusinessProfile[] }): BusinessProfile {
  return records.profile[0] ?? DEFAULT_PROFILE;
}
