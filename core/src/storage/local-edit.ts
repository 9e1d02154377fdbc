import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from "../records/collections";
import { getNextUpdatedAt, type RecordMetadata } from "../records/record-metadata";
import type { RecordEntry } from "./record-entry";

export function isSameVersion(first: RecordMetadata, second: RecordMetadata): boolean {
  return first.updatedAt === second.updatedAt && first.updatedBy === second.updatedBy;
}

interface EditContext {
  deviceId: string;
  now: Date;
  /** True when the stored version came from the server, whichever device id it carries. */
  isStoredVersionReceived?: boolean;
}

/**
 * Returns the entry that stores `edited` as a new version made on this device. Its metadata
 * identifies the version that the edit started from: when another device has replaced that version
 * since, its change is kept in `replacedVersions`. Throws a ZodError when `edited` is invalid.
 */
export function applyLocalEdit<C extends CollectionName>(
  collection: C,
  stored: RecordEntry<RecordOf<C>> | undefined,
  edited: RecordOf<C>,
  { deviceId, now, isStoredVersionReceived = false }: EditContext,
): RecordEntry<RecordOf<C>> {
  const storedUpdatedAt = stored?.record.updatedAt ?? edited.updatedAt;
  const latestUpdatedAt = storedUpdatedAt > edited.updatedAt ? storedUpdatedAt : edited.updatedAt;
  const record = RECORD_SCHEMAS[collection].parse({
    ...edited,
    updatedAt: getNextUpdatedAt(latestUpdatedAt, now),
    updatedBy: deviceId,
  });

  const replacedVersions = [...(stored?.replacedVersions ?? [])];
  const isFromOtherDevice = isStoredVersionReceived || stored?.record.updatedBy !== deviceId;
  if (stored && isFromOtherDevice && !isSameVersion(stored.record, edited)) {
    replacedVersions.push(stored.record);
  }
  return { ...stored, record, isPending: true, replacedVersions, rejectionErrors: null };
}
