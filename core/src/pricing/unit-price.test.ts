import { calculateUnitPrice } from "./unit-price";

it("is exact when it multiplies back to the total", () => {
  expect(calculateUnitPrice(0.3, 3, "EUR")).toEqual({ amount: 0.1, isExact: true });
});

it("is approximate when rounding changes the total", () => {
  expect(calculateUnitPrice(10, 3, "EUR")).toEqual({ amount: 3.33, isExact: false });
});
