import type { Thumbnail } from "./import-result";

export const MAX_THUMBNAIL_BYTES = 2 * 1024 ** 2;

const IMAGE_SIGNATURES = [
  { mimeType: "image/png", signature: [0x89, 0x50, 0x4e, 0x47] },
  { mimeType: "image/jpeg", signature: [0xff, 0xd8, 0xff] },
] as const;

/** Returns null unless `bytes` is a PNG or a JPEG. */
export function identifyThumbnail(bytes: Uint8Array): Thumbnail | null {
  const format = IMAGE_SIGNATURES.find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  return format ? { mimeType: format.mimeType, bytes } : null;
}
