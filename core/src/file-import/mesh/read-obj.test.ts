import { buildObj } from "../../../test/fixtures/mesh-obj";
import { ONE_CM_CUBE, readMesh } from "../../../test/fixtures/mesh-reading";
import {
  buildCube,
  buildCubeRow,
  buildQuadCube,
  type Point,
} from "../../../test/fixtures/mesh-shapes";

const CUBE = buildObj(buildCube(10));
const TEXT_CHUNK_BYTES = 16 * 1024;

it.each([
  ["triangles", CUBE],
  ["quads", buildObj(buildQuadCube(10))],
  ["texture and normal indices", buildObj(buildCube(10), (index) => `${index + 1}/9/7`)],
  ["normal indices only", buildObj(buildCube(10), (index) => `${index + 1}//7`)],
  ["negative indices", buildObj(buildCube(10), (index) => String(index - 8))],
  ["CRLF line breaks", CUBE.replaceAll("\n", "\r\n")],
  ["CR line breaks", CUBE.replaceAll("\n", "\r")],
  ["tabs and indentation", CUBE.replaceAll(" ", " \t").replaceAll("\n", " \n  ")],
  ["comments after values", CUBE.replaceAll("\n", " # 5 6 7\n")],
  ["vertex colours", CUBE.replace(/^v .*/gm, "$& 0.5 0.5 0.5")],
  ["other statements", CUBE.replace(/^v /gm, "vn 0 0 1\nvt 0 1\nusemtl f 1 2 3\nv ")],
  ["a vertex that no face uses", `${CUBE}v 500 500 500\n`],
  ["no final line break", CUBE.trimEnd()],
])("measures a cube with %s", async (_, text) => {
  expect(await readMesh(text)).toMatchObject(ONE_CM_CUBE);
});

it("counts negative indices back from the latest vertex of each object", async () => {
  const objects = [buildCube(10), buildCube(20, [30, 0, 0])];
  const text = objects.map((mesh) => buildObj(mesh, (index) => String(index - 8))).join("");

  expect(await readMesh(text)).toMatchObject({ volumeCm3: 9, sizeMm: { x: 50 } });
});

it("measures the true area of concave polygons", async () => {
  // An L of three 10 mm squares, starting at a corner that cannot see the whole outline.
  const outline = [20, 10, 10, 0, 0, 20].map((x, index) => [x, [10, 10, 20, 20, 0, 0][index]]);
  const vertices = [0, 10].flatMap((z) => outline.map(([x, y]) => [x, y, z] as Point));
  const walls = outline.map((_, index) => [
    index,
    (index + 1) % 6,
    ((index + 1) % 6) + 6,
    index + 6,
  ]);
  const faces = [[0, 5, 4, 3, 2, 1], [6, 7, 8, 9, 10, 11], ...walls];

  const result = await readMesh(buildObj({ vertices, faces }));

  expect(result).toMatchObject({ volumeCm3: 3, surfaceAreaCm2: 14 });
});

it("measures a file that spans several chunks", async () => {
  expect(await readMesh(buildObj(buildCubeRow(500)))).toMatchObject({ volumeCm3: 500 });
});

it.each([0, 1, 2, 3])("joins a continued line that a chunk splits at byte %i", async (index) => {
  const text = CUBE.replace("f 1 3 4", "f 1 3 \\\r\n4");
  const padding = "#".repeat(TEXT_CHUNK_BYTES - text.indexOf("\\") - index);

  expect(await readMesh(padding + text)).toMatchObject(ONE_CM_CUBE);
});

it("accepts an open mesh without a final line break", async () => {
  const text = CUBE.replace("f 1 3 4\n", "").trimEnd();

  expect(await readMesh(text)).toMatchObject({ triangleCount: 11 });
});

it.each([
  ["an index past the last vertex", `${CUBE}f 1 2 9\n`, "corrupt"],
  ["an index of 0", `${CUBE}f 0 1 2\n`, "corrupt"],
  ["a vertex with two coordinates", `${CUBE}v 1 2\n`, "corrupt"],
  ["a cut among its faces", buildObj(buildCubeRow(2)).slice(0, -90), "corrupt"],
  ["a cut inside its last face", CUBE.replace(/ \d+\n$/, ""), "corrupt"],
  ["a cut among the vertices of its second object", `${CUBE}v 30 0 0\nv 40 0 1`, "corrupt"],
  ["a line without end", `${CUBE}f ${"1 ".repeat(200_000)}`, "corrupt"],
  ["no faces", "v 0 0 0\nv 1 1 1\n", "noEstimates"],
])("rejects a file with %s", async (_, text, code) => {
  await expect(readMesh(text)).rejects.toMatchObject({ code });
});
