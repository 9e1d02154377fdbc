import { identifyThumbnail } from "../../image-type";
import type { Thumbnail } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { decodeBmp } from "./decode-bmp";
import { decodeQoi } from "./decode-qoi";
import { encodePng } from "./encode-png";

/** Sharp on a phone. A larger image only takes longer to decode. */
const SUFFICIENT_WIDTH = 280;
const MAX_ATTEMPT_COUNT = 4;

export interface ThumbnailCandidate {
  width: number;
  /** The phone cannot show QOI, so it has to be converted. */
  isQoi: boolean;
  /** Resolves with null when the image is damaged. */
  readBytes(): Promise<Uint8Array | null>;
}

/** Keeps PNG and JPEG, and converts QOI and BMP to PNG. Resolves with null for anything else. */
export async function createThumbnail(
  bytes: Uint8Array,
  scheduler: WorkScheduler,
): Promise<Thumbnail | null> {
  const thumbnail = identifyThumbnail(bytes);
  if (thumbnail) return thumbnail;
  const image = decodeBmp(bytes) ?? (await decodeQoi(bytes, scheduler));
  return image && { mimeType: "image/png", bytes: await encodePng(image, scheduler) };
}

function compareCandidates(first: ThumbnailCandidate, second: ThumbnailCandidate): number {
  return (
    Math.min(second.width, SUFFICIENT_WIDTH) - Math.min(first.width, SUFFICIENT_WIDTH) ||
    Number(first.isQoi) - Number(second.isQoi) ||
    first.width - second.width
  );
}

/** Returns the sharpest image that is cheapest to decode. A damaged image is passed over. */
export async function selectThumbnail(
  candidates: ThumbnailCandidate[],
  scheduler: WorkScheduler,
): Promise<Thumbnail | null> {
  for (const candidate of [...candidates].sort(compareCandidates).slice(0, MAX_ATTEMPT_COUNT)) {
    const bytes = await candidate.readBytes();
    const thumbnail = bytes && (await createThumbnail(bytes, scheduler));
    if (thumbnail) return thumbnail;
  }
  return null;
}
