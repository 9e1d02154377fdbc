import { createStore, type StoreApi } from "zustand/vanilla";

import { createOrderTombstone } from "../orders/order-status";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type FieldsOf,
  type RecordLists,
  type RecordOf,
} from "../records/collections";
import type { RecordMetadata } from "../records/record-metadata";
import { migrateStorage } from "./format-version";
import type { KeyValueStorage } from "./key-value-storage";
import { applyLocalEdit, isSameVersion } from "./local-edit";
import {
  type EntryMap,
  type EntryMaps,
  getEntryKey,
  loadEntries,
  type RecordEntry,
} from "./record-entry";
import { createTaskQueue } from "./task-queue";

const DEVICE_ID_KEY = "deviceId";

export interface RecordStoreDependencies {
  storage: KeyValueStorage;
  getCurrentTime(): Date;
  generateId(): string;
}

export interface RecordState {
  entries: EntryMaps;
  /** A list keeps its identity until its collection changes, so it can be a memo dependency. */
  records: RecordLists;
}

function listRecords<C extends CollectionName>(entries: EntryMap<C>): RecordOf<C>[] {
  return Array.from(entries.values(), (entry) => entry.record);
}

/**
 * The records of this device. Writes run one at a time, and `state` changes only after a write has
 * succeeded. Each write method rejects when the record is invalid or the storage fails.
 */
export class RecordStore {
  readonly state: StoreApi<RecordState>;
  private readonly enqueue = createTaskQueue();
  /** `updatedBy` does not tell these apart, because a cloned phone shares its original's id. */
  private readonly receivedRecords = new WeakSet<RecordMetadata>();

  private constructor(
    private readonly dependencies: RecordStoreDependencies,
    readonly deviceId: string,
    entries: EntryMaps,
  ) {
    const lists = COLLECTION_NAMES.map((name) => [name, listRecords<typeof name>(entries[name])]);
    this.state = createStore(() => ({
      entries,
      records: Object.fromEntries(lists) as RecordLists,
    }));
  }

  static async open(dependencies: RecordStoreDependencies): Promise<RecordStore> {
    const { storage } = dependencies;
    await migrateStorage(storage);
    let deviceId = await storage.getItem(DEVICE_ID_KEY);
    if (deviceId === null) {
      deviceId = dependencies.generateId();
      await storage.setItem(DEVICE_ID_KEY, deviceId);
    }
    return new RecordStore(dependencies, deviceId, await loadEntries(storage));
  }

  getRecords(): RecordLists {
    return this.state.getState().records;
  }

  createMetadata(): RecordMetadata {
    const timestamp = this.dependencies.getCurrentTime().toISOString();
    const id = this.dependencies.generateId();
    return {
      id,
      createdAt: timestamp,
      updatedAt: timestamp,
      updatedBy: this.deviceId,
      deleted: false,
    };
  }

  createRecord<C extends CollectionName>(collection: C, fields: FieldsOf<C>): Promise<RecordOf<C>> {
    return this.saveRecord(collection, { ...fields, ...this.createMetadata() } as RecordOf<C>);
  }

  /** Saves a form. `record` keeps the metadata of the version that the form opened. */
  saveRecord<C extends CollectionName>(collection: C, record: RecordOf<C>): Promise<RecordOf<C>> {
    return this.editRecord(collection, record.id, () => record);
  }

  async saveRecords<C extends CollectionName>(
    collection: C,
    records: readonly RecordOf<C>[],
  ): Promise<void> {
    await this.updateEntries(collection, (entries) =>
      records.map((record) => this.createEditedEntry(collection, entries.get(record.id), record)),
    );
  }

  /** Applies `change` to the latest version, as an action such as a status move needs. */
  changeRecord<C extends CollectionName>(
    collection: C,
    id: string,
    change: (current: RecordOf<C>) => RecordOf<C>,
  ): Promise<RecordOf<C>> {
    return this.editRecord(collection, id, (current) => {
      if (current === undefined) throw new Error(`collection ${collection} has no id ${id}`);
      return change(current);
    });
  }

  async deleteRecord(collection: Exclude<CollectionName, "profile">, id: string): Promise<void> {
    if (collection === "orders") await this.changeRecord(collection, id, createOrderTombstone);
    else await this.changeRecord(collection, id, (record) => ({ ...record, deleted: true }));
  }

  /** Writes the entries that `update` returns as they are, without validating or stamping them. */
  updateEntries<C extends CollectionName>(
    collection: C,
    update: (entries: EntryMap<C>) => readonly RecordEntry<RecordOf<C>>[],
  ): Promise<readonly RecordEntry<RecordOf<C>>[]> {
    return this.enqueue(async () => {
      const { entries, records } = this.state.getState();
      const changedEntries = update(entries[collection]);
      if (changedEntries.length === 0) return changedEntries;

      await this.dependencies.storage.multiSet(
        changedEntries.map((entry) => [
          getEntryKey(collection, entry.record.id),
          JSON.stringify(entry),
        ]),
      );
      const nextEntries = new Map(entries[collection]);
      for (const entry of changedEntries) {
        this.trackReceivedRecord(nextEntries.get(entry.record.id), entry);
        nextEntries.set(entry.record.id, entry);
      }
      this.state.setState({
        entries: { ...entries, [collection]: nextEntries },
        records: { ...records, [collection]: listRecords(nextEntries) },
      });
      return changedEntries;
    });
  }

  /** A new version that is not pending can only have come from the server. */
  private trackReceivedRecord(
    previous: RecordEntry<RecordMetadata> | undefined,
    { record, isPending }: RecordEntry<RecordMetadata>,
  ): void {
    if (previous === undefined) return;
    const isReceived = isSameVersion(previous.record, record)
      ? this.receivedRecords.has(previous.record)
      : !isPending;
    if (isReceived) this.receivedRecords.add(record);
  }

  private async editRecord<C extends CollectionName>(
    collection: C,
    id: string,
    edit: (current: RecordOf<C> | undefined) => RecordOf<C>,
  ): Promise<RecordOf<C>> {
    const [entry] = await this.updateEntries(collection, (entries) => {
      const stored = entries.get(id);
      return [this.createEditedEntry(collection, stored, edit(stored?.record))];
    });
    return entry!.record;
  }

  private createEditedEntry<C extends CollectionName>(
    collection: C,
    stored: RecordEntry<RecordOf<C>> | undefined,
    edited: RecordOf<C>,
  ): RecordEntry<RecordOf<C>> {
    return applyLocalEdit(collection, stored, edited, {
      deviceId: this.deviceId,
      now: this.dependencies.getCurrentTime(),
      isStoredVersionReceived: stored !== undefined && this.receivedRecords.has(stored.record),
    });
  }
}
