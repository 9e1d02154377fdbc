import { identifyThumbnail, MAX_THUMBNAIL_BYTES } from "../image-type";
import { ImportError } from "../import-error";
import type { Thumbnail } from "../import-result";
import type { ZipArchive } from "./zip-archive";
import type { ZipEntry } from "./zip-directory";

/** A thumbnail is optional, so a missing, oversized or damaged one resolves with null. */
export async function readThumbnailEntry(
  archive: ZipArchive,
  entry: ZipEntry | null,
): Promise<Thumbnail | null> {
  if (!entry || entry.size > MAX_THUMBNAIL_BYTES) return null;
  try {
    return identifyThumbnail(await archive.readBytes(entry));
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}
