import { ONE_CM_CUBE, readMesh } from "../../../test/fixtures/mesh-reading";
import {
  buildCube,
  buildCubeRow,
  mergeMeshes,
  reverseWinding,
} from "../../../test/fixtures/mesh-shapes";
import { buildBinaryStl, buildCubeStl } from "../../../test/fixtures/mesh-stl";
import { PNG_BYTES } from "../../../test/fixtures/zip-builder";
import { concatenateBytes } from "../../bytes/concatenate-bytes";
import { ImportCancelledError, WorkScheduler } from "../work-scheduler";
import { readMeshFile } from "./read-mesh-file";

it("measures a cube", async () => {
  expect(await readMesh(buildCubeStl(10))).toEqual({
    kind: "mesh",
    ...ONE_CM_CUBE,
    triangleCount: 12,
    hasStatedUnit: false,
    thumbnail: null,
  });
});

it.each([
  ["a header that imitates ASCII", buildBinaryStl(buildCube(10), "solid a\nfacet vertex 1 2 3")],
  ["inward winding", buildBinaryStl(reverseWinding(buildCube(10)))],
  ["a position far from the origin", buildBinaryStl(buildCube(10, [5e6, -5e6, 5e6]))],
  ["trailing bytes", concatenateBytes([buildBinaryStl(buildCube(10), "solid a"), [13, 10, 26]])],
  ["a triangle count of 0", buildCubeStl(10).fill(0, 80, 84)],
  ["NaN as a normal", buildCubeStl(10).fill(0xff, 84, 96)],
  ["an unaligned buffer", concatenateBytes([[0], buildCubeStl(10)]).subarray(1)],
])("measures a cube with %s", async (_, bytes) => {
  expect(await readMesh(bytes)).toMatchObject(ONE_CM_CUBE);
});

it("measures a mesh that spans several chunks", async () => {
  expect(await readMesh(buildBinaryStl(buildCubeRow(500)))).toMatchObject({
    volumeCm3: 500,
    surfaceAreaCm2: 3000,
    sizeMm: { x: 9990, y: 10, z: 10 },
  });
});

it("subtracts a cavity", async () => {
  const mesh = mergeMeshes([buildCube(20), reverseWinding(buildCube(10, [5, 5, 5]))]);

  expect(await readMesh(buildBinaryStl(mesh))).toMatchObject({ volumeCm3: 7, surfaceAreaCm2: 30 });
});

it("measures an open mesh from the centre of its bounds", async () => {
  const cube = buildCube(10, [300, 300, 300]);

  const result = await readMesh(buildBinaryStl({ ...cube, faces: cube.faces.slice(1) }));

  expect(result?.volumeCm3).toBeCloseTo(11 / 12, 9);
});

it.each([
  ["a truncated file", buildCubeStl().subarray(0, 400), "corrupt"],
  ["NaN as a coordinate", buildCubeStl().fill(0xff, 96, 100), "corrupt"],
  ["no triangles", buildBinaryStl({ vertices: [], faces: [] }), "noEstimates"],
  ["a flat surface", buildBinaryStl({ ...buildCube(10), faces: [[0, 1, 2]] }), "noEstimates"],
])("rejects %s", async (_, bytes, code) => {
  await expect(readMesh(bytes)).rejects.toMatchObject({ code });
});

it("refuses more than 10 million triangles after reading only the count", async () => {
  const triangleCount = 10_000_001;
  const read = jest.fn(async () => new Uint8Array(Uint32Array.of(triangleCount).buffer));

  const reading = readMeshFile({ size: 84 + triangleCount * 50, read }, new WorkScheduler());

  await expect(reading).rejects.toMatchObject({ code: "tooLarge", limitName: "triangleCount" });
  expect(read).toHaveBeenCalledTimes(1);
});

it("stops when the import is cancelled", async () => {
  const reading = readMesh(buildCubeStl(), { signal: AbortSignal.abort() });

  await expect(reading).rejects.toThrow(ImportCancelledError);
});

it.each([
  ["an empty file", ""],
  ["G-code", "G1 X10.5 Y20 E0.4\n".repeat(50)],
  ["prose", "Solid oak table, with a vertex of 3 legs.\n".repeat(10)],
  ["zeros", new Uint8Array(584)],
  [
    "an image",
    concatenateBytes([PNG_BYTES, new Uint8Array(72), [9, 0, 0, 0], Array(600).fill(0xe3)]),
  ],
])("returns null for %s", async (_, content) => {
  expect(await readMesh(content)).toBeNull();
});
