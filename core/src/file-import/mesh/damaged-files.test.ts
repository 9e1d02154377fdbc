import fc from "fast-check";
import { strToU8 } from "fflate";

import {
  build3mf,
  buildAssemblyObject,
  buildMeshObject,
  buildModelXml,
} from "../../../test/fixtures/mesh-3mf";
import { buildObj } from "../../../test/fixtures/mesh-obj";
import { read3mf, readMesh } from "../../../test/fixtures/mesh-reading";
import { buildCube, buildQuadCube } from "../../../test/fixtures/mesh-shapes";
import { buildAsciiStl, buildCubeStl } from "../../../test/fixtures/mesh-stl";
import { buildZip } from "../../../test/fixtures/zip-builder";
import { damageBytes, getResultUnlessRefused } from "../../../test/fixtures/damaged-bytes";

const MODEL_XML = buildModelXml({
  objects: [
    buildMeshObject(1),
    buildAssemblyObject(2, ['objectid="1" transform="1 0 0 0 2 0 0 0 1 5 5 5"']),
  ],
  items: ['objectid="1"', 'objectid="2"'],
});
const SLICER_CONFIG = '<config><object id="1"><volume firstid="0" lastid="11"/></object></config>';
const ZIP_SIGNATURE_BYTES = 4;

const readModelXml = (xml: Uint8Array) => read3mf(buildZip({ "3D/3dmodel.model": xml }));
const readSlicerConfig = (xml: Uint8Array) =>
  read3mf(build3mf(MODEL_XML, { "Metadata/Slic3r_PE_model.config": xml }));

it.each([
  ["binary STL", buildCubeStl(), readMesh],
  ["ASCII STL", strToU8(buildAsciiStl(buildCube(10))), readMesh],
  ["OBJ", strToU8(buildObj(buildQuadCube(10))), readMesh],
  ["3MF model XML", strToU8(MODEL_XML), readModelXml],
  ["3MF slicer config", strToU8(SLICER_CONFIG), readSlicerConfig],
])("gives a finite measurement or an import error for damaged %s", async (_, bytes, readBytes) => {
  await fc.assert(
    fc.asyncProperty(damageBytes(bytes), async (damagedBytes) => {
      const mesh = await getResultUnlessRefused(readBytes(damagedBytes));
      const values = mesh
        ? [mesh.volumeCm3, mesh.surfaceAreaCm2, ...Object.values(mesh.sizeMm)]
        : [];

      expect(values.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

it.each([{}, { stored: true }, { zip64: true, dataDescriptors: true }])(
  "never gives a wrong measurement for a damaged 3MF archive with options %j",
  async (options) => {
    const bytes = build3mf(MODEL_XML, {}, options);
    const expected = await read3mf(bytes);

    await fc.assert(
      fc.asyncProperty(damageBytes(bytes, ZIP_SIGNATURE_BYTES), async (damagedBytes) => {
        const mesh = await getResultUnlessRefused(read3mf(damagedBytes));

        expect([null, expected]).toContainEqual(mesh);
      }),
      { numRuns: 300 },
    );
  },
);
