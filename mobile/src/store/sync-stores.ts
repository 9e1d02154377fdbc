import type { RecordStore } from "@layerworth/core/storage/record-store";

import type { Services } from "@/services/services";

export type SyncStores = object;

export async function openSyncStores(
  _services: Services,
  _store: RecordStore,
): Promise<SyncStores> {
  return {};
}
