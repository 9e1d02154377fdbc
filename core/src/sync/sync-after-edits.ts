import { COLLECTION_NAMES } from "../records/collections";
import type { EntryMaps } from "../storage/record-entry";
import type { RecordStore } from "../storage/record-store";

export const SYNC_DEBOUNCE_MS = 2000;

export interface EditSubscription {
  /** Starts the scheduled sync at once, if there is one. */
  flush(): void;
  stop(): void;
}

/** Sync never gives a pending entry a new record, so its own writes do not count. */
function hasLocalEdit(entries: EntryMaps, previousEntries: EntryMaps): boolean {
  return COLLECTION_NAMES.some(
    (name) =>
      entries[name] !== previousEntries[name] &&
      [...entries[name].values()].some(
        ({ record, isPending }) =>
          isPending && record !== previousEntries[name].get(record.id)?.record,
      ),
  );
}

/** Calls `startSync` once SYNC_DEBOUNCE_MS have passed since the latest local edit. */
export function syncAfterEdits(recordStore: RecordStore, startSync: () => void): EditSubscription {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancelTimer = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const flush = (): void => {
    if (timer === undefined) return;
    cancelTimer();
    startSync();
  };
  const unsubscribe = recordStore.state.subscribe((state, previousState) => {
    if (!hasLocalEdit(state.entries, previousState.entries)) return;
    cancelTimer();
    timer = setTimeout(flush, SYNC_DEBOUNCE_MS);
  });

  return {
    flush,
    stop: () => {
      unsubscribe();
      cancelTimer();
    },
  };
}
