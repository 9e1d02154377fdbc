import { type ColumnSort, useTable } from "@tanstack/react-table";
import { clsx } from "clsx";
import { type LucideIcon, SearchX } from "lucide-react";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { IconButton } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { type Column, createColumnDefinitions, getColumnClasses, TABLE_FEATURES } from "./columns";
import { HeaderCell } from "./header-cell";
import { getLastPageIndex, PAGE_SIZE, Pagination } from "./pagination";

interface DataTableProps<T> {
  label: string;
  /** `rows` and `columns` must keep their identity between renders, or each render sorts again. */
  rows: readonly T[];
  columns: readonly Column<T>[];
  initialSort: ColumnSort;
  /** The table returns to its first page when this changes. */
  filterKey: string;
  rowAction: { icon: LucideIcon; getLabel(row: T): string; onSelect(row: T): void };
}

export function DataTable<T extends { id: string }>(props: DataTableProps<T>): ReactNode {
  const { label, rows, columns, initialSort, filterKey, rowAction } = props;
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [page, setPage] = useState({ filterKey, index: 0 });
  if (page.filterKey !== filterKey) setPage({ filterKey, index: 0 });

  const table = useTable({
    features: TABLE_FEATURES,
    data: rows,
    columns: useMemo(() => createColumnDefinitions(columns, locale), [columns, locale]),
    initialState: { sorting: [initialSort] },
    enableSortingRemoval: false,
  });
  const pageIndex = Math.min(page.index, getLastPageIndex(rows.length));
  const pageRows = table
    .getRowModel()
    .rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);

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
                  direction={table.getColumn(column.id)!.getIsSorted()}
                  onSort={() => {
                    table.getColumn(column.id)!.toggleSorting();
                    setPage({ filterKey, index: 0 });
                  }}
                />
              ))}
              <th scope="col">
                <span className="sr-only">{t("table.actions")}</span>
              </th>
            </tr>
          </thead>
          <tbody className="divide-y">
            {pageRows.map(({ original: row }) => (
              // The row's button is the keyboard's way in, and its click bubbles to the row.
              <tr
                key={row.id}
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
                <td className="w-px px-2 @max-lg:px-0">
                  <IconButton icon={rowAction.icon} label={rowAction.getLabel(row)} />
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {rows.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t("table.noMatchTitle")}
          description={t("table.noMatchDescription")}
        />
      ) : (
        <Pagination
          pageIndex={pageIndex}
          rowCount={rows.length}
          onChange={(index) => setPage({ filterKey, index })}
        />
      )}
    </div>
  );
}
