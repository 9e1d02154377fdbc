import { isMoneyField } from "../catalog-import/cells/number-fields";
import {
  CATALOG_COLLECTIONS,
  type CatalogCollection,
  type CatalogValues,
  FIELD_UNITS,
  VALUE_FIELDS,
  type ValueField,
} from "../catalog-import/fields";
import { getFieldLabel } from "../catalog-import/mapping/field-labels";
import { CORE_TRANSLATIONS, type CoreTranslations } from "../i18n/core-translations";
import type { RecordLists } from "../records/collections";
import { excludeDeleted } from "../records/record-metadata";
import { getProfile } from "../workshop/business-profile";
import { calculateSpoolGramsLeft, calculateUsedGrams } from "../workshop/stock";
import type { ExportCell, ExportedFile, ExportOptions } from "./export-table";
import { writeSpreadsheet } from "./write-spreadsheet";

const FIELDS = [
  ...new Set([...VALUE_FIELDS.materials, ...VALUE_FIELDS.hardware, ...VALUE_FIELDS.printers]),
];

function createHeader(field: ValueField, currency: string, text: CoreTranslations): string {
  const unit = isMoneyField(field) ? currency : FIELD_UNITS[field];
  const label = getFieldLabel(field, text);
  return unit === undefined ? label : `${label} (${unit})`;
}

function listValues(records: RecordLists, collection: CatalogCollection): CatalogValues[] {
  if (collection === "printers") return excludeDeleted(records.printers);
  if (collection === "hardware") return excludeDeleted(records.hardware);
  const usedGrams = calculateUsedGrams(records.orders);
  return excludeDeleted(records.materials).map((material) => ({
    ...material,
    gramsLeft: calculateSpoolGramsLeft(material, usedGrams),
  }));
}

function createCell(values: CatalogValues, field: ValueField, text: CoreTranslations): ExportCell {
  if (field === "technology" && values.technology) return text.shared.technology[values.technology];
  return values[field] ?? null;
}

/** Writes printers, materials and hardware as one mixed sheet, so that one import reads them back. */
export function exportCatalog(records: RecordLists, options: ExportOptions): Promise<ExportedFile> {
  const text = CORE_TRANSLATIONS[options.language];
  const { currency } = getProfile(records);
  const table = {
    name: text.spreadsheets.export.catalog,
    headers: [
      getFieldLabel("category", text),
      ...FIELDS.map((field) => createHeader(field, currency, text)),
    ],
    rows: CATALOG_COLLECTIONS.flatMap((collection) =>
      listValues(records, collection).map((values) => [
        text.shared.collection[collection],
        ...FIELDS.map((field) => createCell(values, field, text)),
      ]),
    ),
  };
  return writeSpreadsheet(text.spreadsheets.export.catalogFileName, [table], options);
}
