import type { Material } from "../../workshop/material";
import { isShadeOf } from "../cells/colours";
import { normalizeMaterialType } from "../cells/keywords";
import { normalizeName } from "../cells/text-column";
import type { ValidRow } from "../rows/catalog-row";
import { groupByKey } from "./group-by-key";
import { type CatalogRecord, listChanges, type MergedRow } from "./import-item";
import { mergeRows } from "./merge-rows";

export interface RowMatch {
  row: MergedRow;
  /** No record for a new one. Several when the row could mean any of them. */
  records: readonly CatalogRecord[];
}

const NO_RECORDS: readonly CatalogRecord[] = [];

function createNameKey(name: string): string {
  const key = name.toLowerCase();
  return key.includes("  ") ? key.replace(/ +/g, " ") : key;
}

function createIdentityKey({ values }: ValidRow): string {
  return `${values.type?.toLowerCase()}\n${values.colour}`;
}

/** A type or colour that the row does not state matches any. */
function hasIdentity(record: CatalogRecord, { values, isColourApproximate }: ValidRow): boolean {
  const { type, colour } = record as Material;
  if (values.type !== undefined) {
    const recordType = normalizeMaterialType(normalizeName(type));
    if (createNameKey(recordType) !== createNameKey(values.type)) return false;
  }
  if (values.colour === undefined || values.colour === colour) return true;
  return isColourApproximate && isShadeOf(colour, values.colour);
}

/** Rows that state more choose first, so that a vague row cannot take their record. */
function rankVagueness([row]: readonly ValidRow[]): number {
  const { values, isColourApproximate } = row!;
  const unstatedCount = Number(values.type === undefined) + Number(values.colour === undefined);
  return 2 * unstatedCount + Number(isColourApproximate);
}

/** Each row first takes a record that it leaves unchanged, so the order of rows does not matter. */
function pairRows(rows: readonly MergedRow[], candidates: readonly CatalogRecord[]): RowMatch[] {
  const freeRecords = [...candidates];
  const matches: RowMatch[] = [];
  const changedRows = rows.filter((row) => {
    const index = freeRecords.findIndex((record) => listChanges(row, record).length === 0);
    if (index !== -1) matches.push({ row, records: freeRecords.splice(index, 1) });
    return index === -1;
  });
  const isAmbiguous = freeRecords.length > changedRows.length;
  changedRows.forEach((row, index) => {
    matches.push({ row, records: isAmbiguous ? freeRecords : freeRecords.slice(index, index + 1) });
  });
  return matches;
}

function matchNamesakes(rows: readonly ValidRow[], records: readonly CatalogRecord[]): RowMatch[] {
  const groups = [...groupByKey(rows, createIdentityKey).values()];
  const freeRecords = new Set(records);
  return groups
    .sort((first, second) => rankVagueness(first) - rankVagueness(second))
    .flatMap((group) => {
      const candidates = [...freeRecords].filter((record) => hasIdentity(record, group[0]!));
      // As many rows as records is the workshop's own list, whose namesakes must stay apart.
      const mergedRows = group.length === candidates.length ? group : mergeRows(group);
      const matches = pairRows(mergedRows, candidates);
      for (const { records: matchedRecords } of matches) {
        if (matchedRecords.length === 1) freeRecords.delete(matchedRecords[0]!);
      }
      return matches;
    });
}

/** Matches rows of one collection to its live records by name, and materials by type and colour. */
export function matchRows(
  rows: readonly ValidRow[],
  records: readonly CatalogRecord[],
): RowMatch[] {
  const recordsByName = groupByKey(records, (record) => createNameKey(normalizeName(record.name)));
  const matches: RowMatch[] = [];
  groupByKey(rows, (row) => createNameKey(row.values.name)).forEach((namesakes, nameKey) => {
    const namedRecords = recordsByName.get(nameKey) ?? NO_RECORDS;
    if (namesakes.length === 1 && namedRecords.length === 0) {
      matches.push({ row: namesakes[0]!, records: NO_RECORDS });
    } else for (const match of matchNamesakes(namesakes, namedRecords)) matches.push(match);
  });
  return matches;
}
