import { openZipArchive } from "../archive/zip-archive";
import type { ByteSource } from "../byte-source";
import { ImportError, rethrowAsImportError } from "../import-error";
import type { SlicedPlate, SlicedResult } from "../import-result";
import { type ImportOptions, WorkScheduler } from "../work-scheduler";
import { applyTally } from "./purge/apply-tally";
import { ExtrusionTally } from "./purge/extrusion-tally";
import { LineAssembler } from "./purge/line-assembler";
import type { ScanPlan, ToolpathLocation } from "./purge/scan-plan";
import { type SkippedRole, ToolpathScanner } from "./purge/toolpath-scanner";

const CHUNK_BYTES = 64 * 1024;

type ToolpathStreamer = (
  location: ToolpathLocation,
  onChunk: (chunk: Uint8Array) => void,
) => Promise<void>;

/** The plates of an archive share one reader, so that its progress and limits span them all. */
async function createToolpathStreamer(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<ToolpathStreamer> {
  const archive = await openZipArchive(source, scheduler);
  return async (location, onChunk) => {
    if (location.kind === "archiveEntry") {
      const entry = archive?.findEntry(location.entryName);
      if (!entry) throw new ImportError("corrupt", `entry ${location.entryName} is missing`);
      return archive?.streamEntry(entry, onChunk);
    }
    for (let { offset } = location; offset < source.size; offset += CHUNK_BYTES) {
      await scheduler.yieldIfDue(offset / source.size);
      onChunk(await source.read(offset, CHUNK_BYTES));
    }
  };
}

/** Purge is either the tower's moves, or what the objects' moves leave of the stated grams. */
function selectSkippedRole({ summary, settings }: ScanPlan): SkippedRole {
  if (summary.missingUsage !== null) return null;
  return settings.hasLoadMovesInTower ? "tower" : "object";
}

async function scanPlate(
  { scanPlan, ...plate }: SlicedPlate,
  streamToolpath: ToolpathStreamer,
): Promise<SlicedPlate> {
  if (scanPlan === undefined) return plate;
  const tally = new ExtrusionTally(scanPlan);
  const scanner = new ToolpathScanner(tally, selectSkippedRole(scanPlan));
  const assembler = new LineAssembler((lines) => scanner.scanLines(lines));
  await streamToolpath(scanPlan.location, (chunk) => assembler.push(chunk));
  assembler.flush();
  return applyTally(plate, scanPlan, tally);
}

/** True when a toolpath holds values that the file does not state, typically the purge per slot. */
export function needsPurgeScan(result: SlicedResult): boolean {
  return result.plates.some((plate) => plate.scanPlan !== undefined);
}

/**
 * Completes a result of `readImportFile` from the toolpaths of the same `source`.
 * Rejects only with `ImportError` or `ImportCancelledError`; `result` stays usable then.
 */
export async function scanPurge(
  source: ByteSource,
  result: SlicedResult,
  options?: ImportOptions,
): Promise<SlicedResult> {
  if (!needsPurgeScan(result)) return result;
  try {
    const streamToolpath = await createToolpathStreamer(source, new WorkScheduler(options));
    const plates: SlicedPlate[] = [];
    for (const plate of result.plates) plates.push(await scanPlate(plate, streamToolpath));
    return { ...result, plates };
  } catch (error) {
    return rethrowAsImportError(error);
  }
}
