import { copyPrinterRates } from "@layerworth/core/orders/job-rates";
import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  NOW,
} from "@layerworth/core/test/builders";
import { buyPro } from "@test/billing-helpers";
import { fillField, press } from "@test/interactions";
import {
  fillJob,
  pressMenuAction,
  readStoredOrder,
  renderOrderDetail,
} from "@test/order-interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const FREE = { billingScenario: "free" } as const;
const PAYWALL_TITLES = {
  orders: "Take every order",
  jobs: "Quote several jobs at once",
  materialLines: "Price multicolour prints",
  purge: "Charge for purge waste",
};

const activeOrders = ["Hooks", "Clips", "Knobs"].map((title) => buildOrder({ title }));
const doneOrder = buildOrder({ status: "done" });
const declinedOrder = buildOrder({ title: "Lamp", declinedAt: NOW.toISOString() });

function findPaywall(reason: keyof typeof PAYWALL_TITLES) {
  return screen.findByText(PAYWALL_TITLES[reason]);
}

describe("with three active orders on the free plan", () => {
  it("opens the paywall on Save as order", async () => {
    await renderApp({ ...FREE, records: { orders: activeOrders } });
    await fillJob();

    await press("Save as order");

    expect(await findPaywall("orders")).toBeVisible();
  });

  it("opens the paywall on Duplicate", async () => {
    await renderOrderDetail(activeOrders, FREE);

    await pressMenuAction(/^Duplicate/);

    expect(await findPaywall("orders")).toBeVisible();
  });

  it("opens the paywall on Reopen, and leaves the order declined", async () => {
    const app = await renderOrderDetail([declinedOrder, ...activeOrders], FREE);

    await press("Reopen");
    expect(await findPaywall("orders")).toBeVisible();
    await press("Close");

    expect(await readStoredOrder(app, declinedOrder)).toEqual(declinedOrder);
  });

  it.each(["Open", "In Queue"])("opens the paywall on a move from Done to %s", async (status) => {
    const app = await renderOrderDetail([doneOrder, ...activeOrders], FREE);

    await press(status, "radio");
    expect(await findPaywall("orders")).toBeVisible();
    await press("Close");

    expect(await readStoredOrder(app, doneOrder)).toEqual(doneOrder);
  });

  it("finishes the move after a purchase", async () => {
    await renderOrderDetail([doneOrder, ...activeOrders], FREE);

    await press("Open", "radio");
    await buyPro();

    expect(await screen.findByRole("radio", { name: "Open", checked: true })).toBeVisible();
  });

  it("still edits each of the three", async () => {
    await renderOrderDetail([...activeOrders].reverse(), FREE);

    await press("Edit");
    await fillField("Title", "Dials");
    await press("Save");

    expect(await screen.findByRole("heading", { name: "Dials" })).toBeVisible();
  });
});

it("does not count done, declined or deleted orders towards the limit", async () => {
  const orders = [
    ...activeOrders.slice(1),
    doneOrder,
    declinedOrder,
    buildOrder({ deleted: true }),
  ];
  await renderOrderDetail(orders, FREE);

  await pressMenuAction(/^Duplicate/);

  expect(await screen.findByRole("heading", { name: "New order" })).toBeVisible();
});

it("checks the limit again on Save, and keeps the form, when the plan ends meanwhile", async () => {
  const app = await renderOrderDetail(activeOrders, { billingScenario: "monthly" });
  await pressMenuAction(/^Duplicate/);
  await fillField("Client", "Oak Models");
  app.services.clock.now = new Date("2027-06-01T12:00:00.000Z");

  await press("Save");
  expect(await findPaywall("orders")).toBeVisible();
  await press("Close");

  expect(screen.getByLabelText("Client")).toHaveDisplayValue("Oak Models");
  expect((await app.readStoredRecords()).orders).toHaveLength(3);
});

describe("a second job on the free plan", () => {
  it("opens the paywall", async () => {
    await renderOrderDetail([buildOrder()], FREE);
    await press("Edit");

    await press("Add job");

    expect(await findPaywall("jobs")).toBeVisible();
  });

  it("opens the job form after a purchase", async () => {
    await renderOrderDetail([buildOrder()], FREE);
    await press("Edit");

    await press("Add job");
    await buyPro();

    expect(await screen.findByLabelText("Job name")).toBeVisible();
  });
});

it.each([
  ["jobs", [buildJob(), buildJob()]],
  ["materialLines", [buildJob({ materialLines: [buildMaterialLine(), buildMaterialLine()] })]],
  ["purge", [buildJob({ purgeGrams: 5 })]],
] as const)("does not duplicate an order that uses the Pro feature %s", async (reason, jobs) => {
  await renderOrderDetail([buildOrder({ status: "done", jobs: [...jobs] })], FREE);

  await pressMenuAction(/^Duplicate/);

  expect(await findPaywall(reason)).toBeVisible();
});

it("does not let Recalculate add purge on the free plan", async () => {
  const printer = buildPrinter({ purgeGramsPerChange: 0 });
  const job = buildJob({
    printerId: printer.id,
    printer: copyPrinterRates(printer),
    colourChanges: 9,
  });
  const records = { printers: [{ ...printer, purgeGramsPerChange: 2 }] };
  await renderOrderDetail([buildOrder({ jobs: [job] })], { ...FREE, records });

  await pressMenuAction(/^Recalculate/);

  expect(await findPaywall("purge")).toBeVisible();
});
