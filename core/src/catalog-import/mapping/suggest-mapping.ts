import { findWeightInName } from "../cells/name-weight";
import { isMoneyField } from "../cells/number-fields";
import { type ColumnField, type ImportTarget, listTargetFields } from "../fields";
import { getCellText } from "../workbook/sheet";
import { splitAdjacentTables } from "./adjacent-tables";
import {
  assignField,
  findColumnIndex,
  hasField,
  hasSpoolWeight,
  type Mapping,
  updateColumn,
} from "./column-mapping";
import { isCostColumn, selectColumn, suitsValues } from "./column-values";
import { FIELDS_BY_PRIORITY, matchHeader } from "./match-header";
import { selectCandidate } from "./select-candidate";
import { suggestSpoolmanMapping } from "./spoolman";
import type { Table, TableColumn } from "./table";

function matchColumns(columns: readonly TableColumn[], fields: readonly ColumnField[]): Mapping {
  const matches = new Map(columns.map((column) => [column, matchHeader(column.header)]));
  return FIELDS_BY_PRIORITY.filter((field) => fields.includes(field)).flatMap((field) => {
    const candidates = [...matches.keys()]
      .filter((column) => matches.get(column)!.has(field) && suitsValues(field, column))
      .sort((first, second) => matches.get(first)!.get(field)! - matches.get(second)!.get(field)!);
    const column = selectColumn(field, candidates);
    if (column === undefined) return [];
    matches.delete(column);
    return [{ columnIndex: column.index, field }];
  });
}

/** Beside a plain "Price", a name such as "Silk PLA 250g" says what that price buys. */
function resolveWeightInName(mapping: Mapping, table: Table, target: ImportTarget): Mapping {
  const nameIndex = findColumnIndex(mapping, "name");
  const needsWeight =
    listTargetFields(target).includes("spoolWeight") &&
    mapping.some(({ field }) => isMoneyField(field)) &&
    !hasField(mapping, "spoolWeight") &&
    !hasField(mapping, "pricePerKg");
  if (nameIndex === undefined || !needsWeight) return mapping;
  const hasWeights = table.rows.some((row) => findWeightInName(getCellText(row[nameIndex])));
  return hasWeights ? updateColumn(mapping, nameIndex, { statesWeight: true }) : mapping;
}

function selectPriceField(mapping: Mapping, target: ImportTarget): ColumnField {
  if (target === "printers") return "purchasePrice";
  if (target === "materials") return hasSpoolWeight(mapping) ? "spoolPrice" : "pricePerKg";
  return hasField(mapping, "packSize") ? "packPrice" : "unitCost";
}

/** Decides what a column that says only "Price" holds. "Unit cost" of a printer counts as one. */
function resolvePrice(mapping: Mapping, table: Table, target: ImportTarget): Mapping {
  const targetFields = listTargetFields(target);
  const generalPrices = (["price", "purchasePrice", "unitCost"] as const).filter(
    (field) => hasField(mapping, field) && (target === "mixed" || !targetFields.includes(field)),
  );
  const targetMapping = mapping.filter(({ field }) => targetFields.includes(field));
  const priceColumns = generalPrices.flatMap((field) =>
    table.columns.filter(({ index }) => index === findColumnIndex(mapping, field)),
  );
  const columnIndex = (priceColumns.find(isCostColumn) ?? priceColumns[0])?.index;
  if (columnIndex === undefined) return targetMapping;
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
  const candidates = splitAdjacentTables(table.columns).map((columns) => {
    const mapping = resolveWeightInName(resolveName(matchColumns(columns, fields)), table, target);
    return { title: "", columns, mapping: resolvePrice(mapping, table, target) };
  });
  return resolveBrand(selectCandidate(candidates, target).mapping, table);
}
