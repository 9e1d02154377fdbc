import { concatenateBytes } from "../../../bytes/concatenate-bytes";
import type { ZipArchive } from "../../archive/zip-archive";
import type { ZipEntry } from "../../archive/zip-directory";
import type { WorkScheduler } from "../../work-scheduler";
import { type ParsedGcode, parseGcode } from "../summary/parse-gcode";
import { type GcodeWindow, HEAD_BYTES, TAIL_BYTES } from "../summary/summary-text";

async function readTail(archive: ZipArchive, entry: ZipEntry): Promise<GcodeWindow> {
  const offset = Math.max(HEAD_BYTES, entry.size - TAIL_BYTES);
  const parts: Uint8Array[] = [];
  let chunkOffset = 0;
  await archive.streamEntry(entry, (chunk) => {
    if (chunkOffset + chunk.length > offset)
      parts.push(chunk.slice(Math.max(0, offset - chunkOffset)));
    chunkOffset += chunk.length;
  });
  return { offset, bytes: concatenateBytes(parts) };
}

function isComplete({ summary }: ParsedGcode): boolean {
  return summary.printSeconds !== null && summary.usage.length > 0;
}

/** Reaching the tail means inflating the whole entry, so that happens only if the head lacks a value. */
export async function parseGcodeEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  scheduler: WorkScheduler,
): Promise<ParsedGcode> {
  const head = { offset: 0, bytes: await archive.readBytes(entry, HEAD_BYTES) };
  const gcode = await parseGcode([head], scheduler);
  if (entry.size <= HEAD_BYTES || isComplete(gcode)) return gcode;
  return parseGcode([head, await readTail(archive, entry)], scheduler);
}
