import { createUsage } from "../summary/gcode-summary";
import {
  parseDuration,
  parseLabel,
  parsePositiveNumber,
  scaleNumber,
} from "../summary/parse-values";
import type { Dialect } from "./dialect";

/** Snapmaker Luban. The misspelt keys are the slicer's, and they sum all extruders. */
export const readLuban: Dialect = (comments) => {
  const time = comments.get("estimated_time(s)", "Estimated Print Time");
  if (time === "") return {};
  const lengthMetres = parsePositiveNumber(comments.get("matierial_length"));
  return {
    printerModel: parseLabel(comments.get("machine", "Printer")),
    printSeconds: parseDuration(time),
    usage: createUsage({
      grams: [parsePositiveNumber(comments.get("matierial_weight"))],
      lengthsMm: [scaleNumber(lengthMetres, 1000)],
    }),
    types: [parseLabel(comments.get("nozzle_0_material", "Extruder 0 Material"))],
  };
};
