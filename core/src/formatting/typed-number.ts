export type TypedNumber =
  | { kind: "number"; value: number }
  | { kind: "empty" }
  | { kind: "invalid" }
  /** The text could be a decimal or a grouped integer, such as "1,250" in English. */
  | { kind: "ambiguous" };

const NUMBER_PATTERN = /^(-?)(\d*)(?:([.,])(\d*))?$/;
const GROUP_SIZE = 3;

/** Comma and point are both decimal separators, except where `groupingSeparator` could be meant. */
export function parseTypedNumber(text: string, groupingSeparator: string): TypedNumber {
  const trimmedText = text.trim();
  if (trimmedText === "") return { kind: "empty" };

  const [, sign = "", integerDigits = "", separator, fractionDigits = ""] =
    NUMBER_PATTERN.exec(trimmedText) ?? [];
  if (integerDigits === "" && fractionDigits === "") return { kind: "invalid" };

  const couldBeGrouping =
    separator === groupingSeparator &&
    fractionDigits.length === GROUP_SIZE &&
    Number(integerDigits) !== 0;
  if (couldBeGrouping) return { kind: "ambiguous" };

  // Adding 0 turns the negative zero of "-0" into 0.
  const value = Number(`${sign}${integerDigits || "0"}.${fractionDigits || "0"}`) + 0;
  return Number.isFinite(value) ? { kind: "number", value } : { kind: "invalid" };
}

/** Returns the text of a number field: no grouping, and the locale's decimal separator. */
export function formatTypedNumber(value: number, decimalSeparator: string): string {
  return String(value).replace(".", decimalSeparator);
}

/** As `formatTypedNumber`, with 22.5 written as "22.50". */
export function formatTypedAmount(value: number, decimalSeparator: string): string {
  const text = formatTypedNumber(value, decimalSeparator);
  return text.at(-2) === decimalSeparator ? `${text}0` : text;
}
