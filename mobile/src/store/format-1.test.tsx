/** The fixtures are what format version 1 wrote. Every later release must open them unchanged. */
import { readFileSync } from "node:fs";

import { readBackup } from "@layerworth/core/backup/read-backup";
import { createMemoryByteSource } from "@layerworth/core/file-import/byte-source";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import { COLLECTION_NAMES, RECORD_SCHEMAS } from "@layerworth/core/records/collections";
import { listQuarantinedValues } from "@layerworth/core/storage/quarantine";
import { OTHER_DEVICE_ID } from "@layerworth/core/test/builders";
import { screen } from "@testing-library/react-native";
import storedValues from "@test/format-1/storage.json";
import { renderApp } from "@test/render-app";
import { createTestServices } from "@test/test-services";

import { openStores } from "./stores";

const storedPairs = Object.entries(storedValues);

function listStoredEntries(collection) {
  return storedPairs
    .filter(([key]) => key.startsWith(`record:${collection}:`))
    .map(([, text]) => JSON.parse(text));
}

/** The phone was signed in, so its keychain holds a token beside the stored values. */
async function loadFixture({ storage, tokenStore }) {
  await storage.multiSet(storedPairs);
  await tokenStore.setToken("stored-token");
}

async function openFixture() {
  const services = createTestServices();
  await loadFixture(services);
  return { storage: services.storage, ...(await openStores(services)) };
}

it("finds no value unreadable", async () => {
  const { storage } = await openFixture();

  expect(await listQuarantinedValues(storage)).toEqual([]);
});

it.each(COLLECTION_NAMES)("loads every entry of %s with its sync state", async (collection) => {
  const { recordStore } = await openFixture();

  expect([...recordStore.state.getState().entries[collection].values()]).toMatchObject(
    listStoredEntries(collection),
  );
});

it.each(COLLECTION_NAMES)("can save every record of %s again", async (collection) => {
  const records = (await openFixture()).recordStore.getRecords()[collection];

  expect(records.map((record) => RECORD_SCHEMAS[collection].parse(record))).toEqual(records);
});

it("prices every order as it was quoted", async () => {
  const { orders } = (await openFixture()).recordStore.getRecords();

  expect(orders.map(calculateQuote)).toMatchObject(orders.map((order) => order.snapshot));
});

it("keeps the session and the sync cursor", async () => {
  const { syncEngine } = await openFixture();

  expect(syncEngine.syncState.getValue()).toMatchObject(JSON.parse(storedValues.syncState));
});

it("opens the app on the stored draft", async () => {
  await renderApp({
    billingScenario: "storeUnavailable",
    prepare: loadFixture,
  });

  expect(screen.getByLabelText("Weight 3")).toHaveDisplayValue("122");
});

it("reads the backup file with every order and the logo", async () => {
  const bytes = readFileSync(require.resolve("@test/format-1/backup.json"));

  const { records, logo } = await readBackup(createMemoryByteSource(bytes), OTHER_DEVICE_ID);

  expect(records.orders).toMatchObject(
    listStoredEntries("orders").map(({ record: { updatedBy, ...order } }) => order),
  );
  expect(logo.hash).toBe(records.profile[0].logoHash);
});
