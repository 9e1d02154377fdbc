import { createUsage } from "../summary/gcode-summary";
import { parseDuration, parseLabel, parseNumber, scaleNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

export const readIdeaMaker: Dialect = (comments) => {
  const getSettings = (name: string): string[] =>
    getExtruderValues(comments, (slot) => `Filament ${name} #${slot + 1}`);
  const lengths = getExtruderValues(comments, (slot) => `Material#${slot + 1} Used`);
  const densitiesKgM3 = getSettings("Density").map(parseNumber);
  return {
    printerModel: parseLabel(comments.get("Printer Type")),
    printSeconds: parseDuration(comments.get("Print Time")),
    usage: createUsage({ lengthsMm: lengths.map(parseNumber) }),
    types: getSettings("Type").map(parseLabel),
    names: getSettings("Name").map(parseLabel),
    densitiesGcm3: densitiesKgM3.map((density) => scaleNumber(density, 0.001)),
    diametersMm: getSettings("Diameter").map(parseNumber),
  };
};
