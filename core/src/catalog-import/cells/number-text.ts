import { normalizeCompatibility } from "./words";

/** A cell's number under each convention: NaN where the digits do not fit that convention. */
export interface NumberText {
  withDecimalPoint: number;
  withDecimalComma: number;
  /** The text before and after the digits, such as "€ /kg". */
  affix: string;
}

/** The usual cell, such as "19.99", "19,99 €" or "750 g": no sign, grouping or exponent. */
const PLAIN_NUMBER = /^([$€£]?)(\d+)(?:([.,])(\d\d?))?( ?[$€£A-Za-z]*)$/;
/** "19,-" is how German prices say 19,00. */
const DASH_FOR_DECIMALS = /(\d)[.,][-–]+/;
const NUMBER_PARTS = /^(\D*?)((?:\d|(?<![A-Za-z])[.,]\d)(?:[\d.,]|[ '’](?=\d))*)(e[+-]?\d+)?(.*)$/i;
const POINT_CONVENTION =
  /^(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?$/;
const COMMA_CONVENTION = /^(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,\d*)?$/;
const MINUS_SIGN = /[-−–]/;
/** Accounting formats put a negative amount in brackets. */
const BRACKETED = /^(\D*)\((.*)\)$/;

function parseUnsignedText(text: string, isBracketed: boolean): NumberText | null {
  const [, prefix = "", digits, exponent = "", suffix = ""] = NUMBER_PARTS.exec(text) ?? [];
  if (digits === undefined) return null;
  const sign = isBracketed || MINUS_SIGN.test(prefix) ? "-" : "";
  const convert = (plainDigits: string): number => Number(sign + plainDigits + exponent) + 0;
  const withDecimalPoint = POINT_CONVENTION.test(digits)
    ? convert(digits.replace(/[^\d.]/g, ""))
    : NaN;
  const withDecimalComma = COMMA_CONVENTION.test(digits)
    ? convert(digits.replace(/[^\d,]/g, "").replace(",", "."))
    : NaN;
  if (Number.isNaN(withDecimalPoint) && Number.isNaN(withDecimalComma)) return null;
  const affix = `${prefix.replace(/[-−–+]/, "")} ${suffix}`.trim();
  return { withDecimalPoint, withDecimalComma, affix };
}

function convertPlainNumber(match: RegExpExecArray): NumberText {
  const { 1: prefix, 2: integer, 3: separator, 4: fraction = "0", 5: suffix } = match;
  const value = Number(`${integer}.${fraction}`);
  return {
    withDecimalPoint: separator === "," ? NaN : value,
    withDecimalComma: separator === "." ? NaN : value,
    affix: `${prefix} ${suffix}`.trim(),
  };
}

/** Returns null when `text` holds no number in either convention. */
export function parseNumberText(text: string): NumberText | null {
  const plainMatch = PLAIN_NUMBER.exec(text);
  if (plainMatch !== null) return convertPlainNumber(plainMatch);
  const plainText = normalizeCompatibility(text);
  const unbracketedText = plainText.endsWith(")")
    ? plainText.replace(BRACKETED, "$1$2")
    : plainText;
  const isBracketed = unbracketedText !== plainText;
  return parseUnsignedText(unbracketedText.replace(DASH_FOR_DECIMALS, "$1"), isBracketed);
}

/** True when `text` is a number with at most a short unit, and not a name such as "M3 insert". */
export function resemblesNumber(text: string): boolean {
  const number = parseNumberText(text);
  return number !== null && number.affix.length <= 3 && !/^[A-Za-z]\d/.test(text);
}
