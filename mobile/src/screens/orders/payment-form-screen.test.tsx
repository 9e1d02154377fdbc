import { getLocalDate } from "@layerworth/core/formatting/dates";
import { buildOrder, generateId, NOW } from "@layerworth/core/test/builders";
import { fillField, press, pressInDialog } from "@test/interactions";
import { readStoredOrder, renderOrderDetail } from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

const order = buildOrder({ priceOverride: 80, depositPct: 25 });
const payment = { id: generateId(), amount: 30, paymentDate: "2027-03-10" };
const partlyPaidOrder = { ...order, payments: [payment] };
const PAYMENT_ROW = "Payment of $30.00 on Mar 10, 2027";

it("records the deposit, dated today, without any typing", async () => {
  const app = await renderOrderDetail([order]);

  await press("Record payment");
  await press("Save");

  expect(screen.getByLabelText("Balance: $60.00")).toBeVisible();
  expect((await readStoredOrder(app, order))?.payments).toMatchObject([
    { amount: 20, paymentDate: getLocalDate(NOW) },
  ]);
});

it("fills in the full balance on request", async () => {
  await renderOrderDetail([order]);

  await press("Record payment");
  await press("Full balance", "radio");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("80");
});

it("offers to collect the balance of a done order", async () => {
  await renderOrderDetail([
    buildOrder({ ...partlyPaidOrder, status: "done", completedAt: NOW.toISOString() }),
  ]);

  await press("Collect $50.00");
  await press("Save");

  expect(screen.getByLabelText("Balance: $0.00")).toBeVisible();
});

it("points out an overpayment before saving", async () => {
  await renderOrderDetail([partlyPaidOrder]);

  await press("Record payment");
  await fillField("Amount", "500");

  expect(screen.getByLabelText("Overpaid by: $450.00")).toBeVisible();
});

it.each([
  ["", "Enter 0.01 or more."],
  ["-5", "Enter 0.01 or more."],
  ["ten", "Enter a number, such as 12.5."],
])("blocks Save for the amount %j", async (text, expectedMessage) => {
  const app = await renderOrderDetail([order]);

  await press("Record payment");
  await fillField("Amount", text);
  await press("Save");

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(await readStoredOrder(app, order)).toEqual(order);
});

it("corrects a payment", async () => {
  const app = await renderOrderDetail([partlyPaidOrder]);

  await press(PAYMENT_ROW);
  await fillField("Amount", "35");
  await press("Save");

  expect((await readStoredOrder(app, order))?.payments).toEqual([{ ...payment, amount: 35 }]);
});

it("deletes a payment after confirmation", async () => {
  await renderOrderDetail([partlyPaidOrder]);

  await press(PAYMENT_ROW);
  await press("Delete payment");
  await pressInDialog("Delete");

  expect(await screen.findByLabelText("Balance: $80.00")).toBeVisible();
});

it("refuses a 101st payment", async () => {
  const payments = Array.from({ length: 100 }, () => ({
    ...payment,
    id: generateId(),
    amount: 0.5,
  }));
  await renderOrderDetail([{ ...order, payments }]);

  await press("Record payment");

  expect(await screen.findByText(/^An order holds at most 100 payments/)).toBeOnTheScreen();
});
