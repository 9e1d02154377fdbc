import { changeOrderStatus } from "@layerworth/core/orders/order-status";
import { buildOrder, buildPrinter, generateId, NOW } from "@layerworth/core/test/builders";
import { MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { generateEmail, TestDevice } from "@layerworth/core/test/sync/test-device";
import { pullPage, pushBatch } from "@layerworth/core/sync/requests/sync-requests";

import { RecordReplica } from "./record-replica";

async function setUp(orders = [buildOrder()]) {
  const server = new MemoryServer();
  const phone = await TestDevice.createSignedIn(server, generateEmail());
  await phone.recordStore.saveRecords("orders", orders);
  await phone.sync();
  const connection = { apiClient: phone.apiClient, token: await phone.tokenStore.getToken() };
  const dependencies = {
    pullPage: jest.fn((cursor) => pullPage(connection, cursor)),
    pushBatch: jest.fn((records, cursor) => pushBatch(connection, records, cursor)),
    deviceId: generateId(),
    getCurrentTime: () => NOW,
  };
  const replica = new RecordReplica(dependencies);
  const getOrders = () => replica.state.getState().records.orders;
  return { server, phone, connection, dependencies, replica, getOrders, id: orders[0].id };
}

const buildOrders = (count) => Array.from({ length: count }, () => buildOrder());
const moveToQueue = (order) => changeOrderStatus(order, "queue", NOW);

describe("pull", () => {
  it("reports progress and no records until the last page", async () => {
    const { server, replica } = await setUp(buildOrders(5));
    server.pageSize = 2;
    const states = [];
    replica.state.subscribe(({ records, receivedCount, remainingCount }) =>
      states.push(records ? records.orders.length : [receivedCount, remainingCount]),
    );

    await replica.pull();

    expect(states).toEqual([[2, 3], [4, 1], 5]);
  });

  it("keeps the previous records when a later pull fails halfway", async () => {
    const { server, phone, connection, dependencies, replica, getOrders } = await setUp();
    await replica.pull();
    await phone.recordStore.saveRecords("orders", buildOrders(3));
    await phone.sync();
    server.pageSize = 2;
    dependencies.pullPage
      .mockImplementationOnce((cursor) => pullPage(connection, cursor))
      .mockRejectedValueOnce(new Error("offline"));

    await expect(replica.pull()).rejects.toThrow("offline");
    expect(getOrders()).toHaveLength(1);

    await replica.pull();
    expect(getOrders()).toHaveLength(4);
  });

  it("keeps the identity of a list that did not change", async () => {
    const { phone, replica } = await setUp();
    const firstRecords = await replica.pull();
    await phone.recordStore.saveRecord("printers", buildPrinter());
    await phone.sync();

    const secondRecords = await replica.pull();

    expect(secondRecords.printers).toHaveLength(1);
    expect(secondRecords.orders).toBe(firstRecords.orders);
    expect(await replica.pull()).toBe(secondRecords);
  });

  it("drops records that a restored database lacks", async () => {
    const { server, phone, replica, getOrders, id } = await setUp();
    await server.createBackup();
    await phone.recordStore.saveRecord("orders", buildOrder());
    await phone.sync();
    await replica.pull();
    await server.restoreBackup();

    await replica.pull();

    expect(getOrders().map((order) => order.id)).toEqual([id]);
  });

  it("counts the records that it cannot read", async () => {
    const { connection, dependencies, replica } = await setUp();
    const page = await pullPage(connection, null);
    dependencies.pullPage.mockResolvedValueOnce({ ...page, unreadableKeys: ["orders:1"] });

    await replica.pull();

    expect(replica.state.getState().unreadableCount).toBe(1);
  });
});

describe("changeRecord", () => {
  it("applies the change to an edit that has not been pulled yet", async () => {
    const { phone, replica, id } = await setUp();
    await replica.pull();
    await phone.editRecord("orders", id, { notes: "Matte finish" });
    await phone.sync();

    await replica.changeRecord("orders", id, moveToQueue);

    await phone.sync();
    expect(phone.getRecords().orders[0]).toMatchObject({ notes: "Matte finish", status: "queue" });
  });

  it("wins over a version from a device whose clock is ahead", async () => {
    const { phone, replica, id } = await setUp([
      buildOrder({ updatedAt: "2030-01-01T00:00:00.000Z" }),
    ]);

    await replica.changeRecord("orders", id, moveToQueue);

    await phone.sync();
    expect(phone.getRecords().orders[0].status).toBe("queue");
  });

  it("reports an edit that arrived between its pull and its push, and shows it", async () => {
    const { phone, connection, dependencies, replica, getOrders, id } = await setUp();
    dependencies.getCurrentTime = () => new Date(NOW.getTime() + 60_000);
    dependencies.pushBatch.mockImplementationOnce(async (records, cursor) => {
      await phone.editRecord("orders", id, { notes: "Matte finish" });
      await phone.sync();
      return pushBatch(connection, records, cursor);
    });

    await expect(replica.changeRecord("orders", id, moveToQueue)).rejects.toMatchObject({
      kind: "superseded",
    });
    expect(getOrders()[0]).toMatchObject({ notes: "Matte finish", status: "open" });
  });

  it("does not bring a deleted record back", async () => {
    const { phone, dependencies, replica, id } = await setUp();
    await replica.pull();
    await phone.recordStore.deleteRecord("orders", id);
    await phone.sync();

    await expect(replica.changeRecord("orders", id, moveToQueue)).rejects.toMatchObject({
      kind: "deleted",
    });
    expect(dependencies.pushBatch).not.toHaveBeenCalled();
  });

  it("passes on the server's reasons for a rejection, and keeps the stored version", async () => {
    const { dependencies, replica, getOrders, id } = await setUp();
    dependencies.pushBatch.mockResolvedValueOnce({ rejected: [{ errors: ["status: invalid"] }] });

    await expect(replica.changeRecord("orders", id, moveToQueue)).rejects.toMatchObject({
      kind: "rejected",
      reasons: ["status: invalid"],
    });
    expect(getOrders()[0].status).toBe("open");
  });

  it("keeps both of two changes made at once", async () => {
    const { replica, getOrders, id } = await setUp();

    await Promise.all([
      replica.changeRecord("orders", id, moveToQueue),
      replica.changeRecord("orders", id, (order) => ({ ...order, notes: "Matte finish" })),
    ]);

    expect(getOrders()[0]).toMatchObject({ notes: "Matte finish", status: "queue" });
  });
});
