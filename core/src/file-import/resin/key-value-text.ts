/** Collects the lines that match `linePattern`, whose groups are key and value. The first wins. */
export function parseKeyValues(text: string, linePattern: RegExp): Map<string, string> {
  const values = new Map<string, string>();
  for (const line of text.split(/[\r\n]+/)) {
    const [, key, value = ""] = linePattern.exec(line) ?? [];
    if (key !== undefined && !values.has(key)) values.set(key, value.trim());
  }
  return values;
}

/** Returns NaN for a missing value. Some slicer builds write their locale's decimal comma. */
export function parseDecimal(text: string | undefined): number {
  return Number(text?.replace(",", "."));
}
