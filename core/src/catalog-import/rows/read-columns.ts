import type { ColumnQuestion } from "../cells/column-question";
import { readNumberColumn } from "../cells/number-column";
import { isNumberField } from "../cells/number-fields";
import type { CellResult } from "../cells/row-problem";
import { readStockColumn } from "../cells/stock-column";
import { readTextColumn } from "../cells/text-column";
import type { ColumnField } from "../fields";
import type { Mapping } from "../mapping/column-mapping";
import type { Table } from "../mapping/table";
import { getCellText } from "../workbook/sheet";

export interface FieldColumn {
  field: ColumnField;
  columnIndex: number;
  /** One result for each row of the table. */
  results: readonly CellResult<string | number>[];
}

export interface ReadColumns {
  /** From left to right, so that a row reports its first problem. */
  columns: FieldColumn[];
  questions: ColumnQuestion[];
  currencyMarks: string[];
}

const KILOGRAM = /kg/i;

/** A cell that says "20 €/kg" is a price per kg, even in a column of prices per spool. */
function extractPricesPerKg(table: Table, { columnIndex, results }: FieldColumn): FieldColumn {
  const isPerKg = (rowIndex: number): boolean =>
    KILOGRAM.test(getCellText(table.rows[rowIndex]![columnIndex]));
  return {
    field: "pricePerKg",
    columnIndex,
    results: results.map((result, rowIndex) => (isPerKg(rowIndex) ? result : undefined)),
  };
}

export function readColumns(table: Table, mapping: Mapping): ReadColumns {
  const columns: FieldColumn[] = [];
  const questions: ColumnQuestion[] = [];
  const currencyMarks = new Set<string>();
  for (const columnMapping of [...mapping].sort(
    (first, second) => first.columnIndex - second.columnIndex,
  )) {
    const { field, columnIndex } = columnMapping;
    if (!isNumberField(field)) {
      columns.push({ field, columnIndex, results: readTextColumn(table, columnIndex, field) });
      continue;
    }
    const numberColumn =
      field === "gramsLeft"
        ? readStockColumn(table, columnMapping, mapping)
        : readNumberColumn(table, field, columnMapping);
    const column = { field, columnIndex, results: numberColumn.results };
    columns.push(column);
    const canBePerKg = field === "price" || field === "spoolPrice";
    if (canBePerKg && numberColumn.cells.some(({ text }) => KILOGRAM.test(text))) {
      columns.push(extractPricesPerKg(table, column));
    }
    questions.push(...numberColumn.questions);
    for (const mark of numberColumn.currencyMarks) currencyMarks.add(mark);
  }
  return { columns, questions, currencyMarks: [...currencyMarks] };
}
