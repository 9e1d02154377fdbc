import { COLLECTION_NAMES, type CollectionName, type RecordOf } from "../records/collections";
import type { EntryMaps } from "../storage/record-entry";
import { getRecordKey } from "./record-key";

export type RejectedRecord = {
  [C in CollectionName]: { key: string; collection: C; record: RecordOf<C>; errors: string[] };
}[CollectionName];

/** Counts the records that the server lacks, rejected ones included. */
export function countPendingChanges(entries: EntryMaps): number {
  let pendingCount = 0;
  for (const collection of COLLECTION_NAMES) {
    for (const entry of entries[collection].values()) if (entry.isPending) pendingCount += 1;
  }
  return pendingCount;
}

export function listRejectedRecords(entries: EntryMaps): RejectedRecord[] {
  const rejectedRecords: RejectedRecord[] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const { record, rejectionErrors: errors } of entries[collection].values()) {
      if (errors === null) continue;
      const key = getRecordKey(collection, record.id);
      rejectedRecords.push({ key, collection, record, errors } as RejectedRecord);
    }
  }
  return rejectedRecords;
}
