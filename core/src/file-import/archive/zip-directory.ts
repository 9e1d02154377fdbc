import type { ByteSource } from "../byte-source";
import { assertWithinLimit, ImportError } from "../import-error";
import type { WorkScheduler } from "../work-scheduler";
import { readRecord } from "./read-record";

export interface ZipEntry {
  /** With forward slashes and no leading slash. */
  name: string;
  /** The inflated size in bytes. */
  size: number;
  compressedSize: number;
  compressionMethod: number;
  isEncrypted: boolean;
  crc32: number;
  localHeaderOffset: number;
}

interface DirectoryRange {
  offset: number;
  size: number;
}

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const DIRECTORY_RECORD = { signature: 0x02014b50, size: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, this value means that the ZIP64 extra field holds the real one. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ORDER = ["size", "compressedSize", "localHeaderOffset"] as const;

const nameDecoder = new TextDecoder("utf-8");

export function normalizeEntryName(name: string): string {
  return name.replaceAll("\\", "/").replace(/^\/+/, "");
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function findEndRecordOffset(source: ByteSource): Promise<number> {
  const tailSize = Math.min(source.size, END_RECORD.size + END_RECORD.maxCommentSize);
  const tailOffset = source.size - tailSize;
  const tail = await readRecord(source, tailOffset, tailSize);
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const commentSize = tail.getUint16(offset + 20, true);
    if (offset + END_RECORD.size + commentSize <= tailSize) return tailOffset + offset;
  }
  throw new ImportError("corrupt", "the ZIP end of central directory record is missing");
}

async function readZip64Range(
  source: ByteSource,
  endRecordOffset: number,
): Promise<DirectoryRange | null> {
  if (endRecordOffset < ZIP64_LOCATOR.size) return null;
  const locator = await readRecord(
    source,
    endRecordOffset - ZIP64_LOCATOR.size,
    ZIP64_LOCATOR.size,
  );
  if (locator.getUint32(0, true) !== ZIP64_LOCATOR.signature) return null;

  const record = await readRecord(source, getUint64(locator, 8), ZIP64_END_RECORD.size);
  if (record.getUint32(0, true) !== ZIP64_END_RECORD.signature) return null;
  return { size: getUint64(record, 40), offset: getUint64(record, 48) };
}

async function findDirectoryRange(source: ByteSource): Promise<DirectoryRange> {
  const endRecordOffset = await findEndRecordOffset(source);
  const zip64Range = await readZip64Range(source, endRecordOffset);
  if (zip64Range) return zip64Range;

  const record = await readRecord(source, endRecordOffset, END_RECORD.size);
  return { size: record.getUint32(12, true), offset: record.getUint32(16, true) };
}

function applyZip64Field(entry: ZipEntry, directory: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ZIP64_FIELD_ORDER) {
    if (entry[field] !== ZIP64_MARKER || offset + 8 > end) continue;
    entry[field] = getUint64(directory, offset);
    offset += 8;
  }
}

function parseDirectoryRecord(
  directory: DataView,
  offset: number,
): { entry: ZipEntry; nextOffset: number } {
  const nameOffset = offset + DIRECTORY_RECORD.size;
  const nameSize = directory.getUint16(offset + 28, true);
  const extraOffset = nameOffset + nameSize;
  const commentOffset = extraOffset + directory.getUint16(offset + 30, true);
  const hasSignature = directory.getUint32(offset, true) === DIRECTORY_RECORD.signature;
  if (!hasSignature || commentOffset > directory.byteLength) {
    throw new ImportError("corrupt", `invalid ZIP directory record at offset ${offset}`);
  }

  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameSize);
  const entry: ZipEntry = {
    name: normalizeEntryName(nameDecoder.decode(nameBytes)),
    isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: directory.getUint16(offset + 10, true),
    crc32: directory.getInt32(offset + 16, true),
    compressedSize: directory.getUint32(offset + 20, true),
    size: directory.getUint32(offset + 24, true),
    localHeaderOffset: directory.getUint32(offset + 42, true),
  };
  applyZip64Field(entry, directory, extraOffset, commentOffset);
  return { entry, nextOffset: commentOffset + directory.getUint16(offset + 32, true) };
}

/**
 * Returns the entries by lower-case name. Sizes come from the central directory, because a local
 * header with a data descriptor holds 0.
 */
export async function readZipDirectory(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<Map<string, ZipEntry>> {
  const range = await findDirectoryRange(source);
  if (range.size <= source.size) assertWithinLimit("entryBytes", range.size);
  const directory = await readRecord(source, range.offset, range.size);

  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset + DIRECTORY_RECORD.size <= range.size;) {
    const { entry, nextOffset } = parseDirectoryRecord(directory, offset);
    entries.set(entry.name.toLowerCase(), entry);
    offset = nextOffset;
    await scheduler.yieldIfDue(0);
  }
  return entries;
}
