import { useEffect, useEffectEvent } from "react";

import { useStores } from "@/store/stores-context";

/** Calls `listener` when this device adds an order, and not when a sync does. */
export function useOrderCreated(listener: () => void): void {
  const { recordStore } = useStores();
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      recordStore.state.subscribe(({ records: { orders } }, previous) => {
        const isAdded = orders.length > previous.records.orders.length;
        if (isAdded && orders.at(-1)?.updatedBy === recordStore.deviceId) notifyListener();
      }),
    [recordStore],
  );
}
