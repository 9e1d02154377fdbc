import { buildXlsx, readSetup } from "../../../test/spreadsheet-files";
import { assignField, findMissingField } from "./column-mapping";
import { suggestTarget } from "./suggest-target";
import { getColumnLetter } from "./table";

async function listFields(text, target) {
  const { table, mapping } = await readSetup(text, target);
  return table.columns.map(
    ({ index }) => mapping.find(({ columnIndex }) => columnIndex === index)?.field ?? null,
  );
}

it.each([
  "Name;Type;Color;Price/kg;Density (g/cm3);Remaining (g)",
  "NAME;MATERIAL;COLOUR;PRICE_PER_KG;DENSITY;GRAMS LEFT",
  "name;type;colour;pricePerKg;densityGcm3;spoolGramsLeft",
  "Bezeichnung;Werkstoff;Farbe;Preis je kg (€);Dichte;Restgewicht in g",
  "Nombre;Tipo;Color;Precio por kilo;Densidad;Peso restante",
  "Produto;Tipo de filamento;Cor;Preço (R$/kg);Densidade;Estoque (g)",
])("maps the material headers %s", async (header) => {
  const expected = ["name", "type", "colour", "pricePerKg", "densityGcm3", "gramsLeft"];

  expect(await listFields(header, "materials")).toEqual(expected);
});

it.each([
  "Printer;Cost incl. VAT;Life hours;Watts",
  "Drucker;Anschaffungspreis;Lebensdauer (Std.);Leistung [W]",
  "Impresora;Precio;Vida útil (horas);Potencia",
  "Impressora;Valor;Vida útil;Potência (W)",
])("maps the printer headers %s", async (header) => {
  const expected = ["name", "purchasePrice", "lifeHours", "powerW"];

  expect(await listFields(header, "printers")).toEqual(expected);
});

it.each([
  ["Lifetime (years)", "printers"],
  ["Total cost", "hardware"],
  ["Selling price", "hardware"],
  ["Remaining (%)", "materials"],
  ["Empty spool weight", "materials"],
  ["Price per litre", "materials"],
  ["Price per kg", "hardware"],
  ["Price per spool", "printers"],
])("leaves %s unmapped", async (header, target) => {
  expect(await listFields(`Name;${header}`, target)).toEqual(["name", null]);
});

it.each([
  ["Name;Price", "materials", ["name", "pricePerKg"]],
  ["Name;Price;Weight", "materials", ["name", "spoolPrice", "spoolWeight"]],
  ["Name;Price;Price per kg", "materials", ["name", null, "pricePerKg"]],
  ["Part;Price;Pack size", "hardware", ["name", "packPrice", "packSize"]],
  ["Type;Name;Unit cost\nPrinter;A;1", "mixed", ["category", "name", "price"]],
  ["Material;Price\nSilk PLA Gold;20", "materials", ["name", "pricePerKg"]],
  ["Material;Type;Price\nSilk PLA Gold;PLA;20", "materials", ["name", "type", "pricePerKg"]],
  ["Name;Type;Price\nA;CoreXY;1", "printers", ["name", null, "purchasePrice"]],
  ["Name;Type;Price\nA;MSLA;1", "printers", ["name", "technology", "purchasePrice"]],
  ["Name;Brand;Price\nA;X;1\nB;Y;1", "materials", ["name", null, "pricePerKg"]],
  ["Name;Brand;Price\nA;X;1\nA;Y;1", "materials", ["name", "brand", "pricePerKg"]],
  ["Name;Price;Qty\nA;1;750", "materials", ["name", "pricePerKg", null]],
  ["Name;Price;Qty\nA;1;3", "materials", ["name", "pricePerKg", "spoolCount"]],
])("maps %j for %s", async (text, target, expected) => {
  expect(await listFields(text, target)).toEqual(expected);
});

it.each([
  ["a title", "Workshop stock\n\nName;Price\nNut;1", 2],
  ["export details", "Exported;2027-03-01\nName;Harbour Cafe\nName;Price\nNut;1", 2],
  ["group names", "Item;;Money\nName;Note;Price\nNut;;1", 1],
  ["unknown headers below a title", "Stock\nNom;Prix;Lieu\nÉcrou;1;A", 1],
  ["no header", "Nut;0.05\nBolt;0.08", null],
])("finds the header row with %s", async (_, text, expectedIndex) => {
  expect((await readSetup(text, "hardware")).headerRowIndex).toBe(expectedIndex);
});

it.each([
  ["printers", "Drucker"],
  ["hardware", "Parts"],
])("suggests the sheet for %s", async (target, expectedName) => {
  const rows = [
    ["Name", "Price"],
    ["A", 1],
  ];
  const file = buildXlsx({ Notes: [["Read me"]], Drucker: rows, Parts: rows });

  expect((await readSetup(file, target)).sheet.name).toBe(expectedName);
});

it.each([
  ["Type;Name\nPrinter;A\nHardware;B", "printers", "mixed"],
  ["Type;Name\nResin;A\nFDM;B", "printers", "printers"],
  ["Type;Name\nPLA;A\nResin;B", "materials", "materials"],
  ["Type;Name;Price\nPLA;A;1\nPETG;B;1", "mixed", "materials"],
  ["Name;Price;Watts\nA;1;95", "mixed", "printers"],
  ["Name;Price per kg\nA;1", "mixed", "materials"],
  ["Name;Price\nA;1", "mixed", "mixed"],
])("suggests a target for %j opened from %s", async (text, defaultTarget, expected) => {
  const { table, sheet } = await readSetup(text, defaultTarget);

  expect(suggestTarget(table, sheet.name, defaultTarget)).toBe(expected);
});

it.each([
  ["Price;Note", "hardware", "name"],
  ["Name;Price", "mixed", "category"],
  ["Name;Price per spool", "materials", "spoolWeight"],
  ["Brand;Type;Price", "materials", null],
])("finds what %s lacks for %s", async (text, target, expected) => {
  expect(findMissingField((await readSetup(text, target)).mapping, target)).toBe(expected);
});

it("maps headers whose unit the row below repeats", async () => {
  const fields = await listFields("Name;Power (W);Life\n;W;h\nA;105;5000", "printers");

  expect(fields).toEqual(["name", "powerW", "lifeHours"]);
});

it("moves a field to the column that the owner picks", () => {
  const mapping = assignField([{ columnIndex: 0, field: "name" }], 2, "name");

  expect(mapping).toEqual([{ columnIndex: 2, field: "name" }]);
});

it("letters columns as a spreadsheet does", () => {
  expect([0, 25, 26, 701, 702].map(getColumnLetter)).toEqual(["A", "Z", "AA", "ZZ", "AAA"]);
});
