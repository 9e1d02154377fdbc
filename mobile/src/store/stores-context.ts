import type { CollectionName, RecordLists, RecordOf } from "@layerworth/core/records/collections";
import { excludeDeleted } from "@layerworth/core/records/record-metadata";
import type { StoredValue } from "@layerworth/core/storage/stored-value";
import { type BusinessProfile, getProfile } from "@layerworth/core/workshop/business-profile";
import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";

import type { Stores } from "./stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error("StoresContext is missing above this component");
  return stores;
}

export function useStoredValue<T>(storedValue: StoredValue<T>): T {
  return useStore(storedValue.state, (state) => state.value);
}

/** Returns every collection, tombstones included. */
export function useRecordLists(): RecordLists {
  return useStore(useStores().recordStore.state, (state) => state.records);
}

/** Returns one collection, tombstones included. */
export function useAllRecords<C extends CollectionName>(collection: C): RecordLists[C] {
  return useStore(useStores().recordStore.state, (state) => state.records[collection]);
}

/** Returns the records that are not deleted. */
export function useRecords<C extends CollectionName>(collection: C): RecordOf<C>[] {
  const records = useAllRecords(collection);
  return useMemo(() => excludeDeleted<RecordOf<C>>(records), [records]);
}

/** Returns undefined when the record is missing or deleted. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | undefined {
  const record = useStore(useStores().recordStore.state, (state) =>
    id === undefined ? undefined : state.entries[collection].get(id)?.record,
  );
  return record?.deleted ? undefined : record;
}

export function useProfile(): BusinessProfile {
  return useStore(useStores().recordStore.state, (state) => getProfile(state.records));
}
