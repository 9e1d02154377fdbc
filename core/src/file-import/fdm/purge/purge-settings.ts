import type { CommentIndex } from "../summary/comment-index";
import { parseNumberList, parseSlotNumbers } from "../summary/parse-values";

export interface PurgeSettings {
  /** E values are mm³ instead of mm. */
  isVolumetric: boolean;
  /** The filament change script flushes between markers. */
  hasFlushMoves: boolean;
  /** The tower's moves include loading and unloading, so their sum overstates its weight. */
  hasLoadMovesInTower: boolean;
  /** The printer flushes by itself, so that the G-code holds no flush moves. */
  hasFirmwareFlush: boolean;
  /** The 0-based nozzle of each slot. A slot that is not listed uses nozzle 0. */
  nozzleBySlot: number[];
  /** By nozzle: the molten filament that a flush pushes out first. */
  nozzleVolumesMm3: number[];
  /** By outgoing slot, then incoming slot. */
  flushVolumesMm3: number[][];
}

function readFlushVolumes(comments: CommentIndex, slotCount: number): number[][] {
  const matrix = parseNumberList(comments.get("flush_volumes_matrix"));
  if (matrix.length < slotCount * slotCount) return [];
  const multiplier = parseSlotNumbers(comments.get("flush_multiplier"), 1)[0] ?? 1;
  return Array.from({ length: slotCount }, (_, row) =>
    matrix.slice(row * slotCount, (row + 1) * slotCount).map((mm3) => (mm3 ?? 0) * multiplier),
  );
}

export function readPurgeSettings(
  comments: CommentIndex,
  slotCount: number,
  nozzleNumbers: string = comments.get("filament_map"),
): PurgeSettings {
  const isEnabled = (key: string): boolean => comments.get(key) === "1";
  const hasFlushMoves = comments
    .get("change_filament_gcode", "toolchange_gcode")
    .includes("FLUSH_START");
  const lacksFlushMoves = isEnabled("single_extruder_multi_material") && !hasFlushMoves;
  const purgesInTower =
    isEnabled("wipe_tower") ||
    (isEnabled("enable_prime_tower") && isEnabled("purge_in_prime_tower"));
  return {
    isVolumetric: isEnabled("use_volumetric_e"),
    hasFlushMoves,
    hasLoadMovesInTower: lacksFlushMoves && purgesInTower,
    hasFirmwareFlush: lacksFlushMoves && comments.get("purge_in_prime_tower") === "0",
    nozzleBySlot: parseSlotNumbers(nozzleNumbers).map((nozzleNumber) => (nozzleNumber || 1) - 1),
    nozzleVolumesMm3: parseSlotNumbers(comments.get("nozzle_volume")).map((mm3) => mm3 ?? 0),
    flushVolumesMm3: readFlushVolumes(comments, slotCount),
  };
}
