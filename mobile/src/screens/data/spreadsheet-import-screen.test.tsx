import "@test/mock-sheetjs-loader";

import { buildMaterial } from "@layerworth/core/test/builders";
import { buildXlsx } from "@layerworth/core/test/spreadsheet-files";
import { screen } from "@testing-library/react-native";

import { fillField, openTab, press, pressElement, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

type Options = Parameters<typeof renderApp>[0];

async function pickInMaterials(content: string | Uint8Array, options: Options = {}) {
  const app = await renderApp(options);
  await openTab("Workshop");
  await press(/^Materials/);
  await press("Import spreadsheet");
  app.services.fileService.queuePick("stock.csv", content);
  await press("Choose a file");
  return app;
}

async function previewInMaterials(content: string | Uint8Array, options: Options = {}) {
  const app = await pickInMaterials(content, options);
  await press("Show preview");
  return app;
}

it("acceptance 9: imports 3 mapped rows and reports the one with a negative price", async () => {
  const app = await pickInMaterials(
    "Label,Paid\nJet Black,19.99\nArctic White,21.50\nClear,-5\nSignal Red,24",
  );

  await selectOption("Field for Label", "Name");
  await selectOption("Field for Paid", "Price per kg");
  await press("Show preview");
  await press("Import 3 items");

  expect(await screen.findByText("3 items imported")).toBeOnTheScreen();
  expect(screen.getByText("1 invalid")).toBeOnTheScreen();
  expect(screen.getByLabelText("Row 4")).toBeOnTheScreen();
  expect(screen.getByText("Price per kg must be 0 or more, not “-5”.")).toBeOnTheScreen();
  expect((await app.readStoredRecords()).materials).toMatchObject([
    { name: "Jet Black", pricePerKg: 19.99 },
    { name: "Arctic White", pricePerKg: 21.5 },
    { name: "Signal Red", pricePerKg: 24 },
  ]);
});

it("shows the imported records in the list afterwards", async () => {
  await previewInMaterials("name,price\nSilk Gold,24");

  await press("Import 1 item");
  await press("Done");

  expect(await screen.findByRole("button", { name: /Silk Gold/ })).toBeOnTheScreen();
});

it("imports a second table far down the sheet once its header row is chosen", async () => {
  const firstRows = Array.from({ length: 25 }, (_, index) => `Spool ${index},20,500`);
  const app = await pickInMaterials(
    ["name,price,left", ...firstRows, "name,left,price", "Silk Gold,700,24"].join("\n"),
  );

  await press("Headers are in", "combobox");
  await fillField("Search", "Row 27");
  await pressElement(await screen.findByTestId("Row 27"));
  await press("Show preview");
  await press("Import 1 item");

  expect(await screen.findByText("1 item imported")).toBeOnTheScreen();
  expect((await app.readStoredRecords()).materials).toMatchObject([
    { name: "Silk Gold", pricePerKg: 24, stockedGrams: 700 },
  ]);
});

it("shows sample values, and blocks the preview until a name column is chosen", async () => {
  await pickInMaterials("Label,Price\nJet Black,1\nClear,2");

  expect(await screen.findByText("Jet Black · Clear")).toBeOnTheScreen();
  expect(screen.getByText("Choose the column that holds the name.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Show preview" })).toBeDisabled();
});

it("previews a change and a price per spool without saving either", async () => {
  const materials = [buildMaterial({ pricePerKg: 20 })];

  const app = await previewInMaterials("name,price,weight\njet black,18,750", {
    records: { materials },
  });

  expect(await screen.findByText("$20.00/kg → $24.00/kg")).toBeOnTheScreen();
  expect(screen.getByText("Price per kg from $18.00 for a 750 g spool")).toBeOnTheScreen();
  expect((await app.readStoredRecords()).materials).toEqual(materials);
});

it("imports another sheet of a workbook into the target that it is named after", async () => {
  const header = ["Name", "Price"];
  const app = await pickInMaterials(
    buildXlsx({ Filament: [header, ["Gold", 24]], Parts: [header, ["Nut", 0.05]] }),
  );

  await selectOption("Sheet", "Parts");
  await press("Show preview");
  await press("Import 1 item");

  expect(await app.readStoredRecords()).toMatchObject({
    materials: [],
    hardware: [{ name: "Nut", unitCost: 0.05 }],
  });
});

it("imports into the target that the owner chooses", async () => {
  const app = await pickInMaterials("name,price\nLeft bench,399");

  await press("Printers", "radio");
  await press("Show preview");
  await press("Import 1 item");

  expect((await app.readStoredRecords()).printers).toMatchObject([{ purchasePrice: 399 }]);
});

it("waits for the owner to settle an ambiguous separator", async () => {
  const app = await previewInMaterials("name;price\nPEEK;1.299");
  expect(await screen.findByRole("button", { name: "Answer the question first" })).toBeDisabled();

  await press("Thousands: $1,299.00/kg", "radio");
  await press("Import 1 item");

  expect((await app.readStoredRecords()).materials).toMatchObject([{ pricePerKg: 1299 }]);
});

it("warns that prices in another currency are not converted", async () => {
  await previewInMaterials("name;price\nGold;24 €");

  expect(await screen.findByText(/marked €, and your workshop uses USD/)).toBeOnTheScreen();
});

describe("past the free limit", () => {
  const FOUR_MATERIALS = "name,price\nA,1\nB,2\nC,3\nD,4";

  it("opens the paywall and saves nothing when it is closed", async () => {
    const app = await previewInMaterials(FOUR_MATERIALS);

    await press("Import 4 items");
    await press("Close");

    expect(await screen.findByText(/1 item is past the free plan’s limits/)).toBeOnTheScreen();
    expect((await app.readStoredRecords()).materials).toEqual([]);
  });

  it("imports every row once the paywall has made Pro active", async () => {
    const app = await previewInMaterials(FOUR_MATERIALS, {
      billingScenario: "lifetimeBoughtElsewhere",
    });

    await press("Import 4 items");
    await press("Restore purchases");

    expect(await screen.findByText("4 items imported")).toBeOnTheScreen();
    expect((await app.readStoredRecords()).materials).toHaveLength(4);
  });

  it("imports the rows that fit on request, and lists the one left out", async () => {
    const app = await previewInMaterials(FOUR_MATERIALS);

    await press("Import only the 3 that fit");

    expect(await screen.findByText("1 locked")).toBeOnTheScreen();
    expect(screen.getByLabelText("Row 5")).toBeOnTheScreen();
    expect((await app.readStoredRecords()).materials).toHaveLength(3);
  });
});

it("says how to save a file that is not UTF-8, and closes it", async () => {
  const app = await pickInMaterials(Uint8Array.of(0x47, 0x72, 0xfc, 0x6e));

  expect(await screen.findByText(/save it as “CSV UTF-8” or as \.xlsx/)).toBeOnTheScreen();
  expect(app.services.fileService.openUris.size).toBe(0);
});

it("keeps the preview when the write fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const app = await previewInMaterials("name,price\nGold,24");
  app.services.storage.isFull = true;

  await press("Import 1 item");

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 1 item" })).toBeEnabled();
});

it("goes back from the preview to the columns, with the owner's mapping kept", async () => {
  await pickInMaterials("Label,Price\nGold,24");
  await selectOption("Field for Label", "Name");
  await press("Show preview");

  await press("Back");

  expect(await screen.findByRole("combobox", { name: "Field for Label" })).toHaveAccessibilityValue(
    { text: "Name" },
  );
});
