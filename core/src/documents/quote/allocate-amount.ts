import type Big from "big.js";

import { getCurrencyDecimals } from "../../money/currencies";
import { sumDecimals } from "../../money/decimal";

/**
 * Splits `total` in proportion to `weights` by the largest remainder method, so that the parts are
 * whole minor units and add up to `total`. When every weight is 0, the parts are equal.
 */
export function allocateAmount(total: Big, weights: readonly number[], currency: string): Big[] {
  const scale = 10 ** getCurrencyDecimals(currency);
  const effectiveWeights = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const weightTotal = sumDecimals(effectiveWeights);
  const totalUnits = total.times(scale);

  const parts = effectiveWeights.map((weight) => {
    const numerator = totalUnits.times(weight);
    const remainder = numerator.mod(weightTotal);
    return { units: numerator.minus(remainder).div(weightTotal), remainder };
  });
  const leftoverUnits = totalUnits.minus(sumDecimals(parts.map((part) => part.units))).toNumber();
  const roundedUpParts = [...parts]
    .sort((first, second) => second.remainder.cmp(first.remainder))
    .slice(0, leftoverUnits);

  return parts.map((part) => part.units.plus(roundedUpParts.includes(part) ? 1 : 0).div(scale));
}
