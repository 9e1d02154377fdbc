import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import { calculateMachineLoad } from "@layerworth/core/orders/machine-load";
import type { MonthMetrics } from "@layerworth/core/orders/metrics";
import { calculateUnpaidBalances } from "@layerworth/core/orders/unpaid-balances";
import { Banknote, Gauge, HandCoins, TrendingDown, TrendingUp } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui/notice";
import { useRecords } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { MetricCard } from "./metric-card";

/** The machine load at which its bar is full. */
const FULL_LOAD_DAYS = 7;

export function MetricCards({
  history,
  currency,
}: {
  history: MonthMetrics[];
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { orders, printers } = useRecords();
  const load = useMemo(() => calculateMachineLoad(orders, printers), [orders, printers]);
  const unpaid = useMemo(() => calculateUnpaidBalances(orders, currency), [orders, currency]);
  const [previous, current] = history.slice(-2) as [MonthMetrics, MonthMetrics];
  const formatAmount = (amount: number): string => formatter.formatMoney(amount, currency);
  const hasOtherCurrency =
    unpaid.otherCurrencyCount > 0 || history.some((month) => month.otherCurrencyCount > 0);

  return (
    <>
      <div className="grid grid-cols-2 gap-3 sm:gap-4 @3xl/page:grid-cols-4">
        <MetricCard
          label={t("overview.revenue")}
          value={formatAmount(current.revenue)}
          hint={t("overview.revenueHint", {
            count: current.orderCount,
            month: formatter.formatMonthName(current.month, "long"),
          })}
          icon={Banknote}
          tone="primary"
          fraction={current.revenue / Math.max(...history.map((month) => month.revenue))}
          path="/orders/table?filter=done"
        />
        <MetricCard
          label={t("shared.breakdown.net")}
          value={formatAmount(current.net)}
          hint={t("overview.netHint", { amount: formatAmount(previous.net) })}
          icon={current.net < 0 ? TrendingDown : TrendingUp}
          tone={current.net < 0 ? "danger" : "success"}
          fraction={current.net / Math.max(0, ...history.map((month) => month.net))}
          path="/orders/table?filter=done"
        />
        <MetricCard
          label={t("overview.load")}
          value={
            load.days === null
              ? EMPTY_VALUE
              : t(load.days === 1 ? "overview.loadDay" : "overview.loadDays", {
                  days: formatter.formatNumber(load.days, 1),
                })
          }
          hint={
            load.days === null
              ? t("printers.emptyTitle")
              : t("overview.loadHint", {
                  count: load.printerCount,
                  hours: formatter.formatHours(load.queuedHours),
                })
          }
          icon={Gauge}
          tone="primary"
          fraction={(load.days ?? 0) / FULL_LOAD_DAYS}
          path="/orders/table?filter=queue"
        />
        <MetricCard
          label={t("overview.unpaid")}
          value={formatAmount(unpaid.total)}
          hint={t("overview.unpaidHint", { count: unpaid.entries.length })}
          icon={HandCoins}
          tone="warning"
          fraction={
            unpaid.total /
            unpaid.entries.reduce((total, { order }) => total + order.snapshot.price, 0)
          }
          path="/orders/table?filter=unpaid"
        />
      </div>
      {hasOtherCurrency && (
        <Notice tone="primary">{t("overview.otherCurrency", { currency })}</Notice>
      )}
    </>
  );
}
