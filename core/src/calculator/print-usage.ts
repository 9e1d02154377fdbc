import type { SlicedFilament, SlicedPlate } from "../file-import/import-result";
import { roundQuantity } from "../money/decimal";
import type { Job } from "../orders/job";
import {
  calculatePlateUsage,
  type GetSlotMaterial,
  listPlateFilaments,
  type SlotUsage,
  sumNumbers,
} from "./plate-usage";

/** Slicers state hundredths of a gram. */
const GRAM_DECIMALS = 2;

export interface PlateRun {
  plate: SlicedPlate;
  runCount: number;
}

/** What the chosen plates of a sliced file use, on the basis that `weightBasis` names. */
export interface PrintUsage extends Pick<Job, "plates" | "weightBasis" | "colourChanges"> {
  /** Per plate. Null when a chosen plate states no time. */
  printMinutes: number | null;
  slots: SlotUsage[];
  /** Includes `firmwarePurgeGrams`. */
  purgeGrams: number;
  firmwarePurgeGrams: number;
}

/** Returns one filament for each slot that `plates` use, in slot order. */
export function listSlotFilaments(plates: readonly SlicedPlate[]): SlicedFilament[] {
  const filaments = plates.flatMap(listPlateFilaments);
  return filaments
    .filter(
      (filament, index) => filaments.findIndex(({ slot }) => slot === filament.slot) === index,
    )
    .sort((first, second) => first.slot - second.slot);
}

/** Rounds the model weights so that, with `purgeGrams`, they still add up to the rounded total. */
function roundModelGrams(slots: readonly SlotUsage[], purgeGrams: number): SlotUsage[] {
  const totalGrams = sumNumbers(slots.flatMap((slot) => [slot.modelGrams, slot.purgeGrams]));
  const roundedGrams = slots.map((slot) => roundQuantity(slot.modelGrams ?? 0, GRAM_DECIMALS));
  const remainder =
    roundQuantity(totalGrams, GRAM_DECIMALS) - purgeGrams - sumNumbers(roundedGrams);
  const heaviestIndex = roundedGrams.indexOf(Math.max(...roundedGrams));

  return slots.map((slot, index) => {
    if (slot.modelGrams === null) return slot;
    const grams = roundedGrams[index]! + (index === heaviestIndex ? remainder : 0);
    return { ...slot, modelGrams: roundQuantity(Math.max(0, grams), GRAM_DECIMALS) };
  });
}

/** One plate keeps its weights per plate. Several different plates give whole-job totals. */
export function calculatePrintUsage(
  runs: readonly PlateRun[],
  getMaterial: GetSlotMaterial,
): PrintUsage {
  const isSinglePlate = runs.length === 1;
  const weightedRuns = isSinglePlate ? runs.map((run) => ({ ...run, runCount: 1 })) : runs;
  const sumRuns = (getValue: (plate: SlicedPlate) => number | null): number =>
    sumNumbers(weightedRuns.map(({ plate, runCount }) => (getValue(plate) ?? 0) * runCount));

  const usageByPlate = new Map(
    runs.map(({ plate }) => [plate, calculatePlateUsage(plate, getMaterial)]),
  );
  const slots = listSlotFilaments(runs.map(({ plate }) => plate)).map(({ slot }): SlotUsage => {
    const findUsage = (plate: SlicedPlate): SlotUsage | undefined =>
      usageByPlate.get(plate)?.find((usage) => usage.slot === slot);
    const isUnknown = runs.some(({ plate }) => findUsage(plate)?.modelGrams === null);
    return {
      slot,
      modelGrams: isUnknown ? null : sumRuns((plate) => findUsage(plate)?.modelGrams ?? 0),
      purgeGrams: sumRuns((plate) => findUsage(plate)?.purgeGrams ?? 0),
    };
  });

  const purgeGrams = roundQuantity(sumNumbers(slots.map((slot) => slot.purgeGrams)), GRAM_DECIMALS);
  const hasTime = runs.length > 0 && runs.every(({ plate }) => plate.printSeconds !== null);
  const meanSeconds = sumRuns((plate) => plate.printSeconds) / sumRuns(() => 1);
  return {
    plates: sumNumbers(runs.map((run) => run.runCount)),
    weightBasis: isSinglePlate ? "plate" : "job",
    printMinutes: hasTime ? Math.round(meanSeconds / 60) : null,
    colourChanges: sumRuns((plate) => plate.colourChanges),
    slots: roundModelGrams(slots, purgeGrams),
    purgeGrams,
    firmwarePurgeGrams: sumRuns((plate) => plate.firmwarePurgeGrams),
  };
}
