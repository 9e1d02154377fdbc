import { searchOrders } from "@layerworth/core/orders/order-list";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePendingMoves } from "../../components/orders/use-order-moves";
import { SearchField } from "../../components/ui/search-field";
import { useRecords } from "../../data/workspace";
import { Board } from "./board";
import { groupBoardOrders } from "./group-board-orders";
import { OrdersLayout } from "./orders-layout";

export function BoardPage(): ReactNode {
  const { t } = useTranslation();
  const { orders } = useRecords();
  const pendingMoves = usePendingMoves();
  const [query, setQuery] = useState("");
  const ordersByStatus = useMemo(
    () => groupBoardOrders(searchOrders(orders, query), pendingMoves),
    [orders, query, pendingMoves],
  );
  return (
    <OrdersLayout
      tools={<SearchField label={t("orders.search")} value={query} onChange={setQuery} />}
    >
      <Board ordersByStatus={ordersByStatus} />
    </OrdersLayout>
  );
}
