const NON_ASCII = /[^\0-\x7f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes letter case and accents, so that "grun" finds "Grün". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize("NFD").replace(COMBINING_MARKS, "");
}

/** Returns the items whose text contains every word of `query`. */
export function filterByQuery<T>(
  items: readonly T[],
  query: string,
  getText: (item: T) => string,
): readonly T[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
