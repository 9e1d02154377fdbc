import { buildUfp } from "../../../../test/fixtures/fdm-containers";
import { buildSingleColourGcode, encodeLines } from "../../../../test/fixtures/fdm-gcode";
import {
  readFirstPlate,
  readSlicedFile,
  scanFirstPlate,
} from "../../../../test/fixtures/fdm-import";
import { buildZip, PNG_BYTES } from "../../../../test/fixtures/zip-builder";
import { concatenateBytes } from "../../../bytes/concatenate-bytes";

describe("UltiMaker package", () => {
  it("links each extruder to its material by GUID", async () => {
    const result = await readSlicedFile(buildUfp());

    expect(result).toMatchObject({ slicer: "Cura 5.9.0", printerModel: "Ultimaker S5" });
    expect(result.plates[0]).toMatchObject({
      printSeconds: 3000,
      thumbnail: { bytes: PNG_BYTES },
      filaments: [
        { slot: 0, volumeCm3: 4, name: "Generic PLA", colour: "#ffc924", densityGcm3: 1.24 },
        { slot: 1, volumeCm3: 2, type: "PVA", colour: "#a32bcc", diameterMm: 2.85 },
      ],
    });
  });

  it("keeps only what the materials share when the G-code has no GUID", async () => {
    const gcode = encodeLines([";FLAVOR:Marlin", ";TIME:60", ";Filament used: 1m, 2m"]);

    const { filaments } = await readFirstPlate(buildUfp({ "/3D/model.gcode": gcode }));

    expect(filaments[0]).toMatchObject({ type: null, densityGcm3: null, diameterMm: 2.85 });
  });

  it("weighs the prime tower with the materials' densities", async () => {
    expect(await scanFirstPlate(buildUfp())).toMatchObject({
      purgeGrams: 1.57,
      colourChanges: 1,
      filaments: [{ purgeGrams: 0.79 }, { purgeGrams: 0.78 }],
    });
  });
});

describe("other archives of G-code", () => {
  it("gives a plate per entry, in numeric order", async () => {
    const bytes = buildZip({
      "parts/piece 10.gcode": buildSingleColourGcode({ grams: 10 }),
      "parts/piece 2.gcode": buildSingleColourGcode({ grams: 2 }),
      "__MACOSX/parts/._piece 2.gcode": ";TIME:1\n",
    });

    expect((await readSlicedFile(bytes)).plates).toMatchObject([
      { name: "piece 2", totalGrams: 2 },
      { name: "piece 10", totalGrams: 10 },
    ]);
  });

  it("reads estimates at the end of a long entry", async () => {
    const moves = encodeLines(["G1 X1 Y1 E.5\n".repeat(70_000)]);
    const bytes = buildZip({ "größe.gcode": concatenateBytes([moves, buildSingleColourGcode()]) });

    expect(await readFirstPlate(bytes)).toMatchObject({ printSeconds: 9000, totalGrams: 45 });
  });
});
