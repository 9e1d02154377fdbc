import type { Job, MaterialLine } from "../orders/job";

export type MissingValue = "price" | "weight" | "time";

/** A workshop material at 0 does not count, because its form required that price to be typed. */
export function isLineUnpriced(line: MaterialLine): boolean {
  return line.materialId === null && line.pricePerKg === 0;
}

/**
 * Returns the value whose absence leaves a part of `job` uncharged. Weight and time count only
 * after an import, because a typed job can leave either out on purpose.
 */
export function findMissingValue(job: Job): MissingValue | null {
  const usedLines = job.materialLines.filter((line) => line.grams > 0);
  if (usedLines.some(isLineUnpriced)) return "price";
  if (job.sourceFileName === null) return null;
  if (usedLines.length === 0) return "weight";
  return job.printMinutes === 0 && job.printer !== null ? "time" : null;
}
