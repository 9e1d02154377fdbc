import type { CommentIndex } from "../summary/comment-index";
import { createUsage, type SlotUsage } from "../summary/gcode-summary";
import { MAX_SLOT_COUNT, parseNumber, scaleNumber } from "../summary/parse-values";
import type { Dialect } from "./dialect";

const LENGTH_AND_VOLUME_PATTERN = /^([\d.,]+)mm \(([\d.,]+)cm3\)/;

/** Each extruder has a line "332.4mm (2.3cm3)", then a line with grams if its density is set. */
function readRepeatedUsage(comments: CommentIndex): SlotUsage[] {
  const values = comments.getAll("filament used").slice(0, MAX_SLOT_COUNT);
  const extruders = values.flatMap((value, index) => {
    const [, length, volume = ""] = LENGTH_AND_VOLUME_PATTERN.exec(value) ?? [];
    const grams = /^[\d.,]+g?$/.exec(values[index + 1] ?? "")?.[0] ?? "";
    return length === undefined ? [] : [{ length, volume, grams }];
  });
  return createUsage({
    grams: extruders.map(({ grams }) => parseNumber(grams)),
    lengthsMm: extruders.map(({ length }) => parseNumber(length)),
    volumesCm3: extruders.map(({ volume }) => parseNumber(volume)),
  });
}

function readNamedUsage(comments: CommentIndex): SlotUsage[] {
  const readNumbers = (key: string): (number | null)[] =>
    comments.getAll(key).slice(0, MAX_SLOT_COUNT).map(parseNumber);
  return createUsage({
    grams: readNumbers("filament_mass_g"),
    lengthsMm: readNumbers("filament_length_m").map((metres) => scaleNumber(metres, 1000)),
    volumesCm3: readNumbers("filament_volume_cm3"),
  });
}

/** Slic3r and Slic3r Prusa Edition. */
export const readSlic3rLegacy: Dialect = (comments) => {
  const usage = readRepeatedUsage(comments);
  return { usage: usage.length > 0 ? usage : readNamedUsage(comments) };
};
