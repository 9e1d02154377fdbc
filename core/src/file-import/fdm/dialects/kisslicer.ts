import { createUsage } from "../summary/gcode-summary";
import { MAX_SLOT_COUNT, parseDuration, parseLabel, parseNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

export const readKisslicer: Dialect = (comments) => {
  // Each value reads "298.83 mm  (0.719 cm^3)".
  const amounts = getExtruderValues(comments, (slot) => `Ext ${slot + 1}`);
  if (amounts.length === 0 && comments.get("fiber_dia_mm") === "") return {};
  return {
    printerModel: parseLabel(comments.get("printer_name")),
    printSeconds: parseDuration(comments.get("Estimated Build Time")),
    usage: createUsage({
      lengthsMm: amounts.map(parseNumber),
      volumesCm3: amounts.map((amount) => parseNumber(amount.split("(")[1] ?? "")),
    }),
    names: comments.getAll("material_name").slice(0, MAX_SLOT_COUNT).map(parseLabel),
    diametersMm: comments.getAll("fiber_dia_mm").slice(0, MAX_SLOT_COUNT).map(parseNumber),
  };
};
