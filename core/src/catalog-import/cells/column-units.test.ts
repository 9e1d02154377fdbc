import { buildXlsx, previewFile, readSetup } from "../../../test/spreadsheet-files";
import { updateColumn } from "../mapping/column-mapping";
import { readRows } from "../rows/read-rows";

const MIXED_WEIGHTS = "name,price,weight\nGold,18,750\nBlue,60,3";

it("asks about a spool weight of 3 among weights in grams", async () => {
  const { problems } = await previewFile(MIXED_WEIGHTS, "materials");

  expect(problems).toEqual([[3, "ambiguousUnit"]]);
});

it("applies the answer to the small weights only", async () => {
  const { table, mapping } = await readSetup(MIXED_WEIGHTS, "materials");

  const { validRows } = readRows(
    table,
    "materials",
    updateColumn(mapping, 2, { unitFactor: 1000 }),
  );

  expect(validRows.map(({ values }) => values.pricePerKg)).toEqual([24, 20]);
});

it("asks about a stock column whose numbers are all small", async () => {
  const { questions } = await previewFile("name,price,stock\nGold,18,3\nBlue,20,25", "materials");

  expect(questions).toMatchObject([{ kind: "unit", field: "gramsLeft" }]);
});

it("reads a small remnant among larger ones as grams", async () => {
  const { values } = await previewFile("name,price,left\nGold,18,5\nBlue,20,800", "materials");

  expect(values).toMatchObject([{ gramsLeft: 5 }, { gramsLeft: 800 }]);
});

it("reads a power of 0.12 as kilowatts", async () => {
  const { values } = await previewFile("name,price,power\nLeft bench,399,0.12", "printers");

  expect(values).toMatchObject([{ powerW: 120 }]);
});

it("does not read a lifetime of 3 as hours", async () => {
  const { problems } = await previewFile("name,price,lifetime\nLeft bench,399,3", "printers");

  expect(problems).toEqual([[2, "likelyYears"]]);
});

it("does not ignore a unit that a number format shows", async () => {
  const rows = [
    ["name", "price", "lifetime"],
    ["Left bench", 399, { t: "n", v: 36, z: '0 "months"' }],
  ];

  const { problems } = await previewFile(buildXlsx({ Printers: rows }), "printers");

  expect(problems).toEqual([[2, "unknownUnit"]]);
});
