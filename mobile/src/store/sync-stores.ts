import type { RecordStore } from "@layerworth/core/storage/record-store";
import { SyncEngine } from "@layerworth/core/sync/sync-engine";

import type { Services } from "@/services/services";

export interface SyncStores {
  syncEngine: SyncEngine;
}

export async function openSyncStores(
  services: Services,
  recordStore: RecordStore,
): Promise<SyncStores> {
  return { syncEngine: await SyncEngine.open({ ...services, recordStore }) };
}
