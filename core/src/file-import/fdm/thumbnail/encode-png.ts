import { buf as calculateCrc32 } from "crc-32";
import { strToU8, Zlib } from "fflate";

import { concatenateBytes } from "../../../bytes/concatenate-bytes";
import { PNG_SIGNATURE } from "../../../bytes/signatures";
import type { WorkScheduler } from "../../work-scheduler";

const BIT_DEPTH = 8;
const RGBA_COLOUR_TYPE = 6;
const NO_FILTER = 0;
const BATCH_BYTES = 32 * 1024;

export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes a pixel, from the top row down. */
  pixels: Uint8Array;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array[] {
  const typeBytes = strToU8(type);
  const crc32 = calculateCrc32(data, calculateCrc32(typeBytes));
  return [encodeUint32(data.length), typeBytes, data, encodeUint32(crc32)];
}

/** The data is stored, not compressed: the image is shown once and never saved. */
export async function encodePng(
  { width, height, pixels }: RgbaImage,
  scheduler: WorkScheduler,
): Promise<Uint8Array> {
  const format = Uint8Array.of(BIT_DEPTH, RGBA_COLOUR_TYPE, 0, 0, 0);
  const header = concatenateBytes([encodeUint32(width), encodeUint32(height), format]);
  const parts = [PNG_SIGNATURE, ...encodeChunk("IHDR", header)];
  const stream = new Zlib({ level: 0 }, (data) => parts.push(...encodeChunk("IDAT", data)));

  const rowBytes = width * 4;
  const scanlines = new Uint8Array((rowBytes + 1) * height).fill(NO_FILTER);
  for (let row = 0; row < height; row += 1) {
    scanlines.set(pixels.subarray(row * rowBytes, (row + 1) * rowBytes), row * (rowBytes + 1) + 1);
  }
  for (let offset = 0; offset < scanlines.length; offset += BATCH_BYTES) {
    const end = offset + BATCH_BYTES;
    stream.push(scanlines.subarray(offset, end), end >= scanlines.length);
    await scheduler.yieldIfDue(0);
  }
  return concatenateBytes([...parts, ...encodeChunk("IEND", new Uint8Array())]);
}
