import { buildMaterial, buildPrinter } from "@layerworth/core/test/builders";
import { buildSingleColourGcode } from "@layerworth/core/test/fixtures/fdm-gcode";
import { buildCubeStl } from "@layerworth/core/test/fixtures/mesh-stl";
import { screen } from "@testing-library/react-native";
import { fillField, press, pressInDialog } from "@test/interactions";
import { renderApp } from "@test/render-app";

async function pickFile(app, fileName: "hook.gcode" | "cube.stl") {
  const content = fileName === "cube.stl" ? buildCubeStl() : buildSingleColourGcode();
  app.services.fileService.queuePick(fileName, content);
  await press("Import a file");
}

async function importFile(app, fileName: "hook.gcode" | "cube.stl") {
  await pickFile(app, fileName);
  await press("Use these values");
}

describe("pieces", () => {
  it("works out the runs and names the spare pieces", async () => {
    await pickFile(await renderApp(), "hook.gcode");
    await fillField("Pieces per plate", "12");

    await fillField("Pieces", "40");

    expect(screen.getByLabelText("Runs")).toHaveDisplayValue("4");
    expect(screen.getByText(/makes 48 pieces, 8 to spare/)).toBeOnTheScreen();
  });

  it("says when the typed runs make too few", async () => {
    await pickFile(await renderApp(), "hook.gcode");
    await fillField("Pieces per plate", "12");
    await fillField("Pieces", "40");

    await fillField("Runs", "3");

    expect(screen.getByText("That makes only 36 of the 40 pieces.")).toBeOnTheScreen();
  });

  it("does not carry one file's copies over to the next file", async () => {
    const app = await renderApp();
    await pickFile(app, "cube.stl");
    await fillField("Copies", "10");
    await press("Use these values");

    await importFile(app, "hook.gcode");

    expect(screen.getByLabelText("Pieces")).toHaveDisplayValue("1");
  });
});

it("keeps a time that was typed before a model was imported", async () => {
  const app = await renderApp();
  await fillField("Hours", "3");

  await importFile(app, "cube.stl");

  expect(screen.getByText("180 min in total")).toBeOnTheScreen();
});

it("names a line without a workshop material after the file's type", async () => {
  await importFile(await renderApp(), "hook.gcode");

  expect(screen.getByRole("combobox", { name: "Material" })).toHaveTextContent("PLA");
});

it("does not price resin at the previous file's filament price", async () => {
  const app = await renderApp();
  await importFile(app, "hook.gcode");
  await pickFile(app, "cube.stl");

  await press("Resin", "radio");

  expect(screen.getByText("Price needed")).toBeOnTheScreen();
});

describe("a missing value", () => {
  it("marks a material without a price on the confirm screen", async () => {
    await pickFile(await renderApp(), "cube.stl");

    expect(await screen.findByText("Price needed")).toBeOnTheScreen();
  });

  it("returns to the calculator when the owner wants to fill in the price", async () => {
    await importFile(await renderApp(), "cube.stl");
    await press("Save as order");
    expect(await screen.findByText("A material has no price")).toBeOnTheScreen();

    await pressInDialog("Fill it in");

    expect(screen.getByRole("heading", { name: "Calculator" })).toBeOnTheScreen();
  });

  it("opens the order form when the owner goes on without a time", async () => {
    const records = { printers: [buildPrinter()], materials: [buildMaterial()] };
    await importFile(await renderApp({ records }), "cube.stl");
    await press("Save as order");
    expect(await screen.findByText("This job has no print time")).toBeOnTheScreen();

    await pressInDialog("Go on without it");

    expect(await screen.findByRole("heading", { name: "New order" })).toBeOnTheScreen();
  });
});
