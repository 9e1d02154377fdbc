import { previewFile } from "../../../test/spreadsheet-files";

it.each([
  ["an empty spool beside the net weight", "spool weight (g);net weight (g)", "250;750"],
  ["an empty spool in kilograms", "weight (kg);spool weight (kg)", "0,75;0,25"],
  ["a full spool beside its current weight", "spool weight;weight", "750;930"],
  ["a size with a unit", "size", "750 g"],
])("divides the price by the filament's weight, given %s", async (_, headers, cells) => {
  const { values } = await previewFile(`name;price;${headers}\nGold;18;${cells}`, "materials");

  expect(values).toMatchObject([{ pricePerKg: 24 }]);
});

it("does not take a small spool's weight for the empty spool's", async () => {
  const { values } = await previewFile(
    "name,price,spool weight,weight\nGold,8,250,410",
    "materials",
  );

  expect(values).toMatchObject([{ pricePerKg: 32 }]);
});

it.each(["Pack", "Units per box", "Unidades por paquete", "Qtd por pacote"])(
  "divides a price by the pieces under %j",
  async (header) => {
    const { values } = await previewFile(`name,price,${header}\nMagnet,8,100`, "hardware");

    expect(values).toEqual([{ name: "Magnet", unitCost: 0.08 }]);
  },
);

it("leaves a size that is a diameter unmapped", async () => {
  const { values } = await previewFile("name,price,size\nGold,18,1.75 mm", "materials");

  expect(values).toMatchObject([{ pricePerKg: 18 }]);
});

it("does not price a bottle of 500 ml as one kilogram", async () => {
  const { problems } = await previewFile("name,price,size\nGrey resin,15,500 ml", "materials");

  expect(problems).toEqual([[2, "unknownUnit"]]);
});

it.each([
  ["Quantidade (kg)", "2,5", 2500],
  ["Cantidad", "750 g", 750],
  ["Menge", "3", 3000],
])("reads %s of %s as %d grams left", async (header, cell, gramsLeft) => {
  const { values } = await previewFile(`name;price/kg;${header}\nGold;20;${cell}`, "materials");

  expect(values).toMatchObject([{ gramsLeft }]);
});

it.each([
  "Price;Cost",
  "Preis;Kosten",
  "Preis;EK",
  "Precio;Coste",
  "Precio;Costo",
  "Preço;Custo",
  "Price;Cost incl. VAT",
  "Price per kg;Cost per kg",
  "Price;Unit cost",
  "Price;Purchase price",
])("reads a material's price from the cost column of %j", async (headers) => {
  const { values } = await previewFile(`name;${headers}\nGold;35;20`, "materials");

  expect(values).toMatchObject([{ pricePerKg: 20 }]);
});

it("prefers a unit cost to a unit price", async () => {
  const { values } = await previewFile("name;Unit price;Custo unitário\nMagnet;3;1", "hardware");

  expect(values).toMatchObject([{ unitCost: 1 }]);
});

it("prefers a unit price to a cost, which in a parts list is the line's total", async () => {
  const { values } = await previewFile("name;qty;unit price;cost\nMagnet;4;2;8", "hardware");

  expect(values).toMatchObject([{ unitCost: 2 }]);
});

it("reads the price when the cost column is empty", async () => {
  const { values } = await previewFile("name;cost;price\nGold;;20", "materials");

  expect(values).toMatchObject([{ pricePerKg: 20 }]);
});
