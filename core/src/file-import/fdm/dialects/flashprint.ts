import { parseLabel, parseNumber } from "../summary/parse-values";
import { type Dialect, getExtruderValues } from "./dialect";

const EXTRUDER_SIDES = ["right", "left"];

/** FlashPrint states settings only. Its estimates are in the header of a .gx file. */
export const readFlashPrint: Dialect = (comments) => {
  const getSettings = (name: string): string[] =>
    EXTRUDER_SIDES.map((side) => comments.get(`${side}_extruder_${name}`));
  return {
    printerModel: parseLabel(comments.get("machine_type")),
    types: getSettings("material").map(parseLabel),
    densitiesGcm3: getSettings("material_density").map(parseNumber),
    diametersMm: getExtruderValues(comments, (slot) => `filament_diameter${slot}`).map(parseNumber),
  };
};
