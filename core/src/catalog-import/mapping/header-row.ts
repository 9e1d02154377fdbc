import { removeCurrencyMark } from "../cells/currency-marks";
import { NUMBER_FIELDS } from "../cells/number-fields";
import { resemblesNumber } from "../cells/number-text";
import { createKeyword } from "../cells/words";
import { isRowEmpty, listCellTexts, type Sheet } from "../workbook/sheet";
import { matchHeader } from "./match-header";

export interface HeaderCandidate {
  rowIndex: number;
  /** The row's filled cells. */
  texts: string[];
}

const MAX_CANDIDATE_COUNT = 20;
/** A row with this many known headers is the header, even when it also holds a number. */
const CERTAIN_MATCH_COUNT = 3;

function createCandidate(sheet: Sheet, rowIndex: number): HeaderCandidate {
  return { rowIndex, texts: listCellTexts(sheet.rows[rowIndex]).filter(Boolean) };
}

/** Returns the sheet's first filled rows, one of which is usually the header. */
function listHeaderCandidates(sheet: Sheet): HeaderCandidate[] {
  const candidates: HeaderCandidate[] = [];
  for (let rowIndex = 0; rowIndex < sheet.rows.length; rowIndex += 1) {
    if (isRowEmpty(sheet.rows[rowIndex])) continue;
    candidates.push(createCandidate(sheet, rowIndex));
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}

/** Returns the sheet's first filled rows and those at `rowIndexes`, for the owner to choose from. */
export function listHeaderChoices(sheet: Sheet, rowIndexes: readonly number[]): HeaderCandidate[] {
  const firstIndexes = listHeaderCandidates(sheet).map(({ rowIndex }) => rowIndex);
  return [...new Set([...firstIndexes, ...rowIndexes])]
    .sort((first, second) => first - second)
    .map((rowIndex) => createCandidate(sheet, rowIndex));
}

function scoreCandidate({ texts }: HeaderCandidate): number {
  const matchCount = [...new Set(texts)].filter((text) => matchHeader(text).size > 0).length;
  return matchCount >= CERTAIN_MATCH_COUNT || !texts.some(resemblesNumber) ? matchCount : 0;
}

/** Returns the index of the header row, or null when the sheet starts with data. */
export function findHeaderRow(sheet: Sheet): number | null {
  const candidates = listHeaderCandidates(sheet);
  const scores = candidates.map(scoreCandidate);
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return candidates[scores.indexOf(bestScore)]!.rowIndex;

  // The headers are unknown: the table starts at the first row that is wider than a title.
  const maxWidth = Math.max(...candidates.map(({ texts }) => texts.length));
  const firstRow = candidates.find(({ texts }) => texts.length > maxWidth / 2);
  return firstRow === undefined || firstRow.texts.some(resemblesNumber) ? null : firstRow.rowIndex;
}

function isUnit(cellText: string): boolean {
  const { text, currencyMark } = removeCurrencyMark(cellText);
  const unit = createKeyword(text);
  if (unit === "") return currencyMark !== null;
  return Object.values(NUMBER_FIELDS).some(({ units }) => units.has(unit));
}

/** True for a row below the header that holds units, such as "€" and "kg", and no number. */
export function isUnitRow(cellTexts: readonly string[]): boolean {
  const texts = cellTexts.filter((text) => /[^-–—]/.test(text));
  const otherTexts = texts.filter((text) => !isUnit(text));
  const isMostlyUnits = texts.length > 0 && otherTexts.length <= texts.length / 2;
  return isMostlyUnits && !otherTexts.some((text) => /\d/.test(text));
}
