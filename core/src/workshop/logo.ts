import { detectImageMimeType } from "../bytes/signatures";
import { createDataUrl } from "../formatting/data-url";
import { readLogoHeader } from "./logo-header";

/** The server applies the same two limits. */
export const MAX_LOGO_BYTES = 2 * 1024 * 1024;
export const MAX_LOGO_PIXEL_COUNT = 25_000_000;

export type LogoErrorCode = "tooLarge" | "unsupported" | "corrupt" | "tooManyPixels";

/** Returns the reason why `bytes` cannot be the logo, or null when they can. */
export function checkLogo(bytes: Uint8Array): LogoErrorCode | null {
  if (bytes.length > MAX_LOGO_BYTES) return "tooLarge";
  if (detectImageMimeType(bytes) === null) return "unsupported";
  const header = readLogoHeader(bytes);
  if (header === null || header.width === 0 || header.height === 0) return "corrupt";
  return header.width * header.height > MAX_LOGO_PIXEL_COUNT ? "tooManyPixels" : null;
}

/** Returns null unless `bytes` are a PNG or JPEG. */
export function createLogoDataUrl(bytes: Uint8Array): string | null {
  const mimeType = detectImageMimeType(bytes);
  return mimeType && createDataUrl({ mimeType, bytes });
}
