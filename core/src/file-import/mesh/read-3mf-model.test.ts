import {
  build3mf,
  buildAssemblyObject,
  buildMeshObject,
  buildModelXml,
  buildRelationships,
} from "../../../test/fixtures/mesh-3mf";
import { ONE_CM_CUBE, read3mf } from "../../../test/fixtures/mesh-reading";
import { buildCube, buildCubeRow } from "../../../test/fixtures/mesh-shapes";
import { buildZip, PNG_BYTES } from "../../../test/fixtures/zip-builder";

const CUBE_XML = buildModelXml();

const readModel = (model: Parameters<typeof buildModelXml>[0]) =>
  read3mf(build3mf(buildModelXml(model)));

/** Object 1 is a mesh, and each further object refers `fanOut` times to the one before it. */
function buildNestedModel(depth: number, fanOut: number) {
  const assemblies = Array.from({ length: depth }, (_, index) =>
    buildAssemblyObject(index + 2, Array(fanOut).fill(`objectid="${index + 1}"`)),
  );
  return { objects: [buildMeshObject(1), ...assemblies], items: [`objectid="${depth + 1}"`] };
}

describe("package", () => {
  it("measures a cube and gives the thumbnail", async () => {
    expect(await read3mf(build3mf(CUBE_XML, { "Thumbnails/cover.png": PNG_BYTES }))).toEqual({
      kind: "mesh",
      ...ONE_CM_CUBE,
      triangleCount: 12,
      hasStatedUnit: true,
      thumbnail: { mimeType: "image/png", bytes: PNG_BYTES },
    });
  });

  it.each([
    ["/3D/nested/root.part", "3D/nested/root.part"],
    ["./root.model", "root.model"],
    ["/3D/a%20b.model", "3D/a b.model"],
    ["/3D/a%20b.model", "3D/a%20b.model"],
  ])("finds the root model %s in the entry %s", async (target, entryName) => {
    const bytes = buildZip({ "_rels/.rels": buildRelationships(target), [entryName]: CUBE_XML });

    expect(await read3mf(bytes)).toMatchObject(ONE_CM_CUBE);
  });

  it("uses the default path when the relationships are missing", async () => {
    expect(await read3mf(buildZip({ "3D/3dmodel.model": CUBE_XML }))).toMatchObject(ONE_CM_CUBE);
  });

  it("keeps object ids local to each model part", async () => {
    const root = buildModelXml({
      objects: [buildAssemblyObject(1, ['p:path="/3D/small.model" objectid="1"'])],
      items: ['objectid="1"', 'prod:path="/3D/large.model" objectid="1"'],
    });
    const largePart = buildModelXml({ objects: [buildMeshObject(1, buildCube(20))] });

    const bytes = build3mf(root, { "3D/small.model": CUBE_XML, "3D/large.model": largePart });

    expect(await read3mf(bytes)).toMatchObject({ volumeCm3: 9 });
  });

  it("returns null for a spreadsheet", async () => {
    const relationships = '<Relationships><Relationship Type="a/officeDocument"/></Relationships>';

    expect(await read3mf(buildZip({ "_rels/.rels": relationships }))).toBeNull();
  });
});

describe("geometry", () => {
  it.each([
    ["micron", 0.01],
    ["centimeter", 100],
    ["inch", 254],
    ["foot", 3048],
    ["meter", 10_000],
  ])("converts the unit %s", async (unit, edgeMm) => {
    const result = await readModel({ unit });

    expect(result!.sizeMm.x / edgeMm).toBeCloseTo(1, 9);
    expect(result!.volumeCm3 / (edgeMm / 10) ** 3).toBeCloseTo(1, 9);
  });

  it("measures area after a non-uniform scale", async () => {
    const result = await readModel({ items: ['objectid="1" transform="2 0 0 0 3 0 0 0 1 0 0 0"'] });

    expect(result).toMatchObject({ volumeCm3: 6, surfaceAreaCm2: 22, sizeMm: { x: 20, y: 30 } });
  });

  it("adds the volume of a mirrored copy", async () => {
    const items = ['objectid="1"', 'objectid="1" transform="-1 0 0 0 1 0 0 0 1 -5 0 0"'];

    expect(await readModel({ items })).toMatchObject({ volumeCm3: 2, sizeMm: { x: 25 } });
  });

  it("applies a component's transform before its parent's", async () => {
    const stretchedAndMoved = 'objectid="1" transform="2 0 0 0 1 0 0 0 1 30 0 0"';
    const objects = [buildMeshObject(1), buildAssemblyObject(2, [stretchedAndMoved])];
    const quarterTurn = 'objectid="2" transform="0 1 0 -1 0 0 0 0 1 0 5 0"';

    const result = await readModel({ objects, items: ['objectid="1"', quarterTurn] });

    expect(result?.sizeMm).toEqual({ x: 20, y: 55, z: 10 });
  });

  it("ignores an object that the build does not refer to", async () => {
    const objects = [buildMeshObject(1), buildMeshObject(2, buildCube(50))];

    expect(await readModel({ objects })).toMatchObject(ONE_CM_CUBE);
  });

  it.each(["support", "surface", "other"])("ignores an object of type %s", async (type) => {
    const objects = [buildMeshObject(1), buildMeshObject(2, buildCube(50), type)];

    const result = await readModel({ objects, items: ['objectid="1"', 'objectid="2"'] });

    expect(result).toMatchObject(ONE_CM_CUBE);
  });

  it.each([
    ["a prefix on core elements", CUBE_XML.replace(/<(\/?)(?=\w)/g, "<$1core:")],
    [
      "an extension's vertices",
      CUBE_XML.replace("<vertices>", '<vertices><s:vertex x="9" y="9"/>'),
    ],
    ["another attribute order", CUBE_XML.replace(/(v1="\d") (v2="\d" v3="\d")/g, "$2 pid='1' $1")],
  ])("reads a model with %s", async (_, xml) => {
    expect(await read3mf(build3mf(xml))).toMatchObject(ONE_CM_CUBE);
  });

  it("counts a mesh once for each nested reference", async () => {
    expect(await readModel(buildNestedModel(3, 2))).toMatchObject({ volumeCm3: 8 });
  });

  it("accepts translated copies that add up to more than 10 million triangles", async () => {
    const items = Array.from(
      { length: 1000 },
      (_, index) => `objectid="1" transform="1 0 0 0 1 0 0 0 1 0 0 ${index * 20}"`,
    );

    const result = await readModel({ objects: [buildMeshObject(1, buildCubeRow(1000))], items });

    expect(result).toMatchObject({ volumeCm3: 1_000_000, triangleCount: 12_000_000 });
  });
});

describe("bad input", () => {
  it.each([
    ["truncated XML", CUBE_XML.slice(0, -100)],
    ["a vertex index past the end", CUBE_XML.replace('v1="0"', 'v1="8"')],
    ["a missing coordinate", CUBE_XML.replace(' z="10"', "")],
    ["an unknown unit", buildModelXml({ unit: "cubit" })],
    ["a short transform", buildModelXml({ items: ['objectid="1" transform="1 0 0"'] })],
    ["a missing object", buildModelXml({ items: ['objectid="7"'] })],
    ["a missing part", buildModelXml({ items: ['objectid="1" p:path="/3D/none.model"'] })],
    ["a cycle", buildModelXml({ objects: [buildAssemblyObject(1, ['objectid="1"'])] })],
  ])("rejects a model with %s as corrupt", async (_, xml) => {
    await expect(read3mf(build3mf(xml))).rejects.toMatchObject({ code: "corrupt" });
  });

  it("finds no estimates in an empty build", async () => {
    await expect(readModel({ items: [] })).rejects.toMatchObject({ code: "noEstimates" });
  });

  it("accepts components to a depth of 32", async () => {
    expect(await readModel(buildNestedModel(32, 1))).toMatchObject(ONE_CM_CUBE);
  });

  it("refuses components to a depth of 33", async () => {
    await expect(readModel(buildNestedModel(33, 1))).rejects.toMatchObject({
      code: "tooLarge",
      limitName: "componentDepth",
    });
  });

  it("refuses components that multiply exponentially", async () => {
    await expect(readModel(buildNestedModel(30, 10))).rejects.toMatchObject({ code: "tooLarge" });
  });

  it("refuses distinct shapes that add up to more than 10 million triangles", async () => {
    const items = Array.from(
      { length: 1000 },
      (_, index) => `objectid="1" transform="${index + 1} 0 0 0 1 0 0 0 1 0 0 0"`,
    );

    const reading = readModel({ objects: [buildMeshObject(1, buildCubeRow(1000))], items });

    await expect(reading).rejects.toMatchObject({ code: "tooLarge", limitName: "triangleCount" });
  });
});
