import { strFromU8 } from "fflate";

export function createDataUrl({
  mimeType,
  bytes,
}: {
  mimeType: string;
  bytes: Uint8Array;
}): string {
  return `data:${mimeType};base64,${btoa(strFromU8(bytes, true))}`;
}
