import type { ByteSource } from "../../byte-source";
import type { WorkScheduler } from "../../work-scheduler";

const KIB = 1024;
// With both extra windows, their probes and format detection, these stay under 1 MiB.
export const HEAD_BYTES = 512 * KIB;
export const TAIL_BYTES = 192 * KIB;
const EXTRA_WINDOW_BYTES = 88 * KIB;
const PROBE_BYTES = 2 * KIB;
/** The phone decodes UTF-8 in JavaScript, so a whole window would hold the UI thread too long. */
const DECODE_BYTES = 64 * KIB;

/** It is not base64, so a thumbnail that spans a gap fails to decode. */
const GAP_COMMENT = "; ...";

const MOVE_PATTERN = /^[ \t]*G0?[0-3] /m;
/** The last character of a number, list or duration that may have been cut. */
const OPEN_VALUE_END_PATTERN = /[\d., dhm]/;
/** A shorter text is a hand-written file, which often has no final line break. */
const MIN_SLICER_OUTPUT_LENGTH = 4 * KIB;

/** A byte range of a G-code file. */
export interface GcodeWindow {
  offset: number;
  bytes: Uint8Array;
}

export function containsMove(text: string): boolean {
  return MOVE_PATTERN.test(text);
}

/** Only Bambu Studio and its forks mark both ends of the toolpath. */
export function hasToolpathEnd(text: string): boolean {
  return text.includes("\n; EXECUTABLE_BLOCK_END");
}

export function isToolpathTruncated(text: string): boolean {
  return text.includes("\n; EXECUTABLE_BLOCK_START") && !hasToolpathEnd(text);
}

async function isInToolpath(source: ByteSource, offset: number): Promise<boolean> {
  return containsMove(new TextDecoder().decode(await source.read(offset, PROBE_BYTES)));
}

/** Bisects between an offset in a block of comments and one in the toolpath, in either order. */
async function findToolpathBoundary(
  source: ByteSource,
  bounds: { commentOffset: number; toolpathOffset: number },
): Promise<number> {
  let { commentOffset, toolpathOffset } = bounds;
  while (Math.abs(toolpathOffset - commentOffset) > PROBE_BYTES) {
    const middleOffset = Math.floor((commentOffset + toolpathOffset) / 2);
    if (await isInToolpath(source, middleOffset)) toolpathOffset = middleOffset;
    else commentOffset = middleOffset;
  }
  return toolpathOffset;
}

/**
 * Estimates lie at the ends of the file or at the ends of its toolpath. These differ when
 * thumbnails or a post-processor's comments are larger than the head or the tail.
 */
async function findSummaryRanges(source: ByteSource): Promise<[number, number][]> {
  const tailOffset = source.size - TAIL_BYTES;
  if (tailOffset <= HEAD_BYTES + 2 * EXTRA_WINDOW_BYTES) return [[0, source.size]];
  const ranges: [number, number][] = [[0, HEAD_BYTES]];
  let toolpathStart = HEAD_BYTES;
  if (!(await isInToolpath(source, HEAD_BYTES))) {
    const bounds = { commentOffset: HEAD_BYTES, toolpathOffset: tailOffset };
    toolpathStart = await findToolpathBoundary(source, bounds);
    ranges.push([toolpathStart + PROBE_BYTES - EXTRA_WINDOW_BYTES, toolpathStart + PROBE_BYTES]);
  }
  if (!(await isInToolpath(source, tailOffset))) {
    const bounds = { commentOffset: tailOffset, toolpathOffset: toolpathStart };
    const toolpathEnd = await findToolpathBoundary(source, bounds);
    ranges.push([toolpathEnd, toolpathEnd + EXTRA_WINDOW_BYTES]);
  }
  return [...ranges, [tailOffset, source.size]];
}

/** Reads at most 1 MiB. The windows are in file order and do not overlap. */
export async function readSummaryWindows(source: ByteSource): Promise<GcodeWindow[]> {
  const windows: GcodeWindow[] = [];
  let readOffset = 0;
  for (const [start, end] of await findSummaryRanges(source)) {
    const offset = Math.max(start, readOffset);
    if (end <= offset) continue;
    windows.push({ offset, bytes: await source.read(offset, end - offset) });
    readOffset = end;
  }
  return windows;
}

function dropLastLine(text: string): string {
  return text.slice(0, text.lastIndexOf("\n") + 1);
}

/** Joins the windows' text without the lines that a gap between windows cuts. */
export async function decodeWindows(
  windows: GcodeWindow[],
  scheduler: WorkScheduler,
): Promise<string> {
  const decoder = new TextDecoder();
  let text = "";
  let decodedOffset = 0;
  for (const { offset, bytes } of windows) {
    let windowText = "";
    for (let start = 0; start < bytes.length; start += DECODE_BYTES) {
      windowText += decoder.decode(bytes.subarray(start, start + DECODE_BYTES), { stream: true });
      await scheduler.yieldIfDue(0);
    }
    if (offset === decodedOffset) text += windowText;
    else text = dropLastLine(text) + GAP_COMMENT + windowText.replace(/^[^\n]*/, "");
    decodedOffset = offset + bytes.length;
  }
  // Slicers end every line, so a value without a line break is truncated: "12" from "123.4".
  const isTruncated =
    text.length >= MIN_SLICER_OUTPUT_LENGTH && OPEN_VALUE_END_PATTERN.test(text.slice(-1));
  return isTruncated ? dropLastLine(text) : text;
}
