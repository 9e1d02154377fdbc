import { previewFile, readSheets } from "../../../test/spreadsheet-files";
import { createSetup } from "../import-setup";

const WORKSHOP_SHEET = [
  "Filament",
  "Name,Price,Remaining",
  "Silk Gold,20,500",
  "",
  "Printers",
  "Name,Watts,Price",
  "Left bench,120,399",
].join("\n");

it("reports the rows of a second table, and does not read them by the first one's header", async () => {
  const { values, invalidRows } = await previewFile(WORKSHOP_SHEET, "materials");

  expect(values).toMatchObject([{ name: "Silk Gold", pricePerKg: 20 }]);
  expect(invalidRows).toMatchObject([
    { rowNumber: 7, name: "Left bench", problem: { code: "otherTable", text: "6" } },
  ]);
});

it("suggests the table that suits the target", async () => {
  const { values, problems } = await previewFile(WORKSHOP_SHEET, "printers");

  expect(values).toMatchObject([{ name: "Left bench", purchasePrice: 399, powerW: 120 }]);
  expect(problems).toEqual([[3, "otherTable"]]);
});

it("reads the table whose header row the owner chose", async () => {
  const [sheet] = await readSheets(WORKSHOP_SHEET);

  expect(createSetup(sheet, "materials", 5).table.rowNumbers).toEqual([7]);
});

it("notices reordered headers that follow without a gap", async () => {
  const { problems } = await previewFile(
    "name,price,remaining\nGold,20,500\nname,remaining,price\nBlue,700,25",
    "materials",
  );

  expect(problems).toEqual([[4, "otherTable"]]);
});

it("continues the table below a title and a repeated header", async () => {
  const preview = await previewFile(
    "name,price\nGold,20\n\nPETG\nname,price\nBlue,25",
    "materials",
  );

  expect(preview).toMatchObject({ values: [{ name: "Gold" }, { name: "Blue" }], problems: [] });
});
