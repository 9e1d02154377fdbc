import { buildJob, buildMaterial, buildOrder, buildPrinter } from "@layerworth/core/test/builders";
import {
  buyPro,
  openPaywallFromAccount,
  queryPaywall,
  setBillingScenario,
} from "@test/billing-helpers";
import { fillField, openTab, press, pressInDialog } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const records = {
  printers: [1, 2].map((number) => buildPrinter({ name: `Printer ${number}` })),
  materials: [1, 2, 3, 4].map((number) => buildMaterial({ name: `Spool ${number}` })),
  orders: [1, 2, 3, 4].map(() => buildOrder({ jobs: [buildJob({ purgeGrams: 5 })] })),
};

async function openList(listName: string) {
  await openTab("Workshop");
  await press(new RegExp(`^${listName}`));
}

describe.each([
  {
    listName: "Printers",
    collection: "printers",
    oldestName: "Printer 1",
    lockedName: "Printer 2",
  },
  { listName: "Materials", collection: "materials", oldestName: "Spool 1", lockedName: "Spool 4" },
] as const)("$listName", ({ listName, collection, oldestName, lockedName }) => {
  async function openRecord(name: string) {
    const app = await renderApp({ records, billingScenario: "expired" });
    await openList(listName);
    await press(new RegExp(name));
    return app;
  }

  it("marks only the record past the limit", async () => {
    await renderApp({ records, billingScenario: "expired" });

    await openList(listName);

    expect(screen.getByRole("button", { name: /Locked/ })).toHaveTextContent(
      new RegExp(lockedName),
    );
  });

  it("keeps the oldest record editable", async () => {
    const app = await openRecord(oldestName);

    await fillField("Name", "Renamed");
    await press("Save");

    expect((await app.readStoredRecords())[collection]).toContainEqual(
      expect.objectContaining({ name: "Renamed" }),
    );
  });

  it("shows a locked record read-only", async () => {
    await openRecord(lockedName);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue(lockedName);
    expect(screen.getByLabelText("Name")).toHaveProp("readOnly", true);
    expect(screen.queryByRole("button", { name: "Save", disabled: false })).toBeNull();
  });

  it("unlocks the open form after a purchase", async () => {
    const app = await openRecord(lockedName);

    await press("Unlock with Pro");
    await buyPro();
    await fillField("Name", "Renamed");
    await press("Save");

    const [lockedRecord] = records[collection].slice(-1);
    expect((await app.readStoredRecords())[collection]).toContainEqual(
      expect.objectContaining({
        ...lockedRecord,
        name: "Renamed",
        updatedAt: expect.any(String),
        updatedBy: expect.any(String),
      }),
    );
  });

  it("deletes a locked record", async () => {
    await openRecord(lockedName);

    await press("Delete");
    await pressInDialog("Delete");

    expect(await screen.findByText(`Deleted “${lockedName}”`)).toBeOnTheScreen();
  });

  it("unlocks the next record when an older one is deleted", async () => {
    await openRecord(oldestName);

    await press("Delete");
    await pressInDialog("Delete");

    expect(
      await screen.findByRole("button", { name: new RegExp(lockedName) }),
    ).not.toHaveTextContent(/Locked/);
  });
});

it("loses nothing over a lapse, a restart and a renewal", async () => {
  const app = await renderApp({ records, billingScenario: "monthly" });
  const expected = await app.readStoredRecords();

  await setBillingScenario(app.services, "expired");
  await app.restart();
  await openPaywallFromAccount("Renew Pro");
  await buyPro();
  await openList("Materials");

  expect(screen.getAllByRole("button", { name: /Spool \d/ })).toHaveLength(4);
  expect(screen.queryByText("Locked")).toBeNull();
  expect(await app.readStoredRecords()).toEqual(expected);
});

describe("a calculator draft with a purge", () => {
  async function lapseWithPurgeDraft() {
    const app = await renderApp({ billingScenario: "monthly" });
    await fillField("Weight", "100");
    await fillField("Price per kg", "20");
    await fillField("Hours", "1");
    await press(/^Purge/);
    await fillField("Purge weight", "12");
    await setBillingScenario(app.services, "expired");
  }

  it("opens the paywall on Save as order", async () => {
    await lapseWithPurgeDraft();

    await press("Save as order");

    expect(await screen.findByText(/Purge is part of Pro\./)).toBeOnTheScreen();
  });

  it("has its purge again after a renewal", async () => {
    await lapseWithPurgeDraft();

    await press(/^Purge/);
    await buyPro();

    expect(screen.getByLabelText("Purge weight")).toHaveDisplayValue("12");
  });

  it("can be saved once the purge is removed", async () => {
    await lapseWithPurgeDraft();

    await press("Remove the purge");
    await press("Save as order");

    expect(await screen.findByLabelText("Client")).toBeOnTheScreen();
    expect(queryPaywall()).toBeNull();
  });
});
