import type { ApiSchemas } from "../../src/api/api-client";
import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordOf,
} from "../../src/records/collections";
import { getRecordKey } from "../../src/sync/record-key";
import { generateId } from "../builders";

export interface StoredRecord {
  collection: CollectionName;
  record: RecordOf<CollectionName>;
  /** Increases with each accepted change. A cursor is this number as a timestamp. */
  changeNumber: number;
}

function createRecordLists(storedRecords: StoredRecord[]): ApiSchemas["RecordLists"] {
  const lists = COLLECTION_NAMES.map((name) => {
    const records = storedRecords.filter(({ collection }) => collection === name);
    const list = records.map(({ record }) => record);
    return [name, name === "profile" ? (list[0] ?? null) : list];
  });
  return Object.fromEntries(lists);
}

/** The records and logo of one account on the in-memory server. */
export class MemoryAccount {
  readonly id = generateId();
  syncEpoch = generateId();
  records = new Map<string, StoredRecord>();
  logo: { bytes: Uint8Array; hash: string } | null = null;
  private changeCount = 0;

  constructor(readonly email: string) {}

  /** Stores `record` without validation, as a newer server would for a newer app. */
  storeRecord(collection: CollectionName, record: RecordOf<CollectionName>): void {
    this.changeCount += 1;
    const key = getRecordKey(collection, record.id);
    this.records.set(key, { collection, record, changeNumber: this.changeCount });
  }

  readPage(since: string | null, pageSize: number): ApiSchemas["PullResponse"] {
    const sinceNumber = since === null ? 0 : Date.parse(since);
    const changes = [...this.records.values()]
      .filter(({ changeNumber }) => changeNumber > sinceNumber)
      .sort((first, second) => first.changeNumber - second.changeNumber);
    const page = changes.slice(0, pageSize);
    return {
      ...createRecordLists(page),
      nextCursor: new Date(page.at(-1)?.changeNumber ?? sinceNumber).toISOString(),
      hasMore: changes.length > page.length,
      remainingCount: changes.length - page.length,
      syncEpoch: this.syncEpoch,
      logoHash: this.logo?.hash ?? null,
    };
  }

  applyPush(body: ApiSchemas["PushRequest"], since: string | null): ApiSchemas["PushResponse"] {
    const sinceNumber = since === null ? Infinity : Date.parse(since);
    const lists = { ...body, profile: body.profile ? [body.profile] : [] };
    const superseded: StoredRecord[] = [];
    const rejected: ApiSchemas["Rejection"][] = [];

    for (const collection of COLLECTION_NAMES) {
      for (const pushed of lists[collection]) {
        const { data: record, error } = RECORD_SCHEMAS[collection].safeParse(pushed);
        const stored = this.records.get(getRecordKey(collection, pushed.id));
        if (error) {
          const errors = error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
          rejected.push({ type: collection, id: pushed.id, errors });
        } else if (
          stored &&
          (stored.record.updatedAt >= record.updatedAt || stored.changeNumber > sinceNumber)
        ) {
          superseded.push(stored);
        } else {
          this.storeRecord(collection, record);
        }
      }
    }
    return { superseded: createRecordLists(superseded), rejected };
  }
}
