import { DEFAULT_PRINTER_FIELDS, type PrinterFields } from "./printer";

export interface PrinterPreset extends Pick<
  PrinterFields,
  "name" | "technology" | "powerW" | "slots" | "purgeGramsPerChange"
> {
  listPriceUsd: number;
}

function definePreset(
  name: string,
  [listPriceUsd, powerW, slots, purgeGramsPerChange]: [number, number, number, number],
  technology: PrinterFields["technology"] = "fdm",
): PrinterPreset {
  return { name, technology, listPriceUsd, powerW, slots, purgeGramsPerChange };
}

/**
 * Approximate starting values: list price in USD, average watts while printing, material slots, and
 * purge grams per colour change.
 */
export const PRINTER_PRESETS: readonly PrinterPreset[] = [
  definePreset("Bambu Lab A1 mini", [219, 80, 4, 0.5]),
  definePreset("Bambu Lab A1", [399, 95, 4, 0.5]),
  definePreset("Bambu Lab P1S", [399, 105, 4, 0.5]),
  definePreset("Bambu Lab P2S", [549, 200, 4, 0.5]),
  definePreset("Bambu Lab X1 Carbon", [1199, 105, 4, 0.5]),
  definePreset("Bambu Lab H2D", [1899, 197, 4, 0.35]),
  definePreset("Prusa MK4S", [1009, 80, 1, 0.18]),
  definePreset("Prusa CORE One", [1319, 90, 1, 0.18]),
  definePreset("Prusa XL", [2129, 200, 1, 0.07]),
  definePreset("Elegoo Centauri Carbon", [299, 160, 1, 0]),
  definePreset("Elegoo Saturn 4 Ultra", [399, 70, 1, 0], "resin"),
];

/** `purchasePrice` is null in any currency but USD, where the owner has to enter it. */
export function getPresetFields(
  { listPriceUsd, ...fields }: PrinterPreset,
  currency: string,
): Omit<PrinterFields, "purchasePrice"> & { purchasePrice: number | null } {
  const purchasePrice = currency === "USD" ? listPriceUsd : null;
  return { ...DEFAULT_PRINTER_FIELDS, ...fields, purchasePrice };
}
