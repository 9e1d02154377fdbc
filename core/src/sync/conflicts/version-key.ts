import type { RecordMetadata } from "../../records/record-metadata";

/** Identifies one version of a record. The keys of a record sort in `updatedAt` order. */
export function getVersionKey(record: RecordMetadata): string {
  return `${record.updatedAt} ${record.updatedBy}`;
}

/** Identifies one version among all records. */
export function getVersionId(record: RecordMetadata): string {
  return `${record.id} ${getVersionKey(record)}`;
}
