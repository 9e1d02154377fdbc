import {
  buildHardwareItem,
  buildMaterial,
  buildPrinter,
  buildProfile,
} from "@layerworth/core/test/builders";
import { screen } from "@testing-library/react-native";
import { fillField, openTab, press, pressInDialog, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

async function typeJob(grams = "100") {
  await fillField("Weight", grams);
  await fillField("Price per kg", "20");
}

function expectRow(text: string) {
  expect(screen.getByLabelText(text)).toBeOnTheScreen();
}

describe("pricing", () => {
  it("acceptance 1: shows the material cost of a manual quote", async () => {
    await renderApp({ isFirstLaunch: true });
    await press("Skip");
    await selectOption("Printer", "Add printer");
    await fillField("Name", "Bench printer");
    await press("Save");

    await typeJob();
    await fillField("Minutes", "60");

    expectRow("Material: $2.00");
    expect(screen.getByTestId("summary-price")).toHaveTextContent("$2.00");
  });

  it("acceptance 3: grosses up the card fee", async () => {
    await renderApp({ records: { profile: [buildProfile({ feePct: 5 })] } });
    await typeJob("5000");
    await press(/^Pricing/);

    await press("Card", "radio");
    expectRow("Price before tax: $105.26");

    await press("Direct", "radio");
    expectRow("Price before tax: $100.00");
  });

  it("acceptance 4: prices the purge from the colour changes", async () => {
    const printers = [buildPrinter({ slots: 4, purgeGramsPerChange: 5 })];
    await renderApp({ records: { printers }, billingScenario: "lifetime" });
    await typeJob();
    await press(/^Purge/);

    await fillField("Colour changes", "10");

    expectRow("Purge: $1.00, 50 g");
  });

  it("charges labour at the workshop's rate", async () => {
    await renderApp({ records: { profile: [buildProfile({ laborRate: 30 })] } });
    await press(/^Labour/);
    await press("Add labour");

    await fillField("Hours for task 1", "1,5");

    expectRow("Labour: $45.00");
  });

  it("adds one hardware item for each piece", async () => {
    await renderApp({ records: { hardware: [buildHardwareItem({ unitCost: 0.12 })] } });
    await fillField("Pieces", "40");
    await press(/^Hardware/);

    await press("Add hardware");

    expectRow("Hardware: $4.80");
  });

  it("marks a unit price that does not multiply back", async () => {
    await renderApp();
    await typeJob();

    await fillField("Pieces", "3");

    expectRow("Per piece: ≈ $0.67, × 3");
  });

  it("multiplies a per-plate weight by the plates", async () => {
    await renderApp();
    await typeJob();
    await fillField("Plates", "3");

    await press("Per plate", "radio");

    expectRow("Material: $6.00");
  });

  it("keeps the other lines when one material is removed", async () => {
    await renderApp({ billingScenario: "lifetime" });
    await typeJob();
    await press("Add a colour");
    await fillField("Weight 2", "250");

    await press("Remove material 1");

    expect(screen.getByLabelText("Weight")).toHaveDisplayValue("250");
    expectRow("Material: $5.00");
  });

  it("prices with a material that was added without leaving the form", async () => {
    await renderApp();
    await typeJob();

    await selectOption("Material", "Add material");
    await fillField("Name", "Silk Gold");
    await fillField("Price per kg", "30");
    await press("Save");

    expectRow("Material: $3.00");
  });
});

describe("bad input", () => {
  it.each([
    ["100001", "Enter 100,000 or less."],
    ["-1", "Enter 0 or more."],
    ["abc", "Enter a number, such as 12.5."],
    ["1,250", "Leave out the thousands separator, or write decimals with “.”."],
  ])("says what is allowed for the weight %j", async (text, message) => {
    await renderApp();

    await fillField("Weight", text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("shows no NaN for text that is not a number", async () => {
    await renderApp();

    for (const label of ["Weight", "Hours", "Plates", "Pieces"]) await fillField(label, "x");

    expect(screen.queryByText(/NaN|Infinity|∞/)).toBeNull();
    expect(screen.getByTestId("summary-price")).toHaveTextContent("–");
  });

  it("blocks Save as order while a field is invalid", async () => {
    await renderApp();
    await typeJob("-5");

    await press("Save as order");

    expect(screen.getByRole("heading", { name: "Calculator" })).toBeOnTheScreen();
  });

  it("asks for values before it saves an empty job", async () => {
    await renderApp();

    await press("Save as order");

    expect(
      await screen.findByText("Enter a weight, a time or some labour first."),
    ).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  it("survives a restart", async () => {
    const app = await renderApp();
    await typeJob("123.5");

    await app.restart();

    expect(screen.getByLabelText("Weight")).toHaveDisplayValue("123.5");
  });

  it("takes a material's new price", async () => {
    await renderApp({ records: { materials: [buildMaterial({ name: "Jet Black" })] } });
    await fillField("Weight", "100");

    await openTab("Workshop");
    await press(/^Materials/);
    await press(/Jet Black/);
    await fillField("Price per kg", "50");
    await press("Save");
    await press("Back");
    await openTab("Calculator");

    expectRow("Material: $5.00");
  });

  it("stays cleared after a restart", async () => {
    const app = await renderApp();
    await typeJob();
    await press("Clear the job");
    await pressInDialog("Clear");

    await app.restart();

    expect(screen.getByLabelText("Weight")).toHaveDisplayValue("");
  });
});

describe("results", () => {
  it("shows a quick result and saves no order", async () => {
    const app = await renderApp();
    await typeJob();

    await press("Quick result");

    expect(screen.getByText("Nothing is saved")).toBeOnTheScreen();
    expectRow("Price: $2.00");
    expect((await app.readStoredRecords()).orders).toEqual([]);
  });
});
