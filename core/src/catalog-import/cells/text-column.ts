import { MAX_NAME_LENGTH } from "../../records/field-schemas";
import { unescapeFormula } from "../../spreadsheet-export/formula-escape";
import type { ColumnField } from "../fields";
import type { Table } from "../mapping/table";
import { getCellText } from "../workbook/sheet";
import { expandResults, listDistinctCells } from "./distinct-cells";
import { isEmptyPlaceholder } from "./keywords";
import type { CellResult } from "./row-problem";

/** ASCII and precomposed Latin letters, which need no normalisation. */
const PLAIN_TEXT = /^[\wÀ-ž][ -~À-ž]*$/;
/** Shops write ="007" so that Excel keeps the leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const LINE_BREAKS_AND_FIXED_SPACES = /[\t\n\r\u00a0\u202f]+/g;
/** Padding of fixed-width exports, and invisible characters that come with copied text. */
const PADDING = /\0+$|[\u200b\ufeff]/g;
/** Controls, unpaired surrogates, and U+FFFD, which an earlier program left for undecodable text. */
const GARBLED_CHARACTER = /[\0-\x1f\ud800-\udfff\ufffd]/u;

/** Returns a name as the import stores it: on one line, with composed accents and plain spaces. */
export function normalizeName(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.trim();
  const singleLine = text.replace(PADDING, "").replace(LINE_BREAKS_AND_FIXED_SPACES, " ");
  return singleLine.normalize("NFC").trim();
}

function readText(text: string, field: ColumnField, isCsv: boolean): CellResult<string> {
  if (field !== "name" && isEmptyPlaceholder(text)) return undefined;
  if (text.length <= MAX_NAME_LENGTH && PLAIN_TEXT.test(text)) return text;
  const name = normalizeName(isCsv ? unescapeFormula(text.replace(TEXT_FORMULA, "$1")) : text);
  if (name.length > MAX_NAME_LENGTH)
    return { code: "tooLong", field, text, limit: MAX_NAME_LENGTH };
  if (GARBLED_CHARACTER.test(name)) return { code: "invalidCharacters", field, text };
  return name === "" ? undefined : name;
}

export function readTextColumn(
  table: Table,
  columnIndex: number,
  field: ColumnField,
): CellResult<string>[] {
  const isCsv = table.delimiter !== null;
  // Names rarely repeat, so finding the distinct ones would cost more than it saves.
  if (field === "name") {
    return table.rows.map((row) => readText(getCellText(row[columnIndex]), field, isCsv));
  }
  const distinctCells = listDistinctCells(table.rows, columnIndex);
  const results = distinctCells.cells.map((cell) => readText(getCellText(cell), field, isCsv));
  return expandResults(distinctCells, results);
}
