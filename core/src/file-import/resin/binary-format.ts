import { readRange, readRecord } from "../archive/read-record";
import type { ByteSource } from "../byte-source";
import type { ResinValues } from "./resin-result";

export interface ResinBinaryFormat {
  /** One character per byte. */
  signature: string;
  signatureOffset?: number;
  readValues(source: ByteSource): Promise<ResinValues>;
}

const MAX_NAME_BYTES = 256;

/** Reads the numeric fields of a header by absolute offset. One past the end is `corrupt`. */
export class FieldReader {
  constructor(
    private readonly source: ByteSource,
    private readonly byteOrder: "littleEndian" | "bigEndian",
  ) {}

  async readUint16(offset: number): Promise<number> {
    return (await readRecord(this.source, offset, 2)).getUint16(0, this.isLittleEndian);
  }

  async readUint32(offset: number): Promise<number> {
    return (await readRecord(this.source, offset, 4)).getUint32(0, this.isLittleEndian);
  }

  async readFloat32(offset: number): Promise<number> {
    return (await readRecord(this.source, offset, 4)).getFloat32(0, this.isLittleEndian);
  }

  async readFloat64(offset: number): Promise<number> {
    return (await readRecord(this.source, offset, 8)).getFloat64(0, this.isLittleEndian);
  }

  private get isLittleEndian(): boolean {
    return this.byteOrder === "littleEndian";
  }
}

/** Reads a NUL-padded string. A name is optional, so an invalid range gives an empty one. */
export async function readName(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<string> {
  if (length > MAX_NAME_BYTES || offset + length > source.size) return "";
  const text = new TextDecoder("utf-8").decode(await readRange(source, offset, length));
  return text.split("\0")[0]!;
}
