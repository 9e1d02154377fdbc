import type { EntryMaps } from "@layerworth/core/storage/record-entry";
import {
  listReplacedEdits,
  type ReplacedEdit,
} from "@layerworth/core/sync/conflicts/replaced-edits";
import {
  countPendingChanges,
  listRejectedRecords,
  type RejectedRecord,
} from "@layerworth/core/sync/pending-changes";
import type { SyncActivity } from "@layerworth/core/sync/sync-engine";
import { isWaitingForPull, type SyncState } from "@layerworth/core/sync/sync-state";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useStoredValue, useStores } from "./stores-context";

function useEntries(): EntryMaps {
  return useStore(useStores().recordStore.state, (state) => state.entries);
}

export function useSyncState(): SyncState {
  return useStoredValue(useStores().syncEngine.syncState);
}

export function useSyncActivity(): SyncActivity {
  return useStore(useStores().syncEngine.activity);
}

/** True while only some of the account's orders are on this phone. */
export function useIsPullIncomplete(): boolean {
  return useStore(useStores().syncEngine.syncState.state, ({ value }) => isWaitingForPull(value));
}

export function usePendingCount(): number {
  const entries = useEntries();
  return useMemo(() => countPendingChanges(entries), [entries]);
}

export function useRejectedRecords(): RejectedRecord[] {
  const entries = useEntries();
  return useMemo(() => listRejectedRecords(entries), [entries]);
}

export function useReplacedEdits(): ReplacedEdit[] {
  const entries = useEntries();
  return useMemo(() => listReplacedEdits(entries), [entries]);
}
