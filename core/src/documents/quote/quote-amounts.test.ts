import fc from "fast-check";

import { quoteInputArbitrary } from "../../../test/arbitraries";
import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
} from "../../../test/builders";
import { roundMoney, sumDecimals } from "../../money/decimal";
import { calculateQuoteAmounts } from "./quote-amounts";

function buildJobsCosting(...costs: number[]) {
  return costs.map((cost) =>
    buildJob({ materialLines: [buildMaterialLine({ grams: 1000, pricePerKg: cost })] }),
  );
}

const CARD_FEE = { channel: "card", pricingSettings: buildPricingSettings({ feePct: 5 }) } as const;

it("has lines that add up to the order's price, for any order", () => {
  fc.assert(
    fc.property(quoteInputArbitrary, (input) => {
      const order = buildOrder(input);

      const { jobAmounts, discount, shipping, tax } = calculateQuoteAmounts(order);

      const lineTotal = sumDecimals([...jobAmounts, -discount, shipping, tax]);
      expect(lineTotal.toNumber()).toBe(order.snapshot.price);
    }),
    { numRuns: 300 },
  );
});

it("has job amounts in whole minor units that are never negative, for any order", () => {
  fc.assert(
    fc.property(quoteInputArbitrary, (input) => {
      for (const amount of calculateQuoteAmounts(input).jobAmounts) {
        expect(amount).toBeGreaterThanOrEqual(0);
        expect(roundMoney(amount, input.pricingSettings.currency).toNumber()).toBe(amount);
      }
    }),
  );
});

it("spreads the card fee over the jobs", () => {
  const order = buildOrder({ ...CARD_FEE, jobs: buildJobsCosting(75, 25) });

  expect(calculateQuoteAmounts(order).jobAmounts).toEqual([78.95, 26.31]);
});

it("shows discount and shipping as calculated", () => {
  const order = buildOrder({ jobs: buildJobsCosting(100), discountPct: 10, shippingCost: 6 });

  expect(calculateQuoteAmounts(order)).toMatchObject({
    jobAmounts: [100],
    discount: 10,
    discountPct: 10,
    shipping: 6,
    total: 96,
  });
});

it("omits a discount percentage that the shown subtotal contradicts", () => {
  const order = buildOrder({ ...CARD_FEE, jobs: buildJobsCosting(100), discountPct: 10 });

  expect(calculateQuoteAmounts(order)).toMatchObject({ discount: 10, discountPct: null });
});

it("has no discount with an agreed price", () => {
  const order = buildOrder({ jobs: buildJobsCosting(100), discountPct: 10, priceOverride: 70 });

  expect(calculateQuoteAmounts(order)).toMatchObject({ jobAmounts: [70], discount: 0 });
});

it("has no discount when the minimum price applies", () => {
  const pricingSettings = buildPricingSettings({ minimumOrderPrice: 15 });
  const order = buildOrder({ jobs: buildJobsCosting(10), discountPct: 10, pricingSettings });

  expect(calculateQuoteAmounts(order)).toMatchObject({ jobAmounts: [15], discount: 0 });
});

it("limits shipping to an agreed price below it", () => {
  const order = buildOrder({ shippingCost: 9, priceOverride: 5 });

  expect(calculateQuoteAmounts(order)).toMatchObject({ jobAmounts: [0], shipping: 5, total: 5 });
});
