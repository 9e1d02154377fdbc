import { type ApiClient, createApiClient } from "../../src/api/api-client";
import type { CollectionName, RecordLists, RecordOf } from "../../src/records/collections";
import type { KeyValueStorage } from "../../src/storage/key-value-storage";
import { RecordStore } from "../../src/storage/record-store";
import { listReplacedEdits, type ReplacedEdit } from "../../src/sync/conflicts/replaced-edits";
import { countPendingChanges } from "../../src/sync/pending-changes";
import { requestSignInCode } from "../../src/sync/requests/auth-requests";
import { SyncEngine } from "../../src/sync/sync-engine";
import { generateId, NOW } from "../builders";
import { createMemoryStorage } from "../memory-storage";
import { createMemoryLogoStore } from "./memory-logo-store";
import { createMemoryTokenStore } from "./memory-token-store";
import type { SyncBackend } from "./sync-backend";
import { TestNetwork } from "./test-network";

export function generateEmail(): string {
  return `studio-${generateId().slice(-8)}@example.com`;
}

function sortRecordLists(records: RecordLists): RecordLists {
  const lists = Object.entries(records).map(([name, list]) => [
    name,
    [...list].sort((first, second) => first.id.localeCompare(second.id)),
  ]);
  return Object.fromEntries(lists);
}

/** A phone without screens: the real record store and sync engine on in-memory services. */
export class TestDevice {
  readonly tokenStore = createMemoryTokenStore();
  readonly logoStore = createMemoryLogoStore();
  readonly network: TestNetwork;
  readonly apiClient: ApiClient;
  now = NOW;
  recordStore!: RecordStore;
  engine!: SyncEngine;

  private constructor(
    private readonly backend: SyncBackend,
    public storage: KeyValueStorage,
  ) {
    this.network = new TestNetwork(backend.fetch);
    this.apiClient = createApiClient({ baseUrl: backend.baseUrl, fetch: this.network.fetch });
  }

  static async create(
    backend: SyncBackend,
    storage: KeyValueStorage = createMemoryStorage(),
  ): Promise<TestDevice> {
    const device = new TestDevice(backend, storage);
    await device.restart();
    return device;
  }

  static async createSignedIn(backend: SyncBackend, email: string): Promise<TestDevice> {
    const device = await TestDevice.create(backend);
    await device.signIn(email);
    await device.sync();
    return device;
  }

  /** Discards everything in memory and loads what the storage holds. */
  async restart(): Promise<void> {
    const { storage, apiClient, tokenStore, logoStore } = this;
    const getCurrentTime = (): Date => this.now;
    const recordStore = await RecordStore.open({ storage, getCurrentTime, generateId });
    const services = { storage, apiClient, tokenStore, logoStore, getCurrentTime };
    this.recordStore = recordStore;
    this.engine = await SyncEngine.open({ ...services, recordStore });
  }

  async signIn(email: string): Promise<void> {
    await requestSignInCode({ apiClient: this.apiClient }, email);
    await this.engine.signIn(email, await this.backend.readLatestCode(email));
  }

  /** Unlike `engine.sync`, it rejects when the sync fails. */
  async sync(): Promise<void> {
    await this.engine.sync();
    const { error } = this.engine.activity.getState();
    if (error !== null) throw error;
  }

  advanceClock(milliseconds: number): void {
    this.now = new Date(this.now.getTime() + milliseconds);
  }

  editRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordOf<C>>,
  ): Promise<RecordOf<C>> {
    return this.recordStore.changeRecord(collection, id, (record) => ({ ...record, ...changes }));
  }

  /** Sorted by id, so that two devices can be compared. */
  getRecords(): RecordLists {
    return sortRecordLists(this.recordStore.getRecords());
  }

  countPendingChanges(): number {
    return countPendingChanges(this.recordStore.state.getState().entries);
  }

  listReplacedEdits(): ReplacedEdit[] {
    return listReplacedEdits(this.recordStore.state.getState().entries);
  }
}
