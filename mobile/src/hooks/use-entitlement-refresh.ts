import { useEffect } from "react";

import { useServices } from "@/services/services-context";
import { refreshEntitlement } from "@/store/entitlement-refresh";
import { useStores } from "@/store/stores-context";

import { useForegroundEffect } from "./use-foreground-effect";

/** Keeps the cached entitlement in step with the store. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { entitlement } = useStores();

  useForegroundEffect(() => void refreshEntitlement(billing, entitlement));
  useEffect(
    () => billing.subscribeToChanges(() => void refreshEntitlement(billing, entitlement)),
    [billing, entitlement],
  );
}
