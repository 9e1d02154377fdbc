import { clsx } from "clsx";
import type { ReactNode } from "react";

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
  // In a wide table with many columns, the primary one leaves the others room to spread.
  return clsx(
    "px-3 first:pl-4",
    kind === "primary" ? "w-full max-w-0 min-w-32 @5xl:nth-last-[n+6]:w-1/4" : "whitespace-nowrap",
    kind === "amount" ? "text-right" : "text-left",
    minTableWidth && VISIBILITY_CLASSES[minTableWidth],
  );
}
