import type { PricingSettings } from "@layerworth/core/pricing/pricing-settings";
import type { BusinessProfile } from "@layerworth/core/workshop/business-profile";

import {
  describeBoolean,
  type DescriptionContext,
  type FieldDescription,
  type FieldValue,
} from "./field-description";

export function describePricingSettings(
  settings: PricingSettings,
  { t, formatter }: DescriptionContext,
): FieldDescription[] {
  const describeRate = (rate: number): FieldValue => ({
    amount: formatter.formatRate(rate, settings.currency),
  });
  return [
    [t("workshop.business.currency"), settings.currency],
    [t("workshop.business.taxPct"), { amount: formatter.formatPercentage(settings.taxPct) }],
    [t("workshop.business.laborRate"), describeRate(settings.laborRate)],
    [t("workshop.business.kwhPrice"), describeRate(settings.kwhPrice)],
    [t("workshop.business.feePct"), { amount: formatter.formatPercentage(settings.feePct) }],
    [t("workshop.business.feeFixed"), describeRate(settings.feeFixed)],
    [t("workshop.business.feeIncludesTax"), describeBoolean(settings.feeIncludesTax, t)],
    [t("workshop.business.minimumOrderPrice"), describeRate(settings.minimumOrderPrice)],
  ];
}

export function describeProfile(
  profile: BusinessProfile,
  context: DescriptionContext,
): FieldDescription[] {
  const { t, formatter } = context;
  const { logoHash } = profile;
  const describeDays = (dayCount: number): FieldValue => ({
    amount: t("sync.field.days", { count: dayCount }),
  });
  return [
    ...describePricingSettings(profile, context),
    [t("shared.breakdown.buffer"), { amount: formatter.formatPercentage(profile.failurePct) }],
    [t("calculator.markupPct"), { amount: formatter.formatPercentage(profile.markupPct) }],
    [t("workshop.business.depositPct"), { amount: formatter.formatPercentage(profile.depositPct) }],
    [t("documentsUi.profile.name"), profile.name],
    [t("documentsUi.logo.label"), logoHash === null ? "" : { logoHash }],
    [t("documentsUi.profile.taxId"), profile.taxId],
    [t("documentsUi.profile.address"), profile.address],
    [t("documentsUi.profile.contact"), profile.contact],
    [t("documentsUi.profile.leadTime"), describeDays(profile.leadTimeDays)],
    [t("documentsUi.profile.validity"), describeDays(profile.quoteValidityDays)],
    [t("documentsUi.profile.warranty"), profile.warrantyText],
    [t("documentsUi.link.label"), profile.paymentLinkUrl],
  ];
}
