import { normalizeSearchText } from "../../formatting/search";

const NON_ASCII = /[^\0-\x7f]/;
const PER_WORDS = new Set(["pro", "por", "je"]);
const FILLER_WORDS = new Set(["of", "the", "in", "de", "del", "do", "da", "en", "em"]);

/** Turns full-width characters, superscripts and no-break spaces into their plain forms. */
export function normalizeCompatibility(text: string): string {
  return NON_ASCII.test(text) ? text.normalize("NFKC") : text;
}

/**
 * Splits a header, unit or keyword into words without case, accents or punctuation, so that
 * "Preis je KG", "preis_pro_kg" and "Preis/kg" are the same.
 */
export function splitWords(text: string): string[] {
  const spacedText = normalizeCompatibility(text)
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .replaceAll("/", " per ")
    .replaceAll("%", " percent ");
  return normalizeSearchText(spacedText)
    .replaceAll("ß", "ss")
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== "" && !FILLER_WORDS.has(word))
    .map((word) => (PER_WORDS.has(word) ? "per" : word));
}

/** Spaces are dropped too, so that "life hours" and "LIFEHOURS" are the same. */
export function createKeyword(text: string): string {
  return splitWords(text).join("");
}

/** `phrases` is a comma-separated list. */
export function listKeywords(phrases: string): string[] {
  return phrases.split(",").map(createKeyword);
}

/** Inverts a table from each value to its comma-separated phrases. */
export function createKeywordMap<T extends string>(table: Record<T, string>): Map<string, T> {
  const entries = Object.entries<string>(table).flatMap(([value, phrases]) =>
    listKeywords(phrases).map((keyword) => [keyword, value as T] as const),
  );
  return new Map(entries);
}
