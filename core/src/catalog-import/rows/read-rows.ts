import type { ColumnQuestion } from "../cells/column-question";
import { findCategory } from "../cells/keywords";
import type { RowProblem } from "../cells/row-problem";
import {
  type CatalogCollection,
  type ColumnField,
  type ImportTarget,
  listTargetFields,
} from "../fields";
import { findColumnIndex, type Mapping } from "../mapping/column-mapping";
import type { OtherTable, Table } from "../mapping/table";
import { memoizeByText } from "../memoize";
import { getCellText, listCellTexts } from "../workbook/sheet";
import type { InvalidRow, RowCells, SkippedRow, ValidRow } from "./catalog-row";
import { checkDerivedValues } from "./check-row";
import { readHardwareRow } from "./hardware-row";
import { createMaterialReader } from "./material-row";
import { readPrinterRow } from "./printer-row";
import { type FieldColumn, readColumns } from "./read-columns";
import { removeSkippedRows } from "./skipped-rows";
import { findSplitNumbers } from "./split-numbers";

export interface CatalogRows {
  validRows: ValidRow[];
  invalidRows: InvalidRow[];
  skippedRows: SkippedRow[];
  /** Rows that depend on an unanswered question are among the invalid rows. */
  questions: ColumnQuestion[];
  /** The currency signs and codes in the price columns. */
  currencyMarks: string[];
}

type RowReader = (rowIndex: number, rowNumber: number) => ValidRow | RowProblem;

const PRICE_SOURCES: readonly ColumnField[] = [
  "price",
  "purchasePrice",
  "pricePerKg",
  "spoolPrice",
  "listPrice",
  "unitCost",
  "packPrice",
];

/** A reader ignores the columns of other collections, whatever a mixed sheet holds in them. */
function createRowReader(
  collection: CatalogCollection,
  allColumns: readonly FieldColumn[],
  readCells: (cells: RowCells, rowNumber: number) => ValidRow | RowProblem,
): RowReader {
  const fields = ["category", "price", ...listTargetFields(collection)];
  const columns = allColumns.filter(({ field }) => fields.includes(field));
  const hasPriceColumn = columns.some(({ field }) => PRICE_SOURCES.includes(field));
  // Copying an object that has every property is faster than adding the properties one by one.
  const emptyCells = Object.fromEntries(columns.map(({ field }) => [field, undefined]));

  return (rowIndex, rowNumber) => {
    const cells: Record<string, string | number | undefined> = { ...emptyCells };
    for (let index = 0; index < columns.length; index += 1) {
      const column = columns[index]!;
      const result = column.results[rowIndex];
      if (typeof result === "object") return result;
      if (result !== undefined) cells[column.field] = result;
    }
    const row = readCells(cells, rowNumber);
    return "code" in row ? row : checkDerivedValues(row, hasPriceColumn);
  };
}

function createTargetReader(
  target: ImportTarget,
  columns: readonly FieldColumn[],
  mapping: Mapping,
): RowReader {
  const readers = {
    printers: createRowReader("printers", columns, readPrinterRow),
    materials: createRowReader("materials", columns, createMaterialReader(mapping)),
    hardware: createRowReader("hardware", columns, readHardwareRow),
  };
  if (target !== "mixed") return readers[target];

  const categories = columns.find(({ field }) => field === "category")?.results ?? [];
  const getCategory = memoizeByText(findCategory);
  return (rowIndex, rowNumber) => {
    const text = categories[rowIndex];
    if (typeof text !== "string") {
      return typeof text === "object" ? text : { code: "missing", field: "category", text: "" };
    }
    const collection = getCategory(text);
    if (collection === null) return { code: "unknownCategory", field: "category", text };
    return readers[collection](rowIndex, rowNumber);
  };
}

function listOtherRows({ headerRowIndex, rows, rowNumbers }: OtherTable): InvalidRow[] {
  const problem: RowProblem = { code: "otherTable", field: "name", text: `${headerRowIndex + 1}` };
  return rows.map((row, index) => ({
    rowNumber: rowNumbers[index]!,
    name: listCellTexts(row).find(Boolean) ?? "",
    problem,
  }));
}

/** Reads every row of `fullTable`. Each is then valid, invalid or skipped: none is dropped. */
export function readRows(fullTable: Table, target: ImportTarget, mapping: Mapping): CatalogRows {
  const { table, skippedRows } = removeSkippedRows(fullTable, mapping);
  const { columns, questions, currencyMarks } = readColumns(table, mapping);
  const readRow = createTargetReader(target, columns, mapping);
  const splitNumbers = findSplitNumbers(table, mapping);
  const nameIndex = findColumnIndex(mapping, "name") ?? 0;
  const validRows: ValidRow[] = [];
  const invalidRows = table.otherTables.flatMap(listOtherRows);

  table.rows.forEach((row, rowIndex) => {
    const rowNumber = table.rowNumbers[rowIndex]!;
    const result = splitNumbers.get(row) ?? readRow(rowIndex, rowNumber);
    if ("code" in result) {
      invalidRows.push({ rowNumber, name: getCellText(row[nameIndex]), problem: result });
    } else validRows.push(result);
  });
  return { validRows, invalidRows, skippedRows, questions, currencyMarks };
}
