import { Formatter } from "@layerworth/core/formatting/formatter";
import { buildMaterial, NOW } from "@layerworth/core/test/builders";
import { fillField, openTab, press, pressInDialog, returnToForeground } from "@test/interactions";
import { readServerRecords, renderSignedInApp } from "@test/sync-helpers";
import { screen } from "@testing-library/react-native";

const LATER = new Date(NOW.getTime() + 3 * 3_600_000);

function getLastSyncedLabel(time: Date) {
  return `Last synced: ${new Formatter("en-US").formatDateTime(time.toISOString())}`;
}

async function createOrder() {
  await openTab("Calculator");
  await fillField("Weight", "100");
  await press("Save as order");
  await fillField("Client", "Harbour Cafe");
  await press("Save");
  await press("Back");
}

async function deleteMaterial() {
  await openTab("Workshop");
  await press(/^Materials/);
  await press(/Jet Black/);
  await press("Delete");
  await pressInDialog("Delete");
  await press("Back");
}

it("acceptance 10: works offline, and shows a fresh sync time after reconnecting", async () => {
  const app = await renderSignedInApp({ records: { materials: [buildMaterial()] } });
  const expectedRecords = {
    orders: [{ clientName: "Harbour Cafe" }],
    materials: [{ name: "Jet Black", deleted: true }],
  };
  app.network.isOnline = false;

  await createOrder();
  await deleteMaterial();

  await openTab("Account");
  expect(await app.readStoredRecords()).toMatchObject(expectedRecords);
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(await screen.findByText("Not synced")).toBeOnTheScreen();
  expect(screen.getByLabelText("Changes waiting: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText(getLastSyncedLabel(NOW))).toBeOnTheScreen();

  app.services.clock.now = LATER;
  app.network.isOnline = true;
  await returnToForeground();

  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  expect(screen.getByLabelText(getLastSyncedLabel(LATER))).toBeOnTheScreen();
  expect(readServerRecords(app.server)).toMatchObject(expectedRecords);
});
