import Big, { type BigSource } from "big.js";

import { getCurrencyDecimals } from "./currencies";

/** Rates, weights and percentages are stored with at most this many decimals. */
export const MAX_DECIMALS = 4;

export const ZERO = new Big(0);

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), ZERO);
}

/** Rounds half up to the minor unit of `currency`. */
export function roundMoney(amount: BigSource, currency: string): Big {
  return new Big(amount).round(getCurrencyDecimals(currency), Big.roundHalfUp);
}

/** Returns `percentage` percent of `amount`, exactly. */
export function applyPercentage(amount: BigSource, percentage: BigSource): Big {
  return new Big(amount).times(percentage).times("0.01");
}

/** Rounds a measured quantity, such as grams, so that it satisfies the record schemas. */
export function roundQuantity(value: number, decimals: number = MAX_DECIMALS): number {
  return Number(value.toFixed(decimals));
}

/** Converts to a number, without the negative zero that would be formatted as "-0.00". */
export function convertToNumber(value: Big): number {
  return value.toNumber() + 0;
}
