import { roundQuantity } from "../money/decimal";
import { isOrderQueued } from "../orders/order-status";
import type { RecordLists } from "../records/collections";
import { excludeDeleted } from "../records/record-metadata";
import type { Material } from "./material";
import { calculateSpoolGramsLeft, calculateUsedGrams, sumGramsByMaterial } from "./stock";

export const FULL_SPOOL_GRAMS = 1000;
export const LOW_SPOOL_GRAMS = 150;

/** "short" means that the In Queue orders need more than is left. */
export type SpoolStatus = "ok" | "low" | "short" | "empty";

export interface SpoolLevel {
  material: Material;
  gramsLeft: number;
  queuedGrams: number;
  /** From 0 to 1, of `FULL_SPOOL_GRAMS`. */
  fillFraction: number;
  status: SpoolStatus;
}

function getSpoolStatus(gramsLeft: number, queuedGrams: number): SpoolStatus {
  if (queuedGrams > gramsLeft) return "short";
  if (gramsLeft === 0) return "empty";
  return gramsLeft < LOW_SPOOL_GRAMS ? "low" : "ok";
}

/** Returns the level of every live material. */
export function listSpoolLevels(records: Pick<RecordLists, "materials" | "orders">): SpoolLevel[] {
  const usedGrams = calculateUsedGrams(records.orders);
  const demand = sumGramsByMaterial(records.orders.filter(isOrderQueued));
  return excludeDeleted(records.materials).map((material) => {
    const gramsLeft = calculateSpoolGramsLeft(material, usedGrams);
    const queuedGrams = roundQuantity(demand.get(material.id) ?? 0, 3);
    const fillFraction = Math.min(1, gramsLeft / FULL_SPOOL_GRAMS);
    const status = getSpoolStatus(gramsLeft, queuedGrams);
    return { material, gramsLeft, queuedGrams, fillFraction, status };
  });
}
