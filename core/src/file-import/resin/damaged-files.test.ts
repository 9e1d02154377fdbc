import fc from "fast-check";
import { strToU8 } from "fflate";

import {
  CHITUBOX_GCODE,
  CHITUBOX_ZIP_FILES,
  CWS_FILES,
  PWSZ_FILES,
  SL1_CONFIG,
  SL1_FILES,
} from "../../../test/fixtures/resin-archives";
import {
  buildAnycubic,
  buildCtb,
  buildCxdlp,
  buildEncryptedCtb,
  buildFdg,
  buildGoo,
  buildPhotonS,
  buildPhz,
} from "../../../test/fixtures/resin-binaries";
import { buildZip } from "../../../test/fixtures/zip-builder";
import { damageBytes, getResultUnlessRefused } from "../../../test/fixtures/damaged-bytes";
import { createMemoryByteSource } from "../byte-source";
import { readImportFile } from "../read-import-file";

const readBytes = (bytes: Uint8Array) => readImportFile(createMemoryByteSource(bytes));
const readAsEntry = (name: string) => (bytes: Uint8Array) => readBytes(buildZip({ [name]: bytes }));

it.each([
  ["CTB", buildCtb(), readBytes],
  ["encrypted CTB", buildEncryptedCtb(), readBytes],
  ["FDG", buildFdg(), readBytes],
  ["PHZ", buildPhz(), readBytes],
  ["GOO", buildGoo(), readBytes],
  ["Anycubic binary", buildAnycubic(), readBytes],
  ["Photon S", buildPhotonS(), readBytes],
  ["CXDLP", buildCxdlp(4), readBytes],
  ["SL1", buildZip(SL1_FILES), readBytes],
  ["PWSZ", buildZip(PWSZ_FILES), readBytes],
  ["Chitubox ZIP", buildZip(CHITUBOX_ZIP_FILES), readBytes],
  ["CWS", buildZip(CWS_FILES), readBytes],
  ["Chitubox G-code", strToU8(CHITUBOX_GCODE), readBytes],
  ["SL1 config", strToU8(SL1_CONFIG), readAsEntry("config.ini")],
  ["PWSZ print info", strToU8(PWSZ_FILES["print_info.json"]), readAsEntry("print_info.json")],
])("gives positive estimates or an import error for damaged %s", async (_, bytes, readFile) => {
  await fc.assert(
    fc.asyncProperty(damageBytes(bytes), async (damagedBytes) => {
      const result = await getResultUnlessRefused(readFile(damagedBytes));
      const plates = result?.kind === "sliced" ? result.plates : [];
      const values = plates
        .flatMap((plate) => [plate.printSeconds, plate.totalGrams, plate.filaments[0]!.volumeCm3])
        .filter((value) => value !== null);

      expect(values.filter((value) => !(Number.isFinite(value) && value > 0))).toEqual([]);
    }),
    { numRuns: 200 },
  );
});
