import { createUsage } from "../summary/gcode-summary";
import {
  parseDuration,
  parseLabel,
  parsePositiveNumber,
  parseSlotNumbers,
  scaleNumber,
} from "../summary/parse-values";
import type { Dialect } from "./dialect";

/** Each pair of keys is the spelling of version 4, then of version 5. Extruders are summed. */
export const readSimplify3d: Dialect = (comments) => {
  const volumeMm3 = parsePositiveNumber(comments.get("Plastic volume", "Material Volume"));
  // Bars separate the extruders, so commas alone make one slot: "1,75" is not two numbers.
  const readSettings = (...keys: string[]): (number | null)[] =>
    parseSlotNumbers(comments.get(...keys), 1);
  return {
    printerModel: parseLabel(comments.get("profileName").replace("(modified)", "")),
    printSeconds: parseDuration(comments.get("Build time", "Build Time")),
    usage: createUsage({
      grams: [parsePositiveNumber(comments.get("Plastic weight", "Material Weight"))],
      lengthsMm: [parsePositiveNumber(comments.get("Filament length", "Material Length"))],
      volumesCm3: [scaleNumber(volumeMm3, 0.001)],
    }),
    types: [parseLabel(comments.get("printMaterial"))],
    densitiesGcm3: readSettings("filamentDensities", "filamentDensity"),
    diametersMm: readSettings("filamentDiameters", "filamentDiameter"),
    pricesPerKg: readSettings("filamentPricesPerKg", "filamentPricePerKilogram"),
  };
};
