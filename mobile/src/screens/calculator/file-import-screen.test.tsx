import { buildMaterial, buildPrinter } from "@layerworth/core/test/builders";
import { buildMultiPlate3mf } from "@layerworth/core/test/fixtures/fdm-3mf";
import {
  buildFirmwareFlushGcode,
  buildMulticolourGcode,
  buildSingleColourGcode,
} from "@layerworth/core/test/fixtures/fdm-gcode";
import { buildCubeStl } from "@layerworth/core/test/fixtures/mesh-stl";
import { buildEncryptedCtb } from "@layerworth/core/test/fixtures/resin-binaries";
import { act, screen } from "@testing-library/react-native";
import { fillField, openTab, press, pressInDialog, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

const FAILURE_MESSAGE = "Could not read estimates; enter manually";

async function importFile(content: string | Uint8Array, options = {}) {
  const app = await renderApp(options);
  app.services.fileService.queuePick("part.gcode", content);
  await press("Import a file");
  return app;
}

function expectValue(label: string, text: string) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}

describe("a sliced file", () => {
  it("acceptance 2: fills in the time and the weight from G-code", async () => {
    await importFile(buildSingleColourGcode({ printSeconds: 2.5 * 3600, grams: 45 }));

    await press("Use these values");

    expect(screen.getByText("150 min in total")).toBeOnTheScreen();
    expectValue("Weight", "45");
  });

  it("splits the file's 50 g into materials and purge on Pro", async () => {
    await importFile(buildMulticolourGcode(), { billingScenario: "lifetime" });
    await screen.findByText("Model and purge");

    await press("Use these values");
    await press(/^Purge/);

    expectValue("Weight 1", "20");
    expectValue("Weight 2", "15");
    expectValue("Purge weight", "15");
  });

  it("merges the file's 50 g into one line on the free plan, and says so", async () => {
    await importFile(buildMulticolourGcode());
    expect(await screen.findByText(/become one material line/)).toBeOnTheScreen();

    await press("Use these values");

    expectValue("Weight", "50");
    expect(screen.getByLabelText("Purge: $0.00")).toBeOnTheScreen();
  });

  it("labels a firmware flush as an estimate", async () => {
    await importFile(buildFirmwareFlushGcode(), { billingScenario: "lifetime" });

    expect(await screen.findByLabelText(/^Printer flush \(estimate\): 1.24\sg/)).toBeOnTheScreen();
  });

  it("uses only the ticked plates, as often as they run", async () => {
    await importFile(buildMultiPlate3mf(), { billingScenario: "lifetime" });
    await press(/Body/, "checkbox");
    await fillField("Runs of Lid", "3");

    await press("Use these values");

    expectValue("Plates", "3");
    expectValue("Weight", "10");
    expect(screen.getByRole("radio", { name: "Per plate" })).toBeChecked();
  });

  it("needs at least one plate", async () => {
    await importFile(buildMultiPlate3mf());

    await press(/Body/, "checkbox");
    await press(/Lid/, "checkbox");

    expect(screen.getByRole("button", { name: "Use these values" })).toBeDisabled();
  });

  it("matches the owner's spool and printer", async () => {
    const materials = [buildMaterial(), buildMaterial({ name: "Tangerine", colour: "#f2771a" })];
    const printers = [buildPrinter(), buildPrinter({ name: "Prusa MK4S" })];
    await importFile(buildSingleColourGcode(), { records: { materials, printers } });

    await press("Use these values");

    expect(screen.getByRole("combobox", { name: "Material" })).toHaveTextContent("Tangerine");
    expect(screen.getByRole("combobox", { name: "Printer" })).toHaveTextContent("Prusa MK4S");
  });

  it("adds a material from the file's values", async () => {
    const app = await importFile(buildSingleColourGcode({ type: "PETG", colour: "#FF8000" }));

    await selectOption("Material for Slot 1", "Add material");
    await press("Save");

    expect((await app.readStoredRecords()).materials).toMatchObject([
      { type: "PETG", colour: "#ff8000" },
    ]);
  });

  it("opens the paywall for a fourth material on the free plan", async () => {
    const materials = [buildMaterial(), buildMaterial(), buildMaterial()];
    await importFile(buildSingleColourGcode(), { records: { materials } });

    await selectOption("Material for Slot 1", "Add material");

    expect(await screen.findByRole("heading", { name: "Layerworth Pro" })).toBeOnTheScreen();
  });

  it("closes the file once it is read", async () => {
    const app = await importFile(buildMulticolourGcode());

    await screen.findByText("Model and purge");

    expect(app.services.fileService.openUris.size).toBe(0);
  });
});

describe("a mesh", () => {
  it("weighs a 20 mm cube from its walls and the infill", async () => {
    await importFile(buildCubeStl(20));
    await fillField("Infill", "50");

    await press("Use these values");

    // 2.16 cm³ of wall and half of the other 5.84 cm³, at 1.24 g/cm³.
    expectValue("Weight", "6.3");
  });

  it("weighs resin copies solid and counts them as pieces", async () => {
    await importFile(buildCubeStl(20));
    await press("Resin", "radio");
    await fillField("Copies", "10");

    await press("Use these values");

    expectValue("Weight", "88");
    expectValue("Pieces", "10");
  });

  it("refuses a weight past the limit", async () => {
    await importFile(buildCubeStl(200));

    await press("Inches", "radio");

    expect(screen.getByText(/A job takes up to 100 kg/)).toBeOnTheScreen();
  });
});

describe("an unreadable file", () => {
  it("leaves the draft untouched", async () => {
    const app = await renderApp();
    await fillField("Weight", "77");
    app.services.fileService.queuePick("notes.txt", "Shopping list");
    await press("Import a file");
    await screen.findByText(FAILURE_MESSAGE);

    await press("Enter manually");

    expectValue("Weight", "77");
  });

  it("says when it is encrypted", async () => {
    await importFile(buildEncryptedCtb());

    expect(await screen.findByText(/This file is encrypted/)).toBeOnTheScreen();
  });
});

describe("a file opened from another app", () => {
  const sendFile = (app) =>
    act(async () =>
      app.services.fileService.sendIncomingFile("part.gcode", buildSingleColourGcode()),
    );

  it("is imported from any tab", async () => {
    const app = await renderApp();
    await openTab("Workshop");

    await sendFile(app);
    await press("Use these values");

    expectValue("Weight", "45");
  });

  it("replaces an import that is still open", async () => {
    const app = await importFile(buildCubeStl(20));
    await screen.findByLabelText("Infill");

    await sendFile(app);
    await screen.findByLabelText("Runs");
    await press("Use these values");

    expectValue("Weight", "45");
  });

  it("asks before it closes a form with changes", async () => {
    const app = await renderApp();
    await selectOption("Printer", "Add printer");
    await fillField("Name", "Unsaved");

    await sendFile(app);
    await pressInDialog("Keep editing");

    expectValue("Name", "Unsaved");
  });
});
