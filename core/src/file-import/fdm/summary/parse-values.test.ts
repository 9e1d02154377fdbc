import {
  parseColour,
  parseDuration,
  parseLabelList,
  parseSlotAmounts,
  parseSlotNumbers,
} from "./parse-values";

it.each([
  ["8h 35m 49s", 30_949],
  ["2h30m", 9000],
  ["1d 0h 0m 1s", 86_401],
  ["3 hours 45 minutes", 13_500],
  ["7.94 minutes", 476.4],
  ["2:11:47", 7907],
  ["2628.38", 2628.38],
  ["2628,38", 2628.38],
  ["0.000000s", null],
  ["-5", null],
  ["{print_time}", null],
  ["", null],
])("parses the duration %j as %j", (text, expectedSeconds) => {
  expect(parseDuration(text)).toBe(expectedSeconds);
});

it.each([
  ["PLA;PETG-CF", ["PLA", "PETG-CF"]],
  [";#FF0000;", [null, "#FF0000", null]],
  ['"a;b";"say \\"hi\\"";""', ["a;b", 'say "hi"', null]],
])("parses the label list %j", (text, expectedLabels) => {
  expect(parseLabelList(text)).toEqual(expectedLabels);
});

it.each([
  ["1.5, 0, 2", 3, [1.5, 0, 2]],
  ["27,34", 2, [27, 34]],
  ["10,76, 2,5", 2, [10.76, 2.5]],
  ["10,76,2,5", 2, []],
  ["1,20, 0,29", 5, [1.2, 0.29]],
  ["2,85|1,75", 1, [2.85, 1.75]],
  ["1,75", 1, [1.75]],
])("parses %j for %d slots", (text, slotCount, expectedValues) => {
  expect(parseSlotNumbers(text, slotCount)).toEqual(expectedValues);
});

it.each([
  ["27,38", [27.38]],
  ["27,38,34,75", [27.38, 34.75]],
  ["27.38,34.75", [27.38, 34.75]],
])("parses the amounts %j in a project of 4 slots", (text, expectedValues) => {
  expect(parseSlotAmounts(text, 4)).toEqual(expectedValues);
});

it.each([
  ["#00AE42", "#00ae42"],
  ["#00AE42FF", "#00ae42"],
  ["green", null],
])("parses the colour %s as %s", (text, expectedColour) => {
  expect(parseColour(text)).toBe(expectedColour);
});
