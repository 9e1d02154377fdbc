import { createUnitChoices, MAX_AMBIGUOUS_WEIGHT } from "./column-question";
import type { ColumnContext } from "./column-readings";
import type { NumberCell } from "./number-cell";

/** The factor for a number that names no unit, or the reason why it has none. */
export type UnitChoice = number | "ambiguousUnit" | "likelyYears";

/** A column of stock with nothing larger may hold kilograms or spools. */
const MAX_AMBIGUOUS_STOCK = 50;
/** No printer draws this few watts. */
const MAX_KILOWATTS = 3;
/** No printer wears out in this few hours. */
const MAX_LIFETIME_YEARS = 30;

/** Each spool's weight is judged alone, but a remnant of 5 g is real beside one of 800 g. */
function findAmbiguityLimit(weights: readonly number[], { field }: ColumnContext): number {
  if (field === "spoolWeight") return MAX_AMBIGUOUS_WEIGHT;
  return weights.every((weight) => weight <= MAX_AMBIGUOUS_STOCK) ? MAX_AMBIGUOUS_STOCK : 0;
}

/** Returns the unit rule for the cells that name none, and asks the owner about small weights. */
export function createUnitChooser(
  cells: readonly NumberCell[],
  readings: readonly (number | null)[],
  context: ColumnContext,
): (reading: number) => UnitChoice {
  const { field, headerFactor, mapping } = context;
  if (headerFactor !== null) return () => headerFactor;
  if (field === "powerW") return (power) => (power <= MAX_KILOWATTS ? 1000 : 1);
  if (field === "lifeHours") {
    return (lifetime) => (lifetime > 0 && lifetime <= MAX_LIFETIME_YEARS ? "likelyYears" : 1);
  }
  if (field !== "spoolWeight" && field !== "gramsLeft") return () => 1;

  const weights = readings.map((reading, index) =>
    cells[index]!.factor === null ? (reading ?? Infinity) : 0,
  );
  const limit = findAmbiguityLimit(weights, context);
  const isAmbiguous = (weight: number): boolean => weight > 0 && weight <= limit;
  const exampleIndex = weights.findIndex(isAmbiguous);
  if (exampleIndex !== -1) {
    const choices = createUnitChoices(weights[exampleIndex]!);
    context.questions.push({ kind: "unit", exampleText: cells[exampleIndex]!.text, choices });
  }
  const choice = typeof mapping.unitFactor === "number" ? mapping.unitFactor : "ambiguousUnit";
  return (weight) => (isAmbiguous(weight) ? choice : 1);
}
