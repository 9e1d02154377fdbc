import { buildOrder, buildPricingSettings, generateId } from "../../test/builders";
import {
  calculateBalance,
  calculateDeposit,
  calculateDepositDue,
  calculatePaidAmount,
  getPaymentStatus,
  removePayment,
  savePayment,
  suggestPaymentAmount,
} from "./payments";

function buildPayment(amount: number, paymentDate = "2027-03-10") {
  return { id: generateId(), amount, paymentDate };
}

function buildPaidOrder(price: number, amounts: number[], depositPct = 0) {
  const payments = amounts.map((amount) => buildPayment(amount));
  return buildOrder({ priceOverride: price, payments, depositPct });
}

describe("balance", () => {
  it("adds payments without floating-point error", () => {
    expect(calculatePaidAmount(buildPaidOrder(1, [0.1, 0.2]))).toBe(0.3);
  });

  it("is the price minus the payments", () => {
    expect(calculateBalance(buildPaidOrder(80.1, [20.05, 10]))).toBe(50.05);
  });

  it("is a positive zero when the price is paid", () => {
    expect(calculateBalance(buildPaidOrder(0.3, [0.1, 0.2]))).toBe(0);
  });

  it.each([
    [[], "unpaid"],
    [[30], "partlyPaid"],
    [[30, 50], "paid"],
    [[90], "overpaid"],
  ])("gives payments %j of a price of 80 the status %s", (amounts, expected) => {
    expect(getPaymentStatus(buildPaidOrder(80, amounts))).toBe(expected);
  });
});

describe("deposit", () => {
  it.each([
    ["EUR", 10.05, 5.03],
    ["JPY", 1005, 503],
    ["KWD", 1.005, 0.503],
  ])("rounds half of a price in %s up to the minor unit", (currency, price, expected) => {
    const pricingSettings = buildPricingSettings({ currency });
    const order = buildOrder({ priceOverride: price, depositPct: 50, pricingSettings });

    expect(calculateDeposit(order)).toBe(expected);
  });

  it("is due only as far as payments do not cover it", () => {
    expect(calculateDepositDue(buildPaidOrder(80, [15], 50))).toBe(25);
  });

  it("is never due as a negative amount", () => {
    expect(calculateDepositDue(buildPaidOrder(80, [60], 50))).toBe(0);
  });
});

describe("suggestPaymentAmount", () => {
  it("suggests the deposit first", () => {
    expect(suggestPaymentAmount(buildPaidOrder(80, [], 25))).toBe(20);
  });

  it("suggests the balance once the deposit is paid", () => {
    expect(suggestPaymentAmount(buildPaidOrder(80, [20], 25))).toBe(60);
  });

  it("suggests the whole balance for a done order", () => {
    const order = buildOrder({ priceOverride: 80, depositPct: 25, status: "done" });

    expect(suggestPaymentAmount(order)).toBe(80);
  });

  it("suggests nothing for an overpaid order", () => {
    expect(suggestPaymentAmount(buildPaidOrder(80, [90]))).toBe(0);
  });
});

describe("savePayment", () => {
  it("rounds the amount to the minor unit", () => {
    expect(savePayment(buildOrder(), buildPayment(1.005)).payments[0]?.amount).toBe(1.01);
  });

  it("keeps payments in date order", () => {
    const order = buildOrder({ payments: [buildPayment(1, "2027-03-10")] });

    const { payments } = savePayment(order, buildPayment(2, "2027-03-02"));

    expect(payments.map((payment) => payment.amount)).toEqual([2, 1]);
  });

  it("replaces the payment that has the same id", () => {
    const payment = buildPayment(1);

    const order = savePayment(buildOrder({ payments: [payment] }), { ...payment, amount: 2 });

    expect(order.payments).toEqual([{ ...payment, amount: 2 }]);
  });
});

it("removes only the named payment", () => {
  const [first, second] = [buildPayment(1), buildPayment(1)];

  expect(removePayment(buildOrder({ payments: [first, second] }), first.id).payments).toEqual([
    second,
  ]);
});
