import type { ColumnMapping } from "../mapping/column-mapping";
import type { NumberCell } from "./number-cell";
import type { NumberField, NumberFieldName } from "./number-fields";

export type DecimalSeparator = "." | ",";

export interface QuestionChoice {
  /** Merge this into the column's mapping to choose it. */
  answer: Pick<ColumnMapping, "separatorRole" | "unitFactor">;
  /** What the example then means, in the field's own unit. */
  exampleValue: number;
}

/** Something that a column's cells leave open, so that the owner must choose. */
export interface ColumnQuestion {
  kind: "separator" | "unit" | "percentage";
  columnIndex: number;
  field: NumberFieldName;
  exampleText: string;
  choices: readonly QuestionChoice[];
  /** Null until the owner has chosen. */
  chosenIndex: number | null;
}

/** No spool weighs this few grams, so such a weight may well be in kilograms. */
export const MAX_AMBIGUOUS_WEIGHT = 20;

/** True for "1,250", which is 1.25 or 1250. NaN compares as false, so both readings exist. */
export function hasTwoReadings({ withDecimalPoint, withDecimalComma }: NumberCell): boolean {
  return withDecimalPoint < withDecimalComma || withDecimalPoint > withDecimalComma;
}

export function getReading(cell: NumberCell, role: "decimal" | "grouping"): number {
  const isPointSmaller = Math.abs(cell.withDecimalPoint) < Math.abs(cell.withDecimalComma);
  return isPointSmaller === (role === "decimal") ? cell.withDecimalPoint : cell.withDecimalComma;
}

/** Returns the separator that the column's unambiguous cells agree on, or null. */
export function findDecimalSeparator(cells: Iterable<NumberCell>): DecimalSeparator | null {
  let hasPoint = false;
  let hasComma = false;
  for (const cell of cells) {
    const fitsPoint = !Number.isNaN(cell.withDecimalPoint);
    const fitsComma = !Number.isNaN(cell.withDecimalComma);
    hasPoint ||= fitsPoint && !fitsComma;
    hasComma ||= fitsComma && !fitsPoint;
  }
  if (hasPoint === hasComma) return null;
  return hasPoint ? "." : ",";
}

/** Returns the only role that suits the field: a density is never 1,240, nor a lifetime 5.000 h. */
export function findPlausibleRole(
  cell: NumberCell,
  field: NumberField,
  factor: number,
): "decimal" | "grouping" | null {
  if (getReading(cell, "grouping") * factor > field.maximum) return "decimal";
  return field.isInteger || getReading(cell, "decimal") * factor < field.minimum
    ? "grouping"
    : null;
}

/**
 * True when the weights with two readings must be thousands of grams: "1,200" would be a remnant of
 * 1.2 g, weighed to the milligram, and no other weight in the column is that small.
 */
export function areThousandsOfGrams(cells: readonly NumberCell[]): boolean {
  return cells.every((cell) => {
    const weight = Math.min(cell.withDecimalPoint, cell.withDecimalComma) * (cell.factor ?? 1);
    const isSmall = weight > 0 && weight <= MAX_AMBIGUOUS_WEIGHT;
    return isSmall === hasTwoReadings(cell);
  });
}

export function createSeparatorChoices(cell: NumberCell, factor: number): QuestionChoice[] {
  return (["grouping", "decimal"] as const).map((separatorRole) => ({
    answer: { separatorRole },
    exampleValue: getReading(cell, separatorRole) * factor,
  }));
}

export function createUnitChoices(weight: number): QuestionChoice[] {
  return [1000, 1].map((unitFactor) => ({
    answer: { unitFactor },
    exampleValue: weight * unitFactor,
  }));
}
