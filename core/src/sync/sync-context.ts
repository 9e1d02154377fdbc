import type { LogoStore } from "../storage/logo-store";
import type { RecordStore } from "../storage/record-store";
import type { StoredValue } from "../storage/stored-value";
import type { Connection } from "./requests/send-request";
import type { SyncState } from "./sync-state";

/** What the steps of one sync work with. */
export interface SyncContext {
  connection: Connection;
  recordStore: RecordStore;
  logoStore: LogoStore;
  syncState: StoredValue<SyncState>;
}
