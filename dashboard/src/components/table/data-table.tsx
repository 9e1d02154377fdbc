import { clsx } from "clsx";
import { type LucideIcon, SearchX } from "lucide-react";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { type Column, getColumnClasses } from "./columns";
import { HeaderCell } from "./header-cell";
import { getLastPageIndex, PAGE_SIZE, Pagination } from "./pagination";
import { type SortDirection, sortRows } from "./sort-rows";

interface DataTableProps<T> {
  label: string;
  /** `rows` and `columns` must keep their identity between renders, or each render sorts again. */
  rows: readonly T[];
  columns: readonly Column<T>[];
  /** The subset of `rows` to show. It is applied after sorting, so that a search does not sort. */
  matchingRows: readonly T[];
  initialSort: { columnId: string; direction: SortDirection };
  /** The table returns to its first page when this changes. */
  filterKey: string;
  rowAction: { icon: LucideIcon; getLabel(row: T): string; onSelect(row: T): void };
}

export function DataTable<T>(props: DataTableProps<T>): ReactNode {
  const { label, rows, matchingRows, columns, initialSort, filterKey, rowAction } = props;
  const { t } = useTranslation();
  const [sort, setSort] = useState(initialSort);
  const [page, setPage] = useState({ filterKey, index: 0 });
  if (page.filterKey !== filterKey) setPage({ filterKey, index: 0 });

  const sortedRows = useMemo(() => {
    const column = columns.find(({ id }) => id === sort.columnId)!;
    return sortRows(rows, column.getSortValue, sort.direction);
  }, [rows, columns, sort]);
  const matches = useMemo(() => new Set(matchingRows), [matchingRows]);
  const pageIndex = Math.min(page.index, getLastPageIndex(matches.size));
  const pageRows = sortedRows
    .filter((row) => matches.has(row))
    .slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);

  function toggleSort({ id, kind }: Column<T>): void {
    const isDescending = id === sort.columnId ? sort.direction === "ascending" : kind === "amount";
    setSort({ columnId: id, direction: isDescending ? "descending" : "ascending" });
    setPage({ filterKey, index: 0 });
  }

  return (
    <div className="@container overflow-hidden rounded-card border bg-card">
      <div className="relative overflow-x-auto">
        <table aria-label={label} className="w-full">
          <thead className="border-b bg-raised/50">
            <tr>
              {columns.map((column) => (
                <HeaderCell
                  key={column.id}
                  column={column}
                  direction={column.id === sort.columnId ? sort.direction : undefined}
                  onSort={() => toggleSort(column)}
                />
              ))}
              <th scope="col">
                <span className="sr-only">{t("table.actions")}</span>
              </th>
            </tr>
          </thead>
          <tbody className="divide-y">
            {/* Rows hold no state, and an index key lets a sort reuse their elements. */}
            {pageRows.map((row, index) => (
              <tr
                key={index}
                onClick={() => rowAction.onSelect(row)}
                className="h-14 cursor-pointer hover:bg-raised/50"
              >
                {columns.map((column) => (
                  <td
                    key={column.id}
                    className={clsx(
                      getColumnClasses(column),
                      "py-2",
                      column.kind === "amount" && "font-mono",
                    )}
                  >
                    {column.renderCell(row)}
                  </td>
                ))}
                {/* For the keyboard. The button's click bubbles to the row. */}
                <td className="w-px px-2 @max-lg:px-0">
                  <IconButton icon={rowAction.icon} label={rowAction.getLabel(row)} />
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {matches.size === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t("table.noMatchTitle")}
          description={t("table.noMatchDescription")}
        />
      ) : (
        <Pagination
          pageIndex={pageIndex}
          rowCount={matches.size}
          onChange={(index) => setPage({ filterKey, index })}
        />
      )}
    </div>
  );
}
