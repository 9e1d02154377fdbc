import {
  build3mf,
  buildAssemblyObject,
  buildMeshObject,
  buildModelXml,
} from "../../../../test/fixtures/mesh-3mf";
import { ONE_CM_CUBE, read3mf } from "../../../../test/fixtures/mesh-reading";
import { buildCube, mergeMeshes } from "../../../../test/fixtures/mesh-shapes";

function buildBambuProject(secondPartId: number, secondSubtype: string) {
  const components = [1, secondPartId].map((id) => `p:path="/3D/parts.model" objectid="${id}"`);
  const root = buildModelXml({
    objects: [buildAssemblyObject(3, components)],
    items: ['objectid="3"'],
  });
  return build3mf(root, {
    "3D/parts.model": buildModelXml({
      objects: [buildMeshObject(1), buildMeshObject(2, buildCube(20))],
    }),
    "Metadata/model_settings.config": `<config><object id="3">
      <part id="1" subtype="normal_part"/><part id="${secondPartId}" subtype="${secondSubtype}"/>
    </object></config>`,
  });
}

function buildPrusaProject(secondVolumeMetadata: string, items = ['objectid="1"']) {
  const objects = [
    buildMeshObject(1, mergeMeshes([buildCube(10), buildCube(20)])),
    buildAssemblyObject(2, ['objectid="1"']),
  ];
  return build3mf(buildModelXml({ objects, items }), {
    "Metadata/Slic3r_PE_model.config": `<config><object id="1">
      <volume firstid="0" lastid="11"><metadata key="volume_type" value="ModelPart"/></volume>
      <volume firstid="12" lastid="23"><metadata ${secondVolumeMetadata}/></volume>
    </object></config>`,
  });
}

describe("Bambu Studio and OrcaSlicer", () => {
  it("adds up the normal parts", async () => {
    expect(await read3mf(buildBambuProject(2, "normal_part"))).toMatchObject({ volumeCm3: 9 });
  });

  it.each(["modifier_part", "negative_part", "support_blocker", "support_enforcer"])(
    "leaves out a %s",
    async (subtype) => {
      expect(await read3mf(buildBambuProject(2, subtype))).toMatchObject(ONE_CM_CUBE);
    },
  );

  it("keeps a normal part that shares its mesh with a modifier", async () => {
    expect(await read3mf(buildBambuProject(1, "modifier_part"))).toMatchObject(ONE_CM_CUBE);
  });
});

describe("PrusaSlicer", () => {
  it("adds up the model parts", async () => {
    const bytes = buildPrusaProject('key="volume_type" value="ModelPart"');

    expect(await read3mf(bytes)).toMatchObject({ volumeCm3: 9 });
  });

  it.each([
    'key="volume_type" value="ParameterModifier"',
    'key="volume_type" value="NegativeVolume"',
    'key="volume_type" value="SupportBlocker"',
    'key="modifier" value="1"',
  ])("leaves out a volume with %s", async (metadata) => {
    expect(await read3mf(buildPrusaProject(metadata))).toMatchObject(ONE_CM_CUBE);
  });

  it("leaves the modifier out of every instance", async () => {
    const bytes = buildPrusaProject('key="modifier" value="1"', ['objectid="1"', 'objectid="2"']);

    expect(await read3mf(bytes)).toMatchObject({ volumeCm3: 2 });
  });
});

it("leaves out a Cura support blocker", async () => {
  const blocker = buildMeshObject(2, buildCube(20)).replace(
    "<mesh>",
    '<metadatagroup><metadata name="cura:anti_overhang_mesh">True</metadata></metadatagroup><mesh>',
  );
  const objects = [buildMeshObject(1), blocker];

  const xml = buildModelXml({ objects, items: ['objectid="1"', 'objectid="2"'] });

  expect(await read3mf(build3mf(xml))).toMatchObject(ONE_CM_CUBE);
});

it("leaves out an item that is not printable", async () => {
  const xml = buildModelXml({
    items: ['objectid="1" printable="1"', 'objectid="1" printable="0"'],
  });

  expect(await read3mf(build3mf(xml))).toMatchObject(ONE_CM_CUBE);
});
