import { CORE_TRANSLATIONS } from "../../i18n/core-translations";
import { removeCurrencyMark } from "../cells/currency-marks";
import { isMoneyField, isNumberField, NUMBER_FIELDS } from "../cells/number-fields";
import { createKeyword, listKeywords, splitWords } from "../cells/words";
import type { ColumnField } from "../fields";
import { getFieldLabel } from "./field-labels";
import { HEADER_PHRASES, PRICE_QUALIFIERS } from "./header-phrases";

/** From each field that a header can mean to its rank. A lower rank is a better match. */
export type HeaderMatches = ReadonlyMap<ColumnField, number>;

const MAX_HEADER_LENGTH = 80;
/** A header that matches only without its qualifiers ranks below every exact match. */
const QUALIFIED_RANK_OFFSET = 1000;

export const FIELDS_BY_PRIORITY = Object.keys(HEADER_PHRASES) as ColumnField[];

interface HeaderIndex {
  matchesByKeyword: Map<string, { field: ColumnField; rank: number }[]>;
  qualifiers: Set<string>;
}

let headerIndex: HeaderIndex | undefined;

/** Built on first use, so that it costs nothing at the app's start-up. */
function buildHeaderIndex(): HeaderIndex {
  const matchesByKeyword: HeaderIndex["matchesByKeyword"] = new Map();
  for (const field of FIELDS_BY_PRIORITY) {
    const labels = Object.values(CORE_TRANSLATIONS).map((text) => getFieldLabel(field, text));
    const keywords = new Set([
      ...labels.map(createKeyword),
      ...listKeywords(HEADER_PHRASES[field]),
    ]);
    [...keywords].forEach((keyword, rank) => {
      matchesByKeyword.set(keyword, [...(matchesByKeyword.get(keyword) ?? []), { field, rank }]);
    });
  }
  return { matchesByKeyword, qualifiers: new Set(listKeywords(PRICE_QUALIFIERS)) };
}

/** "Lifetime (h)" matches, and "Lifetime (years)" does not, since years are no unit of that field. */
function listMatches(words: readonly string[], index: HeaderIndex): [ColumnField, number][] {
  return words.flatMap((_, lastIndex) => {
    const unit = words.slice(lastIndex + 1).join("");
    return (index.matchesByKeyword.get(words.slice(0, lastIndex + 1).join("")) ?? [])
      .filter(
        ({ field }) =>
          unit === "" || (isNumberField(field) && NUMBER_FIELDS[field].units.has(unit)),
      )
      .map(({ field, rank }): [ColumnField, number] => [field, rank]);
  });
}

export function matchHeader(header: string): HeaderMatches {
  if (header.length > MAX_HEADER_LENGTH) return new Map();
  const index = (headerIndex ??= buildHeaderIndex());
  const words = splitWords(removeCurrencyMark(header).text);
  const qualifiedMatches = listMatches(
    words.filter((word) => !index.qualifiers.has(word)),
    index,
  )
    .filter(([field]) => isMoneyField(field))
    .map(([field, rank]): [ColumnField, number] => [field, rank + QUALIFIED_RANK_OFFSET]);
  const matches = new Map([...qualifiedMatches, ...listMatches(words, index)]);
  // "Price per kg" is also "Price" with a unit, but it is no printer's or part's price.
  if (matches.has("pricePerKg") || matches.has("spoolPrice")) matches.delete("price");
  return matches;
}
