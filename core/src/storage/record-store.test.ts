import { buildMaterial, buildOrder, generateId, NOW } from "../../test/builders";
import { createMemoryStorage } from "../../test/memory-storage";
import { seedStorage } from "../../test/seed-storage";
import { listQuarantinedValues } from "./quarantine";
import { getEntryKey } from "./record-entry";
import { RecordStore } from "./record-store";

const INSERT = { name: "M3 insert", unitCost: 0.08 };

async function openStore(records = {}, storage = createMemoryStorage()) {
  await seedStorage(storage, records);
  return {
    storage,
    store: await RecordStore.open({ storage, generateId, getCurrentTime: () => NOW }),
  };
}

it("loads a created record after a restart", async () => {
  const { store, storage } = await openStore();
  const item = await store.createRecord("hardware", INSERT);

  const reopened = await openStore({}, storage);

  expect(reopened.store.getRecords().hardware).toEqual([item]);
});

it("keeps its device id across restarts", async () => {
  const { store, storage } = await openStore();

  expect((await openStore({}, storage)).store.deviceId).toBe(store.deviceId);
});

it("changes nothing in memory when the write fails", async () => {
  const { store, storage } = await openStore();
  storage.isFull = true;

  await expect(store.createRecord("hardware", INSERT)).rejects.toThrow("storage is full");

  expect(store.getRecords().hardware).toEqual([]);
});

it("refuses an invalid record", async () => {
  const { store } = await openStore();

  await expect(store.createRecord("hardware", { ...INSERT, unitCost: -1 })).rejects.toThrow(
    "unitCost",
  );
});

it("stamps an edit after a version from a clock that is ahead", async () => {
  const material = buildMaterial({ updatedAt: "2030-01-01T00:00:00.000Z" });
  const { store } = await openStore({ materials: [material] });

  const saved = await store.saveRecord("materials", material);

  expect(saved.updatedAt).toBe("2030-01-01T00:00:00.001Z");
});

it("applies concurrent changes one after the other", async () => {
  const material = buildMaterial({ pricePerKg: 20 });
  const { store } = await openStore({ materials: [material] });
  const raisePrice = () =>
    store.changeRecord("materials", material.id, (current) => ({
      ...current,
      pricePerKg: current.pricePerKg + 1,
    }));

  await Promise.all([raisePrice(), raisePrice()]);

  expect(store.getRecords().materials[0].pricePerKg).toBe(22);
});

it("keeps another device's change that arrived while a form was open", async () => {
  const opened = buildMaterial();
  const arrived = { ...opened, pricePerKg: 25, updatedAt: "2027-03-10T00:00:00.000Z" };
  const { store } = await openStore({ materials: [arrived] });

  await store.saveRecord("materials", { ...opened, name: "Renamed" });

  expect(store.state.getState().entries.materials.get(opened.id).replacedVersions).toEqual([
    arrived,
  ]);
});

it("keeps a change from a cloned phone that has the same device id", async () => {
  const opened = buildMaterial();
  const { store } = await openStore({ materials: [opened] });
  const arrived = { ...opened, updatedAt: "2027-03-10T00:00:00.000Z", updatedBy: store.deviceId };
  await store.updateEntries("materials", (entries) => [
    { ...entries.get(opened.id), record: arrived, isPending: false },
  ]);

  await store.saveRecord("materials", { ...opened, name: "Renamed" });

  expect(store.state.getState().entries.materials.get(opened.id).replacedVersions).toEqual([
    arrived,
  ]);
});

it("finds no conflict between two of its own edits", async () => {
  const opened = buildMaterial();
  const { store } = await openStore({ materials: [opened] });

  await store.saveRecord("materials", { ...opened, name: "First" });
  await store.saveRecord("materials", { ...opened, name: "Second" });

  expect(store.state.getState().entries.materials.get(opened.id).replacedVersions).toEqual([]);
});

it("drops the client's details from a deleted order", async () => {
  const order = buildOrder({ clientContact: "cafe@example.com", notes: "Back door" });
  const { store } = await openStore({ orders: [order] });

  await store.deleteRecord("orders", order.id);

  expect(store.getRecords().orders[0]).toMatchObject({
    deleted: true,
    clientName: "",
    clientContact: "",
    notes: "",
  });
});

it.each([
  ["truncated JSON", '{"record":{"id"'],
  ["null", "null"],
  ["a record without its fields", '{"record":{"id":"broken"},"replacedVersions":[]}'],
])("keeps %s aside and loads the other records", async (_name, text) => {
  const material = buildMaterial();
  const storage = createMemoryStorage(new Map([[getEntryKey("materials", "broken"), text]]));

  const { store } = await openStore({ materials: [material] }, storage);

  expect(store.getRecords().materials).toEqual([material]);
  expect(await listQuarantinedValues(storage)).toMatchObject([{ text }]);
});

it("leaves an unreadable value in place when a full storage cannot move it", async () => {
  const { storage } = await openStore();
  storage.values.set(getEntryKey("materials", "broken"), "{");
  storage.isFull = true;

  await expect(openStore({}, storage)).rejects.toThrow("storage is full");
  expect(storage.values.get(getEntryKey("materials", "broken"))).toBe("{");
});
