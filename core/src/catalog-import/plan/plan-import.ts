import {
  findExcessIds,
  getRemainingCapacity,
  type LimitedCollection,
} from "../../entitlements/limits";
import type { RecordLists } from "../../records/collections";
import { excludeDeleted } from "../../records/record-metadata";
import type { RowProblem } from "../cells/row-problem";
import { CATALOG_COLLECTIONS, type CatalogCollection, PRICE_FIELDS } from "../fields";
import type { InvalidRow } from "../rows/catalog-row";
import type { CatalogRows } from "../rows/read-rows";
import { type CatalogRecord, type FieldChange, type ImportItem, listChanges } from "./import-item";
import { matchRows, type RowMatch } from "./match-rows";

export interface Workshop {
  isPro: boolean;
  records: RecordLists;
}

export interface ImportPlan extends Omit<CatalogRows, "validRows"> {
  /** In the order of the sheet. */
  items: ImportItem[];
  /** The first free limit that a row is past, or null. */
  paywallReason: LimitedCollection | null;
}

const NO_CHANGES: readonly FieldChange[] = [];

function findMatchProblem({ row, records }: RowMatch): RowProblem | null {
  if (records.length > 1) {
    return { code: "severalMatches", field: "name", text: row.values.name, limit: records.length };
  }
  // A sheet without prices can update records, but a new record would be priced at 0.
  const field = PRICE_FIELDS[row.collection];
  const isUnpriced = records.length === 0 && row.values[field] === undefined;
  return isUnpriced ? { code: "missing", field, text: "" } : null;
}

function createItem({ row, records }: RowMatch): ImportItem {
  const record = records[0] ?? null;
  if (record === null)
    return { row, action: "create", record, changes: NO_CHANGES, isLocked: false };
  const changes = listChanges(row, record);
  const action = changes.length > 0 ? "update" : "unchanged";
  return { row, action, record, changes, isLocked: false };
}

/** Marks the additions past the free limit, and the edits of records that are already locked. */
function lockExcessItems(
  items: ImportItem[],
  collection: LimitedCollection,
  workshop: Workshop,
): void {
  const excessIds = findExcessIds(workshop, collection);
  let capacity = getRemainingCapacity(workshop, collection);
  for (const item of items) {
    if (item.row.collection !== collection) continue;
    if (item.action === "update") item.isLocked = excessIds.has(item.record!.id);
    if (item.action !== "create") continue;
    item.isLocked = capacity <= 0;
    capacity -= 1;
  }
}

function matchCollection(
  rows: CatalogRows,
  collection: CatalogCollection,
  workshop: Workshop,
): RowMatch[] {
  const collectionRows = rows.validRows.filter((row) => row.collection === collection);
  if (collectionRows.length === 0) return [];
  const records = excludeDeleted<CatalogRecord>(workshop.records[collection]);
  return matchRows(collectionRows, records);
}

/** Decides what importing `rows` would do. Nothing is written. */
export function planImport(rows: CatalogRows, workshop: Workshop): ImportPlan {
  const items: ImportItem[] = [];
  const invalidRows: InvalidRow[] = [...rows.invalidRows];
  for (const collection of CATALOG_COLLECTIONS) {
    matchCollection(rows, collection, workshop).forEach((match) => {
      const problem = findMatchProblem(match);
      if (problem === null) {
        items.push(createItem(match));
        return;
      }
      const { rowNumber: firstRowNumber, mergedRowNumbers = [], values } = match.row;
      for (const rowNumber of [firstRowNumber, ...mergedRowNumbers]) {
        invalidRows.push({ rowNumber, name: values.name, problem });
      }
    });
  }
  items.sort((first, second) => first.row.rowNumber - second.row.rowNumber);
  invalidRows.sort((first, second) => first.rowNumber - second.rowNumber);

  if (!workshop.isPro) {
    lockExcessItems(items, "printers", workshop);
    lockExcessItems(items, "materials", workshop);
  }
  const lockedCollection = items.find((item) => item.isLocked)?.row.collection;
  const paywallReason = (lockedCollection as LimitedCollection | undefined) ?? null;
  const { skippedRows, questions, currencyMarks } = rows;
  return { items, invalidRows, skippedRows, questions, currencyMarks, paywallReason };
}

export interface ImportCounts {
  create: number;
  update: number;
  unchanged: number;
  locked: number;
  invalid: number;
}

export function countImport({ items, invalidRows }: ImportPlan): ImportCounts {
  const counts = { create: 0, update: 0, unchanged: 0, locked: 0, invalid: invalidRows.length };
  for (const { action, isLocked } of items) counts[isLocked ? "locked" : action] += 1;
  return counts;
}
