import type { RecordOf } from "../../records/collections";
import {
  type CatalogCollection,
  type CatalogValues,
  VALUE_FIELDS,
  type ValueField,
} from "../fields";
import type { ValidRow } from "../rows/catalog-row";

export type CatalogRecord = RecordOf<CatalogCollection>;

export interface FieldChange {
  field: ValueField;
  previous: string | number;
  next: string | number;
}

/** One record's worth of rows: usually a single row, or several spools of one material. */
export interface MergedRow extends ValidRow {
  /** The rows after the first that were merged into it. */
  mergedRowNumbers?: readonly number[];
  /** True when the merged spools have different prices. */
  isPriceAveraged?: boolean;
}

export interface ImportItem {
  row: MergedRow;
  action: "create" | "update" | "unchanged";
  /** The record that the row matches. Null for a new one. */
  record: CatalogRecord | null;
  changes: readonly FieldChange[];
  /** True when the free plan does not allow this addition or edit. */
  isLocked: boolean;
}

/** These identify the record. Grams left also stay, because an old export would undo later use. */
const PRESERVED_FIELDS: readonly ValueField[] = ["name", "type", "colour", "gramsLeft"];

export function listChanges(
  { collection, values }: ValidRow,
  record: CatalogRecord,
): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const field of VALUE_FIELDS[collection]) {
    const next = values[field];
    const previous = (record as CatalogValues)[field]!;
    if (next === undefined || next === previous || PRESERVED_FIELDS.includes(field)) continue;
    changes.push({ field, previous, next });
  }
  return changes;
}
