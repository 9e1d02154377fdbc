import type { ByteSource } from "../byte-source";
import { ImportError } from "../import-error";

/** Rejects with `corrupt` unless the whole range lies inside the file. */
export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = offset + length <= source.size ? await source.read(offset, length) : null;
  if (bytes?.length === length) return bytes;
  throw new ImportError(
    "corrupt",
    `offset ${offset} plus length ${length} exceeds the file size ${source.size}`,
  );
}

/** Like `readRange`, for a binary structure with numeric fields. */
export async function readRecord(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await readRange(source, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
