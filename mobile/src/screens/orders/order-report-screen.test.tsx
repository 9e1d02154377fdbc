import type { Order } from "@layerworth/core/orders/order";
import {
  buildJob,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
} from "@layerworth/core/test/builders";
import { press, pressElement } from "@test/interactions";
import { renderOrders } from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

function buildDoneOrder(price: number, date: string) {
  return buildOrder({ status: "done", priceOverride: price, completedAt: `${date}T12:00:00.000Z` });
}

async function openReport(orders: Order[], options?: Parameters<typeof renderOrders>[1]) {
  await renderOrders(orders, options);
  await pressElement(screen.getByTestId("metric-strip"));
}

it("splits this month's revenue into cost, profit, fees and tax", async () => {
  const pricingSettings = buildPricingSettings({ taxPct: 20, feePct: 5 });

  await openReport([
    buildOrder({ status: "done", priceOverride: 120, channel: "card", pricingSettings }),
  ]);

  const rows = ["Cost: $2.00", "Net profit: $93.00", "Fees: $5.00", "Tax: $20.00"];
  for (const row of [...rows, "Revenue: $120.00"]) expect(screen.getByLabelText(row)).toBeVisible();
});

describe("month selection", () => {
  const orders = [
    buildDoneOrder(10, "2027-02-15"),
    buildDoneOrder(20, "2026-07-15"),
    buildDoneOrder(40, "2026-03-15"),
  ];

  it("steps back one month", async () => {
    await openReport(orders);

    await press("Previous month");

    expect(screen.getByLabelText("Revenue: $10.00")).toBeVisible();
  });

  it("opens the month whose bar is tapped", async () => {
    await openReport(orders);

    await press("July 2026: Revenue $20.00, Net profit $18.00");

    expect(screen.getByRole("heading", { name: "July 2026" })).toBeVisible();
  });

  it("pages the chart by 12 months", async () => {
    await openReport(orders);
    expect(screen.getByLabelText("Total revenue: $30.00")).toBeVisible();

    await press("12 months earlier");

    expect(screen.getByLabelText("Total revenue: $40.00")).toBeVisible();
  });

  it("stops at the current month", async () => {
    await openReport(orders);

    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });
});

it("opens an order from the unpaid balances", async () => {
  await openReport([buildOrder({ number: 3, status: "queue", priceOverride: 80 }), buildOrder()]);
  expect(screen.getByLabelText("Still to collect: $80.00")).toBeVisible();

  await press(/#0003/);

  expect(screen.getByRole("heading", { name: "Order #0003" })).toBeVisible();
});

it("shows further unpaid balances on request", async () => {
  await openReport(Array.from({ length: 7 }, () => buildOrder({ status: "done" })));
  expect(screen.getAllByText("Harbour Cafe")).toHaveLength(5);

  await press("Show more");

  expect(screen.getAllByText("Harbour Cafe")).toHaveLength(7);
});

it("lists the queued hours of each printer", async () => {
  const printer = buildPrinter();
  const jobs = [buildJob({ printerId: printer.id, printMinutes: 90, plates: 3 }), buildJob()];

  await openReport([buildOrder({ status: "queue", jobs })], { records: { printers: [printer] } });

  expect(screen.getByLabelText(/^Bench printer: 4\.5\sh, 1 job$/)).toBeVisible();
  expect(screen.getByLabelText(/^No printer: 1\sh, 1 job$/)).toBeVisible();
});
