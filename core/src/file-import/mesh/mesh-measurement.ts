import { ImportError } from "../import-error";
import type { MeshResult } from "../import-result";

export type Vector3 = [x: number, y: number, z: number];

/** In the units of the coordinates. */
export interface MeshMeasurement {
  volume: number;
  area: number;
  min: Vector3;
  max: Vector3;
  triangleCount: number;
}

/** Below this ratio of volume to area^1.5, the volume is rounding noise of a flat surface. */
const MIN_SOLIDITY = 1e-9;

export function createEmptyMeasurement(): MeshMeasurement {
  return {
    volume: 0,
    area: 0,
    min: [Infinity, Infinity, Infinity],
    max: [-Infinity, -Infinity, -Infinity],
    triangleCount: 0,
  };
}

/** Adds a separate body, moved by `translation`, to `total`. */
export function addMeasurement(
  total: MeshMeasurement,
  body: MeshMeasurement,
  translation: Vector3,
): void {
  total.volume += body.volume;
  total.area += body.area;
  total.triangleCount += body.triangleCount;
  translation.forEach((distance, axis) => {
    total.min[axis] = Math.min(total.min[axis]!, body.min[axis]! + distance);
    total.max[axis] = Math.max(total.max[axis]!, body.max[axis]! + distance);
  });
}

/** `millimetresPerUnit` is null for a format that has no unit, which is then taken as mm. */
export function createMeshResult(
  { volume, area, min, max, triangleCount }: MeshMeasurement,
  millimetresPerUnit: number | null = null,
): MeshResult {
  if (!Number.isFinite(volume + area)) {
    throw new ImportError("corrupt", "the mesh has a coordinate that is not a finite number");
  }
  if (volume <= MIN_SOLIDITY * area ** 1.5) {
    throw new ImportError("noEstimates", `the mesh's ${triangleCount} triangles enclose no volume`);
  }
  const scale = millimetresPerUnit ?? 1;
  return {
    kind: "mesh",
    volumeCm3: (volume * scale ** 3) / 1000,
    surfaceAreaCm2: (area * scale ** 2) / 100,
    sizeMm: {
      x: (max[0] - min[0]) * scale,
      y: (max[1] - min[1]) * scale,
      z: (max[2] - min[2]) * scale,
    },
    triangleCount,
    hasStatedUnit: millimetresPerUnit !== null,
    thumbnail: null,
  };
}
