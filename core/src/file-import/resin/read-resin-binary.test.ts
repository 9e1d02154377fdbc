import { strToU8 } from "fflate";

import {
  buildAnycubic,
  buildCtb,
  buildCxdlp,
  buildEncryptedCtb,
  buildFdg,
  buildGoo,
  buildPhotonS,
  buildPhotonVersion1,
  buildPhz,
  RESIN_JOB,
} from "../../../test/fixtures/resin-binaries";
import { createMemoryByteSource } from "../byte-source";
import { readResinBinary } from "./read-resin-binary";

const { printSeconds, volumeCm3, grams } = RESIN_JOB;

const readBytes = (bytes: Uint8Array) => readResinBinary(createMemoryByteSource(bytes));
const readPlate = async (bytes: Uint8Array) => (await readBytes(bytes))?.plates[0];

it.each([
  ["CBDDLP", buildCtb({ magic: 0x12fd0019 }), "ELEGOO MARS"],
  ["CTB 3", buildCtb(), "ELEGOO MARS"],
  ["plain CTB 4", buildCtb({ magic: 0x12fd0106 }), "ELEGOO MARS"],
  ["UniFormation CTB", buildCtb({ magic: 0xff220810 }), "ELEGOO MARS"],
  ["FDG", buildFdg(), "Proxima"],
  ["PHZ", buildPhz(), "Proxima"],
  ["GOO 3", buildGoo(), "ELEGOO Saturn 3"],
  ["GOO 5", buildGoo({ version: "V5.1" }), "ELEGOO Saturn 3"],
  ["Anycubic 515", buildAnycubic({ version: 515, header: 48 }), null],
  ["Anycubic 516", buildAnycubic(), "Photon Mono 4K"],
  ["CXDLP 4", buildCxdlp(4), "CL-79"],
])("reads the time, volume, weight and printer of %s", async (_, bytes, printerModel) => {
  expect(await readBytes(bytes)).toMatchObject({
    technology: "resin",
    printerModel,
    plates: [{ printSeconds, totalGrams: grams, filaments: [{ slot: 0, volumeCm3, grams }] }],
  });
});

it.each(["CHITUBOX", "CHITUBOX 2.1"])("gives the GOO slicer %s one version", async (slicerName) => {
  expect((await readBytes(buildGoo({ slicerName })))?.slicer).toBe("CHITUBOX 2.1");
});

it("gives only the volume of a Photon S file", async () => {
  expect(await readPlate(buildPhotonS())).toMatchObject({
    printSeconds: null,
    filaments: [{ volumeCm3, grams: null }],
  });
});

it.each([0, -1, 9.3e-39, NaN, Infinity])("treats a weight of %d as not stated", async (value) => {
  const bytes = buildAnycubic({ job: { ...RESIN_JOB, grams: value } });

  expect(await readPlate(bytes)).toMatchObject({ totalGrams: null, filaments: [{ grams: null }] });
});

it("treats the printer name 'default' as not stated", async () => {
  expect((await readBytes(buildCtb({ printerName: "default" })))?.printerModel).toBeNull();
});

it("keeps the estimates when only the printer name is cut off", async () => {
  expect(await readBytes(buildCtb().subarray(0, 200))).toMatchObject({
    printerModel: null,
    plates: [{ printSeconds, totalGrams: grams }],
  });
});

it.each([
  ["an encrypted CTB", buildEncryptedCtb(), "encrypted"],
  ["Photon version 1", buildPhotonVersion1(), "noEstimates"],
  ["CXDLP 3", buildCxdlp(3), "noEstimates"],
  ["a GOO file with another layout", buildGoo({ delimiter: "??" }), "unsupported"],
  ["a truncated GOO file", buildGoo().subarray(0, 100_000), "corrupt"],
  ["a truncated CTB", buildCtb().subarray(0, 130), "corrupt"],
  ["an Anycubic file without its header section", buildAnycubic().fill(0, 52, 58), "corrupt"],
])("rejects %s", async (_, bytes, code) => {
  await expect(readBytes(bytes)).rejects.toMatchObject({ code });
});

it.each([
  ["an empty file", ""],
  ["G-code", "G28\nG1 X10 E1\n"],
  ["a macOS metadata file", "\0\x05\x16\x07\0\x02\0\0Mac OS X"],
])("returns null for %s", async (_, text) => {
  expect(await readBytes(strToU8(text))).toBeNull();
});
