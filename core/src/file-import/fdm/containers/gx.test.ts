import { buildGx } from "../../../../test/fixtures/fdm-containers";
import { buildMulticolourGcode } from "../../../../test/fixtures/fdm-gcode";
import {
  readFirstPlate,
  readSlicedFile,
  scanFirstPlate,
} from "../../../../test/fixtures/fdm-import";
import { PNG_BYTES } from "../../../../test/fixtures/zip-builder";

it("joins the header's estimates with the G-code's settings", async () => {
  const result = await readSlicedFile(buildGx({ lengthsMm: [1200, 300] }));

  expect(result).toMatchObject({ slicer: "FlashPrint 2.4.4", printerModel: "Creator Pro 2" });
  expect(result.plates[0]).toMatchObject({
    printSeconds: 900,
    filaments: [
      { slot: 0, lengthMm: 1200, type: "PLA", densityGcm3: 1.24, diameterMm: 1.75 },
      { slot: 1, lengthMm: 300, type: "PVA", densityGcm3: null },
    ],
  });
});

it("prefers the estimates of G-code from another slicer", async () => {
  const plate = await scanFirstPlate(buildGx({ gcode: buildMulticolourGcode() }));

  expect(plate).toMatchObject({ printSeconds: 7200, totalGrams: 50, purgeGrams: 15 });
});

it("prefers the PNG to the BMP", async () => {
  expect((await readFirstPlate(buildGx({ png: PNG_BYTES }))).thumbnail?.bytes).toEqual(PNG_BYTES);
});

it("refuses a file truncated before its G-code", async () => {
  await expect(readSlicedFile(buildGx().subarray(0, 70))).rejects.toMatchObject({
    code: "corrupt",
  });
});
