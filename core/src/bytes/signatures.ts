export type ImageMimeType = "image/png" | "image/jpeg";

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function detectImageMimeType(bytes: Uint8Array): ImageMimeType | null {
  if (hasSignature(bytes, PNG_SIGNATURE)) return "image/png";
  return hasSignature(bytes, JPEG_SIGNATURE) ? "image/jpeg" : null;
}
