import { EMPTY_VALUE, type Formatter } from "@layerworth/core/formatting/formatter";
import { type Order, ORDER_STATUSES } from "@layerworth/core/orders/order";
import { getOrderStage } from "@layerworth/core/orders/order-status";
import { calculateBalance } from "@layerworth/core/orders/payments";
import { clsx } from "clsx";
import type { TFunction } from "i18next";

import {
  DeadlineLabel,
  formatOrderReference,
  OrderCaption,
  StageBadge,
} from "../../components/orders/order-labels";
import type { Column } from "../../components/table/columns";

const STAGE_SEQUENCE = [...ORDER_STATUSES, "declined"];

export function createOrderColumns(
  t: TFunction,
  formatter: Formatter,
  today: string,
): Column<Order>[] {
  const formatAmount = (amount: number, order: Order): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);
  return [
    {
      id: "number",
      header: t("order.number"),
      minTableWidth: "large",
      getSortValue: (order) => order.number,
      renderCell: (order) => (
        <span className="font-mono text-muted">{formatOrderReference(order)}</span>
      ),
    },
    {
      id: "title",
      header: t("order.title"),
      kind: "primary",
      getSortValue: (order) => order.title,
      renderCell: (order) => (
        <>
          <p title={order.title} className="truncate font-medium">
            {order.title}
          </p>
          <p className="truncate text-xs text-muted @4xl:hidden">
            <OrderCaption order={order} />
          </p>
          <p className="mt-1 @lg:hidden">
            <StageBadge order={order} />
          </p>
        </>
      ),
    },
    {
      id: "client",
      header: t("order.client"),
      minTableWidth: "large",
      getSortValue: (order) => order.clientName,
      renderCell: ({ clientName }) => (
        <p title={clientName} className="max-w-44 truncate">
          {clientName || EMPTY_VALUE}
        </p>
      ),
    },
    {
      id: "status",
      header: t("order.status"),
      minTableWidth: "small",
      getSortValue: (order) => STAGE_SEQUENCE.indexOf(getOrderStage(order)),
      renderCell: (order) => <StageBadge order={order} />,
    },
    {
      id: "deadline",
      header: t("order.deadline"),
      minTableWidth: "medium",
      getSortValue: (order) => Date.parse(order.deadline),
      renderCell: (order) => <DeadlineLabel order={order} today={today} />,
    },
    {
      id: "price",
      header: t("shared.breakdown.price"),
      kind: "amount",
      getSortValue: (order) => order.snapshot.price,
      renderCell: (order) => formatAmount(order.snapshot.price, order),
    },
    {
      id: "net",
      header: t("shared.breakdown.net"),
      kind: "amount",
      minTableWidth: "full",
      getSortValue: (order) => order.snapshot.net,
      renderCell: (order) => (
        <span className={order.snapshot.net < 0 ? "text-danger" : "text-success"}>
          {formatAmount(order.snapshot.net, order)}
        </span>
      ),
    },
    {
      id: "balance",
      header: t("order.balance"),
      kind: "amount",
      minTableWidth: "large",
      getSortValue: calculateBalance,
      renderCell: (order) => (
        <span className={clsx(calculateBalance(order) === 0 && "text-muted")}>
          {formatAmount(calculateBalance(order), order)}
        </span>
      ),
    },
  ];
}
