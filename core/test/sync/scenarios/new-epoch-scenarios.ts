import {
  buildHardwareItem,
  buildMaterial,
  buildOrder,
  buildPrinter,
  buildProfile,
  buildRecordLists,
} from "../../builders";
import { SQUARE_LOGO } from "../logo-samples";
import type { SyncBackend } from "../sync-backend";
import { generateEmail, TestDevice } from "../test-device";
import { failConnection } from "../test-network";

async function saveWorkshop({ recordStore, logoStore }: TestDevice) {
  const logoHash = await logoStore.saveLogo(SQUARE_LOGO);
  await recordStore.saveRecord("profile", buildProfile({ laborRate: 40, logoHash }));
  await recordStore.saveRecord("printers", buildPrinter());
  await recordStore.saveRecords("materials", [buildMaterial(), buildMaterial({ deleted: true })]);
  await recordStore.saveRecord("hardware", buildHardwareItem());
  await recordStore.saveRecord("orders", buildOrder());
  return logoHash;
}

export function describeNewEpochScenarios(getBackend: () => SyncBackend) {
  async function readServerRecords(email: string) {
    return (await TestDevice.createSignedIn(getBackend(), email)).getRecords();
  }

  async function createSyncedWorkshop() {
    const email = generateEmail();
    const device = await TestDevice.createSignedIn(getBackend(), email);
    const logoHash = await saveWorkshop(device);
    await device.sync();
    return { email, device, logoHash };
  }

  describe("a change of account", () => {
    it("uploads nothing before the owner agrees, even after a restart", async () => {
      const { device } = await createSyncedWorkshop();
      const otherEmail = generateEmail();
      await device.engine.signOut();

      await device.signIn(otherEmail);
      await device.sync();
      await device.restart();
      await device.sync();

      expect(await readServerRecords(otherEmail)).toEqual(buildRecordLists());
    });

    it("then uploads every local record and the logo", async () => {
      const { device, logoHash } = await createSyncedWorkshop();
      const otherEmail = generateEmail();
      await device.engine.signOut();
      await device.signIn(otherEmail);

      await device.engine.confirmAccountChange();
      await device.sync();

      const otherDevice = await TestDevice.createSignedIn(getBackend(), otherEmail);
      expect(otherDevice.getRecords()).toEqual(device.getRecords());
      expect(await otherDevice.logoStore.readLogo(logoHash)).toEqual(SQUARE_LOGO);
    });

    it("uploads every local record to an account that was deleted and created again", async () => {
      const { device, email } = await createSyncedWorkshop();
      const recordsBefore = device.getRecords();
      await device.engine.deleteAccount();

      await device.signIn(email);
      await device.sync();

      expect(await readServerRecords(email)).toEqual(recordsBefore);
    });
  });

  describe("a database restore with a rotated epoch", () => {
    it("brings back every later change, also from a phone that no longer exists", async () => {
      const { device: lostDevice, email } = await createSyncedWorkshop();
      const device = await TestDevice.createSignedIn(getBackend(), email);
      await getBackend().createBackup();
      const printerId = device.getRecords().printers[0]!.id;
      await lostDevice.editRecord("printers", printerId, { name: "After the backup" });
      await lostDevice.recordStore.saveRecord("orders", buildOrder());
      await lostDevice.sync();
      await device.sync();
      const recordsBefore = device.getRecords();

      await getBackend().restoreBackup();
      device.network.interceptNext("GET /sync", (forward) => forward(), failConnection);
      await expect(device.sync()).rejects.toMatchObject({ kind: "network" });
      await device.restart();
      await device.sync();

      expect(await readServerRecords(email)).toEqual(recordsBefore);
      expect(device.countPendingChanges()).toBe(0);
      expect(device.listReplacedEdits()).toEqual([]);
    });
  });
}
