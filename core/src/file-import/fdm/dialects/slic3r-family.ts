import type { CommentIndex } from "../summary/comment-index";
import { createUsage, type SlotProfiles, type SlotValues } from "../summary/gcode-summary";
import {
  parseColour,
  parseDuration,
  parseLabel,
  parseLabelList,
  parseNumber,
  parsePositiveNumber,
  parseSlotAmounts,
  parseSlotNumbers,
} from "../summary/parse-values";
import type { Dialect } from "./dialect";

/** PrusaSlicer's model codes append variants to the product name: XL5IS, MK3SMMU2S. */
const PRUSA_MODEL_PATTERN = /^(?:MK\d(?:\.\d)?S?|MINI|XL(?=\d|IS|$)|COREONEL?)/;
const DEFAULT_PRESET_PREFIX = "- default";

function readPrinterModel(comments: CommentIndex): string | null {
  const [model] = parseLabelList(comments.get("printer_model", "printer_settings_id"));
  if (model?.startsWith(DEFAULT_PRESET_PREFIX)) return null;
  const prusaModel = PRUSA_MODEL_PATTERN.exec(model ?? "")?.[0];
  if (!prusaModel) return model ?? null;
  return `Prusa ${prusaModel.replace("COREONE", "CORE One ")}`.trim();
}

/** `extruder_colour` overrides in PrusaSlicer. Bambu Studio and its forks leave it stale. */
function readColours(comments: CommentIndex): SlotValues<string> {
  const filamentColours = parseLabelList(comments.get("filament_colour")).map(parseColour);
  if (comments.get("enable_prime_tower", "flush_volumes_matrix", "wall_loops") !== "") {
    return filamentColours;
  }
  const extruderColours = parseLabelList(comments.get("extruder_colour")).map(parseColour);
  const length = Math.max(filamentColours.length, extruderColours.length);
  return Array.from(
    { length },
    (_, slot) => extruderColours[slot] ?? filamentColours[slot] ?? null,
  );
}

/** A preset's name ends with the printer that it is for: "Bambu PLA Basic @BBL A1". */
function readNames(comments: CommentIndex): SlotValues<string> {
  return parseLabelList(comments.get("filament_settings_id")).map((name) =>
    name?.startsWith(DEFAULT_PRESET_PREFIX) ? null : parseLabel(name?.split("@")[0] ?? ""),
  );
}

function countSlots(comments: CommentIndex): number | undefined {
  return parseLabelList(comments.get("filament_type", "filament_colour")).length || undefined;
}

function readSlotNumbers(comments: CommentIndex, key: string): SlotValues<number> {
  return parseSlotNumbers(comments.get(key), countSlots(comments));
}

export function readSlic3rProfiles(comments: CommentIndex): SlotProfiles {
  return {
    types: parseLabelList(comments.get("filament_type")),
    names: readNames(comments),
    colours: readColours(comments),
    densitiesGcm3: readSlotNumbers(comments, "filament_density"),
    diametersMm: readSlotNumbers(comments, "filament_diameter"),
    pricesPerKg: readSlotNumbers(comments, "filament_cost"),
  };
}

/** PrusaSlicer, SuperSlicer, OrcaSlicer and their forks. Bambu Studio shares the settings keys. */
export const readSlic3rFamily: Dialect = (comments) => ({
  ...readSlic3rProfiles(comments),
  printerModel: readPrinterModel(comments),
  printSeconds: parseDuration(
    comments.get(
      "estimated printing time (normal mode)",
      "estimated printing time",
      "total estimated time",
    ),
  ),
  totalGrams: parsePositiveNumber(comments.get("total filament used [g]")),
  purgeGrams: parseNumber(comments.get("total filament used for wipe tower [g]")),
  colourChanges: parseNumber(comments.get("total toolchanges", "total filament change")),
  usage: createUsage({
    grams: parseSlotAmounts(comments.get("filament used [g]"), countSlots(comments)),
    lengthsMm: parseSlotAmounts(comments.get("filament used [mm]"), countSlots(comments)),
    volumesCm3: parseSlotAmounts(comments.get("filament used [cm3]"), countSlots(comments)),
  }),
});
