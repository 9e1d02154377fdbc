import type { ColumnField } from "../fields";
import type { Mapping } from "./column-mapping";
import type { Table } from "./table";

// Spoolman's `spool_weight` is the empty spool, so the general header rules would misread it.

const FILAMENT_COLUMNS: Record<string, ColumnField> = {
  name: "name",
  "vendor.name": "brand",
  material: "type",
  color_hex: "colour",
  price: "spoolPrice",
  weight: "spoolWeight",
  density: "densityGcm3",
  diameter: "diameterMm",
};

const SPOOL_COLUMNS: Record<string, ColumnField> = {
  "filament.name": "name",
  "filament.vendor.name": "brand",
  "filament.material": "type",
  "filament.color_hex": "colour",
  "filament.density": "densityGcm3",
  "filament.diameter": "diameterMm",
  "filament.price": "listPrice",
  "filament.weight": "listWeight",
  price: "spoolPrice",
  initial_weight: "spoolWeight",
  used_weight: "usedGrams",
  archived: "archived",
};

function findColumnTable(headers: readonly string[]): Record<string, ColumnField> | null {
  const hasHeaders = (...names: string[]): boolean => names.every((name) => headers.includes(name));
  if (hasHeaders("used_weight", "filament.material")) return SPOOL_COLUMNS;
  return hasHeaders("spool_weight", "weight", "color_hex") ? FILAMENT_COLUMNS : null;
}

/** Returns the mapping of Spoolman's filament or spool export, or null for any other table. */
export function suggestSpoolmanMapping({ columns }: Table): Mapping | null {
  const headers = columns.map(({ header }) => header.toLowerCase());
  const fieldByHeader = findColumnTable(headers);
  if (fieldByHeader === null) return null;
  return Object.entries(fieldByHeader).flatMap(([header, field]) => {
    const column = columns[headers.indexOf(header)];
    if (column === undefined) return [];
    // Spoolman writes grams, and never a thousands separator.
    return [{ columnIndex: column.index, field, separatorRole: "decimal", unitFactor: 1 }];
  });
}
