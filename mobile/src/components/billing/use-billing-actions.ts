import {
  type Entitlement,
  isProActive,
  mergeEntitlement,
  type Product,
} from "@layerworth/core/entitlements/entitlement";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "@/hooks/use-action";
import { BillingError, type BillingErrorCode } from "@/services/billing";
import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";

/** Why a purchase or a restore did not activate Pro. */
export type BillingProblem = BillingErrorCode | "nothingToRestore" | "restoreFailed";

export interface BillingActions {
  purchase: (product: Product) => void;
  restore: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  problem: BillingProblem | null;
  clearProblem: () => void;
}

type StoreAction = "purchase" | "restore";

function getProblem(action: StoreAction, { code }: BillingError): BillingProblem | null {
  if (action === "purchase" || code === "unavailable") return code;
  return code === "cancelled" ? null : "restoreFailed";
}

/** Calls `onSuccess` once an active entitlement is cached. A failure leaves the cache unchanged. */
export function useBillingActions(onSuccess: () => void): BillingActions {
  const { t } = useTranslation();
  const { billing, getCurrentTime } = useServices();
  const cache = useStores().entitlement;
  const [lastAction, setLastAction] = useState<StoreAction | null>(null);
  const [problem, setProblem] = useState<BillingProblem | null>(null);

  const { run, isRunning } = useAction(
    async (action: StoreAction, requestEntitlement: () => Promise<Entitlement>) => {
      setLastAction(action);
      setProblem(null);
      try {
        const reported = await requestEntitlement();
        await cache.updateValue((cached) => mergeEntitlement(cached, reported, getCurrentTime()));
        if (isProActive(reported, getCurrentTime())) onSuccess();
        else setProblem(action === "restore" ? "nothingToRestore" : "pending");
      } catch (error) {
        if (!(error instanceof BillingError)) throw error;
        setProblem(getProblem(action, error));
      }
    },
    t("billing.cacheWriteFailed"),
  );

  return {
    purchase: (product) => run("purchase", () => billing.purchase(product)),
    restore: () => run("restore", () => billing.restore()),
    isPurchasing: isRunning && lastAction === "purchase",
    isRestoring: isRunning && lastAction === "restore",
    problem,
    clearProblem: () => setProblem(null),
  };
}
