import { buildHardwareItem, buildMaterial, buildOrder } from "../../test/builders";
import { createMemoryStorage } from "../../test/memory-storage";
import { createJsonResponse, MemoryServer } from "../../test/sync/memory-server";
import { TestDevice } from "../../test/sync/test-device";
import { loseResponse } from "../../test/sync/test-network";
import { listRejectedRecords } from "./pending-changes";
import { MAX_BATCH_BYTE_COUNT } from "./push-batches";
import { RECORD_TOO_LARGE } from "./push-changes";

const EMAIL = "studio@example.com";
let server;
let device;

beforeEach(async () => {
  server = new MemoryServer();
  device = await TestDevice.createSignedIn(server, EMAIL);
});

function listServerRecords() {
  return [...server.getAccount(EMAIL).records.values()].map(({ record }) => record);
}

function listRejections() {
  return listRejectedRecords(device.recordStore.state.getState().entries);
}

function rejectMaterial(id) {
  const superseded = { profile: null, printers: [], materials: [], hardware: [], orders: [] };
  const rejected = [{ type: "materials", id, errors: ["name: Not allowed."] }];
  return createJsonResponse({ superseded, rejected });
}

it("pulls before it pushes", async () => {
  await device.recordStore.saveRecord("materials", buildMaterial());
  device.network.requestedRoutes.length = 0;

  await device.sync();

  expect(device.network.requestedRoutes).toEqual(["GET /sync", "POST /sync"]);
});

it("keeps an edit pending that was made during its push", async () => {
  const { id } = await device.recordStore.saveRecord("materials", buildMaterial());
  device.network.interceptNext("POST /sync", async (forward) => {
    await device.editRecord("materials", id, { name: "Edited meanwhile" });
    return forward();
  });

  await device.sync();
  expect(device.countPendingChanges()).toBe(1);
  await device.sync();

  expect(listServerRecords()).toMatchObject([{ name: "Edited meanwhile" }]);
});

it("does not conflict with its own push after a lost response", async () => {
  const { id } = await device.recordStore.saveRecord("materials", buildMaterial());
  device.network.interceptNext("POST /sync", loseResponse);
  await device.engine.sync();

  await device.editRecord("materials", id, { name: "Second edit" });
  await device.sync();

  expect(listServerRecords()).toMatchObject([{ name: "Second edit" }]);
  expect(device.listReplacedEdits()).toEqual([]);
});

it("lists an edit that another device pushed between the pull and the push", async () => {
  const { id } = await device.recordStore.saveRecord("materials", buildMaterial());
  await device.sync();
  const otherDevice = await TestDevice.createSignedIn(server, EMAIL);
  await otherDevice.editRecord("materials", id, { name: "Earlier" });
  device.advanceClock(1000);
  await device.editRecord("materials", id, { name: "Later" });
  device.network.interceptNext("POST /sync", (forward) => otherDevice.sync().then(forward));

  await device.sync();

  expect(listServerRecords()).toMatchObject([{ name: "Later" }]);
  expect(device.listReplacedEdits()).toMatchObject([{ replacedVersion: { name: "Earlier" } }]);
});

it("lists the edit of a phone that was restored from this one's backup", async () => {
  const { id } = await device.recordStore.saveRecord("materials", buildMaterial());
  await device.sync();
  const copy = await TestDevice.create(server, createMemoryStorage(new Map(device.storage.values)));
  copy.advanceClock(1000);
  await copy.editRecord("materials", id, { name: "Earlier" });
  await copy.signIn(EMAIL);
  await copy.sync();
  device.advanceClock(2000);
  await device.editRecord("materials", id, { name: "Later" });

  await device.sync();

  expect(device.listReplacedEdits()).toMatchObject([{ replacedVersion: { name: "Earlier" } }]);
});

describe("limits", () => {
  function buildLargeOrders(orderCount) {
    return Array.from({ length: orderCount }, () => buildOrder({ notes: "€".repeat(10_000) }));
  }

  it("sends at most 500 records a request", async () => {
    const items = Array.from({ length: 1001 }, () => buildHardwareItem());
    await device.recordStore.saveRecords("hardware", items);

    await device.sync();

    expect(listServerRecords()).toHaveLength(1001);
    expect(device.network.requestedRoutes.filter((route) => route === "POST /sync").length).toBe(3);
  });

  it("limits a request by bytes, not by characters", async () => {
    await device.recordStore.saveRecords("orders", buildLargeOrders(40));
    const byteCounts = [];
    device.network.defaultInterceptor = async (forward, request) => {
      byteCounts.push((await request.clone().arrayBuffer()).byteLength);
      return forward();
    };

    await device.sync();

    expect(Math.max(...byteCounts)).toBeLessThan(MAX_BATCH_BYTE_COUNT + 1000);
  });

  it("splits a batch that exceeds a lower cap of the server", async () => {
    server.maxBodyByteCount = 70_000;
    await device.recordStore.saveRecords("orders", buildLargeOrders(9));

    await device.sync();

    expect(listServerRecords()).toHaveLength(9);
  });

  it("reports a record that exceeds the cap alone, and pushes the others", async () => {
    server.maxBodyByteCount = 20_000;
    const [largeOrder] = buildLargeOrders(1);
    await device.recordStore.saveRecords("orders", [buildOrder(), largeOrder, buildOrder()]);

    await device.sync();

    expect(listServerRecords()).toHaveLength(2);
    expect(listRejections()).toMatchObject([
      { record: { id: largeOrder.id }, errors: [RECORD_TOO_LARGE] },
    ]);
  });
});

describe("a rejected record", () => {
  let material;

  beforeEach(async () => {
    material = await device.recordStore.saveRecord("materials", buildMaterial());
  });

  it("stays on the phone with its reason, across a restart", async () => {
    device.network.interceptNext("POST /sync", async () => rejectMaterial(material.id));

    await device.sync();
    await device.restart();

    expect(listRejections()).toMatchObject([{ record: material, errors: ["name: Not allowed."] }]);
    expect(device.countPendingChanges()).toBe(1);
  });

  it("is cleared when a later sync stores it", async () => {
    device.network.interceptNext("POST /sync", async () => rejectMaterial(material.id));
    await device.sync();

    await device.sync();

    expect(listRejections()).toEqual([]);
    expect(listServerRecords()).toEqual([material]);
  });

  it("does not pass its reason on to an edit made during the push", async () => {
    device.network.interceptNext("POST /sync", async () => {
      await device.editRecord("materials", material.id, { name: "Corrected" });
      return rejectMaterial(material.id);
    });

    await device.sync();

    expect(listRejections()).toEqual([]);
  });
});
