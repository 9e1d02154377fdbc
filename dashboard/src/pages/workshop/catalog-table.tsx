import { filterByQuery } from "@layerworth/core/formatting/search";
import { type LucideIcon, Pencil, Smartphone } from "lucide-react";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Column } from "../../components/table/columns";
import { DataTable } from "../../components/table/data-table";
import { EmptyPage } from "../../components/ui/empty-state";
import { SearchField } from "../../components/ui/search-field";
import { useSelectRecord } from "../../hooks/use-selected-record";

interface CatalogTableProps<T> {
  collection: "printers" | "materials" | "hardware";
  icon: LucideIcon;
  rows: readonly T[];
  /** One of them has the id "name". */
  columns: readonly Column<T>[];
}

export function CatalogTable<T extends { id: string; name: string; type?: string }>({
  collection,
  icon,
  rows,
  columns,
}: CatalogTableProps<T>): ReactNode {
  const { t } = useTranslation();
  const selectRecord = useSelectRecord("edit");
  const [query, setQuery] = useState("");
  const matchingRows = useMemo(
    () => filterByQuery(rows, query, (row) => `${row.name} ${row.type ?? ""}`),
    [rows, query],
  );

  if (rows.length === 0) {
    return (
      <EmptyPage
        icon={icon}
        title={t(`${collection}.emptyTitle`)}
        description={t(`${collection}.emptyDescription`)}
      />
    );
  }
  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <SearchField label={t(`${collection}.search`)} value={query} onChange={setQuery} />
        <p className="flex items-center gap-1.5 bg-background text-xs text-muted">
          <Smartphone className="size-3.5 shrink-0" />
          {t("catalog.addOnPhone")}
        </p>
      </div>
      <DataTable
        label={t(`shared.collection.${collection}`)}
        rows={rows}
        matchingRows={matchingRows}
        columns={columns}
        initialSort={{ columnId: "name", direction: "ascending" }}
        filterKey={query}
        rowAction={{
          icon: Pencil,
          getLabel: ({ name }) => t("catalog.edit", { name }),
          onSelect: ({ id }) => selectRecord(id),
        }}
      />
    </>
  );
}
