import type { Vector3 } from "./mesh-measurement";
import { COORDINATES_PER_TRIANGLE } from "./triangle-accumulator";

function calculateNormal(coordinates: number[], index: number): Vector3 {
  const ux = coordinates[index + 3]! - coordinates[index]!;
  const uy = coordinates[index + 4]! - coordinates[index + 1]!;
  const uz = coordinates[index + 5]! - coordinates[index + 2]!;
  const vx = coordinates[index + 6]! - coordinates[index]!;
  const vy = coordinates[index + 7]! - coordinates[index + 1]!;
  const vz = coordinates[index + 8]! - coordinates[index + 2]!;
  return [uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx];
}

/**
 * Returns the area by which the triangle fan from `startIndex` onwards overstates its polygon.
 * In a concave polygon some triangles face backwards, and their area has to be subtracted.
 */
export function calculateFanOverlapArea(coordinates: number[], startIndex: number): number {
  const normals: Vector3[] = [];
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (let index = startIndex; index < coordinates.length; index += COORDINATES_PER_TRIANGLE) {
    const normal = calculateNormal(coordinates, index);
    normals.push(normal);
    sumX += normal[0];
    sumY += normal[1];
    sumZ += normal[2];
  }

  let overlapArea = 0;
  for (const normal of normals) {
    const facesBackwards = normal[0] * sumX + normal[1] * sumY + normal[2] * sumZ < 0;
    // The normal's length is twice the area: once to undo its addition and once to subtract it.
    if (facesBackwards) overlapArea += Math.hypot(...normal);
  }
  return overlapArea;
}
