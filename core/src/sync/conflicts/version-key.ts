import type { RecordMetadata } from "../../records/record-metadata";

/** Identifies one version of a record, because a device never repeats a record's `updatedAt`. */
export function getVersionKey(record: RecordMetadata): string {
  return `${record.updatedAt} ${record.updatedBy}`;
}
