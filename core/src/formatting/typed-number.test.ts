import fc from "fast-check";

import { createDecimalArbitrary } from "../../test/arbitraries";
import { formatTypedAmount, formatTypedNumber, parseTypedNumber } from "./typed-number";

it.each([
  ["12.5", 12.5],
  ["12,5", 12.5],
  [" 7 ", 7],
  [".5", 0.5],
  ["3,", 3],
  ["0,125", 0.125],
  ["1.250", 1.25],
  ["-0", 0],
])("reads %j as %d where a comma groups thousands", (text, value) => {
  expect(parseTypedNumber(text, ",")).toEqual({ kind: "number", value });
});

it.each([
  ["1,250", ","],
  ["1.250", "."],
])("finds %j ambiguous where %j groups thousands", (text, groupingSeparator) => {
  expect(parseTypedNumber(text, groupingSeparator)).toEqual({ kind: "ambiguous" });
});

it.each(["abc", "1e5", "1.2.3", "1,234.5", "-", ",", "Infinity", "9".repeat(400)])(
  "rejects %#",
  (text) => {
    expect(parseTypedNumber(text, ",")).toEqual({ kind: "invalid" });
  },
);

it("reads back the text that it shows", () => {
  fc.assert(
    fc.property(createDecimalArbitrary(100_000, 4), (value) => {
      expect(parseTypedNumber(formatTypedNumber(value, ","), ".")).toEqual({
        kind: "number",
        value,
      });
    }),
  );
});

it.each([
  [22.5, "22,50"],
  [22, "22"],
  [0.035, "0,035"],
])("shows the amount %d as %s", (value, expected) => {
  expect(formatTypedAmount(value, ",")).toBe(expected);
});
