import { generateId } from "@layerworth/core/test/builders";

import { expect, test } from "./fixtures";
import { expectPrice, expectRows, openOrder, shareFile, shareQuote } from "./steps";
import { buildSignOrder, WORKSHOP } from "./workshop";

const OPEN_ORDER_RECORDS = { ...WORKSHOP, orders: [buildSignOrder()] };

test("repeats an order at today's material price", async ({ phone }) => {
  const materials = WORKSHOP.materials.map((material) => ({ ...material, pricePerKg: 30 }));
  const payments = [{ id: generateId(), amount: 24.36, paymentDate: "2027-03-10" }];
  const orders = [buildSignOrder({ status: "done", payments })];
  await phone.launch({ records: { ...WORKSHOP, materials, orders } });
  await phone.openTab("Orders");
  await phone.press("Done", "tab");
  await phone.press("Shop sign");

  await phone.press("Order again");
  await phone.press(/^Save$/);

  await expect(phone.find("Order #0002", "heading")).toBeVisible();
  // (15 + 2 + 0.30) × 1.1 × 1.5 = 28.55, plus 20% tax
  await expectRows(phone, { Price: "$34.26", Balance: "$34.26" });
});

test("quotes an agreed price of 50", async ({ phone }) => {
  await phone.launch({ records: OPEN_ORDER_RECORDS });
  await openOrder(phone, "Shop sign");

  await phone.press("Edit");
  await phone.press("Price options");
  await phone.fill("Agreed price", "50");
  await expectPrice(phone, "$50.00");
  await phone.press(/^Save$/);

  // 50 / 1.2 = 41.67 before tax, less the cost of 13.53
  await expectRows(phone, { Tax: "$8.33", "Net profit": "$28.14" });
  expect((await shareQuote(phone)).text).toMatch(/\$41\.67.*\$8\.33.*\$50\.00/s);
});

test("records a paid deposit", async ({ phone }) => {
  await phone.launch({ records: { ...WORKSHOP, orders: [buildSignOrder({ depositPct: 30 })] } });
  await openOrder(phone, "Shop sign");

  await phone.press("Record payment");
  // 30% of 24.36
  await expect(phone.findField("Amount")).toHaveValue("7.31");
  await phone.press(/^Save$/);

  await expectRows(phone, { Balance: "$17.05" });
});

test("takes a declined quote off the list and keeps it", async ({ phone }) => {
  await phone.launch({ records: OPEN_ORDER_RECORDS });
  await openOrder(phone, "Shop sign");

  await phone.press("More actions");
  await phone.press("Mark as declined");
  await phone.press("Back");

  await expect(phone.page.getByText("No open quotes")).toBeVisible();
  await phone.press("Declined orders");
  await expect(phone.find("Shop sign")).toBeVisible();
});

test("exports the orders of one month", async ({ phone }) => {
  const february = { status: "done", completedAt: "2027-02-28T23:30:00.000Z" } as const;
  const orders = [
    buildSignOrder(february),
    buildSignOrder({ number: 2, title: "Menu stand", status: "done" }),
  ];
  await phone.launch({ records: { ...WORKSHOP, orders } });
  await phone.openTab("Orders");
  await phone.press(/^Report$/);
  await phone.press("Previous month");
  await phone.press("Export to a spreadsheet");

  await phone.press("CSV", "radio");
  const { text } = await shareFile(phone, "Export orders");

  const rows = text.trim().split(/\r?\n/).slice(1);
  expect(rows).toEqual([expect.stringMatching(/Shop sign.*24\.36/)]);
});
