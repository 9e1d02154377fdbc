import { previewFile } from "../../../test/spreadsheet-files";
import { findWeightInName } from "./name-weight";

it.each([
  ["Silk PLA 250g", 250],
  ["PETG 1.75mm (2,3 KG)", 2300],
  ["PLA bundle 4 x 250 g", 1000],
  ["PLA 1,000 g", undefined],
  ["PLA 1.24 g/cm3", undefined],
  ["TPU 95A green", undefined],
])("finds in %j the weight %s", (name, expectedGrams) => {
  expect(findWeightInName(name)).toBe(expectedGrams);
});

it.each(["price", "unit price"])("divides the %s by the weight in the name", async (header) => {
  const { values } = await previewFile(`name,${header}\nSilk 250g,8\nBasic,20`, "materials");

  expect(values).toMatchObject([{ pricePerKg: 32, gramsLeft: 250 }, { pricePerKg: 20 }]);
});

it("does not divide a price per kg by the weight in the name", async () => {
  const { values } = await previewFile("name,price per kg\nSilk 250g,32", "materials");

  expect(values).toMatchObject([{ pricePerKg: 32 }]);
});
