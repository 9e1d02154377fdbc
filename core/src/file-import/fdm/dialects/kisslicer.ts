import { createUsage } from "../summary/gcode-summary";
import { MAX_SLOT_COUNT, parseDuration, parseLabel, parseNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

/** Each pair of keys is the spelling of version 1, then of version 2. */
export const readKisslicer: Dialect = (comments) => {
  const time = comments.get("Estimated Build Time", "Calculated-during-export Build Time");
  if (time === "") return {};
  // Each value reads "298.83 mm  (0.719 cm^3)". Early versions state one volume instead.
  const amounts = getExtruderValues(comments, (slot) => [`Ext ${slot + 1}`, `Ext #${slot + 1}`]);
  const volumes =
    amounts.length > 0
      ? amounts.map((amount) => amount.split("(")[1] ?? "")
      : [comments.get("Estimated Build Volume")];
  return {
    printerModel: parseLabel(comments.get("printer_name")),
    printSeconds: parseDuration(time),
    usage: createUsage({
      lengthsMm: amounts.map(parseNumber),
      volumesCm3: volumes.map(parseNumber),
    }),
    names: comments.getAll("material_name").slice(0, MAX_SLOT_COUNT).map(parseLabel),
    diametersMm: comments.getAll("fiber_dia_mm").slice(0, MAX_SLOT_COUNT).map(parseNumber),
  };
};
