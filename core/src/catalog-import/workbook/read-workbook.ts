import { unzipSync } from "fflate";
import type { WorkBook, WorkSheet } from "xlsx";

import { hasSignature } from "../../bytes/signatures";
import type { ByteSource } from "../../file-import/byte-source";
import { loadSheetJs, type SheetJs } from "../../spreadsheet-export/load-sheetjs";
import { prepareCsvText } from "./csv-text";
import { isRowEmpty, type Sheet } from "./sheet";
import {
  MAX_DATA_ROW_COUNT,
  MAX_FILE_BYTES,
  MAX_INFLATED_BYTES,
  SpreadsheetError,
} from "./spreadsheet-error";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Leaves room for a title, the header and empty rows. */
const MAX_CSV_ROW_COUNT = 2 * MAX_DATA_ROW_COUNT + 100;

function readCsvSheet(sheetJs: SheetJs, bytes: Uint8Array): Sheet {
  const { text, delimiter } = prepareCsvText(bytes);
  // Without `raw`, SheetJS turns 19,99 into 1999 and 3-4 into a date.
  const { Sheets, SheetNames } = sheetJs.read(text, {
    type: "string",
    raw: true,
    dense: true,
    cellText: false,
    sheetRows: MAX_CSV_ROW_COUNT,
  });
  const worksheet = Sheets[SheetNames[0]!]!;
  const rowCount = sheetJs.utils.decode_range(worksheet["!ref"] ?? "A1").e.r + 1;
  if (rowCount >= MAX_CSV_ROW_COUNT) {
    throw new SpreadsheetError("tooManyRows", `the file has ${rowCount} rows or more`);
  }
  return { name: "", delimiter, rows: worksheet["!data"] ?? [] };
}

function assertInflatedSize(bytes: Uint8Array): void {
  let inflatedBytes = 0;
  // The filter sees each directory entry. It accepts none, so nothing is inflated.
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      inflatedBytes += originalSize;
      return false;
    },
  });
  if (inflatedBytes <= MAX_INFLATED_BYTES) return;
  const message = `inflatedBytes ${inflatedBytes} exceeds MAX_INFLATED_BYTES ${MAX_INFLATED_BYTES}`;
  throw new SpreadsheetError("tooLarge", message);
}

/** A cell that is merged downwards shows its value in every row, but only the first row stores it. */
function fillMergedRows(worksheet: WorkSheet): void {
  const rows = worksheet["!data"] ?? [];
  for (const { s: start, e: end } of worksheet["!merges"] ?? []) {
    const cell = rows[start.r]?.[start.c];
    if (cell === undefined) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) if (row) row[start.c] = cell;
  }
}

function listVisibleSheets({ SheetNames, Sheets, Workbook }: WorkBook): Sheet[] {
  return SheetNames.flatMap((name, index) => {
    const worksheet = Sheets[name];
    // SheetJS leaves out a sheet that it cannot parse, and reports no error.
    if (worksheet === undefined) throw new Error(`sheet ${name} could not be parsed`);
    if (Workbook?.Sheets?.[index]?.Hidden) return [];
    fillMergedRows(worksheet);
    return [{ name, delimiter: null, rows: worksheet["!data"] ?? [] }];
  });
}

function readBinarySheets(sheetJs: SheetJs, bytes: Uint8Array): Sheet[] {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) assertInflatedSize(bytes);
    // `cellDates` keeps a price that Excel turned into a date from being read as a serial number.
    const options = { dense: true, cellDates: true, cellFormula: false, cellHTML: false };
    return listVisibleSheets(sheetJs.read(bytes, { type: "array", ...options }));
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    const code = /password|encrypt/i.test(String(error)) ? "encrypted" : "corrupt";
    throw new SpreadsheetError(code, `the workbook cannot be read: ${String(error)}`);
  }
}

/** Returns the visible sheets that have content: at least one. Rejects with a SpreadsheetError. */
export async function readWorkbook(source: ByteSource): Promise<Sheet[]> {
  if (source.size > MAX_FILE_BYTES) {
    const message = `size ${source.size} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`;
    throw new SpreadsheetError("tooLarge", message);
  }
  const [sheetJs, bytes] = await Promise.all([loadSheetJs(), source.read(0, source.size)]);
  const isBinary =
    hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
  const allSheets = isBinary ? readBinarySheets(sheetJs, bytes) : [readCsvSheet(sheetJs, bytes)];
  const sheets = allSheets.filter((sheet) => !sheet.rows.every(isRowEmpty));
  if (sheets.length === 0) throw new SpreadsheetError("empty", "the file has no filled cell");
  return sheets;
}
