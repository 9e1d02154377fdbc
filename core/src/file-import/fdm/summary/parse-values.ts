/** More slots than any slicer offers. It bounds the work that a corrupt list can cause. */
export const MAX_SLOT_COUNT = 128;

const MAX_QUANTITY = 1e10;
/** In characters. It admits the flush matrix of 32 slots on 4 nozzles. */
const MAX_LIST_LENGTH = 20_000;
const MAX_LABEL_LENGTH = 120;
const LEADING_NUMBER_PATTERN = /^\s*(\d+(?:[.,]\d*)?|\.\d+)(e[+-]?\d+)?/i;
const DURATION_PART_PATTERN = /(\d+(?:[.,]\d+)?)\s*([dhms])[a-z]*/gi;
const CLOCK_PATTERN = /^(\d+):(\d\d):(\d\d)$/;
const SECONDS_BY_UNIT: Record<string, number> = { d: 86_400, h: 3_600, m: 60, s: 1 };
const MAX_DURATION_LENGTH = 80;
const COMMA_AMOUNTS_PATTERN = /^\d+,\d\d(?:,\d+,\d\d)*$/;
const LIST_ITEM_PATTERN = /(?:^|;)\s*(?:"((?:[^"\\]|\\.){0,1000})"|([^;]*))/g;

/** Reads the number at the start of `text`, which may have a decimal comma and a unit. */
export function parseNumber(text: string): number | null {
  const numberText = LEADING_NUMBER_PATTERN.exec(text)?.[0];
  const value = Number(numberText?.replace(",", "."));
  return value < MAX_QUANTITY ? value : null;
}

/** Slicers write 0 for a value that they do not know. */
export function parsePositiveNumber(text: string): number | null {
  return parseNumber(text) || null;
}

/** Returns null for null, and drops the binary rounding error of a unit conversion. */
export function scaleNumber(value: number | null, factor: number): number | null {
  return value === null ? null : Number((value * factor).toPrecision(12));
}

/** Reads "1d 2h 3m 4s", "2h30m", "3 hours 45 minutes", "01:02:03" or plain seconds. */
export function parseDuration(text: string): number | null {
  if (text.length > MAX_DURATION_LENGTH || text.startsWith("-")) return null;
  const parts = [...text.replace(CLOCK_PATTERN, "$1h $2m $3s").matchAll(DURATION_PART_PATTERN)];
  if (parts.length === 0) return /^[\d.,e+]+$/.test(text) ? parsePositiveNumber(text) : null;
  let seconds = 0;
  for (const [, amount = "", unit = ""] of parts) {
    seconds += (parseNumber(amount) ?? 0) * (SECONDS_BY_UNIT[unit.toLowerCase()] ?? 0);
  }
  return scaleNumber(seconds, 1) || null;
}

export function parseLabel(text: string): string | null {
  return text.trim().slice(0, MAX_LABEL_LENGTH) || null;
}

/** Accepts #rrggbb and #rrggbbaa in either letter case. */
export function parseColour(text: string | null): string | null {
  return /^#[\da-f]{6}/i.exec(text ?? "")?.[0].toLowerCase() ?? null;
}

/** Reads a semicolon list, whose items may be quoted or empty. */
export function parseLabelList(text: string): (string | null)[] {
  if (text === "") return [];
  // The space keeps an empty first item from matching zero characters, which would skip the second.
  const paddedText = ` ${text.slice(0, MAX_LIST_LENGTH)}`;
  const items = [...paddedText.matchAll(LIST_ITEM_PATTERN)].slice(0, MAX_SLOT_COUNT);
  return items.map(([, quoted, plain = ""]) =>
    parseLabel(quoted?.replace(/\\(.)/g, "$1") ?? plain),
  );
}

/** Reads a list that commas, semicolons or pipes separate. */
export function parseNumberList(text: string): (number | null)[] {
  if (text === "") return [];
  return text.replaceAll('"', "").slice(0, MAX_LIST_LENGTH).split(/[,;|]/).map(parseNumber);
}

/**
 * Reads one number per slot. Another separator, as in "10,76, 2,5", or items beyond `slotCount`
 * reveal decimal commas. A list that is too long even then is ambiguous and yields nothing.
 */
export function parseSlotNumbers(
  text: string,
  slotCount: number = MAX_SLOT_COUNT,
): (number | null)[] {
  const values = parseNumberList(text);
  if (text.includes(".") || !/\d,\d/.test(text)) return values.slice(0, MAX_SLOT_COUNT);
  const items = text.split(/[;|]|, /, MAX_SLOT_COUNT);
  if (items.length === 1 && values.length <= slotCount) return values;
  return items.every((item) => /^\d+(,\d+)?$/.test(item)) ? items.map(parseNumber) : [];
}

/** For the amounts that slicers print with two decimals, where "27,38,34,75" is two numbers. */
export function parseSlotAmounts(text: string, slotCount?: number): (number | null)[] {
  const hasDecimalCommas = text.length <= MAX_LIST_LENGTH && COMMA_AMOUNTS_PATTERN.test(text);
  return parseSlotNumbers(
    hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, "$1.$2") : text,
    slotCount,
  );
}
