import fc from "fast-check";

import { readSetup } from "../../../test/spreadsheet-files";
import { listForeignMarks } from "./currency-marks";
import { readNumberColumn } from "./number-column";

async function readColumn(texts, { field = "unitCost", header = "Value", ...answers } = {}) {
  const lines = [`Name\tCost\t${header}`, ...texts.map((text) => `Nut\t1\t${text}`)];
  const { table } = await readSetup(lines.join("\n"), "hardware");
  const column = readNumberColumn(table, field, { columnIndex: 2, field, ...answers });
  const values = column.results.map((result) => result?.code ?? result);
  return { ...column, values };
}

it.each([
  ["19.99", 19.99],
  ["19,99", 19.99],
  ["$1,199.00", 1199],
  ["1.299,00 €", 1299],
  ["1\u00a0299,5", 1299.5],
  ["CHF 1'299.50", 1299.5],
  ["R$ 129,90", 129.9],
  ["Rs. 1,25,000", 125_000],
  ["89 zł", 89],
  ["19,-", 19],
  [".5", 0.5],
  ["0,035", 0.035],
  ["1.5E+02", 150],
  ["１９.９９", 19.99],
  ["$0.08 each", 0.08],
  ["0.123456", 0.1235],
  ["0", 0],
])("reads %s as %d", async (text, expected) => {
  expect((await readColumn([text])).values).toEqual([expected]);
});

it.each([
  ["free", "notNumber"],
  ["#REF!", "notNumber"],
  ["1.2.3", "notNumber"],
  ["12 5", "notNumber"],
  ["5-7", "unknownUnit"],
  ["<5", "unknownUnit"],
  ["1.2k", "unknownUnit"],
  ["15%", "unknownUnit"],
  ["-5", "tooSmall"],
  ["−$5", "tooSmall"],
  ["(5.00)", "tooSmall"],
  ["1e400", "tooBig"],
])("rejects %s as %s", async (text, code) => {
  expect((await readColumn([text])).values).toEqual([code]);
});

it.each(["", "-", "n/a"])("treats %j as an empty cell", async (text) => {
  expect((await readColumn([text])).values).toEqual([undefined]);
});

it("reads any amount as each locale formats it", async () => {
  const locales = fc.constantFrom("en-US", "de-DE", "de-CH", "fr-FR", "es-ES", "pt-BR", "en-IN");
  await fc.assert(
    fc.asyncProperty(locales, fc.integer({ min: 0, max: 999_999_999 }), async (locale, cents) => {
      const text = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });

      expect((await readColumn([text])).values).toEqual([cents / 100]);
    }),
  );
});

it.each([
  [
    ["1.299", "19,99"],
    [1299, 19.99],
  ],
  [
    ["1.299", "19.99"],
    [1.299, 19.99],
  ],
  [
    ["1,299", "0.035"],
    [1299, 0.035],
  ],
])("settles the separator of %j from the other cell", async (texts, expected) => {
  expect(await readColumn(texts)).toMatchObject({ values: expected, questions: [] });
});

it("asks about a separator that no cell settles, and holds only that row back", async () => {
  const { values, questions } = await readColumn(["1,250", "20"]);

  expect(values).toEqual(["ambiguousSeparator", 20]);
  expect(questions).toMatchObject([
    {
      kind: "separator",
      exampleText: "1,250",
      choices: [{ exampleValue: 1250 }, { exampleValue: 1.25 }],
      chosenIndex: null,
    },
  ]);
});

it("asks when the other cells contradict each other", async () => {
  const { values } = await readColumn(["1,250", "19,99", "21.50"]);

  expect(values).toEqual(["ambiguousSeparator", 19.99, 21.5]);
});

it.each([
  ["grouping", 1250],
  ["decimal", 1.25],
])("applies the answer %s", async (separatorRole, expected) => {
  expect((await readColumn(["1,250"], { separatorRole })).values).toEqual([expected]);
});

it.each([
  ["densityGcm3", ["1,240"], [1.24]],
  ["lifeHours", ["5.000"], [5000]],
  ["spoolWeight", ["1,000", "750"], [1000, 750]],
  ["gramsLeft", ["1.200 g", "80 g"], [1200, 80]],
])("does not ask when only one reading suits %s", async (field, texts, expected) => {
  expect(await readColumn(texts, { field })).toMatchObject({ values: expected, questions: [] });
});

it("asks about grams that may have three decimals", async () => {
  const { values } = await readColumn(["123.456", "750"], { field: "gramsLeft" });

  expect(values).toEqual(["ambiguousSeparator", 750]);
});

it.each([
  ["spoolWeight", "Weight", "0.75 kg", 750],
  ["spoolWeight", "Weight (kg)", "0,75", 750],
  ["spoolWeight", "Weight (kg)", "500 g", 500],
  ["powerW", "Power [kW]", "0.105", 105],
  ["pricePerKg", "Price per g", "0.01999", 19.99],
  ["pricePerKg", "Price", "19,99 €/kg", 19.99],
  ["densityGcm3", "Density", "1.24 g/cm³", 1.24],
  ["lifeHours", "Life", "3 years", "unknownUnit"],
  ["slots", "Slots", "2.5", "notInteger"],
  ["densityGcm3", "Density", "0.29", "tooSmall"],
  ["densityGcm3", "Density", "10.1", "tooBig"],
])("reads %s under %s from %s as %s", async (field, header, text, expected) => {
  expect((await readColumn([text], { field, header })).values).toEqual([expected]);
});

it("asks whether small weights without a unit are kilograms", async () => {
  const unanswered = await readColumn(["1", "0.75"], { field: "spoolWeight" });
  const answered = await readColumn(["1", "0.75"], { field: "spoolWeight", unitFactor: 1000 });

  expect(unanswered.values).toEqual(["ambiguousUnit", "ambiguousUnit"]);
  expect(answered).toMatchObject({ values: [1000, 750], questions: [{ chosenIndex: 0 }] });
});

it("finds the currency marks that are not the workshop's", async () => {
  const { currencyMarks } = await readColumn(["$5", "6 €", "7 usd"]);

  expect(listForeignMarks([...currencyMarks], "USD")).toEqual(["€"]);
});
