import type { SlicedFilament, SlicedPlate } from "../file-import/import-result";
import { DEFAULT_MATERIAL_FIELDS, findTypicalDensity, type Material } from "../workshop/material";

const CUBIC_MILLIMETRES_PER_CM3 = 1000;

/** The material that the owner chose for a slot. It supplies what the file does not state. */
export type GetSlotMaterial = (slot: number) => Material | undefined;

export interface SlotUsage {
  slot: number;
  /** Without purge. Null when the file states no quantity. */
  modelGrams: number | null;
  purgeGrams: number;
}

/** Stands for the filament of a plate that states only a time or a total. */
const UNKNOWN_FILAMENT: SlicedFilament = {
  slot: 0,
  grams: null,
  lengthMm: null,
  volumeCm3: null,
  purgeGrams: null,
  type: null,
  name: null,
  colour: null,
  densityGcm3: null,
  diameterMm: null,
  pricePerKg: null,
};

export function listPlateFilaments(plate: SlicedPlate): SlicedFilament[] {
  return plate.filaments.length > 0 ? plate.filaments : [UNKNOWN_FILAMENT];
}

export function sumNumbers(values: readonly (number | null)[]): number {
  return values.reduce<number>((total, value) => total + (value ?? 0), 0);
}

function calculateStatedGrams(filament: SlicedFilament, material?: Material): number | null {
  if (filament.grams !== null) return filament.grams;
  const density =
    filament.densityGcm3 ??
    material?.densityGcm3 ??
    findTypicalDensity(filament.type ?? "") ??
    DEFAULT_MATERIAL_FIELDS.densityGcm3;
  if (filament.volumeCm3 !== null) return filament.volumeCm3 * density;
  if (filament.lengthMm === null) return null;
  const diameterMm = filament.diameterMm ?? (material ?? DEFAULT_MATERIAL_FIELDS).diameterMm;
  const volumeMm3 = filament.lengthMm * Math.PI * (diameterMm / 2) ** 2;
  return (volumeMm3 / CUBIC_MILLIMETRES_PER_CM3) * density;
}

/** Shares `total` in proportion to `weights`, or equally when they are all 0. */
function distributeTotal(total: number, weights: readonly (number | null)[]): number[] {
  const weightSum = sumNumbers(weights);
  return weights.map(
    (weight) => total * (weightSum > 0 ? (weight ?? 0) / weightSum : 1 / weights.length),
  );
}

/**
 * Splits a plate's weight into model and purge. A slicer's grams already contain the flush and the
 * prime tower, so the parts add up to the file's total. Only a firmware's flush comes on top.
 */
export function calculatePlateUsage(plate: SlicedPlate, getMaterial: GetSlotMaterial): SlotUsage[] {
  const filaments = listPlateFilaments(plate);
  const statedGrams = filaments.map((filament) =>
    calculateStatedGrams(filament, getMaterial(filament.slot)),
  );
  const totalGrams = plate.totalGrams ?? sumNumbers(statedGrams);
  const purgeGrams = Math.min(plate.purgeGrams ?? 0, totalGrams);

  const statedPurge = filaments.map((filament) => filament.purgeGrams);
  const hasPurgePerSlot = sumNumbers(statedPurge) > 0;
  const purgeWeights = hasPurgePerSlot ? statedPurge : statedGrams;
  const modelWeights = statedGrams.map((grams, index) =>
    Math.max(0, (grams ?? 0) - (statedPurge[index] ?? 0)),
  );
  const modelGrams = distributeTotal(totalGrams - purgeGrams, modelWeights);
  const slotPurge = distributeTotal(purgeGrams + (plate.firmwarePurgeGrams ?? 0), purgeWeights);

  return filaments.map(({ slot }, index) => ({
    slot,
    modelGrams:
      statedGrams[index] === null && plate.totalGrams === null ? null : modelGrams[index]!,
    purgeGrams: slotPurge[index]!,
  }));
}
