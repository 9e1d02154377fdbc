import { isTotalLabel } from "../cells/keywords";
import { resemblesNumber } from "../cells/number-text";
import { findColumnIndex, type Mapping } from "../mapping/column-mapping";
import { isRepeatedHeader } from "../mapping/stacked-tables";
import type { Table } from "../mapping/table";
import { getCellText, listCellTexts, type Row } from "../workbook/sheet";
import type { SkippedRow } from "./catalog-row";

/** A totals row has its label and numbers only, so a material that is named "Total" is no such row. */
function findTotalLabel(row: Row): string | null {
  const labels = listCellTexts(row).filter((text) => /[^-–—]/.test(text) && !resemblesNumber(text));
  return labels.length === 1 && isTotalLabel(labels[0]!) ? labels[0]! : null;
}

/** Takes totals rows and repeated headers out, before their cells can influence a column. */
export function removeSkippedRows(
  table: Table,
  mapping: Mapping,
): { table: Table; skippedRows: SkippedRow[] } {
  const nameIndex = findColumnIndex(mapping, "name") ?? 0;
  const nameHeader = table.headers[nameIndex];
  const skippedRows: SkippedRow[] = [];

  table.rows.forEach((row, index) => {
    const name = getCellText(row[nameIndex]);
    let text = name === "" || isTotalLabel(name) ? findTotalLabel(row) : null;
    if (name !== "" && name === nameHeader && isRepeatedHeader(row, table.headers)) text = name;
    if (text !== null) skippedRows.push({ rowNumber: table.rowNumbers[index]!, text });
  });
  if (skippedRows.length === 0) return { table, skippedRows };

  const skippedNumbers = new Set(skippedRows.map(({ rowNumber }) => rowNumber));
  const rows = table.rows.filter((_, index) => !skippedNumbers.has(table.rowNumbers[index]!));
  const rowNumbers = table.rowNumbers.filter((rowNumber) => !skippedNumbers.has(rowNumber));
  return { table: { ...table, rows, rowNumbers }, skippedRows };
}
