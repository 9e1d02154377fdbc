import fc from "fast-check";

import { SALES_CHANNELS } from "../src/orders/order";
import { buildJob, buildMaterialLine } from "./builders";

/** A number from 0 to `maximum` with at most `decimals` decimals. */
export function createDecimalArbitrary(maximum: number, decimals = 2) {
  const scale = 10 ** decimals;
  return fc.integer({ min: 0, max: maximum * scale }).map((value) => value / scale);
}

const materialLineArbitrary = fc
  .record({ grams: createDecimalArbitrary(2000), pricePerKg: createDecimalArbitrary(200, 4) })
  .map(buildMaterialLine);

const printerArbitrary = fc.record({
  name: fc.constant("Bench printer"),
  purchasePrice: createDecimalArbitrary(5000),
  lifeHours: fc.integer({ min: 0, max: 20_000 }),
  powerW: createDecimalArbitrary(500, 0),
  nozzleCost: createDecimalArbitrary(100),
  nozzleLifeHours: fc.integer({ min: 0, max: 2000 }),
  maintPerHour: createDecimalArbitrary(1, 4),
  purgeGramsPerChange: createDecimalArbitrary(5),
});

const jobArbitrary = fc
  .record({
    quantity: fc.integer({ min: 1, max: 100 }),
    printer: fc.option(printerArbitrary),
    plates: fc.integer({ min: 1, max: 12 }),
    printMinutes: fc.integer({ min: 0, max: 3000 }),
    weightBasis: fc.constantFrom("job" as const, "plate" as const),
    materialLines: fc.array(materialLineArbitrary, { minLength: 1, maxLength: 4 }),
    colourChanges: fc.integer({ min: 0, max: 500 }),
    purgeGrams: fc.option(createDecimalArbitrary(300)),
    laborLines: fc.array(
      fc.record({ kind: fc.constant("cad" as const), hours: createDecimalArbitrary(10) }),
      { maxLength: 2 },
    ),
    failurePct: createDecimalArbitrary(50),
    markupPct: createDecimalArbitrary(300),
  })
  .map(buildJob);

export const quoteInputArbitrary = fc.record({
  jobs: fc.array(jobArbitrary, { minLength: 1, maxLength: 4 }),
  pricingSettings: fc.record({
    currency: fc.constantFrom("EUR", "JPY", "KWD"),
    taxPct: createDecimalArbitrary(30),
    laborRate: createDecimalArbitrary(100),
    kwhPrice: createDecimalArbitrary(1, 4),
    feePct: createDecimalArbitrary(20),
    feeFixed: createDecimalArbitrary(2, 0),
    feeIncludesTax: fc.boolean(),
    minimumOrderPrice: createDecimalArbitrary(50),
  }),
  channel: fc.constantFrom(...SALES_CHANNELS),
  discountPct: createDecimalArbitrary(100),
  shippingCost: createDecimalArbitrary(30),
  priceOverride: fc.option(createDecimalArbitrary(2000), { freq: 2 }),
});
