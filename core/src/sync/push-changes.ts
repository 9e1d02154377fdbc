import { COLLECTION_NAMES, type CollectionName, type RecordLists } from "../records/collections";
import type { RecordEntry } from "../storage/record-entry";
import type { RecordStore } from "../storage/record-store";
import { getVersionId, getVersionKey } from "./conflicts/version-key";
import { mergeRecords } from "./merge-records";
import { groupByCollection, type OutgoingRecord, splitIntoBatches } from "./push-batches";
import { getRecordKey } from "./record-key";
import { isRequestError } from "./requests/request-error";
import { pushBatch, type PushResult } from "./requests/sync-requests";
import type { SyncContext } from "./sync-context";
import { updateSyncState } from "./sync-state";

/** The rejection reason of a record that exceeds the server's body cap by itself. */
export const RECORD_TOO_LARGE = "recordTooLarge";

/** A record with an unreadable server version waits, because a push would overwrite that unseen. */
function listOutgoingRecords({ recordStore, syncState }: SyncContext): OutgoingRecord[] {
  const { entries } = recordStore.state.getState();
  const unreadableKeys = new Set(syncState.getValue().unreadableKeys);
  return COLLECTION_NAMES.flatMap((collection) =>
    [...entries[collection].values()]
      .filter((entry) => entry.isPending)
      .filter((entry) => !unreadableKeys.has(getRecordKey(collection, entry.record.id)))
      .map(({ record }) => ({ collection, record })),
  );
}

/** `rejectionErrors` is null when the server accepted `sent`. A later edit stays pending. */
function applyOutcome<T extends OutgoingRecord["record"]>(
  entry: RecordEntry<T>,
  sent: T,
  rejectionErrors: string[] | null,
): RecordEntry<T> {
  const isEdited = entry.record !== sent;
  if (rejectionErrors !== null) return isEdited ? entry : { ...entry, rejectionErrors };
  return { ...entry, isPending: isEdited, rejectionErrors, serverVersionKey: getVersionKey(sent) };
}

async function storeOutcomes<C extends CollectionName>(
  recordStore: RecordStore,
  collection: C,
  sentRecords: RecordLists,
  result: PushResult,
): Promise<void> {
  const supersededKeys = new Set([
    ...result.superseded[collection].map(({ id }) => getRecordKey(collection, id)),
    ...result.unreadableKeys,
  ]);
  const errorsById = new Map(
    result.rejected.filter(({ type }) => type === collection).map(({ id, errors }) => [id, errors]),
  );
  await recordStore.updateEntries(collection, (entries) =>
    sentRecords[collection].flatMap((sent) => {
      const entry = entries.get(sent.id);
      if (!entry || supersededKeys.has(getRecordKey(collection, sent.id))) return [];
      return [applyOutcome(entry, sent, errorsById.get(sent.id) ?? null)];
    }),
  );
}

/** Resolves with the number of records for which the server kept another version. */
async function sendBatch(context: SyncContext, batch: OutgoingRecord[]): Promise<number> {
  const { connection, recordStore, syncState } = context;
  const sentRecords = groupByCollection(batch);
  let result: PushResult;
  try {
    result = await pushBatch(connection, sentRecords, syncState.getValue().cursor);
  } catch (error) {
    if (!isRequestError(error, "tooLarge")) throw error;
    if (batch.length > 1) return sendHalves(context, batch);
    const rejected = batch.map(({ collection, record }) => ({
      type: collection,
      id: record.id,
      errors: [RECORD_TOO_LARGE],
    }));
    result = { superseded: groupByCollection([]), unreadableKeys: [], rejected };
  }

  await mergeRecords(context, result.superseded);
  for (const collection of COLLECTION_NAMES) {
    await storeOutcomes(recordStore, collection, sentRecords, result);
  }
  return Object.values(result.superseded).flat().length + result.unreadableKeys.length;
}

async function sendHalves(context: SyncContext, batch: OutgoingRecord[]): Promise<number> {
  const middleIndex = Math.ceil(batch.length / 2);
  const supersededCount = await sendBatch(context, batch.slice(0, middleIndex));
  return supersededCount + (await sendBatch(context, batch.slice(middleIndex)));
}

/** Pushes every pending record. Rejected ones go again, since the server may have been updated. */
export async function pushChanges(context: SyncContext): Promise<{ supersededCount: number }> {
  const { syncState } = context;
  const earlierVersionIds = syncState.getValue().unconfirmedVersionIds;
  let supersededCount = 0;
  for (const batch of splitIntoBatches(listOutgoingRecords(context))) {
    // Stored first, so that a pull recognises these versions if the response never arrives.
    const versionIds = [...earlierVersionIds, ...batch.map(({ record }) => getVersionId(record))];
    await updateSyncState(syncState, { unconfirmedVersionIds: [...new Set(versionIds)] });
    supersededCount += await sendBatch(context, batch);
  }
  if (syncState.getValue().unconfirmedVersionIds.length > 0) {
    await updateSyncState(syncState, { unconfirmedVersionIds: [] });
  }
  return { supersededCount };
}
