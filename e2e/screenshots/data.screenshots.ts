import { buildBackupFile } from "@layerworth/core/test/backup-files";
import { buildMaterial, NOW } from "@layerworth/core/test/builders";
import { buildXlsx } from "@layerworth/core/test/spreadsheet-files";
import { expect } from "@playwright/test";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const LATER = "2027-03-15T08:00:00.000Z";
const EARLIER = "2020-01-01T08:00:00.000Z";

const STOCK_WORKBOOK = buildXlsx({
  Filament: [
    ["Filament stock"],
    [],
    ["Name", "Material", "Colour", "Price", "Weight (g)", "Remaining", "Shelf"],
    ["Silk Gold", "PLA", "#d4af37", 18, 750, 620, "A1"],
    ["Jet Black", "PLA", "black", 22.5, 1000, 410, "A2"],
    ["Bulk Grey", "PETG", "grey", 54, 3000, 3000, "B1"],
    ["Bulk Grey", "PETG", "grey", 57, 3000, 1240, "B1"],
    ["Carbon-filled nylon for high-temperature jigs", "PA-CF", "#23262b", 64.9, 500, 500, "C4"],
    ["Arctic White", "PLA", "white", 21, 1000, 900, "A3"],
    ["Clear", "PETG", "clear", -5, 1000, 1000, "B2"],
    ["Signal Red", "ABS", "red", "ask supplier", 1000, 300, "B3"],
    ["Total", null, null, 232.4],
  ],
  Printers: [
    ["Name", "Price", "Power (W)"],
    ["Left bench", 399, 105],
  ],
});
const MIXED_CSV = [
  "type;name;price;lifetime;power",
  "printer;Left bench;1.199 €;5000;105",
  "printer;Right bench;399 €;4000;95",
  "material;Silk PLA Gold;24 €;;",
  "hardware;Magnet, 6 × 3 mm;1 €;;",
].join("\n");

defineScene("spreadsheet import", async ({ phone, t, capture }) => {
  const materials = [
    buildMaterial({ name: "Jet Black" }),
    buildMaterial({ name: "Arctic White", colour: "#ffffff", pricePerKg: 21 }),
  ];
  await phone.launch({ records: { materials } });
  await phone.openTab("Workshop");
  await phone.press(t("workshop.importSpreadsheet"));
  await capture("import-file");

  await phone.pickFile(t("data.import.chooseFile"), "old-list.csv", Buffer.from("Grün", "latin1"));
  await phone.find(t("data.chooseAnotherFile")).waitFor();
  await capture("import-file-error");

  await phone.pickFile(t("data.chooseAnotherFile"), "Workshop stock.xlsx", STOCK_WORKBOOK);
  await phone.find(t("data.import.showPreview")).waitFor();
  await capture("import-columns", { isFullLength: true });

  await phone.press(t("data.import.showPreview"));
  await capture("import-preview", { isFullLength: true });
  await phone.press(t("data.import.invalid"), "tab");
  await capture("import-preview-invalid");

  await phone.press(t("data.import.importAll", { count: 4, number: 4 }));
  await phone.find(t("common.done")).waitFor();
  await capture("import-summary");
});

defineScene("spreadsheet import with a question and locked rows", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await phone.openTab("Workshop");
  await phone.press(t("workshop.importSpreadsheet"));
  await phone.pickFile(t("data.import.chooseFile"), "parts.csv", "Nom;Prix\nÉcrou;0,05");
  await phone.find(t("data.import.showPreview")).waitFor();
  await capture("import-columns-unmapped");

  await phone.press(t("common.back"));
  await phone.pickFile(t("data.import.chooseFile"), "everything.csv", MIXED_CSV);
  await phone.press(t("data.import.showPreview"));
  await capture("import-question");
  await phone.page.getByRole("radio").first().click();
  await capture("import-locked", { isFullLength: true });
});

defineScene("spreadsheet import of 10,000 rows", async ({ phone, t, capture }) => {
  const lines = Array.from({ length: 10_000 }, (_, index) => `Spool ${index + 1},19.99`);
  await phone.launch();
  await phone.openTab("Workshop");
  await phone.press(t("workshop.importSpreadsheet"));
  await phone.pickFile(
    t("data.import.chooseFile"),
    "all.csv",
    `name,price per kg\n${lines.join("\n")}`,
  );
  await phone.press(t("data.import.fieldOf", { column: "name" }), "combobox");
  await capture("import-field-list");

  await phone.page.getByTestId(t("shared.field.name")).click();
  await phone.press(t("data.import.showPreview"));
  await capture("import-preview-long");
  const renderedRows = phone.page.getByText(/^Spool \d+$/);
  await expect(renderedRows.first()).toBeVisible();
  expect(await renderedRows.count()).toBeLessThan(50);
});

defineScene("export", async ({ phone, t, capture }) => {
  await phone.launch({ records: createDemoRecords(NOW) });
  await phone.openTab("Account");
  await phone.press(t("account.export"));
  await capture("export", { isFullLength: true });
});

defineScene("empty export and damaged data", async ({ phone, t, capture }) => {
  await phone.launch({ storedValues: { "record:orders:damaged": "damaged" } });
  await phone.openTab("Account");
  await phone.press(t("account.export"));
  await capture("export-empty");

  await phone.press(t("common.back"));
  await phone.press(t("account.backup"));
  await phone.pickFile(t("data.backup.chooseFile"), "notes.txt", "notes");
  await phone.find(t("data.chooseAnotherFile")).waitFor();
  await capture("backup-problems", { isFullLength: true });
});

defineScene("backup and restore", async ({ phone, t, capture }) => {
  const records = createDemoRecords(NOW);
  const [edited, deleted, older, , ...otherMaterials] = records.materials;
  const materials = [
    { ...edited!, pricePerKg: 27.5, updatedAt: LATER },
    { ...deleted!, deleted: true, updatedAt: LATER },
    { ...older!, pricePerKg: 17, updatedAt: EARLIER },
    ...otherMaterials,
  ];
  await phone.launch({ records: { ...records, materials, orders: records.orders.slice(2) } });
  await phone.openTab("Account");
  await phone.press(t("account.backup"));
  await capture("backup");

  const file = await buildBackupFile(records);
  await phone.pickFile(t("data.backup.chooseFile"), "layerworth-backup-2027-03-15.json", file);
  await phone.find(t("data.restore.useAll")).waitFor();
  await capture("restore-preview", { isFullLength: true });

  await phone.press(t("data.restore.useAll"));
  await phone.press(t("data.restore.restore", { count: 6, number: 6 }));
  await phone.pickFile(t("data.backup.chooseFile"), "layerworth-backup-2027-03-15.json", file);
  await phone.find(t("data.restore.leave")).waitFor();
  await capture("restore-nothing");
});
