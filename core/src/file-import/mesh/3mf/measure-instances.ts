import { assertWithinLimit } from "../../import-error";
import {
  addMeasurement,
  createEmptyMeasurement,
  type MeshMeasurement,
  type Vector3,
} from "../mesh-measurement";
import { COORDINATES_PER_TRIANGLE, TriangleAccumulator } from "../triangle-accumulator";
import type { Instance } from "./scene";
import { TRANSLATION_INDEX } from "./transform";

const TRIANGLES_PER_CHUNK = 1024;

/** Returns the corners of `count` triangles, rotated and scaled but not translated. */
function transformTriangles(instance: Instance, startIndex: number, count: number): Float64Array {
  const [xx = 1, xy = 0, xz = 0, yx = 0, yy = 1, yz = 0, zx = 0, zy = 0, zz = 1] =
    instance.transform;
  const vertices = instance.object.vertices.values;
  const vertexIndices = instance.object.triangles.values.subarray(startIndex * 3);
  const coordinates = new Float64Array(count * COORDINATES_PER_TRIANGLE);
  for (let corner = 0; corner < count * 3; corner += 1) {
    const vertexOffset = vertexIndices[corner]! * 3;
    const x = vertices[vertexOffset]!;
    const y = vertices[vertexOffset + 1]!;
    const z = vertices[vertexOffset + 2]!;
    coordinates[corner * 3] = x * xx + y * yx + z * zx;
    coordinates[corner * 3 + 1] = x * xy + y * yy + z * zy;
    coordinates[corner * 3 + 2] = x * xz + y * yz + z * zz;
  }
  return coordinates;
}

async function measureShape(
  instance: Instance,
  yieldIfDue: () => Promise<void>,
): Promise<MeshMeasurement> {
  const accumulator = new TriangleAccumulator();
  for (let index = instance.startIndex; index < instance.endIndex; index += TRIANGLES_PER_CHUNK) {
    const count = Math.min(TRIANGLES_PER_CHUNK, instance.endIndex - index);
    accumulator.addTriangles(transformTriangles(instance, index, count), count);
    await yieldIfDue();
  }
  return accumulator.getMeasurement();
}

/** Groups the copies that differ only in translation, so that each shape is measured once. */
async function groupByShape(
  instances: Instance[],
  yieldIfDue: () => Promise<void>,
): Promise<Instance[][]> {
  const copiesByShape = new Map<string, Instance[]>();
  let triangleCount = 0;
  for (const instance of instances) {
    const shapeKey = `${instance.meshKey} ${instance.transform.slice(0, TRANSLATION_INDEX)}`;
    const copies = copiesByShape.get(shapeKey) ?? [];
    if (copies.length === 0) triangleCount += instance.endIndex - instance.startIndex;
    assertWithinLimit("triangleCount", triangleCount);
    copies.push(instance);
    copiesByShape.set(shapeKey, copies);
    await yieldIfDue();
  }
  return [...copiesByShape.values()];
}

/** Each instance adds its absolute volume, because a mirroring transform negates the signed one. */
export async function measureInstances(
  instances: Instance[],
  yieldIfDue: () => Promise<void>,
): Promise<MeshMeasurement> {
  const total = createEmptyMeasurement();
  for (const copies of await groupByShape(instances, yieldIfDue)) {
    const shape = await measureShape(copies[0]!, yieldIfDue);
    for (const { transform } of copies) {
      addMeasurement(total, shape, transform.slice(TRANSLATION_INDEX) as Vector3);
      await yieldIfDue();
    }
  }
  return total;
}
