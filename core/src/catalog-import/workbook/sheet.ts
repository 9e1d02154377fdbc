import type { CellObject } from "xlsx";

/** SheetJS's own cell objects are kept, because copying them would cost as much as parsing. */
export type Cell = Pick<CellObject, "t" | "v" | "w">;
export type Row = readonly (Cell | undefined)[];

export interface Sheet {
  name: string;
  /** The character between the fields of a CSV file. Null for a sheet of a workbook. */
  delimiter: string | null;
  /** The row at index `i` has the row number `i + 1`. Empty rows may be missing. */
  rows: readonly (Row | undefined)[];
}

/** Returns the text that a spreadsheet program shows, trimmed. */
export function getCellText(cell: Cell | undefined): string {
  if (cell === undefined) return "";
  if (cell.t === "s") return (cell.v as string).trim();
  // A narrow General cell shows a long article number as 4.00638E+12.
  const isShownInFull = cell.w !== undefined && !cell.w.includes("E+");
  return isShownInFull ? cell.w!.trim() : String(cell.v ?? "");
}

export function isRowEmpty(row: Row | undefined): boolean {
  if (row === undefined) return true;
  for (let index = 0; index < row.length; index += 1) {
    if (getCellText(row[index]) !== "") return false;
  }
  return true;
}

export function listCellTexts(row: Row | undefined): string[] {
  return Array.from(row ?? [], getCellText);
}
