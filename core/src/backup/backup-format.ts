import { str as calculateCrc32 } from "crc-32";

import type { RecordLists } from "../records/collections";

export const BACKUP_FORMAT = "layerworth-backup";
/** Raise this when a record's fields change, and migrate older files in `read-backup.ts`. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 200 * 1024 ** 2;

export interface Backup {
  createdAt: string;
  /** With tombstones: a deleted order keeps its number, and a deleted Done order its grams. */
  records: RecordLists;
  logo: { hash: string; bytes: Uint8Array } | null;
}

export type BackupErrorCode = "notBackup" | "corrupt" | "newerVersion" | "tooLarge";

/** `message` is for developers. The backup screen words `code` for the owner. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "BackupError";
  }
}

/** Detects damage that leaves the JSON valid, such as a changed digit. */
export function calculateChecksum(contentJson: string): number {
  return calculateCrc32(contentJson) >>> 0;
}
