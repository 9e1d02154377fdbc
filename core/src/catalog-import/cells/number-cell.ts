import { memoizeByText } from "../memoize";
import { type Cell, getCellText } from "../workbook/sheet";
import { removeCurrencyMark } from "./currency-marks";
import { isEmptyPlaceholder } from "./keywords";
import type { NumberField } from "./number-fields";
import { parseNumberText } from "./number-text";
import { createKeyword } from "./words";

/** A cell before its column's decimal separator and unit are applied. */
export interface NumberCell {
  text: string;
  withDecimalPoint: number;
  withDecimalComma: number;
  /** Converts the cell's own unit. Null when it names none, and NaN when the unit does not fit. */
  factor: number | null;
  currencyMark: string | null;
}

type Affix = Pick<NumberCell, "factor" | "currencyMark">;

const NO_AFFIX: Affix = { factor: null, currencyMark: null };
/** Anything else beside a number, such as "<" or "- 7", changes its meaning. */
const UNIT_CHARACTERS = /^[\p{L}\d /.~≈]*$/u;

function parseAffix(affix: string, field: NumberField): Affix {
  const { text, currencyMark } = field.isMoney
    ? removeCurrencyMark(affix)
    : { text: affix, currencyMark: null };
  if (!UNIT_CHARACTERS.test(text)) return { factor: NaN, currencyMark };
  const unit = createKeyword(text);
  return { factor: /[\p{L}\d]/u.test(text) ? (field.units.get(unit) ?? NaN) : null, currencyMark };
}

/** Returns a parser that gives null for an empty cell. */
export function createNumberCellParser(field: NumberField): (cell: Cell) => NumberCell | null {
  const getAffix = memoizeByText((affix) => parseAffix(affix, field));

  function parseText(text: string): NumberCell | null {
    const number = parseNumberText(text);
    if (number === null && (text === "" || isEmptyPlaceholder(text))) return null;
    const { factor, currencyMark } = number?.affix ? getAffix(number.affix) : NO_AFFIX;
    const withDecimalPoint = number?.withDecimalPoint ?? NaN;
    const withDecimalComma = number?.withDecimalComma ?? NaN;
    return { text, withDecimalPoint, withDecimalComma, factor, currencyMark };
  }

  return (cell) => {
    const text = getCellText(cell);
    if (cell.t === "s" || cell.t === "z") return parseText(text);
    // A number format can show a unit or a currency. A date, a boolean or an error is no number.
    const { factor, currencyMark } = parseText(text) ?? NO_AFFIX;
    const value = cell.t === "n" ? (cell.v as number) : NaN;
    // A format may hold the sign of a currency that `removeCurrencyMark` does not know.
    const showsUnit = text.endsWith("%") || (!field.isMoney && /\p{L}/u.test(text));
    return {
      text: text === "" ? String(cell.v) : text,
      withDecimalPoint: value,
      withDecimalComma: value,
      factor: Number.isNaN(factor) && !showsUnit ? null : factor,
      currencyMark,
    };
  };
}
