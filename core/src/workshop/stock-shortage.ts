import { roundQuantity } from "../money/decimal";
import type { Order } from "../orders/order";
import { isOrderQueued } from "../orders/order-status";
import type { RecordLists } from "../records/collections";
import { excludeDeleted } from "../records/record-metadata";
import type { Material } from "./material";
import {
  calculateSpoolGramsLeft,
  calculateUsedGrams,
  type GramsByMaterialId,
  sumGramsByMaterial,
} from "./stock";

type StockRecords = Pick<RecordLists, "materials" | "orders">;

export interface StockShortage {
  material: Material;
  requiredGrams: number;
  gramsLeft: number;
}

function findShortages(demand: GramsByMaterialId, records: StockRecords): StockShortage[] {
  if (demand.size === 0) return [];
  const usedGrams = calculateUsedGrams(records.orders);
  return excludeDeleted(records.materials)
    .map((material) => ({
      material,
      requiredGrams: roundQuantity(demand.get(material.id) ?? 0, 3),
      gramsLeft: calculateSpoolGramsLeft(material, usedGrams),
    }))
    .filter(({ requiredGrams, gramsLeft }) => requiredGrams > gramsLeft);
}

/** Returns the spools that hold less than moving `order` to Done would take from them. */
export function findOrderShortages(order: Order, records: StockRecords): StockShortage[] {
  return order.status === "done" ? [] : findShortages(sumGramsByMaterial([order]), records);
}

/** Returns the spools that hold less than all In Queue orders together need. */
export function findLowStock(records: StockRecords): StockShortage[] {
  return findShortages(sumGramsByMaterial(records.orders.filter(isOrderQueued)), records);
}

/** Returns the entries of `shortages` whose material `order` prints with. */
export function selectOrderShortages(
  order: Order,
  shortages: readonly StockShortage[],
): StockShortage[] {
  return shortages.filter(({ material }) =>
    order.jobs.some((job) => job.materialLines.some((line) => line.materialId === material.id)),
  );
}
