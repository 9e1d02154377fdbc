import Big, { type BigSource } from "big.js";

import { applyPercentage, convertToNumber, roundMoney, sumDecimals, ZERO } from "../money/decimal";
import type { Order, SalesChannel } from "../orders/order";
import { calculateJobCost, type CostLineName, type JobCost } from "./job-cost";
import { calculateEffectiveFeePct, type PricingSettings } from "./pricing-settings";

export type QuoteInput = Pick<
  Order,
  "jobs" | "pricingSettings" | "channel" | "discountPct" | "shippingCost" | "priceOverride"
>;

/** Every amount is rounded to the currency's minor unit. docs/pricing.md has the formulas. */
export interface Quote extends Record<CostLineName, number> {
  purgeGrams: number;
  shipping: number;
  cost: number;
  /** The jobs with their markup, before the discount. */
  subtotal: number;
  discount: number;
  /** What the minimum order price adds. */
  minimumSurcharge: number;
  targetNet: number;
  preTaxPrice: number;
  fees: number;
  tax: number;
  price: number;
  net: number;
  jobs: { cost: number; targetNet: number }[];
}

const ONE_HUNDRED = new Big(100);

/** Returns the pre-tax price that leaves `targetNet` after the payment provider's fee. */
function grossUpFee(targetNet: Big, channel: SalesChannel, settings: PricingSettings): Big {
  if (channel === "direct" || targetNet.eq(ZERO)) return targetNet;
  const retainedPct = ONE_HUNDRED.minus(calculateEffectiveFeePct(settings));
  return targetNet.plus(settings.feeFixed).times(ONE_HUNDRED).div(retainedPct);
}

function calculatePrices(input: QuoteInput, targetNet: Big): { preTaxPrice: Big; price: Big } {
  const { currency, taxPct } = input.pricingSettings;
  if (input.priceOverride !== null) {
    const price = roundMoney(input.priceOverride, currency);
    const preTaxPrice = price.times(ONE_HUNDRED).div(ONE_HUNDRED.plus(taxPct));
    return { price, preTaxPrice: roundMoney(preTaxPrice, currency) };
  }
  const grossedUpPrice = grossUpFee(targetNet, input.channel, input.pricingSettings);
  const preTaxPrice = roundMoney(grossedUpPrice, currency);
  const tax = roundMoney(applyPercentage(preTaxPrice, taxPct), currency);
  return { preTaxPrice, price: preTaxPrice.plus(tax) };
}

function calculateFees(input: QuoteInput, preTaxPrice: Big, price: Big): Big {
  if (input.channel === "direct" || price.eq(ZERO)) return ZERO;
  const { feeIncludesTax, feePct, feeFixed, currency } = input.pricingSettings;
  const feeBase = feeIncludesTax ? price : preTaxPrice;
  return roundMoney(applyPercentage(feeBase, feePct).plus(feeFixed), currency);
}

/** Prices an order. `input` must satisfy the record schemas. */
export function calculateQuote(input: QuoteInput): Quote {
  const settings = input.pricingSettings;
  const round = (amount: BigSource): Big => roundMoney(amount, settings.currency);
  const jobCosts = input.jobs.map((job) => calculateJobCost(job, settings));
  const sumJobs = (key: keyof JobCost): Big => sumDecimals(jobCosts.map((job) => job[key]));

  const shipping = round(input.shippingCost);
  const cost = sumJobs("cost").plus(shipping);
  const subtotal = sumJobs("targetNet");
  const discount = round(applyPercentage(subtotal, input.discountPct));
  const discountedSubtotal = subtotal.minus(discount);
  const shortfall = round(settings.minimumOrderPrice).minus(discountedSubtotal);
  const minimumSurcharge = subtotal.gt(ZERO) && shortfall.gt(ZERO) ? shortfall : ZERO;
  const targetNet = discountedSubtotal.plus(minimumSurcharge).plus(shipping);
  const { preTaxPrice, price } = calculatePrices(input, targetNet);
  const fees = calculateFees(input, preTaxPrice, price);

  return {
    material: convertToNumber(sumJobs("material")),
    purge: convertToNumber(sumJobs("purge")),
    machine: convertToNumber(sumJobs("machine")),
    power: convertToNumber(sumJobs("power")),
    buffer: convertToNumber(sumJobs("buffer")),
    labor: convertToNumber(sumJobs("labor")),
    hardware: convertToNumber(sumJobs("hardware")),
    purgeGrams: convertToNumber(sumJobs("purgeGrams")),
    shipping: convertToNumber(shipping),
    cost: convertToNumber(cost),
    subtotal: convertToNumber(subtotal),
    discount: convertToNumber(discount),
    minimumSurcharge: convertToNumber(minimumSurcharge),
    targetNet: convertToNumber(targetNet),
    preTaxPrice: convertToNumber(preTaxPrice),
    fees: convertToNumber(fees),
    tax: convertToNumber(price.minus(preTaxPrice)),
    price: convertToNumber(price),
    net: convertToNumber(preTaxPrice.minus(fees).minus(cost)),
    jobs: jobCosts.map((job) => ({
      cost: convertToNumber(job.cost),
      targetNet: convertToNumber(job.targetNet),
    })),
  };
}
