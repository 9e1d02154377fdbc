import type { SlicedPlate } from "../../import-result";
import type { WorkScheduler } from "../../work-scheduler";
import { readDialects } from "../dialects/read-dialects";
import { planScan, type ToolpathLocation } from "../purge/scan-plan";
import { CommentIndex } from "./comment-index";
import { createPlate } from "./create-plate";
import type { GcodeSummary } from "./gcode-summary";
import { findSlicerName } from "./slicer-name";
import { decodeWindows, type GcodeWindow } from "./summary-text";

/** These versions count the tower in a slot's grams, but not the flush. */
const UNSTATED_FLUSH_SLICER_PATTERN = /^OrcaSlicer (1\.|2\.[01]\b)/;

export interface ParsedGcode {
  /** The text at the ends of the file. */
  text: string;
  comments: CommentIndex;
  summary: GcodeSummary;
  slicer: string | null;
}

export async function parseGcode(
  windows: GcodeWindow[],
  scheduler: WorkScheduler,
): Promise<ParsedGcode> {
  const text = await decodeWindows(windows, scheduler);
  const comments = new CommentIndex();
  await comments.addText(text, "gcode", scheduler);
  const summary = readDialects(comments, text);
  await scheduler.yieldIfDue(0);
  return { text, comments, summary, slicer: findSlicerName(text) };
}

export function createGcodePlate(
  gcode: ParsedGcode,
  location: ToolpathLocation | null,
): SlicedPlate {
  const { summary, comments, slicer } = gcode;
  const isFlushInSlotGrams = !UNSTATED_FLUSH_SLICER_PATTERN.test(slicer ?? "");
  return planScan(createPlate(summary), { summary, comments, location, isFlushInSlotGrams });
}
