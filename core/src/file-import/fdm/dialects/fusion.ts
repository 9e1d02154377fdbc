import { createUsage } from "../summary/gcode-summary";
import { parseNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

/** Autodesk Fusion. Its time has the same key as Cura 15's, so the Cura dialect reads that. */
export const readFusion: Dialect = (comments) => {
  const lengths = getExtruderValues(comments, (slot) => `Extruder ${slot + 1} material used`);
  return { usage: createUsage({ lengthsMm: lengths.map(parseNumber) }) };
};
