import Big from "big.js";

import { applyPercentage, convertToNumber, roundMoney } from "../../money/decimal";
import { calculateQuote, type QuoteInput } from "../../pricing/calculate-quote";
import { allocateAmount } from "./allocate-amount";

/** What the client sees: subtotal − discount + shipping + tax = total. */
export interface QuoteAmounts {
  /** One for each job. They include the payment fee and add up to `subtotal`. */
  jobAmounts: number[];
  subtotal: number;
  discount: number;
  /** Null when the fee in `subtotal` would make the percentage look miscalculated. */
  discountPct: number | null;
  shipping: number;
  preTaxPrice: number;
  tax: number;
  total: number;
}

export function calculateQuoteAmounts(order: QuoteInput): QuoteAmounts {
  const { currency } = order.pricingSettings;
  const quote = calculateQuote(order);
  const isPriceFixed = order.priceOverride !== null || quote.minimumSurcharge > 0;
  const discount = isPriceFixed ? 0 : quote.discount;
  // An agreed price can be lower than the shipping cost, and no line may be negative.
  const shipping = Math.min(quote.shipping, quote.preTaxPrice);
  const subtotal = new Big(quote.preTaxPrice).minus(shipping).plus(discount);
  const weights = quote.jobs.map((job) => job.targetNet);
  const discountOfSubtotal = roundMoney(applyPercentage(subtotal, order.discountPct), currency);

  return {
    jobAmounts: allocateAmount(subtotal, weights, currency).map(convertToNumber),
    subtotal: convertToNumber(subtotal),
    discount,
    discountPct: discountOfSubtotal.eq(discount) ? order.discountPct : null,
    shipping,
    preTaxPrice: quote.preTaxPrice,
    tax: quote.tax,
    total: quote.price,
  };
}
