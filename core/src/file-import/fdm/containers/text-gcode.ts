import type { ByteSource } from "../../byte-source";
import type { SlicedResult } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { createFdmResult, hasEstimates } from "../create-result";
import { createGcodePlate, parseGcode } from "../summary/parse-gcode";
import { containsMove, isToolpathTruncated, readSummaryWindows } from "../summary/summary-text";
import { findGcodeThumbnail } from "../thumbnail/gcode-thumbnail";

/** Resolves with null when the file has no estimates, no generator line and no moves. */
export async function readTextGcode(
  source: ByteSource,
  scheduler: WorkScheduler,
): Promise<SlicedResult | null> {
  const gcode = await parseGcode(await readSummaryWindows(source), scheduler);
  // Scanning a truncated toolpath would report part of its purge and colour changes as the whole.
  const location = isToolpathTruncated(gcode.text) ? null : ({ kind: "file", offset: 0 } as const);
  const plate = createGcodePlate(gcode, location);
  if (!hasEstimates(plate) && gcode.slicer === null && !containsMove(gcode.text)) return null;
  return createFdmResult({
    slicer: gcode.slicer,
    printerModel: gcode.summary.printerModel,
    plates: [{ ...plate, thumbnail: await findGcodeThumbnail(gcode.text, scheduler) }],
  });
}
