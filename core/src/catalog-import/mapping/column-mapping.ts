import type { ColumnField, ImportTarget } from "../fields";

export interface ColumnMapping {
  columnIndex: number;
  field: ColumnField;
  /** What the sign in a number such as "1,250" means, where the column's cells do not settle it. */
  separatorRole?: "decimal" | "grouping";
  /** Grams per unit, where a weight column could be in grams, kilograms or percent of a spool. */
  unitFactor?: number | "percent";
  /** Set on the name column when its cells state the spool's weight, as "Silk PLA 250g" does. */
  statesWeight?: boolean;
}

/** The mapped columns. A column and a field each occur at most once. */
export type Mapping = readonly ColumnMapping[];

/** Maps a column to `field`, which any other column gives up. A null `field` ignores the column. */
export function assignField(
  mapping: Mapping,
  columnIndex: number,
  field: ColumnField | null,
): Mapping {
  const others = mapping.filter(
    (column) => column.columnIndex !== columnIndex && column.field !== field,
  );
  return field === null ? others : [...others, { columnIndex, field }];
}

export function updateColumn(
  mapping: Mapping,
  columnIndex: number,
  changes: Partial<ColumnMapping>,
): Mapping {
  return mapping.map((column) =>
    column.columnIndex === columnIndex ? { ...column, ...changes } : column,
  );
}

export function hasField(mapping: Mapping, field: ColumnField): boolean {
  return mapping.some((column) => column.field === field);
}

export function findColumnIndex(mapping: Mapping, field: ColumnField): number | undefined {
  return mapping.find((column) => column.field === field)?.columnIndex;
}

export function hasSpoolWeight(mapping: Mapping): boolean {
  return mapping.some(
    ({ field, statesWeight }) => field === "spoolWeight" || field === "listWeight" || statesWeight,
  );
}

export type MissingField = "category" | "name" | "spoolWeight" | "packSize";

/** Returns a field without which no row can be read, or null when the mapping is usable. */
export function findMissingField(mapping: Mapping, target: ImportTarget): MissingField | null {
  const isMapped = (field: ColumnField): boolean => hasField(mapping, field);
  if (target === "mixed" && !isMapped("category")) return "category";
  // A material can be named after its brand, type and colour.
  if (!isMapped("name") && !(target === "materials" && isMapped("type"))) return "name";
  const needsWeight = isMapped("spoolPrice") && !isMapped("pricePerKg");
  if (needsWeight && !hasSpoolWeight(mapping)) return "spoolWeight";
  const needsSize = isMapped("packPrice") && !isMapped("unitCost");
  return needsSize && !isMapped("packSize") ? "packSize" : null;
}
