import type { Job } from "../orders/job";
import { calculateTotalMinutes } from "../orders/job-usage";

/** What the confirm screen starts from, for the values that a file may not state. */
export interface ImportDefaults extends Pick<Job, "quantity" | "plates" | "printMinutes"> {
  totalMinutes: number;
}

/**
 * Keeps the counts and the time of `job` when they were typed ahead of the import, or when the same
 * file is imported again. Otherwise they describe another print, and would misprice this one.
 */
export function getImportDefaults(job: Job, fileName: string): ImportDefaults {
  const isSamePrint =
    job.sourceFileName === fileName || job.materialLines.every((line) => line.grams === 0);
  if (!isSamePrint) return { quantity: 1, plates: 1, printMinutes: 0, totalMinutes: 0 };
  const { quantity, plates, printMinutes } = job;
  return { quantity, plates, printMinutes, totalMinutes: calculateTotalMinutes(job) };
}

/** Returns a typed price per kg from `job`, unless its line names a type other than `type`. */
export function findTypedPrice(job: Job, type: string | null): number | undefined {
  return job.materialLines.find(
    ({ materialId, name, pricePerKg }) =>
      materialId === null && pricePerKg > 0 && (name === "" || name === type),
  )?.pricePerKg;
}

export function calculateRunCount(quantity: number, piecesPerPlate: number): number {
  return Math.ceil(quantity / piecesPerPlate);
}
