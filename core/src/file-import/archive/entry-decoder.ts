import { Inflate } from "fflate";

import { ImportError } from "../import-error";
import type { ZipEntry } from "./zip-directory";

export const MAX_CHUNK_BYTES = 32 * 1024;

const COMPRESSION_METHODS = { stored: 0, deflate: 8 };
const MIN_DEFLATE_INPUT_BYTES = 32;
const MAX_DEFLATE_INPUT_BYTES = 4 * 1024;
/** Twice the largest stored block. fflate buffers input that yields no output without bound. */
const MAX_STALLED_INPUT_BYTES = 128 * 1024;

export interface EntryDecoder {
  /** How many bytes to pass to the next `decode` call to keep that call short. */
  readonly nextInputSize: number;
  decode(input: Uint8Array): Uint8Array;
}

const storedDecoder: EntryDecoder = { nextInputSize: MAX_CHUNK_BYTES, decode: (input) => input };

class DeflateDecoder implements EntryDecoder {
  nextInputSize = MIN_DEFLATE_INPUT_BYTES;
  private output: Uint8Array = new Uint8Array(0);
  private stalledByteCount = 0;
  private readonly inflater = new Inflate((output) => {
    this.output = output;
  });

  constructor(private readonly entryName: string) {}

  decode(input: Uint8Array): Uint8Array {
    try {
      this.inflater.push(input);
    } catch (error) {
      throw new ImportError("corrupt", `entry ${this.entryName} does not inflate: ${error}`);
    }

    this.stalledByteCount = this.output.length === 0 ? this.stalledByteCount + input.length : 0;
    if (this.stalledByteCount > MAX_STALLED_INPUT_BYTES) {
      throw new ImportError("corrupt", `the deflate stream of entry ${this.entryName} ends early`);
    }

    // Deflate expands up to 1032 times, so the input size follows the latest ratio.
    const sizeForOneChunk = Math.floor((input.length * MAX_CHUNK_BYTES) / this.output.length);
    this.nextInputSize = Math.max(
      MIN_DEFLATE_INPUT_BYTES,
      Math.min(sizeForOneChunk, this.nextInputSize * 2, MAX_DEFLATE_INPUT_BYTES),
    );
    return this.output;
  }
}

export function createEntryDecoder(entry: ZipEntry): EntryDecoder {
  if (entry.isEncrypted) throw new ImportError("encrypted", `entry ${entry.name} is encrypted`);
  if (entry.compressionMethod === COMPRESSION_METHODS.stored) return storedDecoder;
  if (entry.compressionMethod === COMPRESSION_METHODS.deflate)
    return new DeflateDecoder(entry.name);
  throw new ImportError(
    "unsupported",
    `entry ${entry.name} has the unsupported compressionMethod ${entry.compressionMethod}`,
  );
}
