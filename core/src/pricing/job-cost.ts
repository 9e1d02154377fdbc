import Big, { type BigSource } from "big.js";

import { applyPercentage, roundMoney, sumDecimals, ZERO } from "../money/decimal";
import type { Job } from "../orders/job";
import {
  calculatePurgeGrams,
  calculateTotalMinutes,
  getPlateMultiplier,
} from "../orders/job-usage";
import { calculateMachineCost, calculatePowerCost } from "./machine-cost";
import type { PricingSettings } from "./pricing-settings";

const KILOGRAMS_PER_GRAM = new Big("0.001");

export const COST_LINE_NAMES = [
  "material",
  "purge",
  "machine",
  "power",
  "buffer",
  "labor",
  "hardware",
] as const;

export type CostLineName = (typeof COST_LINE_NAMES)[number];
export type JobCost = Record<CostLineName | "purgeGrams" | "cost" | "targetNet", Big>;

/** Rounds each line to the minor unit, so that the lines on screen add up to `cost`. */
export function calculateJobCost(job: Job, settings: PricingSettings): JobCost {
  const round = (amount: BigSource): Big => roundMoney(amount, settings.currency);
  const minutes = calculateTotalMinutes(job);
  const purgeGrams = new Big(calculatePurgeGrams(job));

  const material = round(
    sumDecimals(job.materialLines.map((line) => new Big(line.grams).times(line.pricePerKg)))
      .times(getPlateMultiplier(job))
      .times(KILOGRAMS_PER_GRAM),
  );
  const purge = round(
    purgeGrams.times(job.materialLines[0]?.pricePerKg ?? 0).times(KILOGRAMS_PER_GRAM),
  );
  const machine = job.printer ? round(calculateMachineCost(job.printer, minutes)) : ZERO;
  const power = job.printer
    ? round(calculatePowerCost(job.printer, settings.kwhPrice, minutes))
    : ZERO;
  const printCost = sumDecimals([material, purge, machine, power]);
  const buffer = round(applyPercentage(printCost, job.failurePct));
  const labor = round(
    sumDecimals(job.laborLines.map((line) => line.hours)).times(settings.laborRate),
  );
  const hardware = round(
    sumDecimals(job.hardwareLines.map((line) => new Big(line.unitCost).times(line.qty))),
  );
  const cost = sumDecimals([printCost, buffer, labor, hardware]);
  const targetNet = round(cost.plus(applyPercentage(cost, job.markupPct)));

  return { material, purge, machine, power, buffer, labor, hardware, purgeGrams, cost, targetNet };
}
