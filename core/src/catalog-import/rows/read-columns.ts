import type { ColumnQuestion } from "../cells/column-question";
import { readNumberColumn } from "../cells/number-column";
import { isNumberField } from "../cells/number-fields";
import type { CellResult } from "../cells/row-problem";
import { readTextColumn } from "../cells/text-column";
import type { ColumnField } from "../fields";
import type { Mapping } from "../mapping/column-mapping";
import type { Table } from "../mapping/table";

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

export function readColumns(table: Table, mapping: Mapping): ReadColumns {
  const questions: ColumnQuestion[] = [];
  const currencyMarks = new Set<string>();
  const sortedMapping = [...mapping].sort(
    (first, second) => first.columnIndex - second.columnIndex,
  );
  const columns = sortedMapping.map((columnMapping): FieldColumn => {
    const { field, columnIndex } = columnMapping;
    if (!isNumberField(field)) {
      return { field, columnIndex, results: readTextColumn(table, columnIndex, field) };
    }
    const column = readNumberColumn(table, field, columnMapping);
    questions.push(...column.questions);
    for (const mark of column.currencyMarks) currencyMarks.add(mark);
    return { field, columnIndex, results: column.results };
  });
  return { columns, questions, currencyMarks: [...currencyMarks] };
}
