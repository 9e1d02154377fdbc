import { buf as updateCrc32 } from "crc-32";
import { Unzlib } from "fflate";

import { concatenateBytes } from "../../../bytes/concatenate-bytes";
import { readRange, readRecord } from "../../archive/read-record";
import type { ByteSource } from "../../byte-source";
import { assertWithinLimit, ImportError } from "../../import-error";
import type { WorkScheduler } from "../../work-scheduler";

export const BLOCK_TYPE = {
  fileMetadata: 0,
  gcode: 1,
  slicerMetadata: 2,
  printerMetadata: 3,
  printMetadata: 4,
  thumbnail: 5,
} as const;

const FILE_HEADER = { magic: 0x45444347, size: 10, version: 1 };
const COMPRESSION = { none: 0, deflate: 1 };
const CRC32_BYTES = 4;
const MAX_BLOCK_COUNT = 256;
/** Deflate expands its input about 1000 times at most. */
const INFLATE_INPUT_BYTES = 512;
const CHECKSUM_INPUT_BYTES = 64 * 1024;

export interface BgcodeBlock {
  type: number;
  compression: number;
  size: number;
  /** The encoding of metadata, or the image format of a thumbnail. */
  format: number;
  /** 0 unless the block is a thumbnail. */
  width: number;
  offset: number;
  dataOffset: number;
  dataEnd: number;
  checksumSize: number;
}

async function readBlockHeader(
  source: ByteSource,
  offset: number,
  checksumSize: number,
): Promise<BgcodeBlock> {
  const header = await readRecord(source, offset, 8);
  const [type, compression] = [header.getUint16(0, true), header.getUint16(2, true)];
  const size = header.getUint32(4, true);
  const isStored = compression === COMPRESSION.none;
  const storedSize = isStored ? size : (await readRecord(source, offset + 8, 4)).getUint32(0, true);
  const parametersOffset = offset + (isStored ? 8 : 12);
  const isThumbnail = type === BLOCK_TYPE.thumbnail;
  const parameters = await readRecord(source, parametersOffset, isThumbnail ? 6 : 2);
  const dataOffset = parametersOffset + parameters.byteLength;
  const dataEnd = dataOffset + storedSize;
  if (dataEnd + checksumSize > source.size) {
    throw new ImportError("corrupt", `the block at offset ${offset} passes the end of the file`);
  }
  const format = parameters.getUint16(0, true);
  const width = isThumbnail ? parameters.getUint16(2, true) : 0;
  return { type, compression, size, format, width, offset, dataOffset, dataEnd, checksumSize };
}

/** Lists the blocks before the first G-code block. Resolves with null for another format. */
export async function listBgcodeBlocks(source: ByteSource): Promise<BgcodeBlock[] | null> {
  if (source.size < FILE_HEADER.size) return null;
  const header = await readRecord(source, 0, FILE_HEADER.size);
  if (header.getUint32(0, true) !== FILE_HEADER.magic) return null;
  const version = header.getUint32(4, true);
  if (version !== FILE_HEADER.version) {
    throw new ImportError("unsupported", `binary G-code version ${version} is not supported`);
  }
  const checksumSize = header.getUint16(8, true) === 0 ? 0 : CRC32_BYTES;
  const blocks: BgcodeBlock[] = [];
  for (let offset = FILE_HEADER.size; offset < source.size;) {
    if ((await readRecord(source, offset, 2)).getUint16(0, true) === BLOCK_TYPE.gcode) break;
    if (blocks.length === MAX_BLOCK_COUNT) {
      throw new ImportError("corrupt", `more than ${MAX_BLOCK_COUNT} blocks precede the G-code`);
    }
    const block = await readBlockHeader(source, offset, checksumSize);
    blocks.push(block);
    offset = block.dataEnd + checksumSize;
  }
  return blocks;
}

async function inflateBlock(
  data: Uint8Array,
  size: number,
  scheduler: WorkScheduler,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const stream = new Unzlib((part) => {
    byteCount += part.length;
    parts.push(part);
  });
  for (let offset = 0; offset < data.length && byteCount <= size; offset += INFLATE_INPUT_BYTES) {
    const end = offset + INFLATE_INPUT_BYTES;
    try {
      stream.push(data.subarray(offset, end), end >= data.length);
    } catch (error) {
      throw new ImportError("corrupt", `a block is not a zlib stream: ${String(error)}`);
    }
    await scheduler.yieldIfDue(0);
  }
  if (byteCount === size) return concatenateBytes(parts);
  throw new ImportError("corrupt", `a block inflates to ${byteCount} bytes instead of ${size}`);
}

async function verifyChecksum(
  source: ByteSource,
  block: BgcodeBlock,
  bytes: Uint8Array,
  scheduler: WorkScheduler,
): Promise<void> {
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_INPUT_BYTES) {
    crc32 = updateCrc32(bytes.subarray(offset, offset + CHECKSUM_INPUT_BYTES), crc32);
    await scheduler.yieldIfDue(0);
  }
  if (crc32 === (await readRecord(source, block.dataEnd, CRC32_BYTES)).getInt32(0, true)) return;
  throw new ImportError("corrupt", `the block at offset ${block.offset} fails its CRC-32`);
}

/** Only G-code blocks use heatshrink compression, so it is not implemented. */
export async function readBlockData(
  source: ByteSource,
  block: BgcodeBlock,
  scheduler: WorkScheduler,
): Promise<Uint8Array> {
  assertWithinLimit("entryBytes", Math.max(block.size, block.dataEnd - block.offset));
  const bytes = await readRange(source, block.offset, block.dataEnd - block.offset);
  if (block.checksumSize > 0) await verifyChecksum(source, block, bytes, scheduler);
  const data = bytes.subarray(block.dataOffset - block.offset);
  if (block.compression === COMPRESSION.none) return data;
  if (block.compression === COMPRESSION.deflate) return inflateBlock(data, block.size, scheduler);
  throw new ImportError("unsupported", `block compression ${block.compression} is not supported`);
}
