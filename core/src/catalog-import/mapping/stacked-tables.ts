import { isNumberField } from "../cells/number-fields";
import { getCellText, isRowEmpty, listCellTexts, type Row, type Sheet } from "../workbook/sheet";
import { matchHeader } from "./match-header";

/** A digit at the start, or after a currency mark. */
const NUMBER_START = /^\D{0,4}\d/;

function hasNumber(row: Row): boolean {
  // Numbers usually follow the names, so the search starts at the last cell.
  for (let index = row.length - 1; index >= 0; index -= 1) {
    const cell = row[index];
    if (cell !== undefined && (cell.t === "n" || NUMBER_START.test(cell.v as string))) return true;
  }
  return false;
}

function isHeaderRow(texts: readonly string[]): boolean {
  const fieldLists = texts
    .map((text) => [...matchHeader(text).keys()])
    .filter((fields) => fields.length > 0);
  return fieldLists.length >= 2 && fieldLists.flat().some(isNumberField);
}

/** Returns the index of each header row that follows a gap, a title or a row with numbers. */
export function listHeaderRowIndexes({ rows }: Sheet): number[] {
  const rowIndexes: number[] = [];
  let canBeHeader = true;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    const row = rows[rowIndex];
    if (row === undefined || hasNumber(row)) {
      canBeHeader = true;
      continue;
    }
    const texts = listCellTexts(row).filter(Boolean);
    if (canBeHeader && texts.length > 1 && isHeaderRow(texts)) rowIndexes.push(rowIndex);
    canBeHeader = texts.length <= 1;
  }
  return rowIndexes;
}

/** True when `row` repeats `headers`, with or without their units. */
export function isRepeatedHeader(row: Row | undefined, headers: readonly string[]): boolean {
  return listCellTexts(row).every((text, index) => (headers[index] ?? "").startsWith(text));
}

/** Returns the index of the single cell that stands alone above a header row, or null. */
export function findTitleRow({ rows }: Sheet, headerRowIndex: number): number | null {
  const rowIndex = headerRowIndex - (isRowEmpty(rows[headerRowIndex - 1]) ? 2 : 1);
  const filledCount = (rows[rowIndex] ?? []).filter((cell) => getCellText(cell) !== "").length;
  return filledCount === 1 && isRowEmpty(rows[rowIndex - 1]) ? rowIndex : null;
}
