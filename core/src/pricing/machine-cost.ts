import Big from "big.js";

import { ZERO } from "../money/decimal";
import type { PrinterRates } from "../workshop/printer";

const MINUTES_PER_HOUR = 60;
const WATTS_PER_KILOWATT = 1000;

/**
 * Returns depreciation, nozzle wear and maintenance for `minutes`, unrounded. A term whose lifetime
 * is 0 counts as 0. The terms share one division, so that an exact half stays exact.
 */
export function calculateMachineCost(printer: PrinterRates, minutes: number): Big {
  const lifeHours = printer.lifeHours || 1;
  const nozzleLifeHours = printer.nozzleLifeHours || 1;
  const purchasePrice = printer.lifeHours > 0 ? new Big(printer.purchasePrice) : ZERO;
  const nozzleCost = printer.nozzleLifeHours > 0 ? new Big(printer.nozzleCost) : ZERO;
  const commonDenominator = lifeHours * nozzleLifeHours;

  return purchasePrice
    .times(nozzleLifeHours)
    .plus(nozzleCost.times(lifeHours))
    .plus(new Big(printer.maintPerHour).times(commonDenominator))
    .times(minutes)
    .div(commonDenominator * MINUTES_PER_HOUR);
}

export function calculatePowerCost(printer: PrinterRates, kwhPrice: number, minutes: number): Big {
  return new Big(printer.powerW)
    .times(kwhPrice)
    .times(minutes)
    .div(WATTS_PER_KILOWATT * MINUTES_PER_HOUR);
}

/** Returns the machine and power cost of one hour of printing, unrounded. */
export function calculateCostPerHour(printer: PrinterRates, kwhPrice: number): number {
  return calculateMachineCost(printer, MINUTES_PER_HOUR)
    .plus(calculatePowerCost(printer, kwhPrice, MINUTES_PER_HOUR))
    .toNumber();
}
