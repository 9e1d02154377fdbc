import { buildHardwareItem, buildMaterial, buildPrinter } from "../../../test/builders";
import { openSeededStore } from "../../../test/seeded-store";
import { previewFile } from "../../../test/spreadsheet-files";
import { applyImport } from "./apply-import";
import { countImport } from "./plan-import";

async function importFile(store, text, target, isPro = true) {
  const plan = await previewFile(text, target, { ...store.getRecords(), isPro });
  await applyImport(plan, store);
  return plan;
}

it("updates only the mapped fields of the record with the same name in any case", async () => {
  const printer = buildPrinter({ name: "Left Bench", purchasePrice: 300, powerW: 105 });
  const { store } = await openSeededStore({ printers: [printer] });

  const plan = await importFile(store, "name,price,slots\nLEFT  BENCH,399,", "printers");

  expect(plan.items[0].changes).toEqual([{ field: "purchasePrice", previous: 300, next: 399 }]);
  expect(store.getRecords().printers).toMatchObject([
    { id: printer.id, name: "Left Bench", purchasePrice: 399, powerW: 105, slots: 1 },
  ]);
});

it("changes nothing when a file is imported twice", async () => {
  const text = [
    "type,name,price,material,colour",
    "printer,P1,399,,",
    "printer,P1,420,,",
    "material,Basic,20,PLA,red",
    "material,Basic,22,PLA,red",
    "material,Basic,21,,",
    "hardware,Nut,1,,",
    "hardware,Nut,1,,",
    "hardware,Nut,2,,",
  ].join("\n");
  const { store } = await openSeededStore();
  await importFile(store, text, "mixed");
  const records = store.getRecords();

  const plan = await importFile(store, text, "mixed");

  expect(countImport(plan)).toEqual({ create: 0, update: 0, unchanged: 6, locked: 0, invalid: 0 });
  expect(store.getRecords()).toBe(records);
});

it.each([
  ["name,type,colour,price\nJet Black,pla,#111111,25", "update"],
  ["name,type,colour,price\nJet Black,PETG,#111111,25", "create"],
  ["name,type,colour,price\nJet Black,PLA,#222222,25", "create"],
  ["name,price\nJet Black,25", "update"],
])("matches a material by the type and colour that %j states", async (text, action) => {
  const { items } = await previewFile(text, "materials", { materials: [buildMaterial()] });

  expect(items).toMatchObject([{ action }]);
});

it("matches a colour name to the spool of that shade", async () => {
  const materials = ["#0a4fc4", "#e53935"].map((colour) =>
    buildMaterial({ name: "Basic", colour }),
  );

  const { items } = await previewFile("name,colour,price\nBasic,red,25", "materials", {
    materials,
  });

  expect(items).toMatchObject([{ action: "update", record: { colour: "#e53935" } }]);
});

it("reports a row that could mean several records", async () => {
  const materials = ["#0a4fc4", "#e53935"].map((colour) =>
    buildMaterial({ name: "Basic", colour }),
  );

  const { problems } = await previewFile("name,price\nBasic,25", "materials", { materials });

  expect(problems).toEqual([[2, "severalMatches"]]);
});

it("does not match a deleted record", async () => {
  const hardware = [buildHardwareItem({ deleted: true })];

  const { items } = await previewFile("name,cost\nM3 insert,1", "hardware", { hardware });

  expect(items).toMatchObject([{ action: "create" }]);
});

it("sets grams left only on new materials", async () => {
  const { store } = await openSeededStore({ materials: [buildMaterial({ stockedGrams: 120 })] });

  await importFile(store, "name,price,grams left\nJet Black,25,900\nGold,30,400", "materials");

  expect(store.getRecords().materials).toMatchObject([
    { pricePerKg: 25, stockedGrams: 120 },
    { name: "Gold", stockedGrams: 400 },
  ]);
});

it("merges spools of one material, summing grams and weighting the price by them", async () => {
  const text = "name,price per kg,grams left\nGold,20,750\ngold,30,250";

  const { items } = await previewFile(text, "materials");

  expect(items).toMatchObject([
    {
      row: {
        values: { pricePerKg: 22.5, gramsLeft: 1000 },
        mergedRowNumbers: [3],
        isPriceAveraged: true,
      },
    },
  ]);
});

it("takes a new material's type from its name, and its density from the type", async () => {
  const { store } = await openSeededStore();

  await importFile(store, "name,price\nClear PETG,22", "materials");

  expect(store.getRecords().materials).toMatchObject([{ type: "PETG", densityGcm3: 1.27 }]);
});

it("updates but never creates from a sheet without prices", async () => {
  const printers = [buildPrinter()];

  const plan = await previewFile("name,watts\nBench printer,95\nNew,80", "printers", { printers });

  expect(plan).toMatchObject({ items: [{ action: "update" }], problems: [[3, "missing"]] });
});

it("locks the rows past a free limit and imports the rest", async () => {
  const { store } = await openSeededStore({ materials: [buildMaterial()] });
  const text = "name,price\nJet Black,25\nA,1\nB,1\nC,1";

  const plan = await importFile(store, text, "materials", false);

  expect(plan.items.map((item) => item.isLocked)).toEqual([false, false, false, true]);
  expect(plan.paywallReason).toBe("materials");
  expect(store.getRecords().materials.map(({ name }) => name)).toEqual(["Jet Black", "A", "B"]);
});

it("does not edit a record that a lapsed plan has locked", async () => {
  const printers = [buildPrinter({ name: "Old" }), buildPrinter({ name: "New" })];

  const plan = await previewFile("name,price\nOld,1\nNew,1", "printers", {
    printers,
    isPro: false,
  });

  expect(plan.items.map((item) => item.isLocked)).toEqual([false, true]);
});

it("stores nothing when the write fails", async () => {
  const { store, storage } = await openSeededStore();
  storage.isFull = true;

  await expect(importFile(store, "name,cost\nNut,1", "hardware")).rejects.toThrow("full");
  expect(store.getRecords().hardware).toEqual([]);
});
