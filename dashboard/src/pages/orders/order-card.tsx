import { calculateTotalMinutes } from "@layerworth/core/orders/job-usage";
import type { Order } from "@layerworth/core/orders/order";
import { getPaymentStatus } from "@layerworth/core/orders/payments";
import { Check } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeadlineLabel, OrderCaption, OrderSwatches } from "../../components/orders/order-labels";
import { PaymentBadge } from "../../components/orders/payment-badge";
import { useToday } from "../../hooks/use-today";
import { useFormatter } from "../../i18n/locale-provider";

interface OrderCardProps {
  order: Order;
  title: ReactNode;
  menu?: ReactNode;
}

export function OrderCard({ order, title, menu }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const printMinutes = order.jobs.reduce((total, job) => total + calculateTotalMinutes(job), 0);
  const isUnpaidQuote = order.status === "open" && getPaymentStatus(order) === "unpaid";

  return (
    <article className="relative rounded-card border bg-card p-3 transition-colors hover:border-input-border">
      <div className="flex items-start gap-2">
        <div className="min-w-0 flex-1">
          <h3 className="font-semibold wrap-anywhere">{title}</h3>
          <p className="truncate text-xs text-muted">
            <OrderCaption order={order} />
          </p>
        </div>
        {menu}
      </div>
      <div className="mt-2 flex min-h-5.5 flex-wrap items-center gap-x-2 gap-y-1">
        <OrderSwatches order={order} />
        <span className="flex-1 font-mono text-xs whitespace-nowrap text-muted">
          {formatter.formatDuration(printMinutes)}
        </span>
        {!isUnpaidQuote && <PaymentBadge order={order} />}
      </div>
      <div className="mt-2.5 flex flex-wrap items-center justify-between gap-x-3 border-t pt-2.5">
        {order.completedAt === null ? (
          <DeadlineLabel order={order} today={today} />
        ) : (
          <span
            title={t("order.completed")}
            className="inline-flex items-center gap-1.5 text-xs text-muted"
          >
            <Check className="size-3.5" />
            {formatter.formatDate(order.completedAt)}
          </span>
        )}
        <span className="font-mono font-semibold">
          {formatter.formatMoney(order.snapshot.price, order.pricingSettings.currency)}
        </span>
      </div>
    </article>
  );
}
