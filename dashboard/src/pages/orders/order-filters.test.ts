import { buildOrder, buildPricingSettings, NOW } from "@layerworth/core/test/builders";

import { filterOrders, parseOrderFilter } from "./order-filters";

const ORDERS = [
  buildOrder({ title: "quote" }),
  buildOrder({ title: "late", status: "queue", deadline: "2027-03-14" }),
  buildOrder({
    title: "yen",
    status: "done",
    pricingSettings: buildPricingSettings({ currency: "JPY" }),
  }),
  buildOrder({ title: "declined", deadline: "2027-03-01", declinedAt: NOW.toISOString() }),
  buildOrder({ title: "deleted", status: "done", deleted: true }),
];

it.each([
  ["all", ["quote", "late", "yen", "declined"]],
  ["open", ["quote"]],
  ["queue", ["late"]],
  ["done", ["yen"]],
  ["declined", ["declined"]],
  ["overdue", ["late"]],
  ["unpaid", ["late", "yen"]],
])("the filter %s keeps %j", (filter, expectedTitles) => {
  expect(filterOrders(ORDERS, filter, "2027-03-15").map((order) => order.title)).toEqual(
    expectedTitles,
  );
});

it("shows all orders for an unknown filter in the URL", () => {
  expect(parseOrderFilter("archived")).toBe("all");
});
