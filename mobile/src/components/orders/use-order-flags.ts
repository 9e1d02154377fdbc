import {
  checkOrderEdit,
  findExcessIds,
  type PaywallReason,
} from "@layerworth/core/entitlements/limits";
import type { Order } from "@layerworth/core/orders/order";
import { findDuplicateNumbers } from "@layerworth/core/orders/order-number";
import { isOrderQueued } from "@layerworth/core/orders/order-status";
import {
  findLowStock,
  selectOrderShortages,
  type StockShortage,
} from "@layerworth/core/workshop/stock-shortage";
import { useMemo } from "react";

import { usePlan } from "@/hooks/use-plan";

/** What an order's badges and notices need to know about the other records. */
export interface OrderFlags {
  lockReason: PaywallReason | null;
  shortages: StockShortage[];
  hasDuplicateNumber: boolean;
}

/** Scans the records once, and returns a function that is cheap enough to call for every row. */
export function useOrderFlags(): (order: Order) => OrderFlags {
  const plan = usePlan();
  return useMemo(() => {
    const excessIds = findExcessIds(plan, "orders");
    const lowStock = findLowStock(plan.records);
    const duplicateNumbers = findDuplicateNumbers(plan.records.orders);
    return (order) => ({
      lockReason: checkOrderEdit(plan, order, excessIds),
      shortages: isOrderQueued(order) ? selectOrderShortages(order, lowStock) : [],
      hasDuplicateNumber: duplicateNumbers.has(order.number),
    });
  }, [plan]);
}
