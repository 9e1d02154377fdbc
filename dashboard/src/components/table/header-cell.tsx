import { clsx } from "clsx";
import { ArrowDown, ArrowUp } from "lucide-react";
import type { ReactNode } from "react";

import { type Column, getColumnClasses } from "./columns";
import type { SortDirection } from "./sort-rows";

interface HeaderCellProps<T> {
  column: Column<T>;
  direction: SortDirection | undefined;
  onSort(): void;
}

export function HeaderCell<T>({ column, direction, onSort }: HeaderCellProps<T>): ReactNode {
  const Arrow = direction === "descending" ? ArrowDown : ArrowUp;
  return (
    <th scope="col" aria-sort={direction} className={getColumnClasses(column)}>
      <button
        type="button"
        onClick={onSort}
        className={clsx(
          "group inline-flex min-h-11 items-center gap-1 section-label -outline-offset-2! hover:text-foreground",
          column.kind === "amount" && "flex-row-reverse",
          direction && "text-foreground!",
        )}
      >
        {column.header}
        <Arrow
          className={clsx("size-3 shrink-0", !direction && "opacity-0 group-hover:opacity-60")}
        />
      </button>
    </th>
  );
}
