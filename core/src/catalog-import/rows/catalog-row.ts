import type { NumberFieldName } from "../cells/number-fields";
import type { RowProblem } from "../cells/row-problem";
import type { CatalogCollection, CatalogValues, ColumnField } from "../fields";

/** A row's filled cells that apply to its collection, each read by its field's rules. */
export type RowCells = { [F in ColumnField]?: F extends NumberFieldName ? number : string };

/** The price of a spool or pack, with its grams or pieces. */
export interface PackPrice {
  price: number;
  size: number;
}

export interface ValidRow {
  rowNumber: number;
  collection: CatalogCollection;
  /** Only what the row states. */
  values: CatalogValues;
  /** Set when the price per kg or the unit cost was calculated from it. */
  packPrice: PackPrice | null;
  /** True when `values.colour` stands for a colour name. */
  isColourApproximate: boolean;
}

export interface InvalidRow {
  rowNumber: number;
  name: string;
  problem: RowProblem;
}

/** A totals row or a repeated header. */
export interface SkippedRow {
  rowNumber: number;
  text: string;
}
