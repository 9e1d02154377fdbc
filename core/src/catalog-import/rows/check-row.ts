import { MAX_NAME_LENGTH } from "../../records/field-schemas";
import { checkNumber } from "../cells/number-column";
import type { RowProblem } from "../cells/row-problem";
import { PRICE_FIELDS } from "../fields";
import type { ValidRow } from "./catalog-row";

/** Checks the values that were derived from several cells, and rounds a calculated price in place. */
export function checkDerivedValues(row: ValidRow, hasPriceColumn: boolean): ValidRow | RowProblem {
  const { name } = row.values;
  if (name === "") return { code: "missing", field: "name", text: "" };
  if (name.length > MAX_NAME_LENGTH) {
    return { code: "tooLong", field: "name", text: name, limit: MAX_NAME_LENGTH };
  }
  const field = PRICE_FIELDS[row.collection];
  const price = row.values[field];
  if (price === undefined) return hasPriceColumn ? { code: "missing", field, text: "" } : row;
  if (row.packPrice === null) return row;
  const result = checkNumber(price, field, "");
  if (typeof result !== "number") return { ...result, text: String(price) };
  row.values[field] = result;
  return row;
}
