import { createUsage } from "../summary/gcode-summary";
import { parseDuration, parseLabel, parseNumber } from "../summary/parse-values";
import type { Dialect } from "./dialect";

export const readKiriMoto: Dialect = (comments) => {
  const length = /^[\d.,]+(?= mm)/.exec(comments.get("filament used"))?.[0];
  if (length === undefined) return {};
  return {
    printerModel: parseLabel(comments.get("Target")),
    printSeconds: parseDuration(comments.get("print time")),
    usage: createUsage({ lengthsMm: [parseNumber(length)] }),
  };
};
