import type { CellObject, WorkSheet } from "xlsx";

import type { ExportCell, ExportTable } from "./export-table";
import { loadSheetJs, type SheetJs } from "./load-sheetjs";

const MS_PER_DAY = 86_400_000;
/** The serial number of 1970-01-01 in a workbook's 1900 date system. */
const UNIX_EPOCH_SERIAL = 25_569;
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 44;
/** Room for the filter button. */
const COLUMN_PADDING = 4;

/** A workbook reads `_x0041_` as the character U+0041, and SheetJS does not escape such text. */
function escapeCharacterCodes(text: string): string {
  return text.replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_");
}

/** Text is stored as a string cell, which a spreadsheet program never evaluates. */
function createCell(cell: ExportCell): CellObject {
  if (cell === null || cell === "") return { t: "z" };
  if (typeof cell === "string") return { t: "s", v: escapeCharacterCodes(cell) };
  if (typeof cell === "number") return { t: "n", v: cell };
  if ("date" in cell) {
    return { t: "n", v: Date.parse(cell.date) / MS_PER_DAY + UNIX_EPOCH_SERIAL, z: "yyyy-mm-dd" };
  }
  return { t: "n", v: cell.amount, z: `#,##${(0).toFixed(cell.decimalCount)}` };
}

function calculateColumnWidth(table: ExportTable, columnIndex: number): number {
  let width = table.headers[columnIndex]!.length;
  for (const row of table.rows) {
    const cell = row[columnIndex];
    if (typeof cell === "string") width = Math.max(width, cell.length);
  }
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, width + COLUMN_PADDING));
}

function createWorksheet(sheetJs: SheetJs, table: ExportTable): WorkSheet {
  const ref = sheetJs.utils.encode_range({
    s: { r: 0, c: 0 },
    e: { r: table.rows.length, c: table.headers.length - 1 },
  });
  return {
    "!data": [table.headers, ...table.rows].map((row) => row.map(createCell)),
    "!ref": ref,
    "!autofilter": { ref },
    "!cols": table.headers.map((_, index) => ({ wch: calculateColumnWidth(table, index) })),
  };
}

export async function writeXlsx(tables: readonly ExportTable[]): Promise<Uint8Array<ArrayBuffer>> {
  const sheetJs = await loadSheetJs();
  const workbook = sheetJs.utils.book_new();
  for (const table of tables) {
    sheetJs.utils.book_append_sheet(workbook, createWorksheet(sheetJs, table), table.name);
  }
  const buffer: ArrayBuffer = sheetJs.write(workbook, {
    type: "array",
    bookType: "xlsx",
    bookSST: true,
    compression: true,
  });
  return new Uint8Array(buffer);
}
