import {
  type ColumnDef,
  createSortedRowModel,
  rowSortingFeature,
  tableFeatures,
} from "@tanstack/react-table";
import { clsx } from "clsx";
import type { ReactNode } from "react";

export const TABLE_FEATURES = tableFeatures({
  rowSortingFeature,
  sortedRowModel: createSortedRowModel(),
});

const VISIBILITY_CLASSES = {
  small: "@max-lg:hidden",
  medium: "@max-2xl:hidden",
  large: "@max-4xl:hidden",
  full: "@max-5xl:hidden",
};

export interface Column<T> {
  id: string;
  header: string;
  getSortValue(row: T): string | number;
  renderCell(row: T): ReactNode;
  /** The primary column takes the spare width, and an amount is aligned right in monospace. */
  kind?: "primary" | "amount";
  /** Hides the column while the table is narrower than this. */
  minTableWidth?: keyof typeof VISIBILITY_CLASSES;
}

export function getColumnClasses<T>({ kind, minTableWidth }: Column<T>): string {
  return clsx(
    "px-3 first:pl-4",
    kind === "primary" ? "w-full max-w-0 min-w-32 @5xl:w-1/4" : "whitespace-nowrap",
    kind === "amount" ? "text-right" : "text-left",
    minTableWidth && VISIBILITY_CLASSES[minTableWidth],
  );
}

export function createColumnDefinitions<T extends object>(
  columns: readonly Column<T>[],
  locale: string,
): ColumnDef<typeof TABLE_FEATURES, T>[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return columns.map(({ id, getSortValue, kind }) => ({
    id,
    accessorFn: getSortValue,
    sortDescFirst: kind === "amount",
    sortUndefined: false,
    sortFn: (firstRow, secondRow) => {
      const first = firstRow.getValue<string | number>(id);
      const second = secondRow.getValue<string | number>(id);
      if (first === second) return 0;
      if (typeof first === "string") return collator.compare(first, second as string);
      return first - (second as number);
    },
  }));
}
