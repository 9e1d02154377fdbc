import { strToU8 } from "fflate";

import { concatenateBytes } from "../../../bytes/concatenate-bytes";
import type { Thumbnail } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { selectThumbnail, type ThumbnailCandidate } from "./select-thumbnail";

const BLOCK_DELIMITER_PATTERN =
  /^; ?((?:QOI )?thumbnail(?:_[A-Z]+)?|png|jpg) (?:begin (\d+)[x* ].*|end\b)/gm;
/** Snapmaker Luban writes one data URL. */
const DATA_URL_PATTERN = /^;[Tt]humbnail: ?data:image\/\w+;base64,(.*)/m;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]/;
/** A multiple of 4, so that each batch decodes on its own. */
const BATCH_LENGTH = 32 * 1024;

async function decodeBase64(block: string, scheduler: WorkScheduler): Promise<Uint8Array | null> {
  const base64 = block.replace(/[;\s=]+/g, "");
  if (NON_BASE64_PATTERN.test(base64) || base64.length % 4 === 1) return null;
  const parts: Uint8Array[] = [];
  for (let start = 0; start < base64.length; start += BATCH_LENGTH) {
    await scheduler.yieldIfDue(0);
    const batch = base64.slice(start, start + BATCH_LENGTH);
    parts.push(strToU8(atob(batch.padEnd(Math.ceil(batch.length / 4) * 4, "=")), true));
  }
  return concatenateBytes(parts);
}

/** `text` is G-code. An image that a gap in it cuts, or that has no end line, is passed over. */
export function findGcodeThumbnail(
  text: string,
  scheduler: WorkScheduler,
): Promise<Thumbnail | null> {
  const delimiters = [...text.matchAll(BLOCK_DELIMITER_PATTERN)];
  const candidates = delimiters.flatMap((begin, index): ThumbnailCandidate[] => {
    const [line, tag = "", width] = begin;
    const end = delimiters[index + 1];
    if (width === undefined || end === undefined || end[2] !== undefined) return [];
    const readBytes = (): Promise<Uint8Array | null> =>
      decodeBase64(text.slice(begin.index + line.length, end.index), scheduler);
    return [{ width: Number(width), isQoi: tag.includes("QOI"), readBytes }];
  });
  const base64 = DATA_URL_PATTERN.exec(text)?.[1];
  if (base64 !== undefined) {
    candidates.push({ width: 0, isQoi: false, readBytes: () => decodeBase64(base64, scheduler) });
  }
  return selectThumbnail(candidates, scheduler);
}
