import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordOf,
} from "../records/collections";
import type { KeyValueStorage } from "./key-value-storage";
import { parseStoredJson, quarantineValue } from "./quarantine";

/** A record and its sync state are one stored value, so that each change is one write. */
export interface RecordEntry<T> {
  record: T;
  /** True until the server has this version. */
  isPending: boolean;
  /** Versions that lost a conflict, oldest first. The owner can restore or dismiss each. */
  replacedVersions: T[];
  /** The server's reasons for rejecting this version, or null. */
  rejectionErrors: string[] | null;
  /** Identifies the latest version that is known to be on the server. Sync sets it. */
  serverVersionKey?: string;
}

export type EntryMap<C extends CollectionName> = ReadonlyMap<string, RecordEntry<RecordOf<C>>>;
export type EntryMaps = { readonly [C in CollectionName]: EntryMap<C> };

/** Android's AsyncStorage reads a batch through one cursor, so batches are kept small. */
const READ_BATCH_SIZE = 500;

export function getEntryKey(collection: CollectionName, id: string): string {
  return `record:${collection}:${id}`;
}

/**
 * Checks the entry's shape and not each field. The schemas validate a record before it is written,
 * and running them again here would make start-up many times slower.
 */
function isEntry(value: unknown, id: string, fieldNames: readonly string[]): boolean {
  const entry = value as Partial<RecordEntry<Record<string, unknown>>> | null | undefined;
  const record = entry?.record;
  if (record?.id !== id || !Array.isArray(entry?.replacedVersions)) return false;
  for (const fieldName of fieldNames) if (record[fieldName] === undefined) return false;
  return true;
}

async function loadCollection<C extends CollectionName>(
  storage: KeyValueStorage,
  collection: C,
  allKeys: readonly string[],
): Promise<EntryMap<C>> {
  const prefix = getEntryKey(collection, "");
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const fieldNames = Object.keys(RECORD_SCHEMAS[collection].shape);
  const entries = new Map<string, RecordEntry<RecordOf<C>>>();

  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    for (const [key, text] of await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))) {
      if (text === null) continue;
      const id = key.slice(prefix.length);
      const value = parseStoredJson(text);
      if (isEntry(value, id, fieldNames)) entries.set(id, value as RecordEntry<RecordOf<C>>);
      else await quarantineValue(storage, key, text);
    }
  }
  return entries;
}

export async function loadEntries(storage: KeyValueStorage): Promise<EntryMaps> {
  const allKeys = await storage.getAllKeys();
  const pairs = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [name, await loadCollection(storage, name, allKeys)]),
  );
  return Object.fromEntries(pairs) as EntryMaps;
}
