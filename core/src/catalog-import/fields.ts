import type { HardwareItemFields } from "../workshop/hardware-item";
import type { MaterialFields } from "../workshop/material";
import type { PrinterFields } from "../workshop/printer";

export const CATALOG_COLLECTIONS = ["printers", "materials", "hardware"] as const;
export const IMPORT_TARGETS = [...CATALOG_COLLECTIONS, "mixed"] as const;

export type CatalogCollection = (typeof CATALOG_COLLECTIONS)[number];
export type ImportTarget = (typeof IMPORT_TARGETS)[number];

/** The fields that a row states directly. A material states `gramsLeft`, not `stockedGrams`. */
export const VALUE_FIELDS = {
  printers: [
    "name",
    "technology",
    "purchasePrice",
    "lifeHours",
    "powerW",
    "nozzleCost",
    "nozzleLifeHours",
    "maintPerHour",
    "slots",
    "purgeGramsPerChange",
  ],
  materials: ["name", "type", "colour", "pricePerKg", "densityGcm3", "diameterMm", "gramsLeft"],
  hardware: ["name", "unitCost"],
} as const;

/** The fields from which a value is derived, such as the price per kg from a spool's price. */
const SOURCE_FIELDS = {
  printers: ["brand"],
  materials: [
    "brand",
    "spoolPrice",
    "spoolWeight",
    "spoolCount",
    "usedGrams",
    "listPrice",
    "listWeight",
    "archived",
  ],
  hardware: ["packPrice", "packSize"],
} as const;

export const PRICE_FIELDS = {
  printers: "purchasePrice",
  materials: "pricePerKg",
  hardware: "unitCost",
} as const;

export type ValueField = (typeof VALUE_FIELDS)[CatalogCollection][number];
/** In a mixed sheet, `category` routes each row and `price` serves all three collections. */
export type ColumnField =
  ValueField | (typeof SOURCE_FIELDS)[CatalogCollection][number] | "category" | "price";

export type CatalogValues = { name: string } & Partial<
  PrinterFields & HardwareItemFields & Omit<MaterialFields, "stockedGrams"> & { gramsLeft: number }
>;

export const FIELD_UNITS: Partial<Record<ColumnField, string>> = {
  lifeHours: "h",
  nozzleLifeHours: "h",
  powerW: "W",
  purgeGramsPerChange: "g",
  densityGcm3: "g/cm³",
  diameterMm: "mm",
  gramsLeft: "g",
  spoolWeight: "g",
  listWeight: "g",
  usedGrams: "g",
};

/** Returns the fields that a column can be mapped to, in the order in which they are offered. */
export function listTargetFields(target: ImportTarget): readonly ColumnField[] {
  if (target !== "mixed") return [...VALUE_FIELDS[target], ...SOURCE_FIELDS[target]];
  const collectionFields = CATALOG_COLLECTIONS.flatMap(listTargetFields);
  return [...new Set<ColumnField>(["category", "name", "price", ...collectionFields])];
}
