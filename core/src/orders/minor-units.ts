/**
 * Totals over many orders are summed as integer minor units (cents). That is exact for amounts that
 * are already rounded, and far faster than decimal arithmetic on an engine without a JIT.
 */
import { getCurrencyDecimals } from "../money/currencies";

/** Returns the number of minor units in one major unit: JPY 1, EUR 100, KWD 1000. */
export function getMinorUnitScale(currency: string): number {
  return 10 ** getCurrencyDecimals(currency);
}

export function convertToMinorUnits(amount: number, scale: number): number {
  return Math.round(amount * scale);
}

export function convertFromMinorUnits(minorUnits: number, scale: number): number {
  // Adding 0 removes a negative zero, which would be formatted as "-0.00".
  return minorUnits / scale + 0;
}
