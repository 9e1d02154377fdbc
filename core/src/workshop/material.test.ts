import { findBasePolymer } from "./material";

it.each([
  ["PLA+", "PLA"],
  ["Silk pla", "PLA"],
  ["PETG-CF", "PETG"],
  ["PA12-GF", "PA"],
  ["Nylon", "PA"],
  ["ABS-like resin", "Resin"],
  ["PEEK", null],
])("finds the base polymer of %s", (type, expected) => {
  expect(findBasePolymer(type)).toBe(expected);
});
