import type { SlicedFilament } from "../../import-result";

/** One value per project slot, by slot index. */
export type SlotValues<Value> = (Value | null)[];

export type SlotUsage = Pick<SlicedFilament, "slot" | "grams" | "lengthMm" | "volumeCm3">;

export interface SlotProfiles {
  types: SlotValues<string>;
  names: SlotValues<string>;
  colours: SlotValues<string>;
  densitiesGcm3: SlotValues<number>;
  diametersMm: SlotValues<number>;
  pricesPerKg: SlotValues<number>;
}

/** What a file states about one plate. Null and an empty list mean not stated. */
export interface GcodeSummary extends SlotProfiles {
  printerModel: string | null;
  printSeconds: number | null;
  totalGrams: number | null;
  purgeGrams: number | null;
  colourChanges: number | null;
  /** The used slots, in ascending order. */
  usage: SlotUsage[];
  /** Set when `usage` is missing or its slot numbers are provisional, until a scan supplies them. */
  missingUsage: "quantities" | "slots" | null;
}

const EMPTY_SUMMARY: GcodeSummary = {
  printerModel: null,
  printSeconds: null,
  totalGrams: null,
  purgeGrams: null,
  colourChanges: null,
  usage: [],
  missingUsage: null,
  types: [],
  names: [],
  colours: [],
  densitiesGcm3: [],
  diametersMm: [],
  pricesPerKg: [],
};

function isStated(value: unknown): boolean {
  return Array.isArray(value) ? value.some(isStated) : value !== null && value !== undefined;
}

/** Takes each field from the first of `summaries` that states it. */
export function mergeSummaries(summaries: Partial<GcodeSummary>[]): GcodeSummary {
  const statedEntries = summaries.flatMap(Object.entries).filter(([, value]) => isStated(value));
  return { ...EMPTY_SUMMARY, ...Object.fromEntries(statedEntries.reverse()) };
}

interface UsageLists {
  grams?: SlotValues<number>;
  lengthsMm?: SlotValues<number>;
  volumesCm3?: SlotValues<number>;
}

/** Joins lists that are indexed by slot, and leaves out the slots that use nothing. */
export function createUsage({
  grams = [],
  lengthsMm = [],
  volumesCm3 = [],
}: UsageLists): SlotUsage[] {
  const slotCount = Math.max(grams.length, lengthsMm.length, volumesCm3.length);
  return Array.from({ length: slotCount }, (_, slot) => ({
    slot,
    grams: grams[slot] ?? null,
    lengthMm: lengthsMm[slot] || null,
    volumeCm3: volumesCm3[slot] || null,
  })).filter((usage) => usage.grams || usage.lengthMm || usage.volumeCm3);
}

export function countProjectSlots(profiles: SlotProfiles): number {
  return Math.max(profiles.types.length, profiles.colours.length, profiles.diametersMm.length);
}
