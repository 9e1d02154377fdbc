import fc from "fast-check";

import { quoteInputArbitrary } from "../../test/arbitraries";
import { buildBackupFile } from "../../test/backup-files";
import { buildMaterial, buildOrder, buildPrinter, buildProfile, NOW } from "../../test/builders";
import { buildPngLogo } from "../../test/logo-images";
import { openSeededStore } from "../../test/seeded-store";
import { createMemoryLogoStore } from "../../test/sync/memory-logo-store";
import {
  hardwareItemArbitrary,
  materialArbitrary,
  printerArbitrary,
} from "../../test/workshop-arbitraries";
import { createMemoryByteSource } from "../file-import/byte-source";
import { mergeServerVersion } from "../sync/conflicts/merge-server-version";
import { ONBOARDING_TIMESTAMP } from "../workshop/business-profile";
import { countExcessAfterRestore, planRestore } from "./plan-restore";
import { readBackup } from "./read-backup";
import { restoreBackup } from "./restore-backup";

const material = buildMaterial({ pricePerKg: 20 });
const LATER = "2027-03-10T09:00:00.000Z";
const laterMaterial = { ...material, pricePerKg: 25, updatedAt: LATER };
const deletedMaterial = { ...material, deleted: true, updatedAt: LATER };

async function prepareRestore(bytes, phoneRecords = {}) {
  const { store, storage } = await openSeededStore(phoneRecords);
  const logoStore = createMemoryLogoStore();
  const backup = await readBackup(createMemoryByteSource(bytes), store.deviceId);
  const items = planRestore(backup.records, store.getRecords());
  const restore = (chosenItems = []) => {
    const chosenKeys = new Set(chosenItems.map(({ key }) => key));
    return restoreBackup(backup, { recordStore: store, logoStore, now: NOW, chosenKeys });
  };
  return { store, storage, logoStore, items, restore };
}

function mergeWithServer(store, serverMaterial) {
  const entry = store.state.getState().entries.materials.get(serverMaterial.id);
  const context = { deviceId: store.deviceId, unconfirmedVersionIds: new Set() };
  return mergeServerVersion(entry, serverMaterial, context);
}

async function prepareMaterials(backupMaterial, phoneMaterial) {
  const bytes = await buildBackupFile({ materials: [backupMaterial] });
  return prepareRestore(bytes, { materials: phoneMaterial ? [phoneMaterial] : [] });
}

it("returns the same records on an empty phone, tombstones included", async () => {
  const orderArbitrary = fc
    .tuple(quoteInputArbitrary, fc.string({ unit: "grapheme" }), fc.boolean())
    .map(([quoteInput, notes, deleted]) => buildOrder({ ...quoteInput, notes, deleted }));
  const recordsArbitrary = fc.record({
    profile: fc.array(
      fc.string().map((name) => buildProfile({ name })),
      { maxLength: 1 },
    ),
    printers: fc.array(printerArbitrary, { maxLength: 3 }),
    materials: fc.array(materialArbitrary, { maxLength: 3 }),
    hardware: fc.array(hardwareItemArbitrary, { maxLength: 3 }),
    orders: fc.array(orderArbitrary, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const { store, restore } = await prepareRestore(await buildBackupFile(records));

      await restore();

      for (const [collection, list] of Object.entries(records)) {
        const expected = list.map((record) => ({ ...record, updatedBy: store.deviceId }));
        expect(store.getRecords()[collection]).toEqual(expected);
      }
    }),
    { numRuns: 50 },
  );
});

it("restores the logo", async () => {
  const oldLogoStore = createMemoryLogoStore();
  const logo = new Uint8Array(buildPngLogo());
  const logoHash = await oldLogoStore.saveLogo(logo);
  const bytes = await buildBackupFile({ profile: [buildProfile({ logoHash })] }, oldLogoStore);
  const { logoStore, restore } = await prepareRestore(bytes);

  await restore();

  expect(await logoStore.readLogo(logoHash)).toEqual(logo);
});

it.each([
  ["add", material, undefined, { pricePerKg: 20 }],
  ["update", laterMaterial, material, { pricePerKg: 25 }],
  ["unchanged", material, { ...material, updatedAt: LATER }, { updatedAt: LATER }],
  ["editedOnPhone", material, laterMaterial, { pricePerKg: 25 }],
  ["deletedOnPhone", material, deletedMaterial, { deleted: true }],
  ["deletedInBackup", deletedMaterial, material, { deleted: false }],
])("plans %s and applies its default", async (action, backupMaterial, phoneMaterial, expected) => {
  const { store, items, restore } = await prepareMaterials(backupMaterial, phoneMaterial);

  await restore();

  expect(items).toMatchObject([{ action }]);
  expect(store.getRecords().materials).toMatchObject([expected]);
});

it.each([
  ["a newer edit", laterMaterial],
  ["a deletion", deletedMaterial],
])("makes the owner's choice over %s a new edit that sync keeps", async (_, phoneMaterial) => {
  const { store, items, restore } = await prepareMaterials(material, phoneMaterial);

  await restore(items);

  expect(mergeWithServer(store, phoneMaterial)).toMatchObject({
    isPending: true,
    record: { pricePerKg: 20, deleted: false, updatedAt: NOW.toISOString() },
  });
});

it("queues an added record for sync, without letting it overwrite later work on the server", async () => {
  const { store, restore } = await prepareMaterials(material);

  await restore();

  const entry = store.state.getState().entries.materials.get(material.id);
  expect(entry.isPending).toBe(true);
  expect(mergeWithServer(store, laterMaterial).record).toEqual(laterMaterial);
});

it("keeps an edit that was made after the preview", async () => {
  const { store, restore } = await prepareMaterials(laterMaterial, material);
  await store.saveRecord("materials", { ...material, pricePerKg: 30 });

  await restore();

  expect(store.getRecords().materials).toMatchObject([{ pricePerKg: 30 }]);
});

it("replaces the profile of a new phone's onboarding", async () => {
  const onboardingProfile = buildProfile({ updatedAt: ONBOARDING_TIMESTAMP });
  const bytes = await buildBackupFile({ profile: [{ ...onboardingProfile, taxPct: 19 }] });
  const { store, restore } = await prepareRestore(bytes, { profile: [onboardingProfile] });

  await restore();

  expect(store.getRecords().profile).toMatchObject([{ taxPct: 19 }]);
});

it("keeps records past the free limits, and counts them", async () => {
  const bytes = await buildBackupFile({ printers: [buildPrinter(), buildPrinter()] });
  const { store, items, restore } = await prepareRestore(bytes, { printers: [buildPrinter()] });
  const excessCount = countExcessAfterRestore(items, new Set(), store.getRecords());

  await restore();

  expect(excessCount).toBe(2);
  expect(store.getRecords().printers).toHaveLength(3);
});

it("completes when it is repeated after a failed write", async () => {
  const { store, storage, restore } = await prepareMaterials(material);
  storage.isFull = true;
  await expect(restore()).rejects.toThrow("full");
  storage.isFull = false;

  await restore();

  expect(store.getRecords().materials).toHaveLength(1);
});
