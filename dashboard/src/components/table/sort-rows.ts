import { normalizeSearchText } from "@layerworth/core/formatting/search";

const NUMBER_WIDTH = 12;

export type SortDirection = "ascending" | "descending";

/** Intl.Collator would do this work at each comparison, which is too slow for 10,000 rows. */
function createSortKey(value: string | number): string | number {
  if (typeof value === "number") return value;
  return normalizeSearchText(value.trim())
    .replaceAll("ß", "ss")
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Orders text as a reader would: without case and accents, and "2" before "10". */
export function sortRows<T>(
  rows: readonly T[],
  getValue: (row: T) => string | number,
  direction: SortDirection,
): T[] {
  const sign = direction === "ascending" ? 1 : -1;
  return rows
    .map((row) => ({ row, key: createSortKey(getValue(row)) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -sign : sign;
    })
    .map(({ row }) => row);
}
