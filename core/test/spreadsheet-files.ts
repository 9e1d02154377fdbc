import { utils, write } from "xlsx";

import type { ImportTarget } from "../src/catalog-import/fields";
import { suggestSetup, suggestSheet } from "../src/catalog-import/import-setup";
import { planImport } from "../src/catalog-import/plan/plan-import";
import { readRows } from "../src/catalog-import/rows/read-rows";
import { readWorkbook } from "../src/catalog-import/workbook/read-workbook";
import { createMemoryByteSource } from "../src/file-import/byte-source";
import type { RecordLists } from "../src/records/collections";
import { buildRecordLists } from "./builders";

type FileContent = string | Uint8Array;

/** A cell is a plain value or a SheetJS cell object. */
export function buildXlsx(rowsBySheet: Record<string, unknown[][]>, sheetProperties = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), ...sheetProperties }, name);
  }
  return new Uint8Array(write(workbook, { type: "array", bookType: "xlsx" }));
}

export function readSheets(content: FileContent) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return readWorkbook(createMemoryByteSource(bytes));
}

export async function readSetup(content: FileContent, target: ImportTarget) {
  return suggestSetup(suggestSheet(await readSheets(content), target), target);
}

/** Plans an import with the suggested sheet and mapping. */
export async function previewFile(
  content: FileContent,
  target: ImportTarget,
  { isPro = true, ...records }: Partial<RecordLists> & { isPro?: boolean } = {},
) {
  const { table, mapping } = await readSetup(content, target);
  const rows = readRows(table, target, mapping);
  const plan = planImport(rows, { isPro, records: buildRecordLists(records) });
  return {
    ...plan,
    values: plan.items.map((item) => item.row.values),
    problems: plan.invalidRows.map(({ rowNumber, problem }) => [rowNumber, problem.code]),
  };
}
