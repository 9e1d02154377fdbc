import fc from "fast-check";
import { strToU8 } from "fflate";

import { damageBytes, getResultUnlessRefused } from "../../../test/fixtures/damaged-bytes";
import { buildMultiPlate3mf, buildSliced3mfEntries } from "../../../test/fixtures/fdm-3mf";
import { buildBgcode, buildGx, buildUfp, UFP_ENTRIES } from "../../../test/fixtures/fdm-containers";
import { DIALECT_SAMPLES } from "../../../test/fixtures/fdm-dialects";
import {
  buildFirmwareFlushGcode,
  buildMulticolourGcode,
  buildSingleColourGcode,
  encodeLines,
  formatThumbnail,
  QOI_BYTES,
} from "../../../test/fixtures/fdm-gcode";
import { buildZip, type ZipFiles } from "../../../test/fixtures/zip-builder";
import { createMemoryByteSource } from "../byte-source";
import type { SlicedPlate } from "../import-result";
import { readImportFile } from "../read-import-file";
import { scanPurge } from "./purge-scan";

const FILES = {
  "single-colour G-code": buildSingleColourGcode(),
  "multicolour G-code": buildMulticolourGcode(),
  "firmware flush G-code": buildFirmwareFlushGcode(),
  "G-code with a thumbnail": encodeLines([";TIME:60", ...formatThumbnail(QOI_BYTES, 7)]),
  bgcode: buildBgcode(),
  "bgcode without checksums": buildBgcode({ hasChecksums: false }),
  gx: buildGx(),
  ufp: buildUfp(),
  "sliced 3MF": buildMultiPlate3mf(),
  ...Object.fromEntries(DIALECT_SAMPLES.map(({ name, lines }) => [name, encodeLines(lines)])),
};

/** Damage inside an intact archive, which the archive's checksums would otherwise catch. */
function damageEntry(entries: ZipFiles) {
  const archives = Object.entries(entries).map(([name, content]) =>
    damageBytes(typeof content === "string" ? strToU8(content) : content).map((bytes) =>
      buildZip({ ...entries, [name]: bytes }, { stored: true }),
    ),
  );
  return fc.oneof(...archives);
}

async function importPlates(bytes: Uint8Array) {
  const source = createMemoryByteSource(bytes);
  const result = await getResultUnlessRefused(readImportFile(source));
  if (result?.kind !== "sliced") return [];
  const scannedResult = await getResultUnlessRefused(scanPurge(source, result));
  return [...result.plates, ...(scannedResult?.plates ?? [])];
}

function expectValidQuantities(plate: SlicedPlate) {
  const values = [plate, ...plate.filaments].flatMap(Object.values);
  const numbers = values.filter((value) => typeof value === "number");

  expect(numbers.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
  expect(plate.purgeGrams ?? 0).toBeLessThanOrEqual(plate.totalGrams ?? Infinity);
}

it.each([
  ...Object.entries(FILES).map(([name, bytes]) => [name, damageBytes(bytes)] as const),
  ["entries of a ufp", damageEntry(UFP_ENTRIES)],
  ["entries of a sliced 3MF", damageEntry(buildSliced3mfEntries())],
])("gives valid quantities or an import error for damaged %s", async (_, damagedFile) => {
  await fc.assert(
    fc.asyncProperty(damagedFile, async (bytes) => {
      (await importPlates(bytes)).forEach(expectValidQuantities);
    }),
    { numRuns: 150 },
  );
});
