import { findExcessIds, FREE_LIMITS, type LimitedCollection } from "../entitlements/limits";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordLists,
  type RecordOf,
} from "../records/collections";
import type { RecordMetadata } from "../records/record-metadata";
import { hasSameContent } from "../sync/conflicts/record-differences";
import { getRecordKey } from "../sync/record-key";
import { ONBOARDING_TIMESTAMP } from "../workshop/business-profile";

/** The owner decides these, and the phone's version stays unless they choose the backup's. */
const CONFLICT_ACTIONS = ["editedOnPhone", "deletedOnPhone", "deletedInBackup"] as const;

export type ConflictAction = (typeof CONFLICT_ACTIONS)[number];
export type RestoreAction = "add" | "update" | "unchanged" | ConflictAction;

export interface RestoreItemOf<C extends CollectionName> {
  /** Unique among all items. */
  key: string;
  collection: C;
  action: RestoreAction;
  backupRecord: RecordOf<C>;
  phoneRecord: RecordOf<C> | undefined;
}

export type RestoreItem = { [C in CollectionName]: RestoreItemOf<C> }[CollectionName];

export function isConflict(action: RestoreAction): action is ConflictAction {
  return (CONFLICT_ACTIONS as readonly RestoreAction[]).includes(action);
}

export function selectRestoreAction<T extends RecordMetadata>(
  backupRecord: T,
  phoneRecord: T | undefined,
): RestoreAction {
  if (phoneRecord === undefined) return "add";
  if (phoneRecord.deleted) return backupRecord.deleted ? "unchanged" : "deletedOnPhone";
  const isBackupNewer = backupRecord.updatedAt > phoneRecord.updatedAt;
  if (backupRecord.deleted) return isBackupNewer ? "deletedInBackup" : "unchanged";
  if (hasSameContent(backupRecord, phoneRecord)) return "unchanged";
  // A new phone's onboarding ties with the onboarding in the backup, which the owner came back for.
  const isOnboarding = phoneRecord.updatedAt === ONBOARDING_TIMESTAMP;
  return isBackupNewer || isOnboarding ? "update" : "editedOnPhone";
}

function planCollection<C extends CollectionName>(
  collection: C,
  backupRecords: readonly RecordOf<C>[],
  phoneRecords: readonly RecordOf<C>[],
): RestoreItemOf<C>[] {
  const phoneRecordsById = new Map(phoneRecords.map((record) => [record.id, record]));
  return backupRecords.map((backupRecord) => {
    const phoneRecord = phoneRecordsById.get(backupRecord.id);
    const action = selectRestoreAction(backupRecord, phoneRecord);
    const key = getRecordKey(collection, backupRecord.id);
    return { key, collection, action, backupRecord, phoneRecord };
  });
}

/** Compares each record of a backup with the phone's. Records that only the phone has always stay. */
export function planRestore(backupRecords: RecordLists, phoneRecords: RecordLists): RestoreItem[] {
  return COLLECTION_NAMES.flatMap(
    (name) =>
      planCollection<typeof name>(name, backupRecords[name], phoneRecords[name]) as RestoreItem[],
  );
}

/** `chosenKeys` names the conflicts in which the owner chose the backup's version. */
export function isRestored(
  { action, key }: Pick<RestoreItem, "action" | "key">,
  chosenKeys: ReadonlySet<string>,
): boolean {
  return isConflict(action) ? chosenKeys.has(key) : action !== "unchanged";
}

/** Returns how many records would be past the free limits afterwards. They are kept, but locked. */
export function countExcessAfterRestore(
  items: readonly RestoreItem[],
  chosenKeys: ReadonlySet<string>,
  phoneRecords: RecordLists,
): number {
  const collections = Object.keys(FREE_LIMITS) as LimitedCollection[];
  const lists = collections.map((collection) => {
    const restoredRecords = items
      .filter((item) => item.collection === collection && isRestored(item, chosenKeys))
      .map((item) => item.backupRecord);
    const allRecords = [...phoneRecords[collection], ...restoredRecords];
    return [collection, [...new Map(allRecords.map((record) => [record.id, record])).values()]];
  });
  const plan = { isPro: false, records: Object.fromEntries(lists) as RecordLists };
  return collections.reduce((count, collection) => count + findExcessIds(plan, collection).size, 0);
}
