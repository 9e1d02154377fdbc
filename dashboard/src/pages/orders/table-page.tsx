import { searchOrders } from "@layerworth/core/orders/order-list";
import { ChevronRight } from "lucide-react";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSearchParams } from "react-router";

import { formatOrderReference } from "../../components/orders/order-labels";
import { DataTable } from "../../components/table/data-table";
import { Select } from "../../components/ui/field";
import { SearchField } from "../../components/ui/search-field";
import { useRecords } from "../../data/workspace";
import { useSelectRecord } from "../../hooks/use-selected-record";
import { useToday } from "../../hooks/use-today";
import { useFormatter } from "../../i18n/locale-provider";
import { ExportMenu } from "./export-menu";
import { createOrderColumns } from "./order-columns";
import { filterOrders, ORDER_FILTERS, parseOrderFilter } from "./order-filters";
import { OrdersLayout } from "./orders-layout";

export function TablePage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { orders } = useRecords();
  const selectOrder = useSelectRecord("order");
  const [searchParams, setSearchParams] = useSearchParams();
  const filter = parseOrderFilter(searchParams.get("filter"));
  const [query, setQuery] = useState("");

  const filteredOrders = useMemo(
    () => filterOrders(orders, filter, today),
    [orders, filter, today],
  );
  const matchingOrders = useMemo(
    () => searchOrders(filteredOrders, query),
    [filteredOrders, query],
  );
  const columns = useMemo(() => createOrderColumns(t, formatter, today), [t, formatter, today]);
  const filterOptions = ORDER_FILTERS.map((value) => ({
    value,
    label: t(
      value === "all" || value === "unpaid" ? `orders.filters.${value}` : `shared.status.${value}`,
    ),
  }));

  return (
    <OrdersLayout
      tools={
        <>
          <SearchField label={t("orders.search")} value={query} onChange={setQuery} />
          <Select
            aria-label={t("orders.filter")}
            className="min-w-0 max-sm:flex-1"
            options={filterOptions}
            value={filter}
            onChange={({ target }) => setSearchParams({ filter: target.value }, { replace: true })}
          />
          <ExportMenu orders={matchingOrders} />
        </>
      }
    >
      <DataTable
        label={t("shared.collection.orders")}
        rows={filteredOrders}
        matchingRows={matchingOrders}
        columns={columns}
        initialSort={{ columnId: "number", direction: "descending" }}
        filterKey={`${filter}:${query}`}
        rowAction={{
          icon: ChevronRight,
          getLabel: (order) => t("orders.open", { reference: formatOrderReference(order) }),
          onSelect: (order) => selectOrder(order.id),
        }}
      />
    </OrdersLayout>
  );
}
