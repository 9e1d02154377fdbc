import { DUE_SOON_DAY_COUNT, listDueSoonOrders } from "@layerworth/core/orders/due-orders";
import { CalendarCheck } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  DeadlineLabel,
  OrderCaption,
  OrderSwatches,
  StageBadge,
} from "../../components/orders/order-labels";
import { EmptyState } from "../../components/ui/empty-state";
import { Panel } from "../../components/ui/panel";
import { TitleBlock } from "../../components/ui/title-block";
import { useRecords } from "../../data/workspace";
import { useSelectRecord } from "../../hooks/use-selected-record";
import { useToday } from "../../hooks/use-today";
import { useFormatter } from "../../i18n/locale-provider";
import { MAX_ROW_COUNT, OverflowNote } from "./overflow-note";
import { PanelLink } from "./panel-link";

export function DueOrdersPanel(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { orders } = useRecords();
  const selectOrder = useSelectRecord("order");
  const dueOrders = useMemo(() => listDueSoonOrders(orders, today), [orders, today]);

  return (
    <Panel
      title={t("overview.dueSoon")}
      subtitle={t("overview.dueSoonSubtitle", { days: DUE_SOON_DAY_COUNT })}
      action={<PanelLink path="/orders">{t("orders.board")}</PanelLink>}
    >
      {dueOrders.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title={t("overview.dueSoonEmptyTitle")}
          description={t("orders.emptyDescription")}
        />
      ) : (
        <ul className="@container divide-y">
          {dueOrders.slice(0, MAX_ROW_COUNT).map((order) => (
            <li key={order.id}>
              <button
                type="button"
                onClick={() => selectOrder(order.id)}
                className="flex h-14 w-full items-center gap-4 px-4 text-left -outline-offset-2! hover:bg-raised/50 active:bg-raised"
              >
                <TitleBlock title={order.title} caption={<OrderCaption order={order} />} />
                <span className="@max-2xl:hidden">
                  <OrderSwatches order={order} />
                </span>
                <span className="min-w-24 @max-lg:hidden">
                  <StageBadge order={order} />
                </span>
                <span className="flex flex-col-reverse items-end @lg:contents">
                  <span className="flex @lg:min-w-32">
                    <DeadlineLabel order={order} today={today} />
                  </span>
                  <span className="text-right font-mono @lg:min-w-22">
                    {formatter.formatMoney(order.snapshot.price, order.pricingSettings.currency)}
                  </span>
                </span>
              </button>
            </li>
          ))}
        </ul>
      )}
      <OverflowNote rowCount={dueOrders.length} />
    </Panel>
  );
}
