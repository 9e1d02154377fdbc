import { buildMaterial, buildOrder, buildPrinter } from "../../test/builders";
import { MemoryServer } from "../../test/sync/memory-server";
import { TestDevice } from "../../test/sync/test-device";
import { failConnection } from "../../test/sync/test-network";
import { isWaitingForPull } from "./sync-state";

const EMAIL = "studio@example.com";
let server;
let account;
let device;

beforeEach(async () => {
  server = new MemoryServer();
  account = server.getAccount(EMAIL);
  device = await TestDevice.createSignedIn(server, EMAIL);
});

function getSyncState() {
  return device.engine.syncState.getValue();
}

it("pulls a page again when its records could not be stored", async () => {
  const material = buildMaterial();
  account.storeRecord("materials", material);
  device.storage.isFull = true;
  await expect(device.sync()).rejects.toThrow("storage is full");

  device.storage.isFull = false;
  await device.sync();

  expect(device.getRecords().materials).toEqual([material]);
});

describe("an interrupted pull", () => {
  beforeEach(async () => {
    server.pageSize = 2;
    for (let index = 0; index < 3; index += 1) account.storeRecord("orders", buildOrder());
    device.network.interceptNext("GET /sync", (forward) => forward(), failConnection);
    await device.engine.sync();
    await device.restart();
  });

  it("counts as half done, across a restart", () => {
    expect(isWaitingForPull(getSyncState())).toBe(true);
  });

  it("resumes after the last stored page", async () => {
    device.network.requestedRoutes.length = 0;

    await device.sync();

    expect(device.network.requestedRoutes).toEqual(["GET /sync"]);
    expect(device.getRecords().orders).toHaveLength(3);
    expect(isWaitingForPull(getSyncState())).toBe(false);
  });

  it("is not waited for after a sign-out", async () => {
    await device.engine.signOut();

    expect(isWaitingForPull(getSyncState())).toBe(false);
  });
});

describe("a record that this release cannot read", () => {
  let printer;
  let newerVersion;

  /** Changes the stored record in place, which is how an updated app would see it. */
  function simulateAppUpdate() {
    newerVersion.technology = "resin";
    return device.restart();
  }

  beforeEach(async () => {
    printer = buildPrinter();
    account.storeRecord("printers", printer);
    await device.sync();
    newerVersion = { ...printer, technology: "laser", updatedAt: "2027-03-02T00:00:00.000Z" };
    account.storeRecord("printers", newerVersion);
    account.storeRecord("materials", buildMaterial());
    await device.sync();
  });

  it("is reported, and does not block other records", () => {
    expect(getSyncState().unreadableKeys).toEqual([`printers:${printer.id}`]);
    expect(device.getRecords()).toMatchObject({ printers: [printer], materials: [{}] });
  });

  it("arrives after the app is updated", async () => {
    await device.sync();

    await simulateAppUpdate();
    await device.sync();

    expect(device.getRecords().printers).toEqual([newerVersion]);
    expect(getSyncState().unreadableKeys).toEqual([]);
  });

  it("is not overwritten by a local edit until it can be listed", async () => {
    await device.editRecord("printers", printer.id, { name: "Renamed" });
    await device.sync();
    expect(account.readPage(null, 10).printers).toEqual([newerVersion]);

    await simulateAppUpdate();
    await device.sync();

    expect(account.readPage(null, 10).printers).toMatchObject([{ name: "Renamed" }]);
    expect(device.listReplacedEdits()).toMatchObject([{ replacedVersion: newerVersion }]);
  });
});
