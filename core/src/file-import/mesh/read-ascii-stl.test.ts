import fc from "fast-check";

import { ONE_CM_CUBE, readMesh } from "../../../test/fixtures/mesh-reading";
import { buildCube, buildCubeRow, reverseWinding } from "../../../test/fixtures/mesh-shapes";
import { buildAsciiStl } from "../../../test/fixtures/mesh-stl";

const CUBE = buildAsciiStl(buildCube(10));

it.each([
  ["LF line breaks", CUBE],
  ["CRLF line breaks", CUBE.replaceAll("\n", "\r\n")],
  ["CR line breaks", CUBE.replaceAll("\n", "\r")],
  ["no line breaks", CUBE.replaceAll("\n", " ")],
  ["tabs", CUBE.replaceAll(" ", "\t")],
  ["upper case", CUBE.toUpperCase()],
  ["three-digit exponents", CUBE.replaceAll("e+", "e+00")],
  ["decimal commas", CUBE.replaceAll(".", ",")],
  ["a byte order mark", `\ufeff${CUBE}`],
  ["keywords in its name", buildAsciiStl(buildCube(10), "vertex 90 90 90 Größe")],
  ["inward winding", buildAsciiStl(reverseWinding(buildCube(10)))],
  ["no endsolid line", CUBE.replace("endsolid part\n", "")],
])("measures a cube with %s", async (_, text) => {
  expect(await readMesh(text)).toMatchObject(ONE_CM_CUBE);
});

it("adds up several solids", async () => {
  const text = CUBE + buildAsciiStl(buildCube(20, [30, 0, 0]), "second");

  expect(await readMesh(text)).toMatchObject({ volumeCm3: 9, triangleCount: 24 });
});

it("gives the same result wherever chunks split the text", async () => {
  const text = buildAsciiStl(buildCubeRow(10)) + buildAsciiStl(buildCubeRow(10), "vertex 1 2 3");

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 16_384 }), async (paddingLength) => {
      const result = await readMesh(" ".repeat(paddingLength) + text);

      expect(result).toMatchObject({ volumeCm3: 20, surfaceAreaCm2: 120 });
    }),
  );
});

it.each([
  ["a cut inside a facet", CUBE.slice(0, CUBE.lastIndexOf("vertex")), "corrupt"],
  ["a cut between facets", CUBE.slice(0, CUBE.lastIndexOf("facet normal")), "corrupt"],
  ["a word as a coordinate", CUBE.replace("1.000000e+1", "ten"), "corrupt"],
  ["no facets", "solid empty\nendsolid empty\n", "noEstimates"],
])("rejects a file with %s", async (_, text, code) => {
  await expect(readMesh(text)).rejects.toMatchObject({ code });
});
