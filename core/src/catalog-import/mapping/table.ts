import { splitWords } from "../cells/words";
import { getCellText, isRowEmpty, listCellTexts, type Row, type Sheet } from "../workbook/sheet";
import { MAX_DATA_ROW_COUNT, SpreadsheetError } from "../workbook/spreadsheet-error";
import { isUnitRow } from "./header-row";
import { findTitleRow, isRepeatedHeader, listHeaderRowIndexes } from "./stacked-tables";

export interface TableColumn {
  index: number;
  /** Empty when the column has none. A unit from the row below is appended. */
  header: string;
  /** The first distinct values. */
  samples: string[];
}

/** A table with other columns, above or below the chosen one. */
export interface OtherTable {
  headerRowIndex: number;
  rows: Row[];
  rowNumbers: number[];
}

/** The rows of a sheet that belong to one header, without empty rows and empty columns. */
export interface Table {
  delimiter: Sheet["delimiter"];
  /** By column index, with the units from the row below. */
  headers: string[];
  columns: TableColumn[];
  rows: Row[];
  /** The number that a spreadsheet program shows for the row at the same index. */
  rowNumbers: number[];
  otherTables: OtherTable[];
}

const MAX_SAMPLE_COUNT = 12;
const SAMPLED_ROW_COUNT = 200;
const LETTER_COUNT = 26;

/** Returns A for index 0 and AA for index 26. */
export function getColumnLetter(index: number): string {
  const prefix = index < LETTER_COUNT ? "" : getColumnLetter(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
}

function appendUnit(header: string, unit: string): string {
  const unitWords = splitWords(unit).join(" ");
  const isRepeated =
    unitWords !== "" && ` ${splitWords(header).join(" ")}`.endsWith(` ${unitWords}`);
  return /[^-–—]/.test(unit) && !isRepeated ? `${header} (${unit})` : header;
}

function listColumns(headers: readonly string[], rows: readonly Row[]): TableColumn[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampledRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const texts = new Set(sampledRows.map((row) => getCellText(row[index])).filter(Boolean));
    return { index, header: headers[index] ?? "", samples: [...texts].slice(0, MAX_SAMPLE_COUNT) };
  }).filter(({ header, samples }) => header !== "" || samples.length > 0);
}

/** Gives each filled row to the nearest header above it. `startIndex` is the chosen table's first row. */
function assignRows(
  sheet: Sheet,
  headers: readonly string[],
  headerRowIndex: number | null,
  startIndex: number,
): Pick<Table, "rows" | "rowNumbers" | "otherTables"> {
  const headerIndexes = new Set(headerRowIndex === null ? [] : listHeaderRowIndexes(sheet));
  const titleIndexes = new Set([...headerIndexes].map((index) => findTitleRow(sheet, index)));
  const chosenTable: Omit<OtherTable, "headerRowIndex"> = { rows: [], rowNumbers: [] };
  const otherTables: OtherTable[] = [];
  let table = headerRowIndex === null ? chosenTable : null;
  for (let rowIndex = 0; rowIndex < sheet.rows.length; rowIndex += 1) {
    const row = sheet.rows[rowIndex];
    const isHeader = headerIndexes.has(rowIndex);
    if (rowIndex === headerRowIndex) {
      table = chosenTable;
      rowIndex = startIndex - 1;
    } else if (isHeader && !isRepeatedHeader(row, headers)) {
      otherTables.push({ headerRowIndex: rowIndex, rows: [], rowNumbers: [] });
      table = otherTables.at(-1)!;
    } else if (!isRowEmpty(row) && !titleIndexes.has(rowIndex)) {
      if (isHeader) table = chosenTable;
      table?.rows.push(row!);
      table?.rowNumbers.push(rowIndex + 1);
    }
  }
  return { ...chosenTable, otherTables: otherTables.filter(({ rows }) => rows.length > 0) };
}

/** A null `headerRowIndex` reads every row as data. Throws a SpreadsheetError past the row limit. */
export function createTable(sheet: Sheet, headerRowIndex: number | null): Table {
  let headers = headerRowIndex === null ? [] : listCellTexts(sheet.rows[headerRowIndex]);
  let startIndex = headerRowIndex === null ? 0 : headerRowIndex + 1;
  const units = listCellTexts(sheet.rows[startIndex]);
  if (headerRowIndex !== null && isUnitRow(units)) {
    headers = headers.map((header, index) => appendUnit(header, units[index] ?? ""));
    startIndex += 1;
  }

  const { rows, rowNumbers, otherTables } = assignRows(sheet, headers, headerRowIndex, startIndex);
  if (rows.length > MAX_DATA_ROW_COUNT) {
    const message = `rowCount ${rows.length} exceeds MAX_DATA_ROW_COUNT ${MAX_DATA_ROW_COUNT}`;
    throw new SpreadsheetError("tooManyRows", message);
  }
  return {
    delimiter: sheet.delimiter,
    headers,
    columns: listColumns(headers, rows),
    rows,
    rowNumbers,
    otherTables,
  };
}
