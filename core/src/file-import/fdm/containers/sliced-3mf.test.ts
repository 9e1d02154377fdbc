import {
  BODY_PLATE,
  buildMultiPlate3mf,
  buildSliced3mfEntries,
} from "../../../../test/fixtures/fdm-3mf";
import { buildMulticolourGcode } from "../../../../test/fixtures/fdm-gcode";
import {
  readFirstPlate,
  readSlicedFile,
  scanFirstPlate,
  scanSlicedFile,
} from "../../../../test/fixtures/fdm-import";
import { buildZip, PNG_BYTES, type ZipFiles } from "../../../../test/fixtures/zip-builder";
import { needsPurgeScan } from "../purge-scan";

function buildWithEntries(entries: ZipFiles) {
  return buildZip({ ...buildSliced3mfEntries([BODY_PLATE]), ...entries });
}

function buildWithout(entryName: string) {
  const entries = Object.entries(buildSliced3mfEntries([BODY_PLATE]));
  return buildZip(Object.fromEntries(entries.filter(([name]) => name !== entryName)));
}

it("reads every plate with its own time and filaments", async () => {
  const result = await readSlicedFile(buildMultiPlate3mf());

  expect(result).toMatchObject({ slicer: "Bambu Studio 2.5.0", printerModel: "Bambu Lab P1S" });
  expect(result.plates).toMatchObject([
    {
      name: "Body",
      printSeconds: 7200,
      totalGrams: 50,
      thumbnail: { bytes: PNG_BYTES },
      filaments: [
        { slot: 0, grams: 30, colour: "#ff0000", densityGcm3: 1.24, pricePerKg: 25 },
        { slot: 1, grams: 20, colour: "#0000ff" },
      ],
    },
    {
      name: "Lid",
      printSeconds: 1800,
      filaments: [{ slot: 2, grams: 10, type: "PETG", name: "Generic PETG" }],
    },
  ]);
});

it("scans each plate's own G-code, whatever the order of the entries", async () => {
  const bytes = buildZip(Object.fromEntries(Object.entries(buildSliced3mfEntries()).reverse()));

  expect((await scanSlicedFile(bytes)).plates).toMatchObject([
    { purgeGrams: 15, colourChanges: 2 },
    { purgeGrams: 0, colourChanges: 0 },
  ]);
});

it("decodes a plate name with entities and non-ASCII letters", async () => {
  const bytes = buildMultiPlate3mf([{ ...BODY_PLATE, name: "Gehäuse &amp; 盖子" }]);

  expect((await readFirstPlate(bytes)).name).toBe("Gehäuse & 盖子");
});

it("takes the change count from the filament sequence without a scan", async () => {
  const sequence = JSON.stringify({ plate_1: { sequence: [1, 2, 1, 2] } });

  const plate = await readFirstPlate(
    buildWithEntries({ "Metadata/filament_sequence.json": sequence }),
  );

  expect(plate.colourChanges).toBe(3);
});

describe("a tower that only the plate's weight includes", () => {
  const bytes = buildMultiPlate3mf([{ ...BODY_PLATE, totalGrams: 53 }]);

  it("is purge before the scan", async () => {
    expect(await readFirstPlate(bytes)).toMatchObject({ totalGrams: 53, purgeGrams: 3 });
  });

  it("is not taken from the slots by the scan", async () => {
    expect(await scanFirstPlate(bytes)).toMatchObject({
      totalGrams: 53,
      purgeGrams: 15,
      filaments: [{ purgeGrams: 8 }, { purgeGrams: 4 }],
    });
  });
});

it("gives the estimates of a project without G-code, and needs no scan", async () => {
  const result = await readSlicedFile(buildWithout("Metadata/plate_1.gcode"));

  expect(result.plates).toMatchObject([{ totalGrams: 50, purgeGrams: null }]);
  expect(needsPurgeScan(result)).toBe(false);
});

it("takes the settings from the G-code when the project's are damaged", async () => {
  const bytes = buildWithEntries({
    "Metadata/project_settings.config": "{",
    "Metadata/plate_1.gcode": buildMulticolourGcode(),
  });

  expect((await scanFirstPlate(bytes)).filaments[0]).toMatchObject({
    pricePerKg: 25,
    purgeGrams: 10,
  });
});

it.each([
  ["lists no plate", "<config/>"],
  ["has empty values", '<config><plate><metadata key="weight" value=""/></plate></config>'],
])("takes the estimates from the G-code when slice_info %s", async (_, sliceInfo) => {
  const bytes = buildWithEntries({
    "Metadata/slice_info.config": sliceInfo,
    "Metadata/plate_1.gcode": buildMulticolourGcode({ printSeconds: 600 }),
  });

  expect(await scanFirstPlate(bytes)).toMatchObject({ printSeconds: 600, purgeGrams: 15 });
});

it("refuses a truncated archive", async () => {
  const bytes = buildMultiPlate3mf().subarray(0, -40);

  await expect(readSlicedFile(bytes)).rejects.toMatchObject({ code: "corrupt" });
});
