import { z } from "zod";

import { applyPercentage, convertToNumber, roundMoney } from "../money/decimal";
import { createDecimalSchema, dateSchema, MAX_AMOUNT } from "../records/field-schemas";
import { convertFromMinorUnits, convertToMinorUnits, getMinorUnitScale } from "./minor-units";
import type { Order, Payment } from "./order";

type PayableOrder = Pick<Order, "payments" | "snapshot" | "pricingSettings" | "depositPct">;

export type PaymentStatus = "unpaid" | "partlyPaid" | "paid" | "overpaid";

export type PaymentFormValues = Omit<Payment, "id">;

/** A payment is at least one minor unit of `currency`. */
export function createPaymentFormSchema(currency: string): z.ZodType<PaymentFormValues> {
  const amount = createDecimalSchema(MAX_AMOUNT, 1 / getMinorUnitScale(currency));
  return z.object({ amount, paymentDate: dateSchema });
}

function subtractPayments(amount: number, order: PayableOrder): number {
  const scale = getMinorUnitScale(order.pricingSettings.currency);
  let minorUnits = convertToMinorUnits(amount, scale);
  for (const payment of order.payments) minorUnits -= convertToMinorUnits(payment.amount, scale);
  return convertFromMinorUnits(minorUnits, scale);
}

export function calculatePaidAmount(order: PayableOrder): number {
  return Math.abs(subtractPayments(0, order));
}

/** Returns the price minus the payments. It is negative when the client has paid too much. */
export function calculateBalance(order: PayableOrder): number {
  if (order.payments.length === 0) return order.snapshot.price;
  return subtractPayments(order.snapshot.price, order);
}

/** Returns `depositPct` of the price, rounded to the currency's minor unit. */
export function calculateDeposit(order: Omit<PayableOrder, "payments">): number {
  const deposit = applyPercentage(order.snapshot.price, order.depositPct);
  return convertToNumber(roundMoney(deposit, order.pricingSettings.currency));
}

/** Returns the part of the deposit that the payments do not cover yet. */
export function calculateDepositDue(order: PayableOrder): number {
  return Math.max(0, subtractPayments(calculateDeposit(order), order));
}

/** Returns the amount that the client is likely to pay next: the deposit first, then the balance. */
export function suggestPaymentAmount(order: PayableOrder & Pick<Order, "status">): number {
  const depositDue = order.status === "done" ? 0 : calculateDepositDue(order);
  return depositDue > 0 ? depositDue : Math.max(0, calculateBalance(order));
}

export function getPaymentStatus(order: PayableOrder): PaymentStatus {
  const balance = calculateBalance(order);
  if (balance < 0) return "overpaid";
  if (balance === 0) return "paid";
  return calculatePaidAmount(order) > 0 ? "partlyPaid" : "unpaid";
}

/**
 * Rounds the amount to the minor unit and keeps the payments in date order. A payment with the
 * same id is replaced, so a repeated save records it once.
 */
export function savePayment(order: Order, payment: Payment): Order {
  const amount = convertToNumber(roundMoney(payment.amount, order.pricingSettings.currency));
  const payments = [...removePayment(order, payment.id).payments, { ...payment, amount }];
  payments.sort((first, second) => Date.parse(first.paymentDate) - Date.parse(second.paymentDate));
  return { ...order, payments };
}

export function removePayment(order: Order, paymentId: string): Order {
  return { ...order, payments: order.payments.filter((payment) => payment.id !== paymentId) };
}
