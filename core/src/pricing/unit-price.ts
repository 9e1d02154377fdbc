import Big from "big.js";

import { roundMoney } from "../money/decimal";

export interface UnitPrice {
  amount: number;
  /** False when `amount` times the quantity differs from the total. It is then shown with "≈". */
  isExact: boolean;
}

export function calculateUnitPrice(total: number, quantity: number, currency: string): UnitPrice {
  const amount = roundMoney(new Big(total).div(quantity), currency);
  return { amount: amount.toNumber(), isExact: amount.times(quantity).eq(total) };
}
