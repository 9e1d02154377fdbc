import { isTotalLabel } from "../cells/keywords";
import { resemblesNumber } from "../cells/number-text";
import type { Mapping } from "../mapping/column-mapping";
import type { Table } from "../mapping/table";
import { getCellText, listCellTexts, type Row } from "../workbook/sheet";
import type { SkippedRow } from "./catalog-row";

/** A totals row has its label and numbers only, so a material that is named "Total" is no such row. */
function findTotalLabel(row: Row): string | null {
  const labels = listCellTexts(row).filter((text) => /[^-–—]/.test(text) && !resemblesNumber(text));
  return labels.length === 1 && isTotalLabel(labels[0]!) ? labels[0]! : null;
}

function isRepeatedHeader(row: Row, table: Table): boolean {
  return table.columns.every(({ index, header }) => header.startsWith(getCellText(row[index])));
}

/** Takes totals rows and repeated headers out, before their cells can influence a column. */
export function removeSkippedRows(
  table: Table,
  mapping: Mapping,
): { table: Table; skippedRows: SkippedRow[] } {
  const nameIndex = mapping.find(({ field }) => field === "name")?.columnIndex ?? 0;
  const nameHeader = table.columns.find(({ index }) => index === nameIndex)?.header;
  const rows: Row[] = [];
  const rowNumbers: number[] = [];
  const skippedRows: SkippedRow[] = [];

  table.rows.forEach((row, index) => {
    const rowNumber = table.rowNumbers[index]!;
    const name = getCellText(row[nameIndex]);
    let text = name === "" || isTotalLabel(name) ? findTotalLabel(row) : null;
    if (name !== "" && name === nameHeader && isRepeatedHeader(row, table)) text = name;
    if (text === null) {
      rows.push(row);
      rowNumbers.push(rowNumber);
    } else skippedRows.push({ rowNumber, text });
  });
  return { table: { ...table, rows, rowNumbers }, skippedRows };
}
