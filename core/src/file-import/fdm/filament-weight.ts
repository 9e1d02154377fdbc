import type { SlicedFilament } from "../import-result";

const DEFAULT_DIAMETER_MM = 1.75;

export function roundGrams(grams: number): number {
  return Math.round(grams * 100) / 100;
}

export function sumValues(values: (number | null)[]): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

export function calculateCrossSectionMm2(diameterMm: number | null): number {
  return Math.PI * ((diameterMm ?? DEFAULT_DIAMETER_MM) / 2) ** 2;
}

function getVolumeCm3({ volumeCm3, lengthMm, diameterMm }: SlicedFilament): number {
  return volumeCm3 ?? ((lengthMm ?? 0) * calculateCrossSectionMm2(diameterMm)) / 1000;
}

/** The stated density, else the one that the stated quantities imply, else 0. */
export function getDensity(filament: SlicedFilament): number {
  const volumeCm3 = getVolumeCm3(filament);
  return filament.densityGcm3 ?? (volumeCm3 > 0 ? (filament.grams ?? 0) / volumeCm3 : 0);
}

/** The stated weight, else the one that the stated length or volume implies. */
export function getSlotGrams(filament: SlicedFilament): number {
  return filament.grams ?? getVolumeCm3(filament) * getDensity(filament);
}
