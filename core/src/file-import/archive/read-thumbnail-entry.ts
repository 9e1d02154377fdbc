import { ImportError } from "../import-error";
import type { Thumbnail } from "../import-result";
import type { ZipArchive } from "./zip-archive";
import type { ZipEntry } from "./zip-directory";

const MAX_THUMBNAIL_BYTES = 2 * 1024 ** 2;

const IMAGE_SIGNATURES = [
  { mimeType: "image/png", signature: [0x89, 0x50, 0x4e, 0x47] },
  { mimeType: "image/jpeg", signature: [0xff, 0xd8, 0xff] },
] as const;

/** A thumbnail is optional, so a missing, oversized or damaged one resolves with null. */
export async function readThumbnailEntry(
  archive: ZipArchive,
  entry: ZipEntry | null,
): Promise<Thumbnail | null> {
  if (!entry || entry.size > MAX_THUMBNAIL_BYTES) return null;
  try {
    const bytes = await archive.readBytes(entry);
    const format = IMAGE_SIGNATURES.find(({ signature }) =>
      signature.every((byte, index) => bytes[index] === byte),
    );
    return format ? { mimeType: format.mimeType, bytes } : null;
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}
