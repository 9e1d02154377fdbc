import { isMoneyField } from "../cells/number-fields";
import { matchHeader } from "./match-header";
import type { TableColumn } from "./table";

function hasNameAndPrice(columns: readonly TableColumn[]): boolean {
  const fields = columns.flatMap(({ header }) => [...matchHeader(header).keys()]);
  return fields.includes("name") && fields.some(isMoneyField);
}

/**
 * Returns the columns of each table, where several stand side by side. An empty column separates
 * two tables only if each has its own names and prices, and is otherwise a spacer.
 */
export function splitAdjacentTables(columns: readonly TableColumn[]): TableColumn[][] {
  const groups: TableColumn[][] = [];
  columns.forEach((column, index) => {
    if (columns[index - 1]?.index === column.index - 1) groups.at(-1)!.push(column);
    else groups.push([column]);
  });
  const tables: TableColumn[][] = [[]];
  for (const group of groups) {
    if (hasNameAndPrice(tables.at(-1)!) && hasNameAndPrice(group)) tables.push(group);
    else tables.at(-1)!.push(...group);
  }
  return tables;
}
