import { COLLECTION_NAMES } from "../records/collections";
import { mergeRecords } from "./merge-records";
import { getRecordKey } from "./record-key";
import { type PulledPage, pullPage } from "./requests/sync-requests";
import type { SyncContext } from "./sync-context";
import { EMPTY_PROGRESS, type SyncState, updateSyncState } from "./sync-state";

/**
 * The server may lack any record of an earlier epoch. `syncEpoch` is stored only after every record
 * is pending, and together with the empty cursor, so an interruption repeats or resumes safely.
 */
async function startEpoch(
  { recordStore, syncState }: SyncContext,
  syncEpoch: string,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await recordStore.updateEntries(collection, (entries) =>
      [...entries.values()]
        .filter((entry) => !entry.isPending)
        .map((entry) => ({ ...entry, isPending: true })),
    );
  }
  await updateSyncState(syncState, { ...EMPTY_PROGRESS, syncEpoch });
}

function advanceState(state: SyncState, page: PulledPage): SyncState {
  const unreadableKeys = new Set([...state.unreadableKeys, ...page.unreadableKeys]);
  for (const collection of COLLECTION_NAMES) {
    for (const { id } of page.records[collection]) {
      unreadableKeys.delete(getRecordKey(collection, id));
    }
  }
  return {
    ...state,
    cursor: page.nextCursor,
    isPullIncomplete: page.hasMore,
    unreadableKeys: [...unreadableKeys],
    unreadableCursor: state.unreadableKeys.length > 0 ? state.unreadableCursor : state.cursor,
  };
}

/** Pulls every change after the stored cursor, and resolves with the last page. */
export async function pullChanges(context: SyncContext): Promise<PulledPage> {
  const { connection, syncState } = context;
  while (true) {
    const { cursor, syncEpoch } = syncState.getValue();
    const page = await pullPage(connection, cursor);

    if (page.syncEpoch !== syncEpoch) {
      await startEpoch(context, page.syncEpoch);
      if (cursor !== null) continue;
    }
    if (page.hasMore) await updateSyncState(syncState, { isPullIncomplete: true });
    await mergeRecords(context, page.records);
    await syncState.updateValue((state) => advanceState(state, page));
    if (!page.hasMore) return page;
  }
}
