import type { Job } from "./job";

type PurgeSource = Pick<Job, "purgeGrams" | "colourChanges" | "weightBasis" | "plates"> & {
  printer: { purgeGramsPerChange: number } | null;
};

/** Returns the factor that turns the job's typed weights into whole-job weights. */
export function getPlateMultiplier(job: Pick<Job, "weightBasis" | "plates">): number {
  return job.weightBasis === "plate" ? job.plates : 1;
}

export function calculateTotalMinutes(job: Pick<Job, "printMinutes" | "plates">): number {
  return job.printMinutes * job.plates;
}

const TEN_THOUSANDTHS_PER_GRAM = 10_000;

/** Returns the purge of the whole job. Weights have four decimals, so integer steps are exact. */
export function calculatePurgeGrams(job: PurgeSource): number {
  const unitGrams = job.purgeGrams ?? job.printer?.purgeGramsPerChange ?? 0;
  const unitCount = (job.purgeGrams === null ? job.colourChanges : 1) * getPlateMultiplier(job);
  return (Math.round(unitGrams * TEN_THOUSANDTHS_PER_GRAM) * unitCount) / TEN_THOUSANDTHS_PER_GRAM;
}

/**
 * Returns the grams that each material line takes from its spool, purge included. Purge is shared
 * in proportion to `purgeFraction`; when no line has one, the first line supplies it.
 */
export function calculateGramsByLine(job: Job): number[] {
  const plateMultiplier = getPlateMultiplier(job);
  const purgeGrams = calculatePurgeGrams(job);
  let fractionTotal = 0;
  for (const line of job.materialLines) fractionTotal += line.purgeFraction ?? 0;

  return job.materialLines.map((line, index) => {
    const defaultShare = index === 0 ? 1 : 0;
    const purgeShare = fractionTotal > 0 ? (line.purgeFraction ?? 0) / fractionTotal : defaultShare;
    return line.grams * plateMultiplier + purgeGrams * purgeShare;
  });
}
