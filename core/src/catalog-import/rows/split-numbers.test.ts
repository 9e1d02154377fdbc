import { previewFile } from "../../../test/spreadsheet-files";

it.each([
  ["an empty notes column", "name,price,notes\nGold,19,99", "19,99"],
  ["a notes column in German", "Name,Preis,Bemerkung\nGold,19,5 €,", "19,5 €"],
  ["a column that is otherwise empty", "name,price,shelf\nGold,19,99\nBlue,20,", "19,99"],
  ["a column that is otherwise text", "name,price,colour\nGold,$19,99\nBlue,20,Blue", "$19,99"],
  ["a column whose text moves past the last header", "name,price,shelf\nGold,19,9,top", "19,9"],
  ["a notes column, at a thousands separator", "name,price,notes\nPEEK,1,299.00", "1,299.00"],
])("reports a number that a comma splits into %s", async (_, content, text) => {
  const { invalidRows } = await previewFile(content, "materials");

  expect(invalidRows).toMatchObject([
    { rowNumber: 2, problem: { code: "splitNumber", field: "pricePerKg", text } },
  ]);
});

it.each([
  ["a column of numbers", "name,price,shelf\nGold,19,12\nBlue,20,14"],
  ["a column with a number after a decimal price", "name,price,notes\nGold,19,12\nBlue,20.5,14"],
  ["a sparse column of single digits", "name,price,reorder\nGold,19,2\nBlue,20,"],
  ["a sparse quantity column", "name,price,qty\nGold,19,12\nBlue,20,"],
  ["a note that starts with a number", "name,price,notes\nGold,19,10 on order"],
  ["a note in a file with semicolons", "name;price;notes\nGold;19;99"],
])("accepts an integer price before %s", async (_, content) => {
  const { problems } = await previewFile(content, "hardware");

  expect(problems).toEqual([]);
});
