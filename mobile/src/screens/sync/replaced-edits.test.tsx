import {
  buildJob,
  buildMaterial,
  buildOrder,
  buildPrinter,
  buildProfile,
  generateId,
} from "@layerworth/core/test/builders";
import { MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { press, pressInDialog } from "@test/interactions";
import { EMAIL, readServerRecords, renderSignedInApp } from "@test/sync-helpers";
import { screen, waitFor } from "@testing-library/react-native";

/** Opens the comparison of a pending `record` with another device's later version of it. */
async function openConflict(collection, record, laterChanges, otherRecords = []) {
  const server = new MemoryServer();
  const version = { updatedAt: "2027-03-10T09:00:00.000Z", updatedBy: generateId() };
  server.getAccount(EMAIL).storeRecord(collection, { ...record, ...version, ...laterChanges });
  const records = { [collection]: [...otherRecords, record] };
  const app = await renderSignedInApp({ records }, server);
  await press(/^Replaced edits/);
  await press(/Another device/);
  return app;
}

function listDifferenceLabels() {
  return screen.getAllByLabelText(/: replaced /).map(({ props }) => props["aria-label"]);
}

describe("the comparison", () => {
  it("shows only the fields that differ", async () => {
    await openConflict("materials", buildMaterial({ pricePerKg: 20 }), { pricePerKg: 24.5 });

    expect(listDifferenceLabels()).toEqual(["Price per kg: replaced $20.00, current $24.50"]);
  });

  it("names the job of an order in which a field differs", async () => {
    const order = buildOrder({ jobs: [buildJob(), buildJob()] });
    const jobs = [buildJob(), buildJob({ quantity: 12 })];

    await openConflict("orders", order, { jobs, clientName: "Quay Bakery" });

    expect(listDifferenceLabels()).toEqual([
      "Client: replaced Harbour Cafe, current Quay Bakery",
      "Job 2 · Pieces: replaced 1, current 12",
    ]);
  });

  it("shows the rates of the business profile", async () => {
    await openConflict("profile", buildProfile({ taxPct: 19 }), { taxPct: 7 });

    expect(listDifferenceLabels()).toEqual(["Tax: replaced 19%, current 7%"]);
  });
});

it("tells the owner that an edit was replaced", async () => {
  await openConflict("materials", buildMaterial(), { name: "Winner" });

  expect(await screen.findByText(/^An edit was replaced/)).toBeOnTheScreen();
});

it("restores a replaced edit and syncs it", async () => {
  const { server } = await openConflict("materials", buildMaterial(), { name: "Winner" });

  await press("Restore");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  await waitFor(() => expect(readServerRecords(server).materials[0].name).toBe("Jet Black"));
});

it("keeps the current version on request", async () => {
  const app = await openConflict("materials", buildMaterial(), { name: "Winner" });

  await press("Keep current");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  expect((await app.readStoredRecords()).materials).toMatchObject([{ name: "Winner" }]);
});

it("asks before it restores a deletion", async () => {
  const app = await openConflict("materials", buildMaterial({ deleted: true }), { deleted: false });

  await press("Restore");
  expect(screen.getByText("Delete “Jet Black”?")).toBeOnTheScreen();
  await pressInDialog("Delete");

  expect((await app.readStoredRecords()).materials).toMatchObject([{ deleted: true }]);
});

it("opens the paywall when a restore would bring back a second printer", async () => {
  const app = await openConflict("printers", buildPrinter(), { deleted: true }, [buildPrinter()]);

  await press("Restore");

  expect(await screen.findByRole("heading", { name: "Layerworth Pro" })).toBeOnTheScreen();
  expect((await app.readStoredRecords()).printers.filter(({ deleted }) => deleted)).toHaveLength(1);
});

it("keeps the replaced edit when the restore cannot be saved", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const { services } = await openConflict("materials", buildMaterial(), { name: "Winner" });
  services.storage.isFull = true;

  await press("Restore");

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(listDifferenceLabels()).toEqual(["Name: replaced Jet Black, current Winner"]);
  warn.mockRestore();
});
