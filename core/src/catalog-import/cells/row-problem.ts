import type { ColumnField } from "../fields";

export type ProblemCode =
  | "missing"
  | "notNumber"
  | "notInteger"
  | "unknownUnit"
  | "ambiguousSeparator"
  | "ambiguousUnit"
  | "ambiguousPercentage"
  | "tooSmall"
  | "tooBig"
  | "tooLong"
  | "invalidCharacters"
  | "unknownCategory"
  | "unknownTechnology"
  | "invalidColour"
  | "extraCells"
  | "splitNumber"
  | "likelyYears"
  | "otherTable"
  | "severalMatches";

/** Why a row cannot be imported. The owner reads the text under `spreadsheets.problem.<code>`. */
export interface RowProblem {
  code: ProblemCode;
  field: ColumnField;
  /** The cell as the owner wrote it. For `otherTable`, the number of that table's header row. */
  text: string;
  limit?: number;
}

/** Undefined stands for an empty cell. */
export type CellResult<T> = T | RowProblem | undefined;
