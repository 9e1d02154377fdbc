import { listDistinctCells } from "../cells/distinct-cells";
import { findCategory, findMaterialType, findTechnology } from "../cells/keywords";
import { CATALOG_COLLECTIONS, type CatalogCollection, type ImportTarget } from "../fields";
import { getCellText } from "../workbook/sheet";
import { suggestSpoolmanMapping } from "./spoolman";
import { suggestMapping } from "./suggest-mapping";
import type { Table } from "./table";

/** "Resin" in a list of printers and "PLA" in a list of materials do not make the list mixed. */
function listNamedCategories(table: Table): CatalogCollection[] {
  const column = suggestMapping(table, "mixed").find(({ field }) => field === "category");
  if (column === undefined) return [];
  return listDistinctCells(table.rows, column.columnIndex)
    .cells.map(getCellText)
    .filter((text) => findTechnology(text) === null && findMaterialType(text) === null)
    .flatMap((text) => findCategory(text) ?? []);
}

/** Returns the collection that has more of the table's columns than any other, or null. */
function findBestCollection(table: Table): CatalogCollection | null {
  const counts = CATALOG_COLLECTIONS.map((collection) => suggestMapping(table, collection).length);
  const bestCollections = CATALOG_COLLECTIONS.filter(
    (_, index) => counts[index] === Math.max(...counts),
  );
  return bestCollections.length === 1 ? bestCollections[0]! : null;
}

/** `defaultTarget` is the list from which the owner started the import. */
export function suggestTarget(
  table: Table,
  sheetName: string,
  defaultTarget: ImportTarget,
): ImportTarget {
  if (suggestSpoolmanMapping(table) !== null) return "materials";
  if (listNamedCategories(table).some((category) => category !== defaultTarget)) return "mixed";
  const namedCollection = findCategory(sheetName);
  if (namedCollection !== null) return namedCollection;
  return defaultTarget === "mixed" ? (findBestCollection(table) ?? "mixed") : defaultTarget;
}
