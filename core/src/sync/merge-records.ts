import { COLLECTION_NAMES, type CollectionName, type RecordLists } from "../records/collections";
import type { RecordStore } from "../storage/record-store";
import { type LocalDevice, mergeServerVersion } from "./conflicts/merge-server-version";
import type { SyncContext } from "./sync-context";

async function mergeCollection<C extends CollectionName>(
  recordStore: RecordStore,
  collection: C,
  records: RecordLists,
  device: LocalDevice,
): Promise<void> {
  await recordStore.updateEntries(collection, (entries) =>
    records[collection].flatMap((record) => {
      const entry = entries.get(record.id);
      const mergedEntry = mergeServerVersion(entry, record, device);
      return mergedEntry === entry ? [] : [mergedEntry];
    }),
  );
}

/** Stores records that the server sent, in a pull or in answer to a push. */
export async function mergeRecords(
  { recordStore, syncState }: SyncContext,
  records: RecordLists,
): Promise<void> {
  const unconfirmedVersionIds = new Set(syncState.getValue().unconfirmedVersionIds);
  const device = { deviceId: recordStore.deviceId, unconfirmedVersionIds };
  for (const collection of COLLECTION_NAMES) {
    await mergeCollection(recordStore, collection, records, device);
  }
}
