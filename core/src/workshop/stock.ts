import { roundQuantity } from "../money/decimal";
import { calculateGramsByLine } from "../orders/job-usage";
import type { Order } from "../orders/order";
import type { Material } from "./material";

export type GramsByMaterialId = ReadonlyMap<string, number>;

/** Sums the grams, purge included, that `orders` take from each material. */
export function sumGramsByMaterial(orders: readonly Pick<Order, "jobs">[]): GramsByMaterialId {
  const totals = new Map<string, number>();
  for (const order of orders) {
    for (const job of order.jobs) {
      const gramsByLine = calculateGramsByLine(job);
      job.materialLines.forEach(({ materialId }, index) => {
        if (materialId === null) return;
        totals.set(materialId, (totals.get(materialId) ?? 0) + (gramsByLine[index] ?? 0));
      });
    }
  }
  return totals;
}

let latestUsage: { doneOrders: readonly Order[]; usedGrams: GramsByMaterialId } | undefined;

function areSameOrders(first: readonly Order[], second: readonly Order[]): boolean {
  return first.length === second.length && first.every((order, index) => order === second[index]);
}

/**
 * A deleted Done order still counts, because its filament is gone. Pass tombstones too.
 *
 * Each mounted screen asks after each save, so the latest sum is reused while the Done orders are
 * the same objects. Records are immutable: a change always makes a new object.
 */
export function calculateUsedGrams(orders: readonly Order[]): GramsByMaterialId {
  const doneOrders = orders.filter((order) => order.status === "done");
  if (latestUsage === undefined || !areSameOrders(latestUsage.doneOrders, doneOrders)) {
    latestUsage = { doneOrders, usedGrams: sumGramsByMaterial(doneOrders) };
  }
  return latestUsage.usedGrams;
}

export function calculateSpoolGramsLeft(material: Material, usedGrams: GramsByMaterialId): number {
  return Math.max(0, roundQuantity(material.stockedGrams - (usedGrams.get(material.id) ?? 0), 3));
}

/** Returns the `stockedGrams` at which the material has `gramsLeft` remaining. */
export function calculateStockedGrams(
  materialId: string,
  gramsLeft: number,
  usedGrams: GramsByMaterialId,
): number {
  return roundQuantity(gramsLeft + (usedGrams.get(materialId) ?? 0));
}
