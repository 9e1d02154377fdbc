import { COLLECTION_NAMES, type CollectionName, type RecordOf } from "../records/collections";
import { applyLocalEdit } from "../storage/local-edit";
import type { LogoStore } from "../storage/logo-store";
import type { RecordEntry } from "../storage/record-entry";
import type { RecordStore } from "../storage/record-store";
import { getRecordKey } from "../sync/record-key";
import { type Backup, BackupError } from "./backup-format";
import { isConflict, isRestored, selectRestoreAction } from "./plan-restore";

export interface RestoreOptions {
  recordStore: RecordStore;
  logoStore: LogoStore;
  now: Date;
  /** The conflicts in which the owner chose the backup's version. */
  chosenKeys: ReadonlySet<string>;
}

function createRestoredEntries<C extends CollectionName>(
  collection: C,
  backupRecord: RecordOf<C>,
  stored: RecordEntry<RecordOf<C>> | undefined,
  { recordStore, now, chosenKeys }: RestoreOptions,
): RecordEntry<RecordOf<C>>[] {
  // Decided again at the write, because a sync may have changed the record since the preview.
  const action = selectRestoreAction(backupRecord, stored?.record);
  if (!isRestored({ action, key: getRecordKey(collection, backupRecord.id) }, chosenKeys))
    return [];

  if (stored !== undefined && isConflict(action)) {
    // The owner's choice is a new edit, or sync would bring the newer version straight back.
    const { updatedAt, updatedBy } = stored.record;
    const context = { deviceId: recordStore.deviceId, now };
    return [applyLocalEdit(collection, stored, { ...backupRecord, updatedAt, updatedBy }, context)];
  }
  // The record keeps its own time, so that an old backup cannot overwrite later work on the server.
  const entry = { replacedVersions: [], ...stored };
  return [{ ...entry, record: backupRecord, isPending: true, rejectionErrors: null }];
}

async function restoreCollection<C extends CollectionName>(
  collection: C,
  backup: Backup,
  options: RestoreOptions,
): Promise<void> {
  await options.recordStore.updateEntries(collection, (entries) =>
    backup.records[collection].flatMap((record) =>
      createRestoredEntries(collection, record, entries.get(record.id), options),
    ),
  );
}

/** Writes one collection at a time. After a failed write, restoring again adds what is missing. */
export async function restoreBackup(backup: Backup, options: RestoreOptions): Promise<void> {
  if (backup.logo !== null) {
    const hash = await options.logoStore.saveLogo(backup.logo.bytes);
    if (hash !== backup.logo.hash) {
      throw new BackupError("corrupt", `the logo has hash ${hash}, not ${backup.logo.hash}`);
    }
  }
  for (const collection of COLLECTION_NAMES) await restoreCollection(collection, backup, options);
}
