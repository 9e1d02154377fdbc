import Big from "big.js";

import { allocateAmount } from "./allocate-amount";

function allocate(total: number, weights: number[], currency = "EUR") {
  return allocateAmount(new Big(total), weights, currency).map(Number);
}

it("gives the leftover cent to the largest remainder", () => {
  expect(allocate(1, [1, 2])).toEqual([0.33, 0.67]);
});

it("gives the leftover cent to the earliest of equal remainders", () => {
  expect(allocate(100, [5, 5, 5])).toEqual([33.34, 33.33, 33.33]);
});

it("gives nothing to a weight of 0", () => {
  expect(allocate(0.01, [0, 1, 1])).toEqual([0, 0.01, 0]);
});

it("splits equally when every weight is 0", () => {
  expect(allocate(10, [0, 0])).toEqual([5, 5]);
});

it("uses the currency's minor unit", () => {
  expect(allocate(100, [1, 1, 1], "JPY")).toEqual([34, 33, 33]);
});
