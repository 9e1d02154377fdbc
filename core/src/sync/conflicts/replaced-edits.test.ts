import { buildMaterial } from "../../../test/builders";
import { MemoryServer } from "../../../test/sync/memory-server";
import { TestDevice } from "../../../test/sync/test-device";
import { dismissReplacedEdit, restoreReplacedEdit } from "./replaced-edits";

const EMAIL = "studio@example.com";
let device;
let otherDevice;
let replacedEdit;

async function renameOnOtherDevice(name) {
  otherDevice.advanceClock(1000);
  await otherDevice.editRecord("materials", device.getRecords().materials[0].id, { name });
  await otherDevice.sync();
  await device.sync();
}

beforeEach(async () => {
  const server = new MemoryServer();
  device = await TestDevice.createSignedIn(server, EMAIL);
  const { id } = await device.recordStore.saveRecord("materials", buildMaterial());
  await device.sync();
  otherDevice = await TestDevice.createSignedIn(server, EMAIL);
  await device.editRecord("materials", id, { name: "Loser" });
  await renameOnOtherDevice("Winner");
  [replacedEdit] = device.listReplacedEdits();
});

it("restores a version as a new edit, which reaches the other phone", async () => {
  await restoreReplacedEdit(device.recordStore, replacedEdit, device.now);
  await device.sync();
  await otherDevice.sync();

  expect(otherDevice.getRecords().materials).toMatchObject([{ name: "Loser" }]);
  expect(device.listReplacedEdits()).toEqual([]);
});

it("keeps a version that arrived after the owner compared the two", async () => {
  await renameOnOtherDevice("Unseen");

  await restoreReplacedEdit(device.recordStore, replacedEdit, device.now);

  expect(device.listReplacedEdits()).toMatchObject([
    { currentVersion: { name: "Loser" }, replacedVersion: { name: "Unseen" } },
  ]);
});

it("dismisses a version without editing the record", async () => {
  await dismissReplacedEdit(device.recordStore, replacedEdit);

  expect(device.listReplacedEdits()).toEqual([]);
  expect(device.getRecords().materials).toMatchObject([{ name: "Winner" }]);
  expect(device.countPendingChanges()).toBe(0);
});
