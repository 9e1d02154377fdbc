import type { SlicedFilament, SlicedPlate } from "../../import-result";
import { roundGrams, sumValues } from "../filament-weight";
import type { GcodeSummary, SlotProfiles, SlotUsage } from "./gcode-summary";

const DENSITY_RANGE_GCM3 = { min: 0.3, max: 10 };
const DIAMETER_RANGE_MM = { min: 0.5, max: 10 };
/** Slicers round each slot, and the total, to 0.1 g at worst. */
const ROUNDING_GRAMS_PER_SLOT = 0.05;

function keepInRange(value: number | null, range: { min: number; max: number }): number | null {
  return value !== null && value >= range.min && value <= range.max ? value : null;
}

/** A setting that is stated once applies to every slot. */
function getSlotSetting(values: (number | null)[], slot: number): number | null {
  return values[values.length === 1 ? 0 : slot] ?? null;
}

export function createFilament(usage: SlotUsage, profiles: SlotProfiles): SlicedFilament {
  const { slot } = usage;
  const densityGcm3 = keepInRange(getSlotSetting(profiles.densitiesGcm3, slot), DENSITY_RANGE_GCM3);
  return {
    ...usage,
    // Without a density the slicer reports 0 g, which means unknown.
    grams: usage.grams === 0 && densityGcm3 === null ? null : usage.grams,
    purgeGrams: null,
    type: profiles.types[slot] ?? null,
    name: profiles.names[slot] ?? null,
    colour: profiles.colours[slot] ?? null,
    densityGcm3,
    diameterMm: keepInRange(getSlotSetting(profiles.diametersMm, slot), DIAMETER_RANGE_MM),
    pricePerKg: getSlotSetting(profiles.pricesPerKg, slot) || null,
  };
}

/** The total is the slot's weight when there is one slot, or when the file names none. */
function getUsage({ usage, totalGrams }: GcodeSummary): SlotUsage[] {
  if (usage.length > 1 || totalGrams === null) return usage;
  const [slotUsage = { slot: 0, grams: null, lengthMm: null, volumeCm3: null }] = usage;
  return [{ ...slotUsage, grams: slotUsage.grams || totalGrams }];
}

function createFilaments(summary: GcodeSummary): SlicedFilament[] {
  const filaments = getUsage(summary).map((usage) => createFilament(usage, summary));
  if (summary.missingUsage !== "slots") return filaments;
  const type = new Set(summary.types).size === 1 ? (summary.types[0] ?? null) : null;
  return filaments.map((filament) => ({
    ...filament,
    type,
    name: null,
    colour: null,
    pricePerKg: null,
  }));
}

function getTotalGrams(summary: GcodeSummary, filaments: SlicedFilament[]): number | null {
  const weights = filaments.map((filament) => filament.grams);
  if (weights.every((grams) => grams === null)) return summary.totalGrams;
  // A total that leaves out a slot of unknown density would undercharge.
  if (weights.includes(null)) return null;
  return summary.totalGrams ?? roundGrams(sumValues(weights));
}

/** Bambu Studio 1.8 and OrcaSlicer 1.9 to 2.0 count the tower in the total but in no slot. */
export function calculateUnassignedGrams(
  plate: Pick<SlicedPlate, "totalGrams" | "filaments">,
): number {
  const weights = plate.filaments.map((filament) => filament.grams);
  if (plate.totalGrams === null || weights.includes(null)) return 0;
  const gapGrams = plate.totalGrams - sumValues(weights);
  return gapGrams > ROUNDING_GRAMS_PER_SLOT * (weights.length + 1) ? roundGrams(gapGrams) : 0;
}

/** The plate as the file states it, before any scan. */
export function createPlate(summary: GcodeSummary): SlicedPlate {
  const filaments = createFilaments(summary);
  const totalGrams = getTotalGrams(summary, filaments);
  const plate: SlicedPlate = {
    name: null,
    printSeconds: summary.printSeconds,
    totalGrams,
    purgeGrams: filaments.length === 1 ? 0 : null,
    firmwarePurgeGrams: null,
    colourChanges: summary.colourChanges ?? (filaments.length === 1 ? 0 : null),
    filaments,
    thumbnail: null,
  };
  if (summary.purgeGrams !== null && totalGrams !== null) {
    return { ...plate, purgeGrams: Math.min(summary.purgeGrams, totalGrams) };
  }
  const unassignedGrams = calculateUnassignedGrams(plate);
  if (unassignedGrams === 0) return plate;
  return {
    ...plate,
    purgeGrams: unassignedGrams,
    filaments: filaments.map((filament) => ({ ...filament, purgeGrams: 0 })),
  };
}
