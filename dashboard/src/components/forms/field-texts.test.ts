import { Formatter } from "@layerworth/core/formatting/formatter";
import { hardwareItemFieldsSchema } from "@layerworth/core/workshop/hardware-item";

import { formatFieldTexts, parseFieldTexts } from "./field-texts";

const SAVED_VALUES = { name: "Magnet", unitCost: 0.145 };

function parseTexts(texts, locale = "en") {
  return parseFieldTexts(texts, SAVED_VALUES, hardwareItemFieldsSchema, new Formatter(locale));
}

it.each(["en", "de", "es", "pt-BR"])("reads back the texts that it shows in %s", (locale) => {
  const values = { name: "Magnet", unitCost: 1234.567 };

  expect(parseTexts(formatFieldTexts(values, new Formatter(locale)), locale)).toEqual({
    values,
    errors: {},
  });
});

it("keeps a name that looks like a number as text", () => {
  expect(parseTexts({ name: "007" }).values.name).toBe("007");
});

it.each([
  ["", "required"],
  ["abc", "notNumber"],
  ["1,250", "ambiguousNumber"],
  ["-1", "tooSmall"],
  ["1000000001", "tooBig"],
  ["0.12345", "tooManyDecimals"],
])("refuses the amount %j with %s", (unitCost, expectedKey) => {
  expect(parseTexts({ unitCost }).errors.unitCost.key).toBe(`shared.validation.${expectedKey}`);
});

it("reports every invalid field at once", () => {
  expect(Object.keys(parseTexts({ name: " ", unitCost: "x" }).errors).sort()).toEqual([
    "name",
    "unitCost",
  ]);
});
