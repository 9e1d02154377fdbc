import type { ImportTarget } from "./fields";
import type { Mapping } from "./mapping/column-mapping";
import { findHeaderRow } from "./mapping/header-row";
import { selectCandidate, type TableCandidate } from "./mapping/select-candidate";
import { findTitleRow } from "./mapping/stacked-tables";
import { suggestMapping } from "./mapping/suggest-mapping";
import { suggestTarget } from "./mapping/suggest-target";
import { createTable, type Table } from "./mapping/table";
import { listCellTexts, type Sheet } from "./workbook/sheet";

const SAMPLED_ROW_COUNT = 100;
const MAX_COMPARED_TABLE_COUNT = 8;

/** How a sheet is read: what the import suggests, and the owner can then change. */
export interface ImportSetup {
  sheet: Sheet;
  headerRowIndex: number | null;
  table: Table;
  target: ImportTarget;
  mapping: Mapping;
}

/** Throws a SpreadsheetError when the sheet has too many rows. */
export function createSetup(
  sheet: Sheet,
  target: ImportTarget,
  headerRowIndex: number | null,
): ImportSetup {
  const table = createTable(sheet, headerRowIndex);
  return { sheet, headerRowIndex, table, target, mapping: suggestMapping(table, target) };
}

function createCandidate(
  setup: ImportSetup,
  title: string,
): TableCandidate & { setup: ImportSetup } {
  return { setup, title, columns: setup.table.columns, mapping: setup.mapping };
}

function getTableTitle({ sheet, headerRowIndex }: ImportSetup): string {
  const rowIndex = headerRowIndex === null ? null : findTitleRow(sheet, headerRowIndex);
  return rowIndex === null ? "" : listCellTexts(sheet.rows[rowIndex]).join("");
}

/** Like `createSetup`, with the header row of the table that suits `target` best. */
export function suggestSetup(sheet: Sheet, target: ImportTarget): ImportSetup {
  const setup = createSetup(sheet, target, findHeaderRow(sheet));
  const otherSetups = setup.table.otherTables
    .slice(0, MAX_COMPARED_TABLE_COUNT)
    .map(({ headerRowIndex }) => createSetup(sheet, target, headerRowIndex));
  const candidates = [setup, ...otherSetups].map((item) =>
    createCandidate(item, getTableTitle(item)),
  );
  return selectCandidate(candidates, target).setup;
}

export function changeTarget(setup: ImportSetup, target: ImportTarget): ImportSetup {
  if (target === setup.target) return setup;
  return { ...setup, target, mapping: suggestMapping(setup.table, target) };
}

/** Like `suggestSetup`, but switches to the target that the sheet's content calls for. */
export function suggestSetupAndTarget(sheet: Sheet, defaultTarget: ImportTarget): ImportSetup {
  const setup = suggestSetup(sheet, defaultTarget);
  return changeTarget(setup, suggestTarget(setup.table, sheet.name, defaultTarget));
}

/** Picks the sheet whose headers suit `target` best, so that a cover sheet or notes are passed over. */
export function suggestSheet(sheets: readonly Sheet[], target: ImportTarget): Sheet {
  if (sheets.length === 1) return sheets[0]!;
  const candidates = sheets.map((sheet) => {
    const sample = { ...sheet, rows: sheet.rows.slice(0, SAMPLED_ROW_COUNT) };
    return { ...createCandidate(suggestSetup(sample, target), sheet.name), sheet };
  });
  return selectCandidate(candidates, target).sheet;
}
