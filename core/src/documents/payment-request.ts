import { getCurrencyDecimals } from "../money/currencies";
import type { Order } from "../orders/order";
import { formatOrderNumber } from "../orders/order-number";
import { calculateDepositDue, suggestPaymentAmount } from "../orders/payments";
import { isValidPaymentLink } from "../workshop/business-profile";

/** A browser's address bar percent-encodes the braces of a link that is copied from it. */
const AMOUNT_PLACEHOLDER = /(?:\{|%7B)amount(?:\}|%7D)/gi;
const NUMBER_PLACEHOLDER = /(?:\{|%7B)number(?:\}|%7D)/gi;

/** The same on paper and on screen, so that both show the same code. */
export const QR_ERROR_CORRECTION_LEVEL = "M";

export interface PaymentLinkValues {
  amount: number;
  currency: string;
  orderNumber: number;
}

export interface PaymentRequest {
  url: string;
  amount: number;
  isDeposit: boolean;
}

/** Returns null unless `template` is a valid https link. The amount is written as 1234.50. */
export function resolvePaymentLink(template: string, values: PaymentLinkValues): string | null {
  if (!isValidPaymentLink(template)) return null;
  return template
    .replace(AMOUNT_PLACEHOLDER, values.amount.toFixed(getCurrencyDecimals(values.currency)))
    .replace(NUMBER_PLACEHOLDER, formatOrderNumber(values.orderNumber));
}

/**
 * Asks for the deposit, or for the balance when there is none or it is paid, so that a client never
 * pays twice. Returns null when nothing is due or the link is not valid.
 */
export function createPaymentRequest(order: Order, template: string): PaymentRequest | null {
  const amount = suggestPaymentAmount(order);
  const { currency } = order.pricingSettings;
  const url = resolvePaymentLink(template, { amount, currency, orderNumber: order.number });
  if (url === null || amount === 0) return null;
  return { url, amount, isDeposit: amount === calculateDepositDue(order) };
}
