import { strToU8 } from "fflate";

import { buildMultiPlate3mf } from "../../test/fixtures/fdm-3mf";
import { buildBgcode, buildGx, buildUfp } from "../../test/fixtures/fdm-containers";
import { buildSingleColourGcode } from "../../test/fixtures/fdm-gcode";
import { buildCubeStl } from "../../test/fixtures/mesh-stl";
import { CHITUBOX_ZIP_FILES } from "../../test/fixtures/resin-archives";
import { buildCtb } from "../../test/fixtures/resin-binaries";
import { buildZip, PNG_BYTES } from "../../test/fixtures/zip-builder";
import { createMemoryByteSource } from "./byte-source";
import { IMPORT_LIMITS } from "./import-error";
import { readImportFile } from "./read-import-file";
import { ImportCancelledError } from "./work-scheduler";

const readBytes = (bytes: Uint8Array) => readImportFile(createMemoryByteSource(bytes));

it.each([
  ["text G-code", buildSingleColourGcode(), { technology: "fdm" }],
  ["binary G-code", buildBgcode(), { technology: "fdm" }],
  ["gx", buildGx(), { technology: "fdm" }],
  ["ufp", buildUfp(), { technology: "fdm" }],
  ["sliced 3MF", buildMultiPlate3mf(), { technology: "fdm" }],
  ["CTB", buildCtb(), { technology: "resin" }],
  ["a resin archive with G-code", buildZip(CHITUBOX_ZIP_FILES), { technology: "resin" }],
  ["STL", buildCubeStl(10), { kind: "mesh" }],
])("detects %s by content", async (_, bytes, expectedFields) => {
  expect(await readBytes(bytes)).toMatchObject(expectedFields);
});

it.each([
  ["an empty file", new Uint8Array(), "corrupt"],
  ["an image", PNG_BYTES, "unsupported"],
  ["a text document", strToU8("Opening hours\nTIME: 10\n"), "unsupported"],
  ["an unrelated archive", buildZip({ "notes.txt": "hello" }), "unsupported"],
  ["G-code without estimates", strToU8("G28\nG1 X10 Y10 E1\n"), "noEstimates"],
])("refuses %s", async (_, bytes, code) => {
  await expect(readBytes(bytes)).rejects.toMatchObject({ code });
});

it("refuses a file past the size limit without reading it", async () => {
  const source = { size: IMPORT_LIMITS.fileBytes + 1, read: jest.fn() };

  await expect(readImportFile(source)).rejects.toMatchObject({ limitName: "fileBytes" });
  expect(source.read).not.toHaveBeenCalled();
});

it("reports a failed read as a corrupt file", async () => {
  const source = { size: 100, read: () => Promise.reject(new Error("permission revoked")) };

  await expect(readImportFile(source)).rejects.toMatchObject({ code: "corrupt" });
});

it("stops when it is cancelled", async () => {
  const controller = new AbortController();
  const source = createMemoryByteSource(buildSingleColourGcode());

  const reading = readImportFile(source, { signal: controller.signal });
  controller.abort();

  await expect(reading).rejects.toBeInstanceOf(ImportCancelledError);
});
