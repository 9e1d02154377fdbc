import { assertWithinLimit } from "../import-error";
import { createEmptyMeasurement, type MeshMeasurement, type Vector3 } from "./mesh-measurement";

export const COORDINATES_PER_TRIANGLE = 9;

/** The normals of a closed surface sum to zero, up to this fraction of their total length. */
const CLOSED_SURFACE_TOLERANCE = 1e-9;

/** Sums the volume, area and bounds of one body without keeping its triangles. */
export class TriangleAccumulator {
  private triangleCount = 0;
  /** Each normal is the cross product of two edges, so its length is twice the triangle's area. */
  private normalSum: Vector3 = [0, 0, 0];
  private normalLengthSum = 0;
  /** Six times the signed volume, relative to the origin. */
  private tripleProductSum = 0;
  private min = createEmptyMeasurement().min;
  private max = createEmptyMeasurement().max;

  /**
   * Adds `count` triangles of nine coordinates each, which start `stride` elements apart.
   * The loop uses only local scalars, because the phone's engine does not inline calls.
   */
  addTriangles(
    coordinates: ArrayLike<number>,
    count: number,
    stride: number = COORDINATES_PER_TRIANGLE,
  ): void {
    this.triangleCount += count;
    assertWithinLimit("triangleCount", this.triangleCount);
    const { sqrt } = Math;
    let { normalLengthSum, tripleProductSum } = this;
    let [sumX, sumY, sumZ] = this.normalSum;
    let [minX, minY, minZ] = this.min;
    let [maxX, maxY, maxZ] = this.max;

    for (let index = 0, end = count * stride; index < end; index += stride) {
      const ax = coordinates[index]!;
      const ay = coordinates[index + 1]!;
      const az = coordinates[index + 2]!;
      const bx = coordinates[index + 3]!;
      const by = coordinates[index + 4]!;
      const bz = coordinates[index + 5]!;
      const cx = coordinates[index + 6]!;
      const cy = coordinates[index + 7]!;
      const cz = coordinates[index + 8]!;

      const ux = bx - ax;
      const uy = by - ay;
      const uz = bz - az;
      const vx = cx - ax;
      const vy = cy - ay;
      const vz = cz - az;
      const normalX = uy * vz - uz * vy;
      const normalY = uz * vx - ux * vz;
      const normalZ = ux * vy - uy * vx;
      sumX += normalX;
      sumY += normalY;
      sumZ += normalZ;
      tripleProductSum += ax * normalX + ay * normalY + az * normalZ;
      normalLengthSum += sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);

      if (ax < minX) minX = ax;
      if (bx < minX) minX = bx;
      if (cx < minX) minX = cx;
      if (ay < minY) minY = ay;
      if (by < minY) minY = by;
      if (cy < minY) minY = cy;
      if (az < minZ) minZ = az;
      if (bz < minZ) minZ = bz;
      if (cz < minZ) minZ = cz;
      if (ax > maxX) maxX = ax;
      if (bx > maxX) maxX = bx;
      if (cx > maxX) maxX = cx;
      if (ay > maxY) maxY = ay;
      if (by > maxY) maxY = by;
      if (cy > maxY) maxY = cy;
      if (az > maxZ) maxZ = az;
      if (bz > maxZ) maxZ = bz;
      if (cz > maxZ) maxZ = cz;
    }

    this.normalLengthSum = normalLengthSum;
    this.tripleProductSum = tripleProductSum;
    this.normalSum = [sumX, sumY, sumZ];
    this.min = [minX, minY, minZ];
    this.max = [maxX, maxY, maxZ];
  }

  /** True proves that the surface has a hole. False does not prove that it is watertight. */
  isOpen(): boolean {
    return Math.hypot(...this.normalSum) > CLOSED_SURFACE_TOLERANCE * this.normalLengthSum;
  }

  getMeasurement(): MeshMeasurement {
    const { min, max, triangleCount } = this;
    if (triangleCount === 0) return createEmptyMeasurement();

    // An open surface's volume depends on the reference point, so use the centre of its bounds.
    const centreTerm = this.normalSum.reduce(
      (sum, component, axis) => sum + (component * (min[axis]! + max[axis]!)) / 2,
      0,
    );
    // One absolute value at the end accepts inward winding and still subtracts cavities.
    const volume = Math.abs(this.tripleProductSum - centreTerm) / 6;
    return { volume, area: this.normalLengthSum / 2, min, max, triangleCount };
  }
}
