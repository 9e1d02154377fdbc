import { parseLabel, parsePositiveNumber, scaleNumber } from "../summary/parse-values";
import type { Dialect } from "./dialect";

/** Creality Print 4 adds these settings to Cura's header. */
export const readCrealityPrint4: Dialect = (comments) => {
  // "Filament Weight" is the weight of the spool that "Filament Cost" buys, not of the print.
  const spoolGrams = parsePositiveNumber(comments.get("Filament Weight"));
  const spoolPrice = parsePositiveNumber(comments.get("Filament Cost"));
  return {
    printerModel: parseLabel(comments.get("Machine Name")),
    types: [parseLabel(comments.get("Material Type"))],
    names: [parseLabel(comments.get("Material Name"))],
    densitiesGcm3: [parsePositiveNumber(comments.get("Material Density"))],
    diametersMm: [parsePositiveNumber(comments.get("Material Diameter"))],
    pricesPerKg: [spoolGrams === null ? null : scaleNumber(spoolPrice, 1000 / spoolGrams)],
  };
};
