import type { Entitlement } from "@layerworth/core/entitlements/entitlement";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";
import { useServices } from "@/services/services-context";

/** Returns one line on what happens to the plan next, or on when it ended. */
export function usePlanDescription(entitlement: Entitlement, isPro: boolean): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getCurrentTime } = useServices();
  const { product, expiresAt, renewalProduct, hasPaymentProblem } = entitlement;
  const date = expiresAt === undefined ? null : formatter.formatDate(expiresAt);

  if (product === null) return t("billing.status.free");
  if (!isPro) {
    const hasPastDate = expiresAt !== undefined && new Date(expiresAt) <= getCurrentTime();
    return hasPastDate ? t("billing.status.endedOn", { date }) : t("billing.status.ended");
  }
  if (product === "lifetime") return t("billing.status.lifetime");
  if (date === null) return renewalProduct ? t("billing.status.renews") : t("billing.status.ends");
  if (!renewalProduct || hasPaymentProblem) return t("billing.status.endsOn", { date });
  if (renewalProduct === product) return t("billing.status.renewsOn", { date });
  return t("billing.status.changesOn", {
    date,
    plan: t(`billing.products.${renewalProduct}.name`),
  });
}
