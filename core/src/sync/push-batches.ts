import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordLists,
  type RecordOf,
} from "../records/collections";

const MAX_BATCH_RECORD_COUNT = 500;
/** Under the 1 MB default of common proxies, and small enough for a slow uplink and the timeout. */
export const MAX_BATCH_BYTE_COUNT = 512 * 1024;

export interface OutgoingRecord {
  collection: CollectionName;
  record: RecordOf<CollectionName>;
}

/** A record that exceeds MAX_BATCH_BYTE_COUNT by itself gets a batch of its own. */
export function* splitIntoBatches(items: readonly OutgoingRecord[]): Generator<OutgoingRecord[]> {
  const encoder = new TextEncoder();
  let batch: OutgoingRecord[] = [];
  let batchByteCount = 0;
  for (const item of items) {
    const byteCount = encoder.encode(JSON.stringify(item.record)).length;
    const isFull =
      batch.length === MAX_BATCH_RECORD_COUNT || batchByteCount + byteCount > MAX_BATCH_BYTE_COUNT;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchByteCount = 0;
    }
    batch.push(item);
    batchByteCount += byteCount;
  }
  if (batch.length > 0) yield batch;
}

export function groupByCollection(items: readonly OutgoingRecord[]): RecordLists {
  const lists = COLLECTION_NAMES.map((name) => [
    name,
    items.filter((item) => item.collection === name).map((item) => item.record),
  ]);
  return Object.fromEntries(lists) as RecordLists;
}
