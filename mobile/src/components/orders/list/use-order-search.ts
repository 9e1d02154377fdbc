import {
  groupOrdersByStage,
  type OrdersByStage,
  searchOrders,
} from "@layerworth/core/orders/order-list";
import { useDeferredValue, useMemo } from "react";

import { useAllRecords } from "@/store/stores-context";

/** Sorts only when an order changes, and filters behind the keyboard, so that typing stays smooth. */
export function useOrderSearch(query: string): OrdersByStage {
  const orders = useAllRecords("orders");
  const deferredQuery = useDeferredValue(query);
  const groups = useMemo(() => groupOrdersByStage(orders), [orders]);
  return useMemo(
    () => ({
      open: searchOrders(groups.open, deferredQuery),
      queue: searchOrders(groups.queue, deferredQuery),
      done: searchOrders(groups.done, deferredQuery),
      declined: searchOrders(groups.declined, deferredQuery),
    }),
    [groups, deferredQuery],
  );
}
