import { previewFile, readSetup } from "../../../test/spreadsheet-files";
import { updateColumn } from "../mapping/column-mapping";
import { readRows } from "../rows/read-rows";

const AMBIGUOUS_STOCK = "name,price,weight,remaining\nGold,18,750,80\nBlue,20,1000,25";

it("offers percent and grams for a remainder of at most 100", async () => {
  const { questions } = await previewFile(AMBIGUOUS_STOCK, "materials");

  expect(questions).toMatchObject([
    { kind: "percentage", choices: [{ exampleValue: 600 }, { exampleValue: 80 }] },
  ]);
});

it("keeps the rows invalid until the question is answered", async () => {
  const { problems } = await previewFile(AMBIGUOUS_STOCK, "materials");

  expect(problems).toEqual([
    [2, "ambiguousPercentage"],
    [3, "ambiguousPercentage"],
  ]);
});

it.each([
  ["percent", [600, 250]],
  [1, [80, 25]],
] as const)("applies the unit factor %j to each row", async (unitFactor, expected) => {
  const { table, mapping } = await readSetup(AMBIGUOUS_STOCK, "materials");

  const { validRows } = readRows(table, "materials", updateColumn(mapping, 3, { unitFactor }));

  expect(validRows.map(({ values }) => values.gramsLeft)).toEqual(expected);
});

it("also offers kilograms when every remainder is small", async () => {
  const { questions } = await previewFile("name;preis;gewicht;rest\nGold;18;750;0,5", "materials");

  expect(questions[0].choices.map(({ answer }) => answer.unitFactor)).toEqual(["percent", 1000, 1]);
});

it.each([
  ["a remainder above 100", "remaining\nGold,18,750,80\nBlue,20,750,400"],
  ["a unit in the header", "remaining (g)\nGold,18,750,80"],
  ["a unit in a cell", "remaining\nGold,18,750,80 g"],
  ["a header that names a weight", "remaining weight\nGold,18,750,80"],
  ["a light spool", "remaining\nGold,18,100,80"],
])("reads grams without a question, given %s", async (_, content) => {
  const { values } = await previewFile(`name,price,weight,${content}`, "materials");

  expect(values[0].gramsLeft).toBe(80);
});
