import { previewFile } from "../../../test/spreadsheet-files";

const WORKSHOP_SHEET = "Filament,Price,,Printer,Price\nSilk Gold,20,,Left bench,399";

it.each([
  ["materials", { name: "Silk Gold", pricePerKg: 20 }],
  ["printers", { name: "Left bench", purchasePrice: 399 }],
] as const)("takes every column of the %s from one table", async (target, expectedValues) => {
  const { values } = await previewFile(WORKSHOP_SHEET, target);

  expect(values).toMatchObject([expectedValues]);
});

it("reads across an empty column inside one table", async () => {
  const { values } = await previewFile("Name,Price,,Weight\nSilk Gold,18,,750", "materials");

  expect(values).toMatchObject([{ pricePerKg: 24 }]);
});
