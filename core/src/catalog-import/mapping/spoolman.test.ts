import { previewFile } from "../../../test/spreadsheet-files";

const FILAMENT = {
  color_hex: "000000",
  comment: '"Dry first,\r\nthen print"',
  density: 1.24,
  diameter: 1.75,
  id: 1,
  material: "PLA",
  name: "Black",
  price: 18,
  spool_weight: 200,
  "vendor.name": "Northfield",
  weight: 750,
};

function buildExport(rows) {
  const headers = Object.keys(rows[0]).sort();
  const lines = rows.map((row) => headers.map((header) => row[header]));
  return [headers, ...lines].map((fields) => fields.join(",")).join("\r\n");
}

function buildSpool(overrides = {}) {
  const filament = Object.entries(FILAMENT).map(([key, value]) => [`filament.${key}`, value]);
  const spool = {
    archived: "False",
    initial_weight: "",
    price: "",
    spool_weight: 200,
    used_weight: 0,
  };
  return { ...Object.fromEntries(filament), ...spool, ...overrides };
}

async function readValues(rows) {
  return (await previewFile(buildExport(rows), "materials")).values;
}

it("reads a filament export, ignoring the weight of the empty spool", async () => {
  expect(await readValues([FILAMENT])).toEqual([
    {
      name: "Northfield PLA Black",
      type: "PLA",
      colour: "#000000",
      pricePerKg: 24,
      densityGcm3: 1.24,
      diameterMm: 1.75,
      gramsLeft: 750,
    },
  ]);
});

it("names a filament without a name after its vendor and material", async () => {
  expect(await readValues([{ ...FILAMENT, name: "" }])).toMatchObject([{ name: "Northfield PLA" }]);
});

it("prices a spool by its own price and initial weight", async () => {
  const values = await readValues([buildSpool({ price: 30, initial_weight: 1000 })]);

  expect(values).toMatchObject([{ pricePerKg: 30, gramsLeft: 1000 }]);
});

it("prices a spool without a price by the filament's price and weight", async () => {
  const values = await readValues([buildSpool({ initial_weight: 500 })]);

  expect(values).toMatchObject([{ pricePerKg: 24, gramsLeft: 500 }]);
});

it("reads a used weight with three decimals without asking", async () => {
  const values = await readValues([buildSpool({ used_weight: 12.345 })]);

  expect(values).toMatchObject([{ gramsLeft: 737.655 }]);
});

it("sums the grams left on a filament's spools, counting none on an archived one", async () => {
  const spools = [{ used_weight: 250 }, { used_weight: 800 }, {}, { archived: "True" }];

  expect(await readValues(spools.map(buildSpool))).toMatchObject([{ gramsLeft: 1250 }]);
});
