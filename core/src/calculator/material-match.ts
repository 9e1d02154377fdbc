import type { SlicedFilament } from "../file-import/import-result";
import { findBasePolymer, isResinMaterial, type Material } from "../workshop/material";
import type { PrinterFields } from "../workshop/printer";

function parseColour(colour: string): [number, number, number] {
  const value = parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** The "redmean" approximation of how different two #rrggbb colours look, from 0 to about 765. */
function measureColourDistance(first: string, second: string): number {
  const [red1, green1, blue1] = parseColour(first);
  const [red2, green2, blue2] = parseColour(second);
  const redMean = (red1 + red2) / 2 / 255;
  return Math.sqrt(
    (2 + redMean) * (red1 - red2) ** 2 +
      4 * (green1 - green2) ** 2 +
      (3 - redMean) * (blue1 - blue2) ** 2,
  );
}

const SIMILAR_COLOUR_DISTANCE = 220;

export function areColoursSimilar(first: string, second: string): boolean {
  return measureColourDistance(first, second) <= SIMILAR_COLOUR_DISTANCE;
}

/** A variant such as "PLA+" for "PLA" loses to the exact type only when both look much the same. */
const VARIANT_TYPE_DISTANCE = 40;

function normalizeType(type: string): string {
  return type.toUpperCase().replace(/[\s_-]/g, "");
}

/** Returns Infinity for another polymer, whose price and spool would be the wrong ones. */
function measureTypeDistance(fileType: string | null, materialType: string): number {
  if (fileType === null || normalizeType(fileType) === normalizeType(materialType)) return 0;
  const polymer = findBasePolymer(fileType);
  const isVariant = polymer !== null && polymer === findBasePolymer(materialType);
  return isVariant ? VARIANT_TYPE_DISTANCE : Infinity;
}

/** Among equally close materials, `preferredId` wins. */
export function findClosestMaterial(
  filament: Pick<SlicedFilament, "type" | "colour">,
  technology: PrinterFields["technology"],
  materials: readonly Material[],
  preferredId: string | null,
): Material | undefined {
  const isResin = technology === "resin";
  const candidates = materials
    .filter((material) => isResinMaterial(material) === isResin)
    .map((material) => ({
      material,
      distance:
        (isResin ? 0 : measureTypeDistance(filament.type, material.type)) +
        (filament.colour === null ? 0 : measureColourDistance(filament.colour, material.colour)) +
        (material.id === preferredId ? 0 : 1),
    }))
    .filter(({ distance }) => distance < Infinity);
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.material;
}
