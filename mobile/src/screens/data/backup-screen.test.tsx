import { buildBackupFile } from "@layerworth/core/test/backup-files";
import {
  buildMaterial,
  buildOrder,
  buildPrinter,
  buildProfile,
} from "@layerworth/core/test/builders";
import { buildPngLogo } from "@layerworth/core/test/logo-images";
import { createMemoryLogoStore } from "@layerworth/core/test/sync/memory-logo-store";
import { screen } from "@testing-library/react-native";

import { openTab, press } from "@test/interactions";
import { renderApp } from "@test/render-app";

type Options = Parameters<typeof renderApp>[0];

const material = buildMaterial({ pricePerKg: 20 });
const LATER = "2027-03-10T09:00:00.000Z";

async function openBackup(options: Options = {}) {
  const app = await renderApp(options);
  await openTab("Account");
  await press(/^Backup and restore/);
  const getSharedText = () =>
    new TextDecoder().decode(
      app.services.shareService.shareFile.mock.calls[0]![0].content as Uint8Array,
    );
  return { ...app, getSharedText };
}

async function pickBackup(content: string | Uint8Array, options: Options = {}) {
  const app = await openBackup(options);
  app.services.fileService.queuePick("backup.json", content);
  await press("Choose a backup");
  return app;
}

it("moves a workshop to a new phone, offline and on the free plan", async () => {
  const order = buildOrder();
  const oldPhone = await openBackup({ records: { materials: [material], orders: [order] } });
  await press("Save a backup");
  screen.unmount();

  const newPhone = await pickBackup(oldPhone.getSharedText());
  await press("Restore 2 items");

  expect(await screen.findByText("2 items restored")).toBeOnTheScreen();
  expect(await newPhone.readStoredRecords()).toMatchObject({
    materials: [{ id: material.id }],
    orders: [{ id: order.id, snapshot: order.snapshot }],
  });
});

it("keeps the token, the device id and the plan out of a backup", async () => {
  const app = await openBackup({
    records: { materials: [material] },
    billingScenario: "lifetime",
    prepare: (services) => services.storage.setItem("deviceId", material.updatedBy),
  });
  await app.services.tokenStore.setToken("secret-token");

  await press("Save a backup");

  expect(app.getSharedText()).not.toMatch(
    new RegExp(`secret-token|lifetime|${material.updatedBy}`),
  );
});

it("shows both versions of a newer edit, and keeps the phone's by default", async () => {
  const materials = [{ ...material, pricePerKg: 25, updatedAt: LATER }];
  const file = await buildBackupFile({ materials: [material], printers: [buildPrinter()] });
  const app = await pickBackup(file, { records: { materials } });
  expect(await screen.findByText("$25.00")).toBeOnTheScreen();
  expect(screen.getByText("$20.00")).toBeOnTheScreen();

  await press("Restore 1 item");

  expect(await app.readStoredRecords()).toMatchObject({ materials, printers: [{}] });
});

it("brings a deleted record back when the owner chooses to", async () => {
  const materials = [{ ...material, deleted: true, updatedAt: LATER }];
  const app = await pickBackup(await buildBackupFile({ materials: [material] }), {
    records: { materials },
  });

  await press("Bring back", "radio");
  await press("Restore 1 item");

  expect((await app.readStoredRecords()).materials).toMatchObject([{ deleted: false }]);
});

it("says that records past the free limits will be kept", async () => {
  await pickBackup(await buildBackupFile({ printers: [buildPrinter(), buildPrinter()] }));

  expect(await screen.findByText(/1 item will be past the free plan’s limits/)).toBeOnTheScreen();
});

it("says when the phone already has everything", async () => {
  const records = { materials: [material] };

  await pickBackup(await buildBackupFile(records), { records });

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

it("restores a logo file that the phone has lost", async () => {
  const logoStore = createMemoryLogoStore();
  const logoHash = await logoStore.saveLogo(buildPngLogo());
  const records = { profile: [buildProfile({ logoHash })] };
  const app = await pickBackup(await buildBackupFile(records, logoStore), { records });

  await press("Restore 1 item");

  expect(await app.services.logoStore.readLogo(logoHash)).not.toBeNull();
});

it.each([
  ["a damaged backup", (text: string) => text.slice(0, -20), /This backup is damaged/],
  [
    "a newer backup",
    (text: string) => text.replace('"version":1', '"version":2'),
    /A newer version/,
  ],
])("refuses %s and changes nothing", async (_, edit, message) => {
  const text = new TextDecoder().decode(await buildBackupFile({ materials: [material] }));

  const app = await pickBackup(edit(text));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect((await app.readStoredRecords()).materials).toEqual([]);
});

it("keeps the preview when the write fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const app = await pickBackup(await buildBackupFile({ materials: [material] }));
  app.services.storage.isFull = true;

  await press("Restore 1 item");

  expect(await screen.findByText(/Could not finish/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Restore 1 item" })).toBeEnabled();
});

it("reports a stored value that could not be read, and shares it as it was", async () => {
  const app = await openBackup({
    prepare: ({ storage }) => storage.setItem("record:orders:1", '{"title":"Hoo'),
  });
  expect(await screen.findByText("1 saved item could not be read")).toBeOnTheScreen();

  await press("Share the damaged data");

  expect(JSON.parse(app.getSharedText())).toMatchObject([{ text: '{"title":"Hoo' }]);
});
