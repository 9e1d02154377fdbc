import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildProfile,
  generateId,
  NOW,
} from "@layerworth/core/test/builders";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const FULL_LENGTH = { isFullLength: true };
const LONG_TITLE =
  "Replacement ventilation grilles for the east wing of the old customs house, second batch";
const COLOURS = ["#d92b2b", "#1f6fe0", "#d9a521", "#f4f4f0", "#16181d", "#2fa84f"];

const pricingSettings = buildPricingSettings({ currency: "IDR", taxPct: 11 });
const largeJob = buildJob({
  name: LONG_TITLE,
  plates: 240,
  printMinutes: 1375,
  quantity: 12_000,
  markupPct: 60,
  materialLines: COLOURS.map((colour) =>
    buildMaterialLine({
      colour,
      name: "High-temperature carbon-fibre polycarbonate blend",
      grams: 98_500,
      pricePerKg: 1_250_000,
    }),
  ),
});
const largeOrder = {
  title: LONG_TITLE,
  clientName:
    "Donaudampfschifffahrtselektrizitätenhauptbetriebswerk Gebäudeverwaltung GmbH & Co. KG",
  clientContact: "purchasing.department.facilities.and.maintenance@subsidiary.example.com",
  jobs: [largeJob, { ...largeJob, name: "" }],
  depositPct: 30,
  pricingSettings,
  payments: [{ id: generateId(), amount: 750_000_000, paymentDate: "2027-03-02" }],
};
const extremeRecords = {
  profile: [buildProfile({ currency: "IDR", taxPct: 12 })],
  orders: [
    buildOrder({ ...largeOrder, number: 7, deadline: "2026-11-02" }),
    buildOrder({ number: 7, title: "名札 200枚", clientName: "مقهى الميناء", pricingSettings }),
    buildOrder({ ...largeOrder, number: 8, status: "done", priceOverride: 900_000_000 }),
    buildOrder({
      ...largeOrder,
      number: 9,
      status: "done",
      completedAt: "2027-01-15T12:00:00.000Z",
    }),
    buildOrder({ number: 10, status: "done" }),
  ],
};

defineScene("orders with long text and large amounts", async ({ phone, t, capture }) => {
  await phone.launch({ records: extremeRecords });
  await phone.openTab("Orders");
  await capture("orders-long", FULL_LENGTH);
  await phone.page.getByTestId("metric-strip").click();
  await capture("order-report-long", FULL_LENGTH);
  await phone.press(t("common.back"));

  await phone.press(LONG_TITLE);
  await capture("order-long", FULL_LENGTH);
  await phone.press(t("common.moreActions"));
  await phone.press(t("orders.recalculate.action"));
  await capture("order-recalculate");
  await phone.press(t("common.cancel"));
  await phone.press(new RegExp(`^${t("common.edit")}$`));
  await phone.fill(t("orders.form.client"), "D");
  await capture("order-form-long", FULL_LENGTH);
});

defineScene("orders on a lapsed plan", async ({ phone, capture }) => {
  await phone.launch({ records: createDemoRecords(NOW), billingScenario: "expired" });
  await phone.openTab("Orders");
  await capture("orders-locked");
  await phone.press("Site model");
  await capture("order-locked");
});
