import type { SlicedPlate } from "../../import-result";
import type { CommentIndex } from "../summary/comment-index";
import { countProjectSlots, type GcodeSummary } from "../summary/gcode-summary";
import { estimateMeanFirmwareFlush } from "./firmware-flush";
import { type PurgeSettings, readPurgeSettings } from "./purge-settings";

export type ToolpathLocation =
  { kind: "file"; offset: number } | { kind: "archiveEntry"; entryName: string };

/** What `scanPurge` needs to know about one plate, so that it reads only the toolpath. */
export interface ScanPlan {
  location: ToolpathLocation;
  summary: GcodeSummary;
  settings: PurgeSettings;
  /** Higher tool numbers are control codes, such as T255 and T1000. */
  slotCount: number;
  /** False when the slots' grams leave out the flush, so that it adds to the total. */
  isFlushInSlotGrams: boolean;
}

export interface PlateOrigin {
  summary: GcodeSummary;
  comments: CommentIndex;
  /** Null when the file holds no toolpath that can be scanned. */
  location: ToolpathLocation | null;
  isFlushInSlotGrams?: boolean;
  /** The plate's own `filament_map`, which overrides the project's. */
  nozzleNumbers?: string;
}

function canScanAddValues(
  plate: SlicedPlate,
  summary: GcodeSummary,
  settings: PurgeSettings,
): boolean {
  if (summary.missingUsage !== null) return true;
  if (plate.filaments.length < 2) return false;
  // PrusaSlicer's stated purge is the wipe tower alone.
  if (summary.purgeGrams !== null) return settings.hasFlushMoves;
  return plate.filaments.every(({ grams, densityGcm3 }) => grams !== null || densityGcm3 !== null);
}

/** Adds a first firmware flush estimate, and a scan plan if the toolpath can tell more. */
export function planScan(plate: SlicedPlate, origin: PlateOrigin): SlicedPlate {
  const { summary, comments, location, isFlushInSlotGrams = true } = origin;
  const usedSlotCounts = plate.filaments.map(({ slot }) => slot + 1);
  const slotCount = Math.max(1, countProjectSlots(summary), ...usedSlotCounts);
  const settings = readPurgeSettings(comments, slotCount, origin.nozzleNumbers);
  if (!canScanAddValues(plate, summary, settings)) return plate;
  return {
    ...plate,
    firmwarePurgeGrams: estimateMeanFirmwareFlush(plate, settings),
    ...(location && { scanPlan: { location, summary, settings, slotCount, isFlushInSlotGrams } }),
  };
}
