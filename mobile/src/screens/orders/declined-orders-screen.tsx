import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchInput } from "@/components/form/search-input";
import { Screen } from "@/components/layout/screen";
import { EmptyStage, NoMatches } from "@/components/orders/list/empty-stage";
import { OrderList } from "@/components/orders/list/order-list";
import { useOrderSearch } from "@/components/orders/list/use-order-search";
import { useToday } from "@/hooks/use-today";
import type { ScreenProps } from "@/navigation/routes";

export function DeclinedOrdersScreen({ route }: ScreenProps<"DeclinedOrders">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState(route.params.query);
  const { declined } = useOrderSearch(query);

  return (
    <Screen title={t("orders.list.declined")} isScrollable={false}>
      <OrderList
        orders={declined}
        today={today}
        header={<SearchInput label={t("orders.list.search")} value={query} onChange={setQuery} />}
        emptyState={query.trim() === "" ? <EmptyStage stage="declined" /> : <NoMatches />}
      />
    </Screen>
  );
}
