import { COLLECTION_NAMES, type CollectionName, type RecordOf } from "../../records/collections";
import { applyLocalEdit } from "../../storage/local-edit";
import type { EntryMaps, RecordEntry } from "../../storage/record-entry";
import type { RecordStore } from "../../storage/record-store";
import { getVersionId, getVersionKey } from "./version-key";

export interface ReplacedEditOf<C extends CollectionName> {
  /** Unique among all replaced edits. */
  key: string;
  collection: C;
  currentVersion: RecordOf<C>;
  replacedVersion: RecordOf<C>;
}

export type ReplacedEdit = { [C in CollectionName]: ReplacedEditOf<C> }[CollectionName];

/** Lists the versions that lost a conflict, newest first. */
export function listReplacedEdits(entries: EntryMaps): ReplacedEdit[] {
  const edits: ReplacedEdit[] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const { record, replacedVersions } of entries[collection].values()) {
      for (const replacedVersion of replacedVersions) {
        const key = `${collection} ${getVersionId(replacedVersion)}`;
        edits.push({ key, collection, currentVersion: record, replacedVersion } as ReplacedEdit);
      }
    }
  }
  return edits.sort(
    (first, second) =>
      Date.parse(second.replacedVersion.updatedAt) - Date.parse(first.replacedVersion.updatedAt),
  );
}

function removeReplacedVersion<C extends CollectionName>(
  entry: RecordEntry<RecordOf<C>>,
  edit: ReplacedEditOf<C>,
): RecordEntry<RecordOf<C>> {
  const versionKey = getVersionKey(edit.replacedVersion);
  const replacedVersions = entry.replacedVersions.filter(
    (version) => getVersionKey(version) !== versionKey,
  );
  return { ...entry, replacedVersions };
}

export async function dismissReplacedEdit<C extends CollectionName>(
  recordStore: RecordStore,
  edit: ReplacedEditOf<C>,
): Promise<void> {
  await recordStore.updateEntries(edit.collection, (entries) => {
    const entry = entries.get(edit.currentVersion.id);
    return entry ? [removeReplacedVersion(entry, edit)] : [];
  });
}

/**
 * Saves the replaced version as a new edit of `edit.currentVersion`, in one write. A version that
 * another device made after `edit.currentVersion` is kept as a replaced edit in turn.
 */
export async function restoreReplacedEdit<C extends CollectionName>(
  recordStore: RecordStore,
  edit: ReplacedEditOf<C>,
  now: Date,
): Promise<void> {
  const { id, updatedAt, updatedBy } = edit.currentVersion;
  const restoredVersion = { ...edit.replacedVersion, updatedAt, updatedBy };
  const context = { deviceId: recordStore.deviceId, now };
  await recordStore.updateEntries(edit.collection, (entries) => {
    const entry = applyLocalEdit(edit.collection, entries.get(id), restoredVersion, context);
    return [removeReplacedVersion(entry, edit)];
  });
}
