import fc from "fast-check";

import { normalizeName } from "../src/catalog-import/cells/text-column";
import { PRINTER_TECHNOLOGIES } from "../src/workshop/printer";
import { createDecimalArbitrary } from "./arbitraries";
import { buildHardwareItem, buildMaterial, buildPrinter } from "./builders";

const AWKWARD_NAMES = [
  ...["=1+1", "'=1+1", "-5", "@home", '="007"', "007", "1/2", "3-4", "1,5", "1e3", "TRUE"],
  ...["Total", "Name", "n/a", 'a "b", c; d', '"', "_x0041_", "<b>&amp;</b>", "sep=;", "ID"],
];

/** Names as the import stores them: trimmed, on one line, and with composed accents. */
const nameArbitrary = fc
  .oneof(
    fc.constantFrom(...AWKWARD_NAMES),
    fc.string({ maxLength: 12 }),
    fc.string({ unit: "grapheme", maxLength: 6 }),
  )
  .map(normalizeName)
  .filter((name) => name !== "" && !name.includes("\ufffd"));

/** Three decimals are frequent, because "1.125" is the number that a reader can mistake. */
const amountArbitrary = fc.oneof(createDecimalArbitrary(5000, 4), createDecimalArbitrary(30, 3));

export const printerArbitrary = fc
  .record({
    name: nameArbitrary,
    technology: fc.constantFrom(...PRINTER_TECHNOLOGIES),
    purchasePrice: amountArbitrary,
    lifeHours: fc.integer({ min: 0, max: 20_000 }),
    powerW: amountArbitrary,
    nozzleCost: amountArbitrary,
    nozzleLifeHours: fc.integer({ min: 0, max: 2000 }),
    maintPerHour: amountArbitrary,
    slots: fc.integer({ min: 1, max: 16 }),
    purgeGramsPerChange: createDecimalArbitrary(5, 3),
  })
  .map(buildPrinter);

export const materialArbitrary = fc
  .record({
    name: nameArbitrary,
    type: fc.constantFrom("PLA", "PLA+", "PETG-CF", "Resin", "Resina", "Wood fill"),
    colour: fc.stringMatching(/^#[0-9a-f]{6}$/),
    pricePerKg: amountArbitrary,
    densityGcm3: fc.integer({ min: 300, max: 10_000 }).map((value) => value / 1000),
    diameterMm: fc.constantFrom(1.75, 2.85),
    stockedGrams: fc.oneof(createDecimalArbitrary(5000, 3), createDecimalArbitrary(15, 3)),
  })
  .map(buildMaterial);

export const hardwareItemArbitrary = fc
  .record({ name: nameArbitrary, unitCost: amountArbitrary })
  .map(buildHardwareItem);
