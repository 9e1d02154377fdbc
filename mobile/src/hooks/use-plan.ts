import { isProActive } from "@layerworth/core/entitlements/entitlement";
import type { PaywallReason, PlanState } from "@layerworth/core/entitlements/limits";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useResultRequest } from "@/navigation/screen-results";
import { useServices } from "@/services/services-context";
import { useRecordLists, useStoredValue, useStores } from "@/store/stores-context";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsPro(): boolean {
  const { getCurrentTime } = useServices();
  const entitlement = useStoredValue(useStores().entitlement);
  // A plan can expire while the app is in the background and the store is unreachable.
  return useSyncExternalStore(subscribeToAppState, () =>
    isProActive(entitlement, getCurrentTime()),
  );
}

export function usePlan(): PlanState {
  const isPro = useIsPro();
  const records = useRecordLists();
  return useMemo(() => ({ isPro, records }), [isPro, records]);
}

/** One of the checks of `entitlements/limits.ts`. */
export type PlanCheck = (plan: PlanState) => PaywallReason | null;

/**
 * Returns a function that runs `check` on the current plan and opens the paywall when it fails. It
 * resolves with true when the action is allowed, which includes a purchase made on that paywall.
 */
export function usePlanGuard(): (check: PlanCheck) => Promise<boolean> {
  const { getCurrentTime } = useServices();
  const { recordStore, entitlement } = useStores();
  const requestResult = useResultRequest();

  return useCallback(
    async (check) => {
      const isPro = isProActive(entitlement.getValue(), getCurrentTime());
      const reason = check({ isPro, records: recordStore.getRecords() });
      return reason === null || (await requestResult("Paywall", { reason })) === true;
    },
    [entitlement, getCurrentTime, recordStore, requestResult],
  );
}
