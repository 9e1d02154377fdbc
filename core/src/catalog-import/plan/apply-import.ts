import type { RecordStore } from "../../storage/record-store";
import {
  DEFAULT_MATERIAL_FIELDS,
  findTypicalDensity,
  type MaterialFields,
} from "../../workshop/material";
import { DEFAULT_PRINTER_FIELDS } from "../../workshop/printer";
import { findMaterialType } from "../cells/keywords";
import { CATALOG_COLLECTIONS, type CatalogValues } from "../fields";
import type { ValidRow } from "../rows/catalog-row";
import type { CatalogRecord, ImportItem } from "./import-item";
import type { ImportPlan } from "./plan-import";

function omitUndefined(values: CatalogValues): CatalogValues {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as CatalogValues;
}

/** A missing type is taken from the name, and a missing density from the type. */
export function createMaterialFields(values: CatalogValues): MaterialFields {
  const defaults = DEFAULT_MATERIAL_FIELDS;
  const type = values.type ?? findMaterialType(values.name) ?? defaults.type;
  const typicalDensity = findTypicalDensity(findMaterialType(type) ?? type);
  return {
    name: values.name,
    type,
    colour: values.colour ?? defaults.colour,
    pricePerKg: values.pricePerKg!,
    densityGcm3: values.densityGcm3 ?? typicalDensity ?? defaults.densityGcm3,
    diameterMm: values.diameterMm ?? defaults.diameterMm,
    stockedGrams: values.gramsLeft ?? defaults.stockedGrams,
  };
}

function createFields({ collection, values }: ValidRow): object {
  if (collection === "materials") return createMaterialFields(values);
  const defaults = collection === "printers" ? DEFAULT_PRINTER_FIELDS : {};
  return { ...defaults, ...omitUndefined(values) };
}

function createRecord({ row, record, changes }: ImportItem, store: RecordStore): CatalogRecord {
  if (record === null) return { ...createFields(row), ...store.createMetadata() } as CatalogRecord;
  return { ...record, ...Object.fromEntries(changes.map(({ field, next }) => [field, next])) };
}

/**
 * Saves the items that are not locked, in one write per collection. When a write fails, a plan made
 * from the same rows afterwards holds only what is still missing.
 */
export async function applyImport(plan: ImportPlan, store: RecordStore): Promise<void> {
  const items = plan.items.filter(({ action, isLocked }) => action !== "unchanged" && !isLocked);
  for (const collection of CATALOG_COLLECTIONS) {
    const records = items
      .filter(({ row }) => row.collection === collection)
      .map((item) => createRecord(item, store));
    await store.saveRecords(collection, records);
  }
}
