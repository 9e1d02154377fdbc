import { previewFile } from "../../../test/spreadsheet-files";

it("routes a mixed sheet by its type column, with one price column for all", async () => {
  const { items, problems } = await previewFile(
    [
      "type,name,price,material,weight",
      "Printer,Left bench,399,,",
      "FILAMENT,Silk Gold,18,PLA,750",
      "petg,Clear,22,,",
      "Zubehör,M3 insert,0.08,brass,heavy",
      "software,CAD licence,60,,",
    ].join("\n"),
    "mixed",
  );

  expect(items.map(({ row }) => [row.collection, row.values])).toMatchObject([
    ["printers", { name: "Left bench", purchasePrice: 399 }],
    ["materials", { name: "Silk Gold", type: "PLA", pricePerKg: 24 }],
    ["materials", { name: "Clear", type: "PETG", pricePerKg: 22 }],
    ["hardware", { name: "M3 insert", unitCost: 0.08 }],
  ]);
  expect(problems).toEqual([[6, "unknownCategory"]]);
});

it("keeps the spool's price and weight, so that the preview can explain the price per kg", async () => {
  const { items } = await previewFile("name,price,weight\nGold,20,750", "materials");

  expect(items[0].row).toMatchObject({
    values: { pricePerKg: 26.6667 },
    packPrice: { price: 20, size: 750 },
  });
});

it("does not divide a price that its cell marks as per kg", async () => {
  const { values } = await previewFile("name,price,weight\nGold,20 €/kg,750", "materials");

  expect(values).toMatchObject([{ pricePerKg: 20 }]);
});

it("divides a pack's price by its pieces", async () => {
  const { values } = await previewFile("part,price,pack size\nM3 insert,8,100", "hardware");

  expect(values).toEqual([{ name: "M3 insert", unitCost: 0.08 }]);
});

it("counts spools in stock as grams", async () => {
  const { values } = await previewFile("name,price,weight,spools\nGold,18,750,3", "materials");

  expect(values).toMatchObject([{ gramsLeft: 2250 }]);
});

it.each([
  ["an empty price", "Gold,,750", { code: "missing", field: "pricePerKg" }],
  ["an empty name", ",18,750", { code: "missing", field: "name" }],
  ["a spool price without a weight", "Gold,18,", { code: "missing", field: "spoolWeight" }],
  ["a weight of 0", "Gold,18,0", { code: "tooSmall", field: "spoolWeight" }],
  ["an overlong name", `${"a".repeat(201)},18,750`, { code: "tooLong", limit: 200 }],
])("reports %s with its row number", async (_, line, problem) => {
  const { invalidRows } = await previewFile(`name,price,weight\n\n${line}`, "materials");

  expect(invalidRows).toMatchObject([{ rowNumber: 3, problem }]);
});

it.each([
  ["#1A2B3C", { name: "Basic", colour: "#1a2b3c" }],
  ["1A2B3CFF", { name: "Basic", colour: "#1a2b3c" }],
  ["#f00", { name: "Basic", colour: "#ff0000" }],
  ["8000", { name: "Basic", colour: "#008000" }],
  ["Weiß", { name: "Basic", colour: "#ffffff" }],
  ["Galaxy Black", { name: "Basic Galaxy Black", colour: "#111111" }],
  ["Rainbow", { name: "Basic Rainbow", colour: undefined }],
  ["-", { name: "Basic", colour: undefined }],
])("reads the colour %s", async (colour, expected) => {
  const { values } = await previewFile(`name,colour,price\nBasic,${colour},20`, "materials");

  expect(values).toMatchObject([expected]);
});

it("reports a malformed colour code", async () => {
  const { problems } = await previewFile("name,colour,price\nBasic,#12345,20", "materials");

  expect(problems).toEqual([[2, "invalidColour"]]);
});

it("names a material after its brand, type and colour when the sheet has no names", async () => {
  const { values } = await previewFile(
    "brand,type,colour,price\nNorthfield,pla,Red,20",
    "materials",
  );

  expect(values).toMatchObject([{ name: "Northfield PLA Red", type: "PLA" }]);
});

it("lists a totals row as skipped, wherever its label is", async () => {
  const preview = await previewFile("type;name;price\nPLA;Gold;20\nSumme;;20,00 €", "materials");

  expect(preview).toMatchObject({ skippedRows: [{ rowNumber: 3, text: "Summe" }], problems: [] });
});

it("imports a material that is named Total", async () => {
  const { values } = await previewFile("type;name;price\nPLA;Total;20", "materials");

  expect(values).toMatchObject([{ name: "Total" }]);
});

it.each(["PLA Total", "Total PLA", "PLA Ergebnis", "Gesamtergebnis"])(
  "skips the subtotal %j",
  async (label) => {
    const { values } = await previewFile(`name,price\nGold,20\n${label},20`, "materials");

    expect(values).toMatchObject([{ name: "Gold" }]);
  },
);
