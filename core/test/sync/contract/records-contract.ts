import { pullPage, pushBatch } from "../../../src/sync/requests/sync-requests";
import {
  buildHardwareItem,
  buildMaterial,
  buildOrder,
  buildPrinter,
  buildProfile,
  buildRecordLists,
} from "../../builders";
import type { SyncBackend } from "../sync-backend";
import { connectAccount } from "./auth-contract";

const EARLIER_TIME = "2020-01-01T00:00:00.000Z";
const LATER_TIME = "2027-03-02T00:00:00.001Z";

function buildHardwareItems(itemCount: number) {
  return Array.from({ length: itemCount }, () => buildHardwareItem());
}

export function describeRecordsContract(getBackend: () => SyncBackend) {
  async function connectWithMaterial() {
    const connection = await connectAccount(getBackend());
    const material = buildMaterial();
    await pushBatch(connection, { materials: [material] });
    const { nextCursor: cursor } = await pullPage(connection, null);
    return { connection, material, cursor };
  }

  describe("records contract", () => {
    it("returns every kind of record exactly as it was pushed", async () => {
      const connection = await connectAccount(getBackend());
      const records = {
        profile: [buildProfile({ name: " Café 🧵 ", kwhPrice: 0.3125 })],
        printers: [buildPrinter({ purchasePrice: 999_999_999.9999 })],
        materials: [buildMaterial({ deleted: true })],
        hardware: [buildHardwareItem()],
        orders: [buildOrder({ status: "done", notes: "Line one\r\nLine two\n" })],
      };

      const result = await pushBatch(connection, records);

      expect(result).toEqual({ superseded: buildRecordLists(), unreadableKeys: [], rejected: [] });
      expect((await pullPage(connection, null)).records).toEqual(records);
    });

    it("returns only what arrived after the cursor, however old its updatedAt", async () => {
      const { connection, cursor } = await connectWithMaterial();
      const offlineEdit = buildMaterial({ updatedAt: EARLIER_TIME });

      await pushBatch(connection, { materials: [offlineEdit] });

      expect((await pullPage(connection, cursor)).records.materials).toEqual([offlineEdit]);
    });

    it("stores a later version", async () => {
      const { connection, material, cursor } = await connectWithMaterial();
      const laterVersion = { ...material, name: "Later", updatedAt: LATER_TIME };

      await pushBatch(connection, { materials: [laterVersion] }, cursor);

      expect((await pullPage(connection, null)).records.materials).toEqual([laterVersion]);
    });

    it.each([
      ["an earlier version", { name: "Earlier", updatedAt: EARLIER_TIME }],
      ["a tie", { name: "Tied" }],
      ["a replay", {}],
    ])("answers %s with the stored version and changes nothing", async (_, changes) => {
      const { connection, material, cursor } = await connectWithMaterial();

      const result = await pushBatch(connection, { materials: [{ ...material, ...changes }] });

      expect(result.superseded.materials).toEqual([material]);
      expect((await pullPage(connection, cursor)).records.materials).toEqual([]);
    });

    it("does not overwrite a version that arrived after the pusher's cursor", async () => {
      const connection = await connectAccount(getBackend());
      const { nextCursor: cursor } = await pullPage(connection, null);
      const material = buildMaterial();
      await pushBatch(connection, { materials: [material] });
      const laterVersion = { ...material, name: "Later", updatedAt: LATER_TIME };

      const result = await pushBatch(connection, { materials: [laterVersion] }, cursor);

      expect(result.superseded.materials).toEqual([material]);
      expect((await pullPage(connection, null)).records.materials).toEqual([material]);
    });

    it("rejects an invalid record alone and names the field", async () => {
      const connection = await connectAccount(getBackend());
      const [valid, invalid] = [buildMaterial(), buildMaterial({ pricePerKg: -1 })];

      const { rejected } = await pushBatch(connection, { materials: [invalid, valid] });

      expect(rejected).toEqual([
        { type: "materials", id: invalid.id, errors: [expect.stringMatching(/^pricePerKg: /)] },
      ]);
      expect((await pullPage(connection, null)).records.materials).toEqual([valid]);
    });

    it("splits a pull into pages of 500 records", async () => {
      const { connection } = await connectWithMaterial();
      await pushBatch(connection, { hardware: buildHardwareItems(500) });

      const firstPage = await pullPage(connection, null);
      const lastPage = await pullPage(connection, firstPage.nextCursor);

      expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 1 });
      expect(firstPage.records.hardware).toHaveLength(499);
      expect(lastPage).toMatchObject({ hasMore: false, remainingCount: 0 });
      expect(lastPage.records.hardware).toHaveLength(1);
    });

    it("refuses a push of 501 records as too large", async () => {
      const connection = await connectAccount(getBackend());

      const request = pushBatch(connection, { hardware: buildHardwareItems(501) });

      await expect(request).rejects.toMatchObject({ kind: "tooLarge", code: "payloadTooLarge" });
    });

    it("keeps the same id apart in two accounts", async () => {
      const { connection, material } = await connectWithMaterial();
      const otherConnection = await connectAccount(getBackend());

      const otherVersion = { ...material, name: "Other", updatedAt: LATER_TIME };
      await pushBatch(otherConnection, { materials: [otherVersion] });

      expect((await pullPage(connection, null)).records.materials).toEqual([material]);
      expect((await pullPage(otherConnection, null)).records.materials).toEqual([otherVersion]);
    });
  });
}
