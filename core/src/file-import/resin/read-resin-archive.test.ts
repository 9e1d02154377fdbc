import {
  CHITUBOX_GCODE,
  CHITUBOX_ZIP_FILES,
  CWS_FILES,
  PWSZ_FILES,
  SL1_CONFIG,
  SL1_FILES,
} from "../../../test/fixtures/resin-archives";
import { RESIN_JOB } from "../../../test/fixtures/resin-binaries";
import { buildZip, PNG_BYTES, type ZipFiles } from "../../../test/fixtures/zip-builder";
import { openZip } from "../../../test/fixtures/zip-reading";
import { readResinArchive } from "./read-resin-archive";

const { printSeconds, volumeCm3, grams } = RESIN_JOB;
const thumbnail = { mimeType: "image/png", bytes: PNG_BYTES };

const readFiles = async (files: ZipFiles) => readResinArchive(await openZip(buildZip(files)));

it("reads SL1, whose material is millilitres and not grams", async () => {
  expect(await readFiles(SL1_FILES)).toMatchObject({
    technology: "resin",
    slicer: "PrusaSlicer 2.8.0",
    printerModel: "Phrozen Sonic Mini",
    plates: [
      {
        printSeconds,
        thumbnail,
        filaments: [{ volumeCm3, grams: null, name: "Tough Grey @0.05" }],
      },
    ],
  });
});

it.each([
  ["CRLF line breaks", SL1_CONFIG.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\ufeff${SL1_CONFIG.slice(SL1_CONFIG.indexOf("materialName"))}`],
  ["decimal commas", SL1_CONFIG.replace("12.5", "12,5")],
])("reads an SL1 config with %s", async (_, config) => {
  expect(await readFiles({ ...SL1_FILES, "config.ini": config })).toEqual(
    await readFiles(SL1_FILES),
  );
});

it("gives the volume of an early SL1 file, which has no time", async () => {
  const result = await readFiles({ "config.ini": "usedMaterial = 1.85" });

  expect(result?.plates).toMatchObject([{ printSeconds: null, filaments: [{ volumeCm3: 1.85 }] }]);
});

it("reads PWSZ without adding the repeated totals", async () => {
  expect(await readFiles(PWSZ_FILES)).toMatchObject({
    slicer: "Lychee 7.6.6",
    printerModel: "Photon Mono M7",
    plates: [{ printSeconds, thumbnail, filaments: [{ volumeCm3, grams }] }],
  });
});

it("keeps the PWSZ estimates when the printer profile is invalid", async () => {
  expect(await readFiles({ ...PWSZ_FILES, "anycubic_photon_resins.pwsp": "{" })).toMatchObject({
    printerModel: null,
    plates: [{ printSeconds }],
  });
});

it.each([
  ["a Chitubox ZIP", CHITUBOX_ZIP_FILES, thumbnail],
  ["CWS", CWS_FILES, null],
])("reads the G-code comments of %s", async (_, files, expectedThumbnail) => {
  expect(await readFiles(files)).toMatchObject({
    printerModel: "EPAX X1",
    plates: [{ printSeconds, thumbnail: expectedThumbnail, filaments: [{ volumeCm3, grams }] }],
  });
});

it("does not inflate layer images", async () => {
  const files = { "1.png": new Uint8Array(100_000), "run.gcode": CHITUBOX_GCODE };
  const archive = await openZip(buildZip(files, { stored: true }));

  await readResinArchive(archive);

  expect(archive.progressFraction).toBeLessThan(0.01);
});

it.each([
  ["CWS from a slicer that writes no estimates", { "slice.gcode": "G28" }, "noEstimates"],
  ["PWSZ with zeros", { "print_info.json": '{"print_time":0,"volume":0}' }, "noEstimates"],
  ["PWSZ with invalid JSON", { "print_info.json": '{"print_time":' }, "corrupt"],
])("rejects %s", async (_, files, code) => {
  await expect(readFiles(files)).rejects.toMatchObject({ code });
});

it.each<ZipFiles>([{ "config.ini": "theme = dark" }, { "part.gcode": ";TIME:60\nG1 E1" }])(
  "returns null for the unrelated archive %j",
  async (files) => {
    expect(await readFiles(files)).toBeNull();
  },
);
