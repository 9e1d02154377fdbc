import Big from "big.js";

export const MONTHS_PER_YEAR = 12;

/** Returns a whole percentage, rounded down so that it never overstates, and 0 without a saving. */
export function calculateYearlySavingPct(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = new Big(monthlyPrice).times(MONTHS_PER_YEAR);
  if (twelveMonthPrice.lte(yearlyPrice)) return 0;
  const saving = twelveMonthPrice.minus(yearlyPrice);
  return saving.times(100).div(twelveMonthPrice).round(0, Big.roundDown).toNumber();
}
