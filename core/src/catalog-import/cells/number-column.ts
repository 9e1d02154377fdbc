import { roundQuantity } from "../../money/decimal";
import type { ColumnMapping } from "../mapping/column-mapping";
import type { Table } from "../mapping/table";
import type { ColumnQuestion, QuestionChoice } from "./column-question";
import { chooseReadings, type ColumnContext } from "./column-readings";
import { createUnitChooser, type UnitChoice } from "./column-units";
import { removeCurrencyMark } from "./currency-marks";
import { expandResults, listDistinctCells } from "./distinct-cells";
import { createNumberCellParser, type NumberCell } from "./number-cell";
import { findHeaderFactor, NUMBER_FIELDS, type NumberFieldName } from "./number-fields";
import type { CellResult, ProblemCode, RowProblem } from "./row-problem";

export interface NumberColumn {
  results: CellResult<number>[];
  /** The distinct filled cells. */
  cells: readonly NumberCell[];
  questions: ColumnQuestion[];
  currencyMarks: Set<string>;
}

function createProblem(code: ProblemCode, field: NumberFieldName, text: string): RowProblem {
  return { code, field, text };
}

/** Checks a value against its field's bounds, and rounds it to the decimals that a record holds. */
export function checkNumber(
  value: number,
  field: NumberFieldName,
  text: string,
): number | RowProblem {
  const { minimum, maximum, isInteger } = NUMBER_FIELDS[field];
  if (value < minimum) return { code: "tooSmall", field, text, limit: minimum };
  if (value > maximum) return { code: "tooBig", field, text, limit: maximum };
  const roundedValue = Math.round(value * 100) / 100 === value ? value : roundQuantity(value);
  if (isInteger && !Number.isInteger(roundedValue)) return createProblem("notInteger", field, text);
  return roundedValue;
}

function convertReading(
  { text, factor: cellFactor }: NumberCell,
  reading: number | null,
  chooseUnit: (reading: number) => UnitChoice,
  field: NumberFieldName,
): number | RowProblem {
  if (Number.isNaN(reading)) return createProblem("notNumber", field, text);
  if (Number.isNaN(cellFactor)) return createProblem("unknownUnit", field, text);
  if (reading === null) return createProblem("ambiguousSeparator", field, text);
  const factor = cellFactor ?? chooseUnit(reading);
  if (typeof factor === "string") return createProblem(factor, field, text);
  return checkNumber(reading * factor, field, text);
}

export function findChosenIndex(
  choices: readonly QuestionChoice[],
  mapping: ColumnMapping,
): number | null {
  const index = choices.findIndex(({ answer }) =>
    answer.separatorRole
      ? answer.separatorRole === mapping.separatorRole
      : answer.unitFactor === mapping.unitFactor,
  );
  return index === -1 ? null : index;
}

export function readNumberColumn(
  table: Table,
  field: NumberFieldName,
  mapping: ColumnMapping,
): NumberColumn {
  const { columnIndex } = mapping;
  const { units, isMoney } = NUMBER_FIELDS[field];
  const header = table.headers[columnIndex] ?? "";
  const distinctCells = listDistinctCells(table.rows, columnIndex);
  const parsedCells = distinctCells.cells.map(createNumberCellParser(NUMBER_FIELDS[field]));
  const cells = parsedCells.filter((cell) => cell !== null);

  const headerFactor = findHeaderFactor(header, units);
  const context: ColumnContext = { field, mapping, headerFactor, questions: [] };
  const readings = chooseReadings(cells, context);
  const chooseUnit = createUnitChooser(cells, readings, context);

  let readingIndex = 0;
  const results = parsedCells.map((cell) =>
    cell === null ? undefined : convertReading(cell, readings[readingIndex++]!, chooseUnit, field),
  );

  const currencyMarks = new Set<string>();
  const headerMark = isMoney ? removeCurrencyMark(header).currencyMark : null;
  if (headerMark !== null) currencyMarks.add(headerMark);
  for (const { currencyMark } of cells) if (currencyMark !== null) currencyMarks.add(currencyMark);

  return {
    results: expandResults(distinctCells, results),
    cells,
    questions: context.questions.map((question) => ({
      ...question,
      columnIndex,
      field,
      chosenIndex: findChosenIndex(question.choices, mapping),
    })),
    currencyMarks,
  };
}
