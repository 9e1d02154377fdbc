import type { WorkScheduler } from "../../work-scheduler";
import type { RgbaImage } from "./encode-png";

// The format is specified at https://qoiformat.org.
const QOI_MAGIC = 0x716f6966;
const HEADER_BYTES = 14;
const TAG = { rgb: 0xfe, rgba: 0xff } as const;
const SHORT_TAG = { index: 0, difference: 1, luma: 2, run: 3 } as const;
const PALETTE_SIZE = 64;
const MAX_SIDE_PIXELS = 1024;
const OPERATIONS_PER_BATCH = 2048;

class QoiDecoder {
  private readonly palette = new Uint32Array(PALETTE_SIZE);
  /** Red, green, blue and alpha. Sums wrap around, as the format requires. */
  private readonly channels = Uint8Array.of(0, 0, 0, 255);
  private readonly pixel = new Uint32Array(this.channels.buffer);
  private offset = HEADER_BYTES;
  pixelCount = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly output: Uint32Array,
  ) {}

  get canContinue(): boolean {
    return this.offset < this.bytes.length && this.pixelCount < this.output.length;
  }

  decodeOperation(): void {
    const { channels, pixel } = this;
    const tag = this.readByte();
    const payload = tag & 0x3f;
    let runLength = 1;
    if (tag === TAG.rgb || tag === TAG.rgba) {
      const end = this.offset + (tag === TAG.rgb ? 3 : 4);
      channels.set(this.bytes.subarray(this.offset, end));
      this.offset = end;
    } else if (tag >> 6 === SHORT_TAG.index) pixel[0] = this.palette[payload]!;
    else if (tag >> 6 === SHORT_TAG.difference) {
      this.addToChannels((payload >> 4) - 2, ((payload >> 2) & 3) - 2, (payload & 3) - 2);
    } else if (tag >> 6 === SHORT_TAG.luma) {
      const green = payload - 32;
      const redAndBlue = this.readByte();
      this.addToChannels(green + (redAndBlue >> 4) - 8, green, green + (redAndBlue & 0x0f) - 8);
    } else runLength = payload + 1;

    const hash = channels[0]! * 3 + channels[1]! * 5 + channels[2]! * 7 + channels[3]! * 11;
    this.palette[hash % PALETTE_SIZE] = pixel[0]!;
    this.output.fill(pixel[0]!, this.pixelCount, this.pixelCount + runLength);
    this.pixelCount += runLength;
  }

  private readByte(): number {
    this.offset += 1;
    return this.bytes[this.offset - 1] ?? 0;
  }

  private addToChannels(red: number, green: number, blue: number): void {
    this.channels[0]! += red;
    this.channels[1]! += green;
    this.channels[2]! += blue;
  }
}

/** Resolves with null when `bytes` is not a complete QOI image of at most 1024 pixels a side. */
export async function decodeQoi(
  bytes: Uint8Array,
  scheduler: WorkScheduler,
): Promise<RgbaImage | null> {
  if (bytes.length < HEADER_BYTES) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const [width, height] = [header.getUint32(4), header.getUint32(8)];
  const hasValidSize = Math.min(width, height) > 0 && Math.max(width, height) <= MAX_SIDE_PIXELS;
  if (header.getUint32(0) !== QOI_MAGIC || !hasValidSize) return null;

  const output = new Uint32Array(width * height);
  const decoder = new QoiDecoder(bytes, output);
  for (let operationCount = 1; decoder.canContinue; operationCount += 1) {
    decoder.decodeOperation();
    if (operationCount % OPERATIONS_PER_BATCH === 0) await scheduler.yieldIfDue(0);
  }
  if (decoder.pixelCount < output.length) return null;
  return { width, height, pixels: new Uint8Array(output.buffer) };
}
