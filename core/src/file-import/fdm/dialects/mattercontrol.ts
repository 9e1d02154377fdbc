import { createUsage } from "../summary/gcode-summary";
import { parseDuration, parseNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

export const readMatterControl: Dialect = (comments) => {
  const lengths = getExtruderValues(comments, (slot) => `filament used extruder ${slot + 1} (mm)`);
  return {
    printSeconds: parseDuration(comments.get("total print time (s)")),
    usage: createUsage({ lengthsMm: lengths.map(parseNumber) }),
  };
};
