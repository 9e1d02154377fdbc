import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
  NOW,
} from "@layerworth/core/test/builders";
import { fillField, press, returnToForeground } from "@test/interactions";
import { listOrderTitles, renderOrders } from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

const SEARCH_LABEL = "Search client, title or number";

describe("list", () => {
  it("leads from the empty state to the calculator", async () => {
    await renderOrders([]);
    expect(screen.getByText("No orders yet – create a quote")).toBeVisible();

    await press("Open the calculator");

    expect(screen.getByRole("button", { name: "Save as order" })).toBeVisible();
  });

  it("shows an order's client, title, price and deadline", async () => {
    await renderOrders([buildOrder({ number: 42, priceOverride: 80, deadline: "2027-06-01" })]);

    const card = screen.getByRole("button", { name: /Table numbers/ });

    expect(card).toHaveTextContent(/\$80\.00.*#0042 Harbour Cafe.*Jun 1, 2027/);
  });

  it("sorts a segment by deadline and leaves out the other stages", async () => {
    await renderOrders([
      buildOrder({ title: "Part B", deadline: "2027-04-02" }),
      buildOrder({ title: "Part A", deadline: "2027-03-20" }),
      buildOrder({ title: "Part C", status: "queue" }),
      buildOrder({ title: "Part D", declinedAt: NOW.toISOString() }),
    ]);

    expect(listOrderTitles(/^Part /)).toEqual(["Part A", "Part B"]);
  });

  it("marks an order as overdue once its deadline has passed", async () => {
    const app = await renderOrders([buildOrder({ deadline: "2027-03-20" })]);
    expect(screen.queryByText(/Overdue/)).toBeNull();

    app.services.clock.now = new Date("2027-03-22T09:00");
    await returnToForeground();

    expect(screen.getByText("Overdue by 2 days")).toBeVisible();
  });

  it("marks the queued orders that together need more than is left", async () => {
    const material = buildMaterial({ stockedGrams: 150 });
    const jobs = [buildJob({ materialLines: [buildMaterialLine({ material, grams: 100 })] })];
    const orders = [buildOrder({ status: "queue", jobs }), buildOrder({ status: "queue", jobs })];
    await renderOrders([...orders, buildOrder({ status: "queue" })], {
      records: { materials: [material] },
    });

    await press(/^In Queue/, "tab");

    expect(screen.getAllByText("Low stock")).toHaveLength(2);
  });
});

describe("search", () => {
  const orders = [
    buildOrder({ title: "Part A", clientName: "Café Grün" }),
    buildOrder({ title: "Part B" }),
    buildOrder({ title: "Part C", clientName: "Oak Models", status: "done" }),
    buildOrder({ title: "Part D", clientName: "North Dental", declinedAt: NOW.toISOString() }),
  ];

  it("filters by client", async () => {
    await renderOrders(orders);

    await fillField(SEARCH_LABEL, "grun");

    expect(listOrderTitles(/^Part /)).toEqual(["Part A"]);
  });

  it("leads to the segment that has the match", async () => {
    await renderOrders(orders);

    await fillField(SEARCH_LABEL, "oak");
    await press("Show 1 in “Done”");

    expect(listOrderTitles(/^Part /)).toEqual(["Part C"]);
  });

  it("finds a declined order", async () => {
    await renderOrders(orders);

    await fillField(SEARCH_LABEL, "dental");
    await press(/^Declined orders/);

    expect(listOrderTitles(/^Part /)).toEqual(["Part D"]);
  });

  it("says when nothing matches", async () => {
    await renderOrders(orders);

    await fillField(SEARCH_LABEL, "zzz");

    expect(screen.getByText("No matches")).toBeVisible();
  });
});

describe("metric strip", () => {
  const queuedOrder = buildOrder({ status: "queue", jobs: [buildJob({ printMinutes: 36 * 60 })] });

  it("shows the machine load in days", async () => {
    await renderOrders([queuedOrder], { records: { printers: [buildPrinter()] } });

    expect(screen.getByTestId("metric-strip")).toHaveTextContent(/1\.5 days/);
  });

  it("shows a dash for the load without a printer", async () => {
    await renderOrders([queuedOrder]);

    expect(screen.getByTestId("metric-strip")).toHaveTextContent(/Add a printer in Workshop–/);
  });

  it("leaves out an order in another currency, with a note", async () => {
    const pricingSettings = buildPricingSettings({ currency: "JPY" });
    await renderOrders([buildOrder({ status: "done", priceOverride: 5000, pricingSettings })]);

    expect(screen.getByTestId("metric-strip")).toHaveTextContent(
      /Revenue\$0\.00.*1 order in another currency is left out/,
    );
  });
});
