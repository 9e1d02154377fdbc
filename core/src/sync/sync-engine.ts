import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/api-client";
import type { KeyValueStorage } from "../storage/key-value-storage";
import type { LogoStore } from "../storage/logo-store";
import type { RecordStore } from "../storage/record-store";
import type { StoredValue } from "../storage/stored-value";
import { createTaskQueue } from "../storage/task-queue";
import { AccountSession } from "./account-session";
import { isRequestError } from "./requests/request-error";
import type { Connection } from "./requests/send-request";
import { type LogoStatus, syncLogo } from "./sync-logo";
import { syncRecords } from "./sync-records";
import { canSync, openSyncState, type SyncState, updateSyncState } from "./sync-state";
import type { TokenStore } from "./token-store";

export interface SyncDependencies {
  apiClient: ApiClient;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  recordStore: RecordStore;
  logoStore: LogoStore;
  getCurrentTime(): Date;
}

export interface SyncActivity {
  isSyncing: boolean;
  /** Null after a successful sync. Anything but a RequestError is a failure of the phone itself. */
  error: unknown;
  logoStatus: LogoStatus;
}

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, error: null, logoStatus: "synced" };

/** Runs syncs and changes of session one at a time, so that no sync outlives its account. */
export class SyncEngine {
  readonly activity: StoreApi<SyncActivity> = createStore(() => IDLE_ACTIVITY);
  private readonly session: AccountSession;
  private readonly enqueue = createTaskQueue();
  private abortController = new AbortController();
  private queuedSync: Promise<void> | null = null;
  private hasRetriedUnreadableRecords = false;

  private constructor(
    private readonly dependencies: SyncDependencies,
    readonly syncState: StoredValue<SyncState>,
  ) {
    this.session = new AccountSession(dependencies, syncState);
  }

  static async open(dependencies: SyncDependencies): Promise<SyncEngine> {
    const engine = new SyncEngine(dependencies, await openSyncState(dependencies.storage));
    await engine.session.discardStaleToken();
    return engine;
  }

  /** Never rejects: `activity` has the result. Calls during a sync share one further sync. */
  sync(): Promise<void> {
    this.queuedSync ??= this.enqueue(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  signIn(email: string, code: string): Promise<void> {
    return this.changeSession(() => this.session.signIn(email, code));
  }

  confirmAccountChange(): Promise<void> {
    return this.changeSession(() => this.session.confirmAccountChange());
  }

  signOut(): Promise<void> {
    return this.changeSession(() => this.session.signOut());
  }

  signOutEverywhere(): Promise<void> {
    return this.changeSession(() => this.session.signOutEverywhere());
  }

  deleteAccount(): Promise<void> {
    return this.changeSession(() => this.session.deleteAccount());
  }

  private changeSession(applyChange: () => Promise<void>): Promise<void> {
    this.abortController.abort();
    this.queuedSync = null;
    return this.enqueue(async () => {
      this.abortController = new AbortController();
      await applyChange();
      this.activity.setState(IDLE_ACTIVITY);
    });
  }

  private async runSync(): Promise<void> {
    if (!canSync(this.syncState.getValue())) return;
    const { signal } = this.abortController;
    this.activity.setState({ isSyncing: true });
    try {
      const logoStatus = await this.session.runAuthenticated((connection) =>
        this.exchangeChanges({ ...connection, signal }),
      );
      this.activity.setState({ isSyncing: false, error: null, logoStatus });
    } catch (error) {
      const isCancelled = isRequestError(error, "cancelled");
      this.activity.setState({ isSyncing: false, error: isCancelled ? null : error });
    }
  }

  private async exchangeChanges(connection: Connection): Promise<LogoStatus> {
    const { recordStore, logoStore, getCurrentTime } = this.dependencies;
    const context = { connection, recordStore, logoStore, syncState: this.syncState };
    await this.retryUnreadableRecords();
    const { serverLogoHash } = await syncRecords(context);
    await updateSyncState(this.syncState, { lastSyncedAt: getCurrentTime().toISOString() });
    return syncLogo(context, serverLogoHash);
  }

  /** Once per launch, because only an update of the app can make them readable. */
  private async retryUnreadableRecords(): Promise<void> {
    const { unreadableKeys, unreadableCursor } = this.syncState.getValue();
    if (!this.hasRetriedUnreadableRecords && unreadableKeys.length > 0) {
      await updateSyncState(this.syncState, { cursor: unreadableCursor });
    }
    this.hasRetriedUnreadableRecords = true;
  }
}
