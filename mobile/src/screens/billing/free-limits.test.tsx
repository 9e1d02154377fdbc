import { buildMaterial, buildPrinter } from "@layerworth/core/test/builders";
import { buyPro, queryPaywall } from "@test/billing-helpers";
import { fillField, openTab, press, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const buildMaterials = (count: number) =>
  Array.from({ length: count }, (_, index) => buildMaterial({ name: `Spool ${index + 1}` }));

async function pressAddInWorkshop(listName: string, buttonName: string) {
  await openTab("Workshop");
  await press(new RegExp(`^${listName}`));
  await press(buttonName);
}

describe("Workshop", () => {
  it("acceptance 5: opens the paywall for a second printer", async () => {
    await renderApp({ records: { printers: [buildPrinter()] } });

    await pressAddInWorkshop("Printers", "Add printer");

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(/The free plan has room for 1 printer\./)).toBeOnTheScreen();
  });

  it("returns to the list when the paywall is closed", async () => {
    await renderApp({ records: { printers: [buildPrinter()] } });
    await pressAddInWorkshop("Printers", "Add printer");

    await press("Close");

    expect(screen.getByText("1 of 1 on the free plan")).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "New printer" })).toBeNull();
  });

  it("saves the second printer after a purchase", async () => {
    const app = await renderApp({ records: { printers: [buildPrinter()] } });
    await pressAddInWorkshop("Printers", "Add printer");

    await buyPro();
    await fillField("Name", "Second printer");
    await press("Save");

    expect((await app.readStoredRecords()).printers).toHaveLength(2);
  });

  it("does not count a deleted printer", async () => {
    await renderApp({ records: { printers: [buildPrinter({ deleted: true })] } });

    await pressAddInWorkshop("Printers", "Add printer");

    expect(screen.getByRole("heading", { name: "New printer" })).toBeOnTheScreen();
  });

  it("opens the form for a third material", async () => {
    await renderApp({ records: { materials: buildMaterials(2) } });

    await pressAddInWorkshop("Materials", "Add material");

    expect(screen.getByRole("heading", { name: "New material" })).toBeOnTheScreen();
  });

  it("opens the paywall for a fourth material", async () => {
    await renderApp({ records: { materials: buildMaterials(3) } });

    await pressAddInWorkshop("Materials", "Add material");

    expect(screen.getByText(/The free plan has room for 3 materials\./)).toBeOnTheScreen();
  });

  it("checks the limit again on Save when the plan expired while the form was open", async () => {
    const records = { printers: [buildPrinter()] };
    const app = await renderApp({ records, billingScenario: "monthly" });
    await pressAddInWorkshop("Printers", "Add printer");
    await fillField("Name", "Second printer");

    app.services.clock.now = new Date("2027-06-01T12:00:00.000Z");
    await press("Save");

    expect(queryPaywall()).toBeOnTheScreen();
    expect((await app.readStoredRecords()).printers).toHaveLength(1);
  });
});

describe("Calculator", () => {
  it("opens the paywall for a second printer added inline", async () => {
    await renderApp({ records: { printers: [buildPrinter()] } });

    await selectOption(/^Printer/, "Add printer");

    expect(screen.getByText(/The free plan has room for 1 printer\./)).toBeOnTheScreen();
  });

  it("opens the paywall for a fourth material added inline", async () => {
    await renderApp({ records: { materials: buildMaterials(3) } });

    await selectOption(/^Material/, "Add material");

    expect(screen.getByText(/The free plan has room for 3 materials\./)).toBeOnTheScreen();
  });

  it("opens the paywall for a second material line", async () => {
    await renderApp();

    await press("Add a colour");

    expect(screen.getByText(/The free plan has one material per job\./)).toBeOnTheScreen();
  });

  it("adds no material line when the paywall is closed", async () => {
    await renderApp();
    await press("Add a colour");

    await press("Close");

    expect(screen.getByLabelText("Weight")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Weight 2")).toBeNull();
  });

  it("adds the material line after a purchase and keeps the typed weight", async () => {
    await renderApp();
    await fillField("Weight", "125");
    await press("Add a colour");

    await buyPro();

    expect(await screen.findByLabelText("Weight 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Weight 1")).toHaveDisplayValue("125");
  });

  it("opens the paywall for purge", async () => {
    await renderApp();

    await press(/^Purge/);

    expect(screen.getByText(/Purge is part of Pro\./)).toBeOnTheScreen();
  });

  it("shows the purge fields after a purchase", async () => {
    await renderApp();
    await press(/^Purge/);

    await buyPro();

    expect(screen.getByLabelText("Colour changes")).toBeOnTheScreen();
  });
});
