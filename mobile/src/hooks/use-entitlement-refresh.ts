import { createTaskQueue } from "@layerworth/core/storage/task-queue";
import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/services/services-context";
import { refreshEntitlement } from "@/store/entitlement-refresh";
import { useStores } from "@/store/stores-context";

import { useForegroundEffect } from "./use-foreground-effect";

/** Keeps the cached entitlement in step with the store. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const { entitlement } = useStores();
  // Refreshes run in sequence, so that an older report never displaces a newer one.
  const [enqueue] = useState(createTaskQueue);
  const enqueueRefresh = useCallback(
    () => void enqueue(() => refreshEntitlement(services, entitlement)),
    [enqueue, services, entitlement],
  );

  useForegroundEffect(enqueueRefresh);
  useEffect(() => services.billing.subscribeToChanges(enqueueRefresh), [services, enqueueRefresh]);
}
