import { buildJob, buildMaterialLine, buildPrinter } from "../../test/builders";
import { copyPrinterRates } from "./job-rates";
import { calculateGramsByLine, calculatePurgeGrams } from "./job-usage";

const printer = copyPrinterRates(buildPrinter({ purgeGramsPerChange: 0.1 }));

function buildLines(...purgeFractions: (number | null)[]) {
  return purgeFractions.map((purgeFraction) => buildMaterialLine({ grams: 100, purgeFraction }));
}

describe("calculatePurgeGrams", () => {
  it("multiplies colour changes by the printer's purge exactly", () => {
    expect(calculatePurgeGrams(buildJob({ printer, colourChanges: 3 }))).toBe(0.3);
  });

  it("lets an entered purge of 0 replace the colour changes", () => {
    expect(calculatePurgeGrams(buildJob({ printer, colourChanges: 3, purgeGrams: 0 }))).toBe(0);
  });
});

describe("calculateGramsByLine", () => {
  it("takes the purge from the first line when no line has a fraction", () => {
    const job = buildJob({ materialLines: buildLines(null, null), purgeGrams: 40 });

    expect(calculateGramsByLine(job)).toEqual([140, 100]);
  });

  it("shares the whole purge by fraction, even when the fractions do not add up to 1", () => {
    const job = buildJob({ materialLines: buildLines(0.125, 0.375, null), purgeGrams: 40 });

    expect(calculateGramsByLine(job)).toEqual([110, 130, 100]);
  });

  it.each([
    ["job", 110],
    ["plate", 330],
  ] as const)("counts three plates with weights per %s as %d g", (weightBasis, expected) => {
    expect(calculateGramsByLine(buildJob({ plates: 3, weightBasis, purgeGrams: 10 }))).toEqual([
      expected,
    ]);
  });
});
