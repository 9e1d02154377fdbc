import { buildMaterial } from "../../test/builders";
import { MemoryServer } from "../../test/sync/memory-server";
import { TestDevice } from "../../test/sync/test-device";
import { SYNC_DEBOUNCE_MS, syncAfterEdits } from "./sync-after-edits";

const EMAIL = "studio@example.com";
let server;
let device;
let startSync;
let subscription;

beforeEach(async () => {
  server = new MemoryServer();
  device = await TestDevice.createSignedIn(server, EMAIL);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  startSync = jest.fn();
  subscription = syncAfterEdits(device.recordStore, startSync);
  await device.recordStore.saveRecord("materials", buildMaterial());
});

afterEach(() => jest.useRealTimers());

it("starts one sync after a series of edits", async () => {
  jest.advanceTimersByTime(SYNC_DEBOUNCE_MS - 1);
  await device.recordStore.saveRecord("materials", buildMaterial());
  jest.advanceTimersByTime(SYNC_DEBOUNCE_MS - 1);
  expect(startSync).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(startSync).toHaveBeenCalledTimes(1);
});

it("ignores what a sync writes", async () => {
  jest.runAllTimers();
  await server.restoreBackup();
  server.getAccount(EMAIL).storeRecord("materials", buildMaterial());

  await device.sync();
  jest.runAllTimers();

  expect(startSync).toHaveBeenCalledTimes(1);
});

it("starts the scheduled sync early on flush, and only once", () => {
  subscription.flush();
  expect(startSync).toHaveBeenCalledTimes(1);

  subscription.flush();
  jest.runAllTimers();

  expect(startSync).toHaveBeenCalledTimes(1);
});

it("starts no sync after stop", () => {
  subscription.stop();
  jest.runAllTimers();

  expect(startSync).not.toHaveBeenCalled();
});
