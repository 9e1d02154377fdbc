import { buf as updateCrc32 } from "crc-32";

import type { ByteSource } from "../byte-source";
import { assertWithinLimit, ImportError } from "../import-error";
import type { WorkScheduler } from "../work-scheduler";
import { createEntryDecoder, MAX_CHUNK_BYTES } from "./entry-decoder";
import { readRange, readRecord } from "./read-record";
import { normalizeEntryName, readZipDirectory, type ZipEntry } from "./zip-directory";

/** Receives at most 32 KiB. Returning "stop" skips the rest of the entry. */
export type ChunkHandler = (chunk: Uint8Array) => "stop" | void;

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const READ_BLOCK_BYTES = 256 * 1024;

/** Reads entries on demand, yields through the scheduler and enforces the import limits. */
export class ZipArchive {
  private inflatedByteCount = 0;
  private consumedByteCount = 0;

  constructor(
    private readonly source: ByteSource,
    private readonly scheduler: WorkScheduler,
    private readonly entriesByLowerCaseName: ReadonlyMap<string, ZipEntry>,
  ) {}

  get entries(): ZipEntry[] {
    return [...this.entriesByLowerCaseName.values()];
  }

  /** The share of the archive's bytes that has been read, from 0 to 1. */
  get progressFraction(): number {
    return Math.min(1, this.consumedByteCount / this.source.size);
  }

  /** Ignores case and a leading slash, as part names in 3MF and UFP packages do. */
  findEntry(name: string): ZipEntry | null {
    return this.entriesByLowerCaseName.get(normalizeEntryName(name).toLowerCase()) ?? null;
  }

  /** Verifies the entry's size and CRC-32, unless `onChunk` stops early. */
  async streamEntry(entry: ZipEntry, onChunk: ChunkHandler): Promise<void> {
    assertWithinLimit("inflatedBytes", this.inflatedByteCount + entry.size);
    let byteCount = 0;
    let crc32 = 0;
    for await (const chunk of this.decodeEntry(entry)) {
      byteCount += chunk.length;
      if (byteCount > entry.size) break;
      this.inflatedByteCount += chunk.length;
      crc32 = updateCrc32(chunk, crc32);
      if (onChunk(chunk) === "stop") return;
    }
    if (byteCount !== entry.size || crc32 !== entry.crc32) {
      throw new ImportError("corrupt", `entry ${entry.name} does not match its size or CRC-32`);
    }
  }

  /** Reads the whole entry, or its first `maxLength` bytes. */
  async readBytes(entry: ZipEntry, maxLength: number = Infinity): Promise<Uint8Array> {
    const length = Math.min(entry.size, maxLength);
    assertWithinLimit("entryBytes", length);
    const bytes = new Uint8Array(length);
    let offset = 0;
    await this.streamEntry(entry, (chunk) => {
      bytes.set(chunk.subarray(0, length - offset), offset);
      offset += chunk.length;
      return length < entry.size && offset >= length ? "stop" : undefined;
    });
    return bytes;
  }

  async readText(entry: ZipEntry, maxLength: number = Infinity): Promise<string> {
    return new TextDecoder("utf-8").decode(await this.readBytes(entry, maxLength));
  }

  private async findDataOffset(entry: ZipEntry): Promise<number> {
    const header = await readRecord(this.source, entry.localHeaderOffset, LOCAL_HEADER.size);
    if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
      throw new ImportError("corrupt", `entry ${entry.name} has no local header`);
    }
    const nameAndExtraSize = header.getUint16(26, true) + header.getUint16(28, true);
    return entry.localHeaderOffset + LOCAL_HEADER.size + nameAndExtraSize;
  }

  private async *decodeEntry(entry: ZipEntry): AsyncGenerator<Uint8Array> {
    const decoder = createEntryDecoder(entry);
    const dataOffset = await this.findDataOffset(entry);
    for (let blockOffset = 0; blockOffset < entry.compressedSize; blockOffset += READ_BLOCK_BYTES) {
      const blockSize = Math.min(READ_BLOCK_BYTES, entry.compressedSize - blockOffset);
      let block = await readRange(this.source, dataOffset + blockOffset, blockSize);
      while (block.length > 0) {
        const input = block.subarray(0, decoder.nextInputSize);
        block = block.subarray(input.length);
        this.consumedByteCount += input.length;
        const output = decoder.decode(input);
        for (let offset = 0; offset < output.length; offset += MAX_CHUNK_BYTES) {
          await this.scheduler.yieldIfDue(this.progressFraction);
          yield output.subarray(offset, offset + MAX_CHUNK_BYTES);
        }
        await this.scheduler.yieldIfDue(this.progressFraction);
      }
    }
  }
}

/** Resolves with null when the file does not start with a ZIP local header. */
export async function openZipArchive(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<ZipArchive | null> {
  if (source.size < 4) return null;
  const signature = (await readRecord(source, 0, 4)).getUint32(0, true);
  if (signature !== LOCAL_HEADER.signature) return null;
  return new ZipArchive(source, scheduler, await readZipDirectory(source, scheduler));
}
