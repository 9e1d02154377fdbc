import { createUsage } from "../summary/gcode-summary";
import { parseDuration, parseLabel, parseNumber } from "../summary/parse-values";
import type { Dialect } from "./dialect";

/** IceSL states estimates only with the printer profiles that target Klipper. */
export const readIceSl: Dialect = (comments) => ({
  printSeconds: parseDuration(comments.get("estimated_print_time_s")),
  usage: createUsage({
    grams: [parseNumber(comments.get("filament_used_g"))],
    lengthsMm: [parseNumber(comments.get("filament_used_mm"))],
  }),
  names: [parseLabel(comments.get("filament_name"))],
  diametersMm: [parseNumber(comments.get("filament_diameter_mm_0"))],
});
