import fc from "fast-check";

import {
  buildMulticolourGcode,
  buildSingleColourGcode,
  buildToolpath,
  encodeLines,
  TWO_COLOUR_FILAMENTS,
} from "../../../test/fixtures/fdm-gcode";
import {
  readFirstPlate,
  readSlicedFile,
  scanFirstPlate,
  scanSlicedFile,
} from "../../../test/fixtures/fdm-import";
import type { SlicedPlate } from "../import-result";
import { ImportCancelledError } from "../work-scheduler";
import { needsPurgeScan, scanPurge } from "./purge-scan";

const listSlotPurges = (plate: SlicedPlate) => plate.filaments.map(({ purgeGrams }) => purgeGrams);

afterEach(() => jest.restoreAllMocks());

describe("needsPurgeScan", () => {
  it("is false for one colour", async () => {
    expect(needsPurgeScan(await readSlicedFile(buildSingleColourGcode()))).toBe(false);
  });

  it("is false when the toolpath is truncated", async () => {
    const toolpath = ["; EXECUTABLE_BLOCK_START", ...buildToolpath(TWO_COLOUR_FILAMENTS)];

    expect(needsPurgeScan(await readSlicedFile(buildMulticolourGcode({ toolpath })))).toBe(false);
  });

  it("is false when the file states its purge", async () => {
    const bytes = encodeLines([
      "; filament used [g] = 5, 5",
      "; total filament used for wipe tower [g] = 3",
    ]);

    expect(needsPurgeScan(await readSlicedFile(bytes))).toBe(false);
  });

  it("is true when a stated tower leaves out a flush", async () => {
    const bytes = encodeLines([
      "; filament used [g] = 5, 5",
      "; total filament used for wipe tower [g] = 0.00",
      "; toolchange_gcode = ;FLUSH_START\\nG1 X1 E9\\n;FLUSH_END",
    ]);

    expect(needsPurgeScan(await readSlicedFile(bytes))).toBe(true);
  });

  it("is false when no density can turn the purge into grams", async () => {
    const bytes = encodeLines([";TIME:60", ";Filament used: 1m, 2m"]);

    expect(needsPurgeScan(await readSlicedFile(bytes))).toBe(false);
  });

  it("is true for several colours until they are scanned", async () => {
    const bytes = buildMulticolourGcode();

    expect(needsPurgeScan(await readSlicedFile(bytes))).toBe(true);
    expect(needsPurgeScan(await scanSlicedFile(bytes))).toBe(false);
  });
});

it("leaves purge unknown before the scan", async () => {
  const plate = await readFirstPlate(buildMulticolourGcode());

  expect(plate).toMatchObject({ totalGrams: 50, purgeGrams: null, colourChanges: null });
});

it("splits tower and flush out of the stated grams", async () => {
  const plate = await scanFirstPlate(buildMulticolourGcode());

  expect(plate).toMatchObject({ totalGrams: 50, purgeGrams: 15, firmwarePurgeGrams: null });
  expect(listSlotPurges(plate)).toEqual([10, 5]);
});

it("keeps object grams plus purge equal to the stated total", async () => {
  const grams = fc.integer({ min: 0, max: 500 });
  const filament = fc.tuple(grams, grams, grams).map(([objectGrams, towerGrams, flushGrams]) => ({
    grams: objectGrams + towerGrams + flushGrams + 1,
    towerGrams,
    flushGrams,
  }));

  await fc.assert(
    fc.asyncProperty(fc.array(filament, { minLength: 2, maxLength: 16 }), async (filaments) => {
      const plate = await scanFirstPlate(buildMulticolourGcode({ filaments }));
      const objectGrams = plate.filaments.reduce((sum, f) => sum + f.grams! - f.purgeGrams!, 0);

      expect(listSlotPurges(plate)).toEqual(filaments.map((f) => f.towerGrams + f.flushGrams));
      expect(objectGrams + plate.purgeGrams!).toBe(plate.totalGrams);
    }),
    { numRuns: 30 },
  );
});

it("never reports more purge than a slot weighs", async () => {
  const toolpath = buildToolpath(TWO_COLOUR_FILAMENTS);
  const filaments = [{ grams: 4 }, { grams: 20 }];

  const plate = await scanFirstPlate(buildMulticolourGcode({ filaments, toolpath }));

  expect(listSlotPurges(plate)).toEqual([4, 5]);
});

it("adds the flush that OrcaSlicer before 2.2 leaves out of its grams", async () => {
  const plate = await scanFirstPlate(buildMulticolourGcode({ generator: "OrcaSlicer 2.1.1" }));

  expect(plate).toMatchObject({ totalGrams: 62, purgeGrams: 15 });
  expect(listSlotPurges(plate)).toEqual([2, 1]);
});

it.each([
  ["has no toolpath", []],
  ["has no tool commands", ["M83", "; CHANGE_LAYER", "; FEATURE: Prime tower", "G1 X1 E100"]],
])("leaves purge unknown when the file %s", async (_, toolpath) => {
  const plate = await scanFirstPlate(buildMulticolourGcode({ toolpath }));

  expect(plate).toMatchObject({ totalGrams: 50, purgeGrams: null });
});

describe("a long scan", () => {
  const toolpath = [...buildToolpath(TWO_COLOUR_FILAMENTS), "G1 X1 Y1\n".repeat(30_000)];
  const bytes = buildMulticolourGcode({ toolpath });

  function advanceClockOnEachRead() {
    let time = 0;
    jest.spyOn(Date, "now").mockImplementation(() => (time += 100));
  }

  it("reports rising progress", async () => {
    advanceClockOnEachRead();
    const fractions: number[] = [];

    await scanSlicedFile(bytes, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBeGreaterThan(0.7);
  });

  it("stops when it is cancelled", async () => {
    advanceClockOnEachRead();
    const controller = new AbortController();

    const scan = scanSlicedFile(bytes, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(scan).rejects.toBeInstanceOf(ImportCancelledError);
  });

  it("reports a failed read as a corrupt file", async () => {
    const source = { size: bytes.length, read: () => Promise.reject(new Error("file removed")) };

    const scan = scanPurge(source, await readSlicedFile(bytes));

    await expect(scan).rejects.toMatchObject({ code: "corrupt" });
  });
});
