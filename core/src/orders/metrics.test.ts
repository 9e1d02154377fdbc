import fc from "fast-check";

import { quoteInputArbitrary } from "../../test/arbitraries";
import { buildOrder, buildPricingSettings } from "../../test/builders";
import { sumDecimals } from "../money/decimal";
import {
  calculateMargin,
  calculateMonthlyHistory,
  calculateMonthMetrics,
  sumHistory,
} from "./metrics";

/** `localTime` has no offset, so it is read in the device's time zone. */
function buildDoneOrder(price: number, localTime = "2027-03-15T12:00") {
  const completedAt = new Date(localTime).toISOString();
  return buildOrder({ status: "done", priceOverride: price, completedAt });
}

describe("calculateMonthMetrics", () => {
  it("sums revenue, cost, fees, tax and net profit", () => {
    const pricingSettings = buildPricingSettings({ taxPct: 20, feePct: 5 });
    const order = buildOrder({
      status: "done",
      priceOverride: 120,
      channel: "card",
      pricingSettings,
    });

    expect(calculateMonthMetrics([order, order], "2027-03", "USD")).toEqual({
      month: "2027-03",
      revenue: 240,
      cost: 4,
      fees: 10,
      tax: 40,
      net: 186,
      orderCount: 2,
      otherCurrencyCount: 0,
    });
  });

  it("leaves out orders that are not done, or are deleted", () => {
    const orders = [
      buildOrder({ status: "open" }),
      buildOrder({ status: "queue" }),
      buildOrder({ status: "done", deleted: true }),
    ];

    expect(calculateMonthMetrics(orders, "2027-03", "USD").orderCount).toBe(0);
  });

  it("starts and ends the month at local midnight", () => {
    const orders = [
      buildDoneOrder(1, "2027-02-28T23:59:59.999"),
      buildDoneOrder(10, "2027-03-01T00:00"),
      buildDoneOrder(100, "2027-03-31T23:59:59.999"),
      buildDoneOrder(1000, "2027-04-01T00:00"),
    ];

    expect(calculateMonthMetrics(orders, "2027-03", "USD").revenue).toBe(110);
  });

  it("counts orders in another currency instead of adding them", () => {
    const pricingSettings = buildPricingSettings({ currency: "JPY" });
    const orders = [buildDoneOrder(80), buildOrder({ status: "done", pricingSettings })];

    expect(calculateMonthMetrics(orders, "2027-03", "USD")).toMatchObject({
      revenue: 80,
      orderCount: 1,
      otherCurrencyCount: 1,
    });
  });

  it("reports a loss as a negative net profit", () => {
    expect(calculateMonthMetrics([buildDoneOrder(0.5)], "2027-03", "USD").net).toBe(-1.5);
  });

  it("equals the decimal sum of the snapshots", () => {
    fc.assert(
      fc.property(fc.array(quoteInputArbitrary, { maxLength: 8 }), (inputs) => {
        const orders = inputs.map((input) => buildOrder({ ...input, status: "done" }));
        for (const currency of ["EUR", "JPY", "KWD"]) {
          const prices = orders
            .filter((order) => order.pricingSettings.currency === currency)
            .map((order) => order.snapshot.price);

          const { revenue, cost, fees, tax, net } = calculateMonthMetrics(
            orders,
            "2027-03",
            currency,
          );

          expect(revenue).toBe(sumDecimals(prices).toNumber());
          expect(sumDecimals([cost, fees, tax, net]).eq(revenue)).toBe(true);
        }
      }),
    );
  });
});

describe("calculateMonthlyHistory", () => {
  it("lists twelve months across the turn of the year, oldest first", () => {
    const months = calculateMonthlyHistory([], "2027-03", "USD").map(({ month }) => month);

    expect([months.length, months[0], months.at(-1)]).toEqual([12, "2026-04", "2027-03"]);
  });

  it("puts each order into its month and leaves out those outside the range", () => {
    const orders = [
      buildDoneOrder(1, "2026-03-31T23:59"),
      buildDoneOrder(2, "2026-04-01T00:00"),
      buildDoneOrder(3, "2026-12-31T23:59"),
      buildDoneOrder(4, "2027-03-31T23:59"),
      buildDoneOrder(5, "2027-04-01T00:00"),
    ];

    const revenues = calculateMonthlyHistory(orders, "2027-03", "USD").map(
      ({ revenue }) => revenue,
    );

    expect(revenues).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 3, 0, 0, 4]);
  });
});

it("sums a history without floating-point error", () => {
  const orders = [buildDoneOrder(0.1, "2027-02-15T12:00"), buildDoneOrder(0.2)];

  expect(sumHistory(calculateMonthlyHistory(orders, "2027-03", "USD")).revenue).toBe(0.3);
});

describe("calculateMargin", () => {
  it("divides net profit by the revenue before tax", () => {
    const pricingSettings = buildPricingSettings({ taxPct: 25 });
    const order = buildOrder({ status: "done", priceOverride: 10, pricingSettings });

    expect(calculateMargin(calculateMonthMetrics([order], "2027-03", "USD"))).toBe(0.75);
  });

  it("is null without revenue", () => {
    expect(
      calculateMargin(calculateMonthMetrics([buildDoneOrder(0)], "2027-03", "USD")),
    ).toBeNull();
  });
});
