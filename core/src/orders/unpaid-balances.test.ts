import { buildOrder, buildPricingSettings, generateId, NOW } from "../../test/builders";
import { calculateUnpaidBalances } from "./unpaid-balances";

function buildQueuedOrder(price: number, paidAmount: number) {
  const payments = [{ id: generateId(), amount: paidAmount, paymentDate: "2027-03-10" }];
  return buildOrder({ status: "queue", priceOverride: price, payments });
}

it("sums what is owed on queued and done orders", () => {
  const orders = [buildQueuedOrder(80, 30), buildOrder({ status: "done", priceOverride: 12.5 })];

  expect(calculateUnpaidBalances(orders, "USD").total).toBe(62.5);
});

it("leaves out open, declined, deleted and paid orders", () => {
  const orders = [
    buildOrder({ status: "open" }),
    buildOrder({ status: "queue", declinedAt: NOW.toISOString() }),
    buildOrder({ status: "done", deleted: true }),
    buildQueuedOrder(80, 80),
  ];

  expect(calculateUnpaidBalances(orders, "USD").entries).toEqual([]);
});

it("does not offset one client's debt with another's overpayment", () => {
  const orders = [buildQueuedOrder(80, 30), buildQueuedOrder(10, 25)];

  expect(calculateUnpaidBalances(orders, "USD").total).toBe(50);
});

it("counts orders in another currency instead of adding them", () => {
  const pricingSettings = buildPricingSettings({ currency: "EUR" });
  const orders = [buildOrder({ status: "done", pricingSettings })];

  expect(calculateUnpaidBalances(orders, "USD")).toEqual({
    total: 0,
    entries: [],
    otherCurrencyCount: 1,
  });
});

it("lists the earliest deadline first", () => {
  const laterOrder = buildOrder({ status: "done", deadline: "2027-03-20" });
  const earlierOrder = buildOrder({ status: "done", deadline: "2027-03-05" });

  const { entries } = calculateUnpaidBalances([laterOrder, earlierOrder], "USD");

  expect(entries.map((entry) => entry.order)).toEqual([earlierOrder, laterOrder]);
});
