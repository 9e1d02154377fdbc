import { detectImageMimeType } from "../bytes/signatures";
import type { Thumbnail } from "./import-result";

export const MAX_THUMBNAIL_BYTES = 2 * 1024 ** 2;

/** Returns null unless `bytes` is a PNG or a JPEG. */
export function identifyThumbnail(bytes: Uint8Array): Thumbnail | null {
  const mimeType = detectImageMimeType(bytes);
  return mimeType && { mimeType, bytes };
}
