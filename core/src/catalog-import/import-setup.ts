import { findCategory } from "./cells/keywords";
import type { ImportTarget } from "./fields";
import type { Mapping } from "./mapping/column-mapping";
import { findHeaderRow } from "./mapping/header-row";
import { suggestMapping } from "./mapping/suggest-mapping";
import { suggestTarget } from "./mapping/suggest-target";
import { createTable, type Table } from "./mapping/table";
import type { Sheet } from "./workbook/sheet";

const SAMPLED_ROW_COUNT = 100;
/** A sheet that is named after the target counts like one with this many more mapped columns. */
const SHEET_NAME_SCORE = 3;

/** How a sheet is read: what the import suggests, and the owner can then change. */
export interface ImportSetup {
  sheet: Sheet;
  headerRowIndex: number | null;
  table: Table;
  target: ImportTarget;
  mapping: Mapping;
}

/** Throws a SpreadsheetError when the sheet has too many rows. */
export function suggestSetup(
  sheet: Sheet,
  target: ImportTarget,
  headerRowIndex: number | null = findHeaderRow(sheet),
): ImportSetup {
  const table = createTable(sheet, headerRowIndex);
  return { sheet, headerRowIndex, table, target, mapping: suggestMapping(table, target) };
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
  const scores = sheets.map((sheet) => {
    const sample = { ...sheet, rows: sheet.rows.slice(0, SAMPLED_ROW_COUNT) };
    const isNamedAfterTarget = findCategory(sheet.name) === target;
    return (
      suggestSetup(sample, target).mapping.length + (isNamedAfterTarget ? SHEET_NAME_SCORE : 0)
    );
  });
  return sheets[scores.indexOf(Math.max(...scores))]!;
}
