import fc from "fast-check";

import { quoteInputArbitrary } from "../../test/arbitraries";
import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
} from "../../test/builders";
import { sumDecimals } from "../money/decimal";
import { copyPrinterRates } from "../orders/job-rates";
import { calculateQuote } from "./calculate-quote";
import { COST_LINE_NAMES } from "./job-cost";

const jobCosting100 = buildJob({ materialLines: [buildMaterialLine({ grams: 5000 })] });

function quoteOrder(fields, settings = {}) {
  return calculateQuote(
    buildOrder({
      jobs: [jobCosting100],
      pricingSettings: buildPricingSettings(settings),
      ...fields,
    }),
  );
}

function quoteJob(fields, settings = {}) {
  return quoteOrder({ jobs: [buildJob(fields)] }, settings);
}

function buildRates(fields) {
  return copyPrinterRates(buildPrinter(fields));
}

describe("cost lines", () => {
  it("prices each material line at its own rate", () => {
    const materialLines = [
      buildMaterialLine({ grams: 100 }),
      buildMaterialLine({ grams: 50, pricePerKg: 80 }),
    ];

    expect(quoteJob({ materialLines }).material).toBe(6);
  });

  it("prices the purge at the first line's rate", () => {
    const materialLines = [
      buildMaterialLine({ pricePerKg: 30 }),
      buildMaterialLine({ pricePerKg: 90 }),
    ];

    expect(quoteJob({ materialLines, purgeGrams: 40 }).purge).toBe(1.2);
  });

  it("multiplies the time by the plates, and a whole-job weight not", () => {
    const quote = quoteJob({
      printer: buildRates({ maintPerHour: 1 }),
      plates: 3,
      weightBasis: "job",
    });

    expect(quote).toMatchObject({ machine: 3, material: 2 });
  });

  it("multiplies a per-plate weight and purge by the plates", () => {
    const quote = quoteJob({ plates: 3, weightBasis: "plate", purgeGrams: 10 });

    expect(quote).toMatchObject({ material: 6, purgeGrams: 30 });
  });

  it("sums depreciation, nozzle wear and maintenance", () => {
    const printer = buildRates({
      purchasePrice: 1000,
      lifeHours: 4000,
      nozzleCost: 20,
      nozzleLifeHours: 500,
      maintPerHour: 0.1,
    });

    expect(quoteJob({ printer, printMinutes: 600 }).machine).toBe(3.9);
  });

  it("counts a term whose lifetime is 0 as 0", () => {
    const printer = buildRates({
      purchasePrice: 1000,
      lifeHours: 0,
      nozzleCost: 20,
      nozzleLifeHours: 0,
    });

    expect(quoteJob({ printer }).machine).toBe(0);
  });

  it("charges power by the kWh", () => {
    expect(
      quoteJob({ printer: buildRates({ powerW: 200 }), printMinutes: 300 }, { kwhPrice: 0.3 })
        .power,
    ).toBe(0.3);
  });

  it("leaves labour out of the failure buffer", () => {
    const quote = quoteJob(
      { failurePct: 50, laborLines: [{ kind: "cad", hours: 2 }] },
      { laborRate: 30 },
    );

    expect(quote).toMatchObject({ labor: 60, buffer: 1 });
  });
});

describe("rounding", () => {
  it("rounds an exact half up where binary floating point would round it down", () => {
    expect(
      quoteJob({ materialLines: [buildMaterialLine({ grams: 1005, pricePerKg: 1 })] }).material,
    ).toBe(1.01);
  });

  it("rounds up a half that two repeating fractions add up to", () => {
    const printer = buildRates({
      purchasePrice: 1,
      lifeHours: 300,
      nozzleCost: 1,
      nozzleLifeHours: 600,
    });

    expect(quoteJob({ printer }).machine).toBe(0.01);
  });

  it.each([
    ["JPY", 2],
    ["EUR", 2.47],
    ["KWD", 2.469],
  ])("rounds to the minor unit of %s", (currency, expected) => {
    const materialLines = [buildMaterialLine({ grams: 123.456 })];

    expect(quoteJob({ materialLines }, { currency }).price).toBe(expected);
  });
});

describe("price", () => {
  it("grosses up a fee that is also charged on the tax", () => {
    const quote = quoteOrder(
      { channel: "link" },
      { feePct: 10, taxPct: 100, feeIncludesTax: true },
    );

    expect(quote).toMatchObject({ preTaxPrice: 125, price: 250, fees: 25, net: 0 });
  });

  it("charges no fixed fee or minimum price for an empty job", () => {
    const jobs = [buildJob({ materialLines: [buildMaterialLine({ grams: 0 })] })];

    expect(
      quoteOrder({ jobs, channel: "card" }, { feeFixed: 1, minimumOrderPrice: 10 }).price,
    ).toBe(0);
  });

  it("takes the discount from the jobs and not from the shipping", () => {
    expect(quoteOrder({ discountPct: 10, shippingCost: 5 }).price).toBe(95);
  });

  it("raises a discounted order to the minimum price", () => {
    expect(quoteOrder({ discountPct: 50 }, { minimumOrderPrice: 60 })).toMatchObject({
      minimumSurcharge: 10,
      price: 60,
    });
  });

  it("takes the tax out of an agreed price and reports the loss", () => {
    expect(quoteOrder({ priceOverride: 60 }, { taxPct: 20 })).toMatchObject({
      price: 60,
      tax: 10,
      net: -50,
    });
  });
});

describe("properties", () => {
  it("adds the cost lines up to the cost", () => {
    fc.assert(
      fc.property(quoteInputArbitrary, (input) => {
        const quote = calculateQuote(input);
        const lines = [...COST_LINE_NAMES.map((name) => quote[name]), quote.shipping];

        expect(sumDecimals(lines).toNumber()).toBe(quote.cost);
      }),
    );
  });

  it("adds cost, net profit, fees and tax up to the price", () => {
    fc.assert(
      fc.property(quoteInputArbitrary, (input) => {
        const { cost, net, fees, tax, price } = calculateQuote(input);

        expect(sumDecimals([cost, net, fees, tax]).toNumber() + 0).toBe(price);
      }),
    );
  });

  it("nets from a card or link sale what a direct sale nets", () => {
    fc.assert(
      fc.property(quoteInputArbitrary, fc.constantFrom("card", "link"), (randomInput, channel) => {
        const input = { ...randomInput, priceOverride: null };

        expect(calculateQuote({ ...input, channel }).net).toBe(
          calculateQuote({ ...input, channel: "direct" }).net,
        );
      }),
      { numRuns: 2000 },
    );
  });
});
