import {
  buildHardwareItem,
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  buildProfile,
} from "@layerworth/core/test/builders";
import { calculateSpoolGramsLeft, calculateUsedGrams } from "@layerworth/core/workshop/stock";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fillField, openTab, press, pressInDialog, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

async function openEntry(title: string, options = {}) {
  const app = await renderApp(options);
  await openTab("Workshop");
  await press(new RegExp(`^${title}`));
  return app;
}

async function fillHardwareForm() {
  const app = await openEntry("Hardware");
  await press("Add hardware");
  await fillField("Name", "Magnet");
  await fillField("Unit cost", "0.145");
  return app;
}

describe("printers", () => {
  it("starts from a preset, with its price in USD", async () => {
    const app = await openEntry("Printers");
    await press("Add printer");

    await selectOption("Start from a model", "Bambu Lab P1S");
    await press("Save");

    expect((await app.readStoredRecords()).printers).toMatchObject([
      { name: "Bambu Lab P1S", purchasePrice: 399, powerW: 105 },
    ]);
  });

  it("asks for a preset's price in another currency", async () => {
    const app = await openEntry("Printers", {
      records: { profile: [buildProfile({ currency: "BRL" })] },
    });
    await press("Add printer");

    await selectOption("Start from a model", "Bambu Lab P1S");
    await press("Save");

    expect(screen.getByLabelText("Purchase price")).toHaveDisplayValue("");
    expect((await app.readStoredRecords()).printers).toEqual([]);
  });

  it("names the wear parts of a resin printer", async () => {
    await openEntry("Printers");
    await press("Add printer");

    await press("Resin", "radio");

    expect(screen.getByLabelText("Screen and film")).toBeOnTheScreen();
  });
});

describe("materials", () => {
  const material = buildMaterial({ name: "Jet Black", stockedGrams: 1000 });
  const jobs = [buildJob({ materialLines: [buildMaterialLine({ material, grams: 300 })] })];
  const records = { materials: [material], orders: [buildOrder({ status: "done", jobs })] };

  it("shows the grams that Done orders have left", async () => {
    await openEntry("Materials", { records });

    expect(screen.getByText("700 g left")).toBeOnTheScreen();
  });

  it("takes a typed weight as the grams left", async () => {
    const app = await openEntry("Materials", { records });
    await press(/Jet Black/);

    await fillField("Grams left", "950");
    await press("Save");

    const { materials, orders } = await app.readStoredRecords();
    expect(calculateSpoolGramsLeft(materials[0], calculateUsedGrams(orders))).toBe(950);
  });

  it("sets the density from the type", async () => {
    await openEntry("Materials");
    await press("Add material");

    await selectOption("Type", "PETG");

    expect(screen.getByLabelText("Density")).toHaveDisplayValue("1.27");
  });

  it("accepts a colour code without the hash", async () => {
    const app = await openEntry("Materials", { records });
    await press(/Jet Black/);

    await fillField("Colour code", "00AE42");
    await press("Save");

    expect((await app.readStoredRecords()).materials[0].colour).toBe("#00ae42");
  });

  it("blocks Save while the price is empty", async () => {
    await openEntry("Materials");
    await press("Add material");
    await fillField("Name", "Silk Gold");

    await press("Save");

    expect(screen.getByText("Fill in this field.")).toBeOnTheScreen();
  });

  it("finds a material by its type", async () => {
    const materials = [material, buildMaterial({ name: "Ocean Blue", type: "PETG" })];
    await openEntry("Materials", { records: { materials } });

    await fillField("Search materials", "petg");

    expect(screen.getByText("Ocean Blue")).toBeOnTheScreen();
    expect(screen.queryByText("Jet Black")).toBeNull();
  });
});

describe("a record's form", () => {
  it("lists the record after Save", async () => {
    await fillHardwareForm();

    await press("Save");

    expect(screen.getByRole("button", { name: /Magnet/ })).toHaveTextContent(/\$0\.145/);
  });

  it("saves once on a double tap", async () => {
    const app = await fillHardwareForm();
    const saveButton = screen.getByRole("button", { name: "Save" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await app.readStoredRecords()).hardware).toHaveLength(1);
  });

  it("stays open with its values when the write fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const app = await fillHardwareForm();
    app.services.storage.isFull = true;

    await press("Save");

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Magnet");
  });

  it("asks before it discards changes", async () => {
    await fillHardwareForm();

    await press("Cancel");
    await pressInDialog("Discard");

    expect(screen.getByText("No hardware yet")).toBeOnTheScreen();
  });

  it("closes without asking when nothing changed", async () => {
    await openEntry("Materials");
    await press("Add material");

    await press("Cancel");

    expect(screen.getByText("No materials yet")).toBeOnTheScreen();
  });

  it("deletes after a dialog that names the record", async () => {
    const app = await openEntry("Hardware", {
      records: { hardware: [buildHardwareItem({ name: "Magnet" })] },
    });
    await press(/Magnet/);

    await press("Delete");
    expect(screen.getByText("Delete “Magnet”?")).toBeOnTheScreen();
    await pressInDialog("Delete");

    expect((await app.readStoredRecords()).hardware).toMatchObject([{ deleted: true }]);
  });
});

describe("business rates", () => {
  it("saves the rates and keeps the rest of the profile", async () => {
    const app = await openEntry("Business", {
      records: { profile: [buildProfile({ taxId: "DE1" })] },
    });

    await fillField("Labour rate", "32");
    await press("Save");

    expect((await app.readStoredRecords()).profile).toMatchObject([
      { laborRate: 32, taxId: "DE1" },
    ]);
  });

  it("refuses a fee of 100%", async () => {
    await openEntry("Business");

    await fillField("Fee", "100");

    expect(screen.getByText("The fee must stay below 100% of the price.")).toBeOnTheScreen();
  });

  it("says what is allowed for a fee that is not a number", async () => {
    await openEntry("Business");

    await fillField("Fee", "x");

    expect(screen.getByText("Enter a number, such as 12.5.")).toBeOnTheScreen();
  });
});

it("names the free limit apart from the count when a lapsed plan has more printers", async () => {
  await renderApp({ records: { printers: [buildPrinter(), buildPrinter(), buildPrinter()] } });
  await openTab("Workshop");

  await press(/^Printers/);

  expect(screen.getByText("3 (limit 1 on the free plan)")).toBeOnTheScreen();
});
