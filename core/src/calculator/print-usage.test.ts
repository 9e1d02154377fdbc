import fc from "fast-check";

import { createDecimalArbitrary } from "../../test/arbitraries";
import { buildJob, buildMaterial } from "../../test/builders";
import { calculateGramsByLine } from "../orders/job-usage";
import { createImportedLine, createSlicedFields, mergeIntoOneLine } from "./imported-job";
import { listPlateFilaments, sumNumbers } from "./plate-usage";
import { calculatePrintUsage } from "./print-usage";

const EMPTY_PLATE = {
  name: null,
  printSeconds: 3600,
  totalGrams: null,
  purgeGrams: null,
  firmwarePurgeGrams: null,
  colourChanges: null,
  filaments: [],
  thumbnail: null,
};
const [EMPTY_FILAMENT] = listPlateFilaments(EMPTY_PLATE);

function buildPlate(filaments, fields = {}) {
  return {
    ...EMPTY_PLATE,
    filaments: filaments.map((filament, slot) => ({ ...EMPTY_FILAMENT, slot, ...filament })),
    ...fields,
  };
}

function calculateUsage(plates, { runCounts = [], material = undefined } = {}) {
  const runs = plates.map((plate, index) => ({ plate, runCount: runCounts[index] ?? 1 }));
  return calculatePrintUsage(runs, () => material);
}

function createFields(usage) {
  const lines = usage.slots.map((slot) => createImportedLine(slot.modelGrams, undefined, 20));
  return createSlicedFields(usage, lines, { printMinutes: usage.printMinutes, quantity: 1 });
}

const listModelGrams = (usage) => usage.slots.map((slot) => slot.modelGrams);

it("takes each slot's purge out of its stated grams", () => {
  const plate = buildPlate(
    [
      { grams: 30, purgeGrams: 10 },
      { grams: 20, purgeGrams: 5 },
    ],
    { purgeGrams: 15 },
  );

  expect(listModelGrams(calculateUsage([plate]))).toEqual([20, 15]);
});

it("shares a purge that is known only as a total by stated weight", () => {
  const plate = buildPlate([{ grams: 30 }, { grams: 10 }], { purgeGrams: 8 });

  expect(listModelGrams(calculateUsage([plate]))).toEqual([24, 8]);
});

it("keeps the lines whole when the slicer left the purge out of them", () => {
  const plate = buildPlate([{ grams: 30 }, { grams: 10 }], { totalGrams: 48, purgeGrams: 8 });

  expect(listModelGrams(calculateUsage([plate]))).toEqual([30, 10]);
});

it("adds a firmware flush on top of the file's weight", () => {
  const usage = calculateUsage([
    buildPlate([{ grams: 30 }, { grams: 10 }], { firmwarePurgeGrams: 6 }),
  ]);

  expect([listModelGrams(usage), usage.purgeGrams]).toEqual([[30, 10], 6]);
});

it("charges nothing for colour changes when the purge is unknown", () => {
  const usage = calculateUsage([buildPlate([{ grams: 30 }, { grams: 10 }], { colourChanges: 40 })]);

  expect(createFields(usage).purgeGrams).toBe(0);
});

it("weighs a length with the file's diameter and density", () => {
  const plate = buildPlate([{ lengthMm: 1000, diameterMm: 2.85, densityGcm3: 1 }]);

  expect(listModelGrams(calculateUsage([plate], { material: buildMaterial() }))).toEqual([6.38]);
});

it("weighs a volume with the chosen material when the file has no density", () => {
  const material = buildMaterial({ densityGcm3: 1.5 });

  expect(listModelGrams(calculateUsage([buildPlate([{ volumeCm3: 10 }])], { material }))).toEqual([
    15,
  ]);
});

it("leaves the weight unknown for a file with only a time", () => {
  expect(listModelGrams(calculateUsage([EMPTY_PLATE]))).toEqual([null]);
});

it("keeps a repeated plate's values per plate", () => {
  const usage = calculateUsage([buildPlate([{ grams: 30 }])], { runCounts: [4] });

  expect(usage).toMatchObject({
    plates: 4,
    weightBasis: "plate",
    printMinutes: 60,
    slots: [{ modelGrams: 30 }],
  });
});

it("totals the grams and averages the time of different plates", () => {
  const plates = [buildPlate([{ grams: 30 }]), buildPlate([{ grams: 10 }], { printSeconds: 1200 })];

  expect(calculateUsage(plates, { runCounts: [1, 3] })).toMatchObject({
    plates: 4,
    weightBasis: "job",
    printMinutes: 30,
    slots: [{ modelGrams: 60 }],
  });
});

describe("the job's total weight", () => {
  const plateArbitrary = fc
    .record({
      grams: fc.array(createDecimalArbitrary(500), { minLength: 1, maxLength: 5 }),
      purgeShare: fc.option(createDecimalArbitrary(1)),
      firmwarePurgeGrams: fc.option(createDecimalArbitrary(50)),
    })
    .map(({ grams, purgeShare, firmwarePurgeGrams }) =>
      buildPlate(
        grams.map((slotGrams) => ({ grams: slotGrams })),
        {
          totalGrams: sumNumbers(grams),
          purgeGrams: purgeShare === null ? null : sumNumbers(grams) * purgeShare,
          firmwarePurgeGrams,
        },
      ),
    );

  it.each([
    ["on Pro", (fields) => fields],
    ["on the free plan", mergeIntoOneLine],
  ])("equals the file's plus the firmware flush %s", (_plan, applyPlan) => {
    fc.assert(
      fc.property(
        fc.array(plateArbitrary, { minLength: 1, maxLength: 4 }),
        fc.integer({ min: 1, max: 9 }),
        (plates, runCount) => {
          const usage = calculateUsage(plates, { runCounts: plates.map(() => runCount) });
          const job = buildJob(applyPlan(createFields(usage)));
          const expected =
            runCount *
            sumNumbers(plates.flatMap((plate) => [plate.totalGrams, plate.firmwarePurgeGrams]));

          expect(sumNumbers(calculateGramsByLine(job))).toBeCloseTo(expected, 6);
        },
      ),
      { numRuns: 500 },
    );
  });
});
