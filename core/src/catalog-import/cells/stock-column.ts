import { DEFAULT_MATERIAL_FIELDS } from "../../workshop/material";
import type { ColumnMapping, Mapping } from "../mapping/column-mapping";
import { REMAINDER_PHRASES } from "../mapping/header-phrases";
import type { Table } from "../mapping/table";
import { getCellText } from "../workbook/sheet";
import { type ColumnQuestion, createUnitChoices, type QuestionChoice } from "./column-question";
import { checkNumber, findChosenIndex, type NumberColumn, readNumberColumn } from "./number-column";
import { parseNumberText } from "./number-text";
import type { CellResult } from "./row-problem";
import { createKeyword, listKeywords } from "./words";

const FIELD = "gramsLeft";
const MAX_PERCENT = 100;
/** Of a lighter spool, 100 g or less is an ordinary remainder. */
const MIN_SPOOL_GRAMS = 250;
const REMAINDER_KEYWORDS = new Set(listKeywords(REMAINDER_PHRASES));

function canHoldPercentages({ headers, rows }: Table, columnIndex: number): boolean {
  if (!REMAINDER_KEYWORDS.has(createKeyword(headers[columnIndex] ?? ""))) return false;
  return rows.every((row) => {
    const number = parseNumberText(getCellText(row[columnIndex]));
    if (number === null) return true;
    const isTooBig = number.withDecimalPoint > MAX_PERCENT || number.withDecimalComma > MAX_PERCENT;
    return number.affix === "" && !isTooBig;
  });
}

/** Returns each row's spool weight in grams, or null unless all are MIN_SPOOL_GRAMS or more. */
function readSpoolWeights(table: Table, mapping: Mapping): number[] | null {
  const column = mapping.find(({ field }) => field === "spoolWeight");
  if (column === undefined) return null;
  const weights = readNumberColumn(table, "spoolWeight", column).results.map((result) =>
    typeof result === "number" ? result : DEFAULT_MATERIAL_FIELDS.stockedGrams,
  );
  return weights.every((weight) => weight >= MIN_SPOOL_GRAMS) ? weights : null;
}

function askAboutPercentages(table: Table, column: ColumnMapping, weights: number[]): NumberColumn {
  const { columnIndex, unitFactor } = column;
  const inGrams = readNumberColumn(table, FIELD, { ...column, unitFactor: 1 });
  const exampleIndex = inGrams.results.findIndex((value) => typeof value === "number" && value > 0);
  if (exampleIndex === -1) return inGrams;

  const getText = (rowIndex: number): string => getCellText(table.rows[rowIndex]![columnIndex]);
  const getFactor = (rowIndex: number): number =>
    typeof unitFactor === "number" ? unitFactor : weights[rowIndex]! / MAX_PERCENT;
  const example = inGrams.results[exampleIndex] as number;
  const canBeKilograms = inGrams.questions.some(({ kind }) => kind === "unit");
  const choices: QuestionChoice[] = [
    {
      answer: { unitFactor: "percent" },
      exampleValue: (example * weights[exampleIndex]!) / MAX_PERCENT,
    },
    ...createUnitChoices(example).filter(({ answer }) => canBeKilograms || answer.unitFactor === 1),
  ];
  const question: ColumnQuestion = {
    kind: "percentage",
    columnIndex,
    field: FIELD,
    exampleText: getText(exampleIndex),
    choices,
    chosenIndex: findChosenIndex(choices, column),
  };
  const results = inGrams.results.map((value, rowIndex): CellResult<number> => {
    if (typeof value !== "number" || value === 0) return value;
    return question.chosenIndex === null
      ? { code: "ambiguousPercentage", field: FIELD, text: getText(rowIndex) }
      : checkNumber(value * getFactor(rowIndex), FIELD, getText(rowIndex));
  });
  return { ...inGrams, results, questions: [question] };
}

/** Reads the grams left. A "Remaining" of 80 beside a spool of 750 g may be 80 g or 80 %. */
export function readStockColumn(
  table: Table,
  column: ColumnMapping,
  mapping: Mapping,
): NumberColumn {
  const weights = canHoldPercentages(table, column.columnIndex)
    ? readSpoolWeights(table, mapping)
    : null;
  return weights === null
    ? readNumberColumn(table, FIELD, column)
    : askAboutPercentages(table, column, weights);
}
