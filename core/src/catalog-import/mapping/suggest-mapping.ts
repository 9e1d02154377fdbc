import { findCategory, findMaterialType, findTechnology } from "../cells/keywords";
import { parseNumberText } from "../cells/number-text";
import { type ColumnField, type ImportTarget, listTargetFields } from "../fields";
import { getCellText } from "../workbook/sheet";
import { assignField, hasField, type Mapping } from "./column-mapping";
import { FIELDS_BY_PRIORITY, matchHeader } from "./match-header";
import { suggestSpoolmanMapping } from "./spoolman";
import type { Table, TableColumn } from "./table";

/** A larger "quantity" is more likely a weight than a number of spools. */
const MAX_SUGGESTED_SPOOL_COUNT = 50;

function isSpoolCount(text: string): boolean {
  const number = parseNumberText(text);
  if (number === null) return true;
  return number.affix === "" && number.withDecimalPoint <= MAX_SUGGESTED_SPOOL_COUNT;
}

/** A header such as "Type" or "Quantity" has several meanings, which the values tell apart. */
function suitsValues(field: ColumnField, { samples }: TableColumn): boolean {
  if (field === "category") return samples.some(findCategory);
  if (field === "technology") return samples.every(findTechnology);
  return field !== "spoolCount" || samples.every(isSpoolCount);
}

/** Of "Material" and "Type", the material's type is in the column that says just PLA or PETG. */
function hasBareMaterialType({ samples }: TableColumn): boolean {
  return samples.some((text) => !text.includes(" ") && findMaterialType(text) !== null);
}

function matchColumns(table: Table, fields: readonly ColumnField[]): Mapping {
  const matches = new Map(table.columns.map((column) => [column, matchHeader(column.header)]));
  return FIELDS_BY_PRIORITY.filter((field) => fields.includes(field)).flatMap((field) => {
    const candidates = [...matches.keys()]
      .filter((column) => matches.get(column)!.has(field) && suitsValues(field, column))
      .sort((first, second) => matches.get(first)!.get(field)! - matches.get(second)!.get(field)!);
    const column = (field === "type" && candidates.find(hasBareMaterialType)) || candidates[0];
    if (column === undefined) return [];
    matches.delete(column);
    return [{ columnIndex: column.index, field }];
  });
}

function findColumnIndex(mapping: Mapping, field: ColumnField): number | undefined {
  return mapping.find((column) => column.field === field)?.columnIndex;
}

function selectPriceField(mapping: Mapping, target: ImportTarget): ColumnField {
  if (target === "printers") return "purchasePrice";
  if (target === "materials") return hasField(mapping, "spoolWeight") ? "spoolPrice" : "pricePerKg";
  return hasField(mapping, "packSize") ? "packPrice" : "unitCost";
}

/** Decides what a column that says only "Price" holds. "Unit cost" of a printer counts as one. */
function resolvePrice(mapping: Mapping, target: ImportTarget): Mapping {
  const targetFields = listTargetFields(target);
  const generalPrices = (["price", "purchasePrice", "unitCost"] as const).filter(
    (field) => hasField(mapping, field) && (target === "mixed" || !targetFields.includes(field)),
  );
  const targetMapping = mapping.filter(({ field }) => targetFields.includes(field));
  if (generalPrices[0] === undefined) return targetMapping;
  const columnIndex = findColumnIndex(mapping, generalPrices[0])!;
  if (target === "mixed") {
    const isOnlyPrice = generalPrices.length === 1 && !hasField(mapping, "pricePerKg");
    return isOnlyPrice ? assignField(mapping, columnIndex, "price") : mapping;
  }
  const field = selectPriceField(mapping, target);
  const isPriced = hasField(targetMapping, field) || hasField(targetMapping, "spoolPrice");
  return isPriced ? targetMapping : assignField(targetMapping, columnIndex, field);
}

/** A sheet of "Material" and "Price" lists names such as "Silk PLA Gold", and not bare types. */
function resolveName(mapping: Mapping): Mapping {
  const typeIndex = findColumnIndex(mapping, "type");
  const canBeNamed = (["name", "brand", "colour"] as const).some((field) =>
    hasField(mapping, field),
  );
  return typeIndex === undefined || canBeNamed ? mapping : assignField(mapping, typeIndex, "name");
}

/** The brand becomes part of the name, so it is suggested only where names would otherwise clash. */
function resolveBrand(mapping: Mapping, table: Table): Mapping {
  const brandIndex = findColumnIndex(mapping, "brand");
  const nameIndex = findColumnIndex(mapping, "name");
  if (brandIndex === undefined || nameIndex === undefined) return mapping;
  const brandByName = new Map<string, string>();
  for (const row of table.rows) {
    const name = getCellText(row[nameIndex]).toLowerCase();
    const brand = getCellText(row[brandIndex]).toLowerCase();
    if ((brandByName.get(name) ?? brand) !== brand) return mapping;
    brandByName.set(name, brand);
  }
  return assignField(mapping, brandIndex, null);
}

export function suggestMapping(table: Table, target: ImportTarget): Mapping {
  const spoolmanMapping = target === "materials" ? suggestSpoolmanMapping(table) : null;
  if (spoolmanMapping !== null) return spoolmanMapping;
  const fields = [...listTargetFields(target), "price", "purchasePrice", "unitCost"] as const;
  return resolveBrand(resolveName(resolvePrice(matchColumns(table, fields), target)), table);
}
