import type { ColumnMapping } from "../mapping/column-mapping";
import {
  areThousandsOfGrams,
  type ColumnQuestion,
  createSeparatorChoices,
  findDecimalSeparator,
  findPlausibleRole,
  getReading,
  hasTwoReadings,
} from "./column-question";
import type { NumberCell } from "./number-cell";
import { NUMBER_FIELDS, type NumberFieldName } from "./number-fields";

type Question = Pick<ColumnQuestion, "kind" | "exampleText" | "choices">;

export interface ColumnContext {
  field: NumberFieldName;
  mapping: ColumnMapping;
  /** Converts the unit that the header names. */
  headerFactor: number | null;
  /** Collects what the column leaves open. */
  questions: Question[];
}

function isStockWeight(field: NumberFieldName): boolean {
  return field === "spoolWeight" || field === "gramsLeft";
}

/** Returns each cell's number, or null where it has two readings and the owner has not chosen. */
export function chooseReadings(
  cells: readonly NumberCell[],
  context: ColumnContext,
): (number | null)[] {
  const separator = findDecimalSeparator(cells);
  const isInGrams = isStockWeight(context.field) && (context.headerFactor ?? 1) === 1;
  const isGrouped = isInGrams && !context.mapping.separatorRole && areThousandsOfGrams(cells);
  return cells.map((cell) => {
    if (!hasTwoReadings(cell)) {
      return Number.isNaN(cell.withDecimalPoint) ? cell.withDecimalComma : cell.withDecimalPoint;
    }
    if (separator !== null)
      return separator === "." ? cell.withDecimalPoint : cell.withDecimalComma;

    const factor = cell.factor || (context.headerFactor ?? 1);
    const plausibleRole = isGrouped
      ? "grouping"
      : findPlausibleRole(cell, NUMBER_FIELDS[context.field], factor);
    if (plausibleRole === null && context.questions.length === 0) {
      const choices = createSeparatorChoices(cell, factor);
      context.questions.push({ kind: "separator", exampleText: cell.text, choices });
    }
    const role = plausibleRole ?? context.mapping.separatorRole;
    return role === undefined ? null : getReading(cell, role);
  });
}
