import { read, utils } from "xlsx";

import { buildOrder, buildPricingSettings, generateId } from "../../test/builders";
import { calculateMonthMetrics } from "../orders/metrics";
import { exportOrders } from "./export-orders";
import { listExportMonths } from "./order-selection";

const CSV = { format: "csv", language: "en", decimalSeparator: ".", month: null };
const XLSX = { ...CSV, format: "xlsx" };

function buildDoneOrder(overrides = {}) {
  return buildOrder({
    number: 7,
    status: "done",
    createdAt: "2027-02-10T12:00:00.000Z",
    completedAt: new Date(2027, 2, 15, 12).toISOString(),
    channel: "card",
    pricingSettings: buildPricingSettings({ currency: "EUR", taxPct: 19, feePct: 2 }),
    priceOverride: 119,
    payments: [{ id: generateId(), amount: 50, paymentDate: "2027-02-11" }],
    ...overrides,
  });
}

async function exportSheets(orders, options = {}) {
  const { bytes } = await exportOrders(orders, { ...XLSX, ...options });
  const { Sheets } = read(bytes, { cellNF: true });
  const readRows = (name) => utils.sheet_to_json(Sheets[name], { raw: false });
  return { Sheets, readRows };
}

async function exportLines(orders, options = {}) {
  const { bytes } = await exportOrders(orders, { ...CSV, ...options });
  return new TextDecoder().decode(bytes).split("\r\n");
}

it("writes tax, fees, net and payments of an order", async () => {
  const { readRows } = await exportSheets([buildDoneOrder()]);

  expect(readRows("Orders")).toMatchObject([
    {
      Number: "7",
      Status: "Done",
      Completed: "2027-03-15",
      Currency: "EUR",
      "Price before tax": "100.00",
      Tax: "19.00",
      Price: "119.00",
      Fees: "2.00",
      Cost: "2.00",
      "Net profit": "96.00",
      Paid: "50.00",
      Balance: "69.00",
      "Last payment": "2027-02-11",
    },
  ]);
});

it("puts a Done order in the month of its completion and its payment in the month received", async () => {
  const march = await exportSheets([buildDoneOrder()], { month: "2027-03" });
  const february = await exportSheets([buildDoneOrder()], { month: "2027-02" });

  expect(march.readRows("Orders")).toHaveLength(1);
  expect(march.readRows("Payments")).toEqual([]);
  expect(february.readRows("Orders")).toEqual([]);
  expect(february.readRows("Payments")).toMatchObject([{ Date: "2027-02-11", Amount: "50.00" }]);
});

it("totals Done orders to the month's revenue, apart from quotes and other currencies", async () => {
  const orders = [
    buildDoneOrder({ priceOverride: 0.1 }),
    buildDoneOrder({ priceOverride: 0.2 }),
    buildDoneOrder({ pricingSettings: buildPricingSettings({ currency: "JPY" }) }),
    buildDoneOrder({ status: "open", completedAt: null, createdAt: "2027-03-10T12:00:00.000Z" }),
  ];

  const { Sheets } = await exportSheets(orders, { month: "2027-03" });

  const { revenue } = calculateMonthMetrics(orders, "2027-03", "EUR");
  expect(utils.sheet_to_json(Sheets.Totals)).toMatchObject([
    { Status: "Done", Currency: "EUR", Orders: 2, Price: revenue },
    { Status: "Done", Currency: "JPY", Orders: 1, Price: 119 },
    { Status: "Open", Currency: "EUR", Orders: 1, Price: 119 },
  ]);
});

it("leaves out deleted orders", async () => {
  const { readRows } = await exportSheets([buildDoneOrder({ deleted: true })]);

  expect([...readRows("Orders"), ...readRows("Payments")]).toEqual([]);
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)", " \t=1+1"])("escapes %j in a CSV file", async (title) => {
  const [, line] = await exportLines([buildDoneOrder({ title })]);

  expect(line).toContain(`,"'${title}",`);
});

it("stores text that looks like a formula as a string cell", async () => {
  const { Sheets } = await exportSheets([buildDoneOrder({ title: "=1+1" })]);

  expect(Sheets.Orders.H2).toMatchObject({ t: "s", v: "=1+1" });
  expect(Sheets.Orders.H2.f).toBeUndefined();
});

it("writes a loss as a negative number, not as escaped text", async () => {
  const [, line] = await exportLines([buildDoneOrder({ priceOverride: 0 })]);

  expect(line).toContain(",2.00,-2.00,");
});

it("uses semicolons and decimal commas for a German spreadsheet", async () => {
  const [header, line] = await exportLines([buildDoneOrder()], {
    language: "de",
    decimalSeparator: ",",
  });

  expect(header).toContain('"Steuer";"Preis"');
  expect(line).toContain(";19,00;119,00;");
});

it("starts a CSV file with a byte-order mark and names it after the month", async () => {
  const { bytes, fileName } = await exportOrders([], { ...CSV, month: "2027-03" });

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(fileName).toBe("layerworth-orders-2027-03.csv");
});

it("lists the months that have an order or a payment, newest first", () => {
  expect(listExportMonths([buildDoneOrder()])).toEqual(["2027-03", "2027-02"]);
});
