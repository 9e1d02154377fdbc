import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordLists,
  type RecordOf,
} from "@layerworth/core/records/collections";
import { getNextUpdatedAt, type RecordMetadata } from "@layerworth/core/records/record-metadata";
import { createTaskQueue } from "@layerworth/core/storage/task-queue";
import type { PulledPage, PushResult } from "@layerworth/core/sync/requests/sync-requests";
import { createStore } from "zustand/vanilla";

import { SaveError } from "./save-error";

export interface ReplicaDependencies {
  pullPage(cursor: string | null): Promise<PulledPage>;
  pushBatch(records: Partial<RecordLists>, cursor: string | null): Promise<PushResult>;
  deviceId: string;
  getCurrentTime(): Date;
}

export interface ReplicaState {
  /** Null until the last page of the first pull has arrived. */
  records: RecordLists | null;
  /** The progress of the first pull. */
  receivedCount: number;
  remainingCount: number;
  /** Records that this version's schemas cannot read, and that `records` therefore lacks. */
  unreadableCount: number;
}

export type RecordChange<C extends CollectionName> = (
  current: RecordOf<C>,
  records: RecordLists,
) => RecordOf<C>;

const INITIAL_STATE: ReplicaState = {
  records: null,
  receivedCount: 0,
  remainingCount: 0,
  unreadableCount: 0,
};

/**
 * An in-memory copy of the account's records. It holds only what the server has confirmed, and
 * publishes a pull only when it is complete, because stock and totals need every order.
 */
export class RecordReplica {
  readonly state = createStore(() => INITIAL_STATE);
  private readonly enqueue = createTaskQueue();
  private readonly recordsByCollection = new Map<CollectionName, Map<string, RecordMetadata>>();
  private readonly changedCollections = new Set<CollectionName>();
  private readonly unreadableKeys = new Set<string>();
  private cursor: string | null = null;
  private syncEpoch: string | null = null;

  constructor(private readonly dependencies: ReplicaDependencies) {}

  /** After a failure, the next call continues with the page that failed. */
  pull(): Promise<RecordLists> {
    return this.enqueue(() => this.pullAllPages());
  }

  /**
   * Pulls, applies `change` to the latest version and pushes the result. Rejects with a SaveError,
   * a RequestError, a ZodError or whatever `change` throws.
   */
  changeRecord<C extends CollectionName>(
    collection: C,
    id: string,
    change: RecordChange<C>,
  ): Promise<RecordOf<C>> {
    return this.enqueue(async () => {
      const records = await this.pullAllPages();
      const current = this.getCollection(collection).get(id) as RecordOf<C> | undefined;
      if (current === undefined || current.deleted) throw new SaveError("deleted");

      const record = RECORD_SCHEMAS[collection].parse({
        ...change(current, records),
        updatedAt: getNextUpdatedAt(current.updatedAt, this.dependencies.getCurrentTime()),
        updatedBy: this.dependencies.deviceId,
      });
      await this.pushRecords({ [collection]: [record] });
      return record;
    });
  }

  private async pushRecords(records: Partial<RecordLists>): Promise<void> {
    const result = await this.dependencies.pushBatch(records, this.cursor);
    const [rejection] = result.rejected;
    if (rejection) throw new SaveError("rejected", rejection.errors);

    const isSuperseded =
      result.unreadableKeys.length > 0 ||
      COLLECTION_NAMES.some((collection) => result.superseded[collection].length > 0);
    if (isSuperseded) {
      // The winner may have come with other changes, such as the order that used a spool.
      await this.pullAllPages();
      throw new SaveError("superseded");
    }
    this.stageRecords(records);
    this.publishRecords();
  }

  private async pullAllPages(): Promise<RecordLists> {
    for (;;) {
      const page = await this.dependencies.pullPage(this.cursor);
      if (this.syncEpoch !== null && page.syncEpoch !== this.syncEpoch) {
        this.clearRecords();
        continue;
      }
      const recordCount = this.stageRecords(page.records);
      for (const key of page.unreadableKeys) this.unreadableKeys.add(key);
      this.cursor = page.nextCursor;
      this.syncEpoch = page.syncEpoch;
      if (!page.hasMore) return this.publishRecords();

      const { records, receivedCount } = this.state.getState();
      if (records === null) {
        const { remainingCount } = page;
        this.state.setState({ receivedCount: receivedCount + recordCount, remainingCount });
      }
    }
  }

  /** A new epoch means a restored database, which may lack records that were pulled before. */
  private clearRecords(): void {
    this.recordsByCollection.clear();
    this.unreadableKeys.clear();
    this.cursor = null;
    this.syncEpoch = null;
    this.state.setState(INITIAL_STATE);
  }

  private getCollection(collection: CollectionName): Map<string, RecordMetadata> {
    const recordsById = this.recordsByCollection.get(collection) ?? new Map();
    this.recordsByCollection.set(collection, recordsById);
    return recordsById;
  }

  private stageRecords(records: Partial<RecordLists>): number {
    let recordCount = 0;
    for (const collection of COLLECTION_NAMES) {
      const recordsById = this.getCollection(collection);
      for (const record of records[collection] ?? []) {
        recordsById.set(record.id, record);
        this.changedCollections.add(collection);
        recordCount += 1;
      }
    }
    return recordCount;
  }

  /** An unchanged list keeps its identity, so that a poll without changes renders nothing. */
  private publishRecords(): RecordLists {
    let { records } = this.state.getState();
    for (const collection of records === null ? COLLECTION_NAMES : this.changedCollections) {
      const list = [...this.getCollection(collection).values()];
      records = { ...records, [collection]: list } as RecordLists;
    }
    this.changedCollections.clear();
    this.state.setState({ records, unreadableCount: this.unreadableKeys.size });
    return records!;
  }
}
