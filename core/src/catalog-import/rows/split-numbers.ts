import { isNumberField } from "../cells/number-fields";
import { resemblesNumber } from "../cells/number-text";
import type { RowProblem } from "../cells/row-problem";
import { createKeyword, listKeywords } from "../cells/words";
import { type ColumnMapping, findColumnIndex, type Mapping } from "../mapping/column-mapping";
import { FREE_TEXT_PHRASES } from "../mapping/header-phrases";
import { matchHeader } from "../mapping/match-header";
import type { Table } from "../mapping/table";
import { getCellText, type Row } from "../workbook/sheet";

/** Two cells joined by a comma, such as "$19,99", "19,5 €" or "1,299.00". */
const SPLIT_NUMBER = /^\D{0,4}(?:\d[\d.]*,\d\d?|\d{1,3},\d{3}(?:\.\d+)?)(?: ?\D{1,3})?$/;
const DECIMAL_FRACTION = /\.\d\d?,/;
const CENTS = /,\d\d(?!\d)/;
const FREE_TEXT_KEYWORDS = new Set(listKeywords(FREE_TEXT_PHRASES));

function joinCells(row: Row, columnIndex: number): string {
  return `${getCellText(row[columnIndex])},${getCellText(row[columnIndex + 1])}`;
}

function isNumberColumn(table: Table, mapping: Mapping, index: number): boolean {
  const mappedFields = mapping.filter(({ columnIndex }) => columnIndex === index);
  const headerFields = matchHeader(table.headers[index] ?? "").keys();
  const fields = [...mappedFields.map(({ field }) => field), ...headerFields];
  return findColumnIndex(mapping, "archived") === index || fields.some(isNumberField);
}

/**
 * Returns the rows whose cell at `columnIndex` forms one number with the next cell. Returns none
 * when the next column also holds a number that cannot be a fraction, since its numbers are data.
 */
function listCandidateRows({ rows }: Table, columnIndex: number): Row[] {
  const candidates: Row[] = [];
  for (const row of rows) {
    const nextText = getCellText(row[columnIndex + 1]);
    if (!/^\d/.test(nextText) || !resemblesNumber(nextText)) continue;
    const text = joinCells(row, columnIndex);
    if (!SPLIT_NUMBER.test(text) || DECIMAL_FRACTION.test(text)) return [];
    candidates.push(row);
  }
  return candidates;
}

/** "20,12" can also be a price and a shelf number, so a candidate needs further evidence. */
function listSplitRows(table: Table, { columnIndex }: ColumnMapping, headerCount: number): Row[] {
  const candidates = listCandidateRows(table, columnIndex);
  const isFreeText = FREE_TEXT_KEYWORDS.has(createKeyword(table.headers[columnIndex + 1] ?? ""));
  const isMinority = candidates.length <= table.rows.length / 2;
  return candidates.filter(
    (row) =>
      isFreeText ||
      getCellText(row[headerCount]) !== "" ||
      (isMinority && CENTS.test(joinCells(row, columnIndex))),
  );
}

/**
 * Returns a problem for each row with an unquoted "19,99" in a file with commas between fields.
 * Such a number shifts the following cells to the right, and would otherwise be read as 19.
 */
export function findSplitNumbers(table: Table, mapping: Mapping): Map<Row, RowProblem> {
  const problems = new Map<Row, RowProblem>();
  const lastHeader = table.columns.filter(({ header }) => header !== "").at(-1);
  if (table.delimiter !== "," || lastHeader === undefined) return problems;
  const headerCount = lastHeader.index + 1;

  for (const column of mapping) {
    const { field, columnIndex } = column;
    const hasNextHeader = columnIndex + 1 < headerCount;
    if (!isNumberField(field) || !hasNextHeader) continue;
    if (isNumberColumn(table, mapping, columnIndex + 1)) continue;
    for (const row of listSplitRows(table, column, headerCount)) {
      problems.set(row, { code: "splitNumber", field, text: joinCells(row, columnIndex) });
    }
  }
  table.rows.forEach((row) => {
    if (row.length <= headerCount) return;
    const text = getCellText(row[headerCount]);
    if (resemblesNumber(text)) problems.set(row, { code: "extraCells", field: "name", text });
  });
  return problems;
}
