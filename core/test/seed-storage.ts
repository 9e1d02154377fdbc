import { COLLECTION_NAMES, type RecordLists } from "../src/records/collections";
import type { KeyValueStorage } from "../src/storage/key-value-storage";
import { getEntryKey } from "../src/storage/record-entry";

/** Writes `records` as they are, as pending changes. */
export async function seedStorage(storage: KeyValueStorage, records: Partial<RecordLists>) {
  const pairs = COLLECTION_NAMES.flatMap((collection) =>
    (records[collection] ?? []).map((record) => {
      const entry = { record, isPending: true, replacedVersions: [], rejectionErrors: null };
      return [getEntryKey(collection, record.id), JSON.stringify(entry)] as const;
    }),
  );
  if (pairs.length > 0) await storage.multiSet(pairs);
}
