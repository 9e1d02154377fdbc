import type { CommentIndex } from "../summary/comment-index";
import { countProjectSlots, createUsage } from "../summary/gcode-summary";
import {
  MAX_SLOT_COUNT,
  parseSlotAmounts,
  parseSlotNumbers,
  scaleNumber,
} from "../summary/parse-values";
import type { Dialect } from "./dialect";
import { readSlic3rProfiles } from "./slic3r-family";

const TOOL_LINE_PATTERN = /^[ \t]*T(\d+)/gm;

function readStatedSlots(comments: CommentIndex): number[] {
  const slotNumbers = new Set(parseSlotNumbers(comments.get("filament")));
  return [...slotNumbers]
    .map((slotNumber) => (slotNumber ?? 0) - 1)
    .filter((slot) => Number.isInteger(slot) && slot >= 0 && slot < MAX_SLOT_COUNT)
    .sort((first, second) => first - second);
}

/** Returns null when only a scan can tell: versions before 2.1 do not list the used slots. */
function findUsedSlots(comments: CommentIndex, text: string, usedCount: number): number[] | null {
  const statedSlots = readStatedSlots(comments);
  if (statedSlots.length === usedCount) return statedSlots;
  const slotCount = countProjectSlots(readSlic3rProfiles(comments));
  if (usedCount >= slotCount) return Array.from({ length: usedCount }, (_, slot) => slot);
  if (usedCount > 1) return null;
  const tools = [...text.matchAll(TOOL_LINE_PATTERN)].map(([, tool]) => Number(tool));
  return [tools.find((tool) => tool < slotCount) ?? 0];
}

/** Bambu Studio and QIDI Studio. Their lists have one item per used slot, not per project slot. */
export const readBambuStudio: Dialect = (comments, text) => {
  const weights = parseSlotAmounts(comments.get("total filament weight [g]"));
  const lengthsMm = parseSlotAmounts(comments.get("total filament length [mm]"));
  // Despite the key, the unit is mm³.
  const volumesMm3 = parseSlotAmounts(comments.get("total filament volume [cm^3]"));
  const volumesCm3 = volumesMm3.map((volume) => scaleNumber(volume, 0.001));
  const usage = createUsage({ grams: weights, lengthsMm, volumesCm3 });
  if (usage.length === 0) return {};
  const slots = findUsedSlots(comments, text, Math.max(weights.length, lengthsMm.length));
  if (slots === null) return { usage, missingUsage: "slots" };
  return { usage: usage.map((item) => ({ ...item, slot: slots[item.slot] ?? item.slot })) };
};
