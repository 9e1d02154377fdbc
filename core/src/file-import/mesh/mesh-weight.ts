import type { MeshResult } from "../import-result";

export type MeshUnit = "mm" | "inch";

export interface MeshWeightSettings {
  unit: MeshUnit;
  technology: "fdm" | "resin";
  densityGcm3: number;
  infillPct: number;
  supportPct: number;
  copyCount: number;
}

const MILLIMETRES_PER_UNIT: Record<MeshUnit, number> = { mm: 1, inch: 25.4 };
/** Two 0.45 mm perimeters, which is also the mean of five top and four bottom 0.2 mm layers. */
const WALL_THICKNESS_CM = 0.09;

/** Reads the coordinates of a mesh, which was measured as millimetres, in `unit`. */
export function scaleMesh(mesh: MeshResult, unit: MeshUnit): MeshResult {
  const scale = MILLIMETRES_PER_UNIT[unit];
  const { x, y, z } = mesh.sizeMm;
  return {
    ...mesh,
    volumeCm3: mesh.volumeCm3 * scale ** 3,
    surfaceAreaCm2: mesh.surfaceAreaCm2 * scale ** 2,
    sizeMm: { x: x * scale, y: y * scale, z: z * scale },
  };
}

/**
 * Returns the unrounded grams of all copies: solid walls plus infill for FDM, solid for resin.
 * Pass the mesh as it was read, because `settings.unit` is applied here.
 */
export function calculateMeshGrams(mesh: MeshResult, settings: MeshWeightSettings): number {
  const { volumeCm3, surfaceAreaCm2 } = scaleMesh(mesh, settings.unit);
  const shellVolumeCm3 = Math.min(volumeCm3, surfaceAreaCm2 * WALL_THICKNESS_CM);
  const infillFraction = settings.technology === "resin" ? 1 : settings.infillPct / 100;
  const printedVolumeCm3 = shellVolumeCm3 + (volumeCm3 - shellVolumeCm3) * infillFraction;
  const gramsPerCopy = settings.densityGcm3 * printedVolumeCm3 * (1 + settings.supportPct / 100);
  return gramsPerCopy * settings.copyCount;
}
