import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
  generateId,
} from "@layerworth/core/test/builders";

import { expect, test } from "./fixtures";
import { getRegion } from "./page-actions";

const printer = buildPrinter({ name: "Corner printer" });
const shortSpool = buildMaterial({ name: "Signal Red", stockedGrams: 300 });
const queuedJob = buildJob({
  printerId: printer.id,
  printMinutes: 18 * 60,
  plates: 2,
  materialLines: [buildMaterialLine({ material: shortSpool, grams: 400 })],
});
const payments = [{ id: generateId(), amount: 30, paymentDate: "2027-03-10" }];
const records = {
  printers: [printer],
  materials: [shortSpool, buildMaterial({ name: "Jet Black" })],
  orders: [
    buildOrder({ status: "done", priceOverride: 80, payments }),
    buildOrder({
      status: "done",
      priceOverride: 30,
      payments,
      completedAt: "2027-02-10T12:00:00.000Z",
    }),
    buildOrder({
      status: "done",
      priceOverride: 999,
      pricingSettings: buildPricingSettings({ currency: "EUR" }),
    }),
    buildOrder({
      title: "Late signs",
      status: "queue",
      priceOverride: 25,
      deadline: "2027-03-13",
      jobs: [queuedJob],
    }),
    buildOrder({ title: "Summer props", deadline: "2027-06-01" }),
  ],
};

test.beforeEach(({ openDashboard }) => openDashboard("/", records));

test("shows the month's metrics, without orders in another currency", async ({ page }) => {
  await expect(page.getByRole("link", { name: "Revenue" })).toContainText("$80.00");
  await expect(page.getByRole("link", { name: "Net profit" })).toContainText("$78.00");
  await expect(page.getByRole("link", { name: "Machine load" })).toContainText("1.5 days");
  await expect(page.getByRole("link", { name: "Unpaid balance" })).toContainText("$75.00");
  await expect(page.getByText("other than USD are left out")).toBeVisible();
});

test("charts twelve months, with their figures as a table", async ({ page }) => {
  const panel = getRegion(page, "Last 12 months");

  await expect(panel.getByRole("application")).toBeVisible();
  await expect(panel.getByRole("rowheader")).toHaveCount(12);
  await expect(panel.getByRole("row", { name: "February 2027" })).toContainText("$30.00");
});

test("lists the queue, the due orders and the low spools", async ({ page }) => {
  await expect(getRegion(page, "Queued hours").getByRole("listitem")).toHaveText([
    /Corner printer.*36\sh/,
  ]);
  await expect(getRegion(page, "Due soon").getByRole("listitem")).toHaveText([
    /Late signs.*2 days overdue/,
  ]);
  await expect(getRegion(page, "Spools running low").getByRole("listitem")).toHaveText([
    /Signal Red.*300\sg/,
  ]);
});

test("opens a due order over the overview", async ({ page }) => {
  await page.getByRole("button", { name: "Late signs" }).click();

  await expect(page.getByRole("dialog", { name: "Late signs" })).toContainText(
    "the queue needs 400",
  );
});
