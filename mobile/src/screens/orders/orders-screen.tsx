import { ORDER_STATUSES, type OrderStatus } from "@layerworth/core/orders/order";
import Archive from "lucide-react-native/icons/archive";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchInput } from "@/components/form/search-input";
import { Screen } from "@/components/layout/screen";
import { EmptyStage, NoMatchesInStatus } from "@/components/orders/list/empty-stage";
import { MetricStrip } from "@/components/orders/list/metric-strip";
import { OrderList } from "@/components/orders/list/order-list";
import { useOrderCreated } from "@/components/orders/list/use-order-created";
import { useOrderSearch } from "@/components/orders/list/use-order-search";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/use-today";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useRecords } from "@/store/stores-context";

function DeclinedLink({ count, query }: { count: number; query: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      <LinkRow
        icon={Archive}
        title={t("orders.list.declined")}
        accessory={
          <Text tone="neutral" isMono>
            {formatter.formatNumber(count)}
          </Text>
        }
        onPress={() => navigation.navigate("DeclinedOrders", { query })}
      />
    </RowGroup>
  );
}

function SegmentedOrders({ calculatorButton }: { calculatorButton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [status, setStatus] = useState<OrderStatus>("open");
  const [query, setQuery] = useState("");
  useOrderCreated(() => {
    setStatus("open");
    setQuery("");
  });
  const matches = useOrderSearch(query);
  const isSearching = query.trim() !== "";
  const hasDeclinedLink = matches.declined.length > 0 && (isSearching || status === "open");
  const segments = ORDER_STATUSES.map((value) => ({
    value,
    label: t(`shared.status.${value}`),
    count: matches[value].length,
  }));

  return (
    <OrderList
      orders={matches[status]}
      today={today}
      header={
        <>
          {/* A search needs the room above the keyboard for its results. */}
          {!isSearching && <MetricStrip today={today} />}
          <Segments segments={segments} value={status} onChange={setStatus} />
          <SearchInput label={t("orders.list.search")} value={query} onChange={setQuery} />
        </>
      }
      emptyState={
        isSearching ? (
          <NoMatchesInStatus status={status} matches={matches} onSelectStatus={setStatus} />
        ) : (
          <EmptyStage stage={status}>{status === "open" ? calculatorButton : undefined}</EmptyStage>
        )
      }
      footer={hasDeclinedLink && <DeclinedLink count={matches.declined.length} query={query} />}
    />
  );
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasOrders = useRecords("orders").length > 0;
  const openCalculator = (): void => navigation.navigate("Tabs", { screen: "Calculator" });
  const calculatorButton = (
    <Button label={t("orders.list.empty.action")} onPress={openCalculator} />
  );

  return (
    <Screen
      title={t("common.tabs.orders")}
      exit="none"
      isScrollable={!hasOrders}
      actions={
        <>
          {hasOrders && (
            <IconButton
              icon={ChartColumn}
              label={t("orders.report.title")}
              onPress={() => navigation.navigate("OrderReport")}
            />
          )}
          <IconButton icon={Plus} label={t("orders.list.newQuote")} onPress={openCalculator} />
        </>
      }
    >
      {hasOrders ? (
        <SegmentedOrders calculatorButton={calculatorButton} />
      ) : (
        <EmptyState
          icon={ClipboardList}
          title={t("orders.list.empty.title")}
          message={t("orders.list.empty.message")}
        >
          {calculatorButton}
        </EmptyState>
      )}
    </Screen>
  );
}
