import { readFile } from "node:fs/promises";

import {
  describeFileError,
  describeProblem,
} from "@layerworth/core/catalog-import/describe-problem";
import { IMPORT_TARGETS, type ImportTarget } from "@layerworth/core/catalog-import/fields";
import { suggestSetup, suggestSheet } from "@layerworth/core/catalog-import/import-setup";
import { findMissingField } from "@layerworth/core/catalog-import/mapping/column-mapping";
import { planImport } from "@layerworth/core/catalog-import/plan/plan-import";
import { readRows } from "@layerworth/core/catalog-import/rows/read-rows";
import { readWorkbook } from "@layerworth/core/catalog-import/workbook/read-workbook";
import { SpreadsheetError } from "@layerworth/core/catalog-import/workbook/spreadsheet-error";
import { createMemoryByteSource } from "@layerworth/core/file-import/byte-source";
import { Formatter } from "@layerworth/core/formatting/formatter";
import { CORE_TRANSLATIONS } from "@layerworth/core/i18n/core-translations";
import { buildRecordLists } from "@layerworth/core/test/builders";
import { createInstance } from "i18next";

const formatter = new Formatter("en");
const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: { translation: CORE_TRANSLATIONS.en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

function translate({ key, values }: { key: string; values?: object }): string {
  return (i18n.t as (key: string, values?: object) => string)(key, values);
}

async function previewImport(target: ImportTarget, path: string): Promise<object> {
  const sheets = await readWorkbook(createMemoryByteSource(await readFile(path)));
  const { table, mapping } = suggestSetup(suggestSheet(sheets, target), target);
  const missingField = findMissingField(mapping, target);
  if (missingField !== null) {
    const message = translate({ key: `spreadsheets.missingField.${missingField}` });
    return { kind: "error", code: "unmapped", message };
  }
  const plan = planImport(readRows(table, target, mapping), {
    isPro: true,
    records: buildRecordLists(),
  });
  return {
    kind: "catalog",
    rows: plan.items.map(({ row }) => ({ target: row.collection, values: row.values })),
    invalidRows: plan.invalidRows.map(({ rowNumber, problem }) => ({
      rowNumber,
      message: translate(describeProblem(problem, CORE_TRANSLATIONS.en, formatter)),
    })),
  };
}

/** Previews an import into an empty workshop with Pro, using the suggested sheet and mapping. */
export async function inspectCatalog(target: string, path: string): Promise<object> {
  const importTarget = IMPORT_TARGETS.find((candidate) => candidate === target);
  if (importTarget === undefined) {
    throw new Error(`target ${target} is not one of ${IMPORT_TARGETS.join(", ")}`);
  }
  try {
    return await previewImport(importTarget, path);
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    const message = translate(describeFileError(error, formatter));
    return { kind: "error", code: error.code, message };
  }
}
