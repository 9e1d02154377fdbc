import { calculateYearlySavingPct } from "./yearly-saving";

it.each([
  { monthlyPrice: 6.99, yearlyPrice: 49.99, expected: 40 },
  { monthlyPrice: 10, yearlyPrice: 60.01, expected: 49 },
  { monthlyPrice: 4.99, yearlyPrice: 29.94, expected: 50 },
  { monthlyPrice: 5, yearlyPrice: 60, expected: 0 },
  { monthlyPrice: 5, yearlyPrice: 70, expected: 0 },
  { monthlyPrice: 0, yearlyPrice: 0, expected: 0 },
])(
  "calculates $expected% for $monthlyPrice a month and $yearlyPrice a year",
  ({ monthlyPrice, yearlyPrice, expected }) => {
    expect(calculateYearlySavingPct(monthlyPrice, yearlyPrice)).toBe(expected);
  },
);
