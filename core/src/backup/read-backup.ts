import { strToU8 } from "fflate";
import { z } from "zod";

import type { ByteSource } from "../file-import/byte-source";
import { WorkScheduler } from "../file-import/work-scheduler";
import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordLists,
  type RecordOf,
} from "../records/collections";
import { timestampSchema } from "../records/field-schemas";
import { parseStoredJson } from "../storage/quarantine";
import { checkLogo } from "../workshop/logo";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  calculateChecksum,
  MAX_BACKUP_BYTES,
} from "./backup-format";

/** The format's name is the first value of a backup, so any other file is refused unread. */
const SIGNATURE_LENGTH = 256;

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const contentSchema = z.object({
  createdAt: timestampSchema,
  records: z.record(z.enum(COLLECTION_NAMES), z.array(z.unknown())),
  logo: z.object({ hash: z.string(), base64: z.string() }).nullable(),
});

type Content = z.infer<typeof contentSchema>;

function parseOrThrow<T>(schema: z.ZodType<T>, value: unknown, path: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError("corrupt", `${path} is invalid: ${z.prettifyError(result.error)}`);
}

async function readContent(source: ByteSource): Promise<Content> {
  const decoder = new TextDecoder();
  if (!decoder.decode(await source.read(0, SIGNATURE_LENGTH)).includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupError("notBackup", `the file does not start with format ${BACKUP_FORMAT}`);
  }
  if (source.size > MAX_BACKUP_BYTES) {
    const message = `size ${source.size} exceeds MAX_BACKUP_BYTES ${MAX_BACKUP_BYTES}`;
    throw new BackupError("tooLarge", message);
  }
  const file = parseStoredJson(decoder.decode(await source.read(0, source.size)));
  const { version } = parseOrThrow(envelopeSchema, file, "the file");
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      "newerVersion",
      `version ${version} exceeds BACKUP_VERSION ${BACKUP_VERSION}`,
    );
  }
  const { checksum, content = null } = file as { checksum?: unknown; content?: unknown };
  if (checksum !== calculateChecksum(JSON.stringify(content))) {
    throw new BackupError("corrupt", `checksum ${String(checksum)} does not match the content`);
  }
  return parseOrThrow(contentSchema, content, "content");
}

async function parseRecords<C extends CollectionName>(
  collection: C,
  values: readonly unknown[],
  deviceId: string,
): Promise<RecordOf<C>[]> {
  const scheduler = new WorkScheduler();
  const records: RecordOf<C>[] = [];
  for (const [index, value] of values.entries()) {
    const record = { ...(value as object), updatedBy: deviceId };
    records.push(parseOrThrow(RECORD_SCHEMAS[collection], record, `${collection}[${index}]`));
    await scheduler.yieldIfDue(index / values.length);
  }
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new BackupError("corrupt", `collection ${collection} repeats an id`);
  }
  return records;
}

function decodeLogo({ hash, base64 }: NonNullable<Content["logo"]>): Backup["logo"] {
  let bytes: Uint8Array;
  try {
    bytes = strToU8(atob(base64), true);
  } catch {
    throw new BackupError("corrupt", "logo.base64 is not Base64");
  }
  const errorCode = checkLogo(bytes);
  if (errorCode !== null) throw new BackupError("corrupt", `the logo fails with ${errorCode}`);
  return { hash, bytes };
}

/**
 * Validates the whole file and changes nothing. Rejects with a BackupError. A backup names no
 * device, so its records come back as made by `deviceId`.
 */
export async function readBackup(source: ByteSource, deviceId: string): Promise<Backup> {
  const { createdAt, records, logo } = await readContent(source);
  const lists = [];
  for (const collection of COLLECTION_NAMES) {
    lists.push([collection, await parseRecords(collection, records[collection], deviceId)]);
  }
  return {
    createdAt,
    records: Object.fromEntries(lists) as RecordLists,
    logo: logo && decodeLogo(logo),
  };
}
