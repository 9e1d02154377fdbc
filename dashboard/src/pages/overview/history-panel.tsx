import type { MonthMetrics } from "@layerworth/core/orders/metrics";
import { ChartColumn } from "lucide-react";
import { lazy, type ReactNode, Suspense } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/empty-state";
import { Panel } from "../../components/ui/panel";
import { useFormatter } from "../../i18n/locale-provider";

export interface HistoryProps {
  history: MonthMetrics[];
  currency: string;
}

function UnavailableChart(_props: HistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t("overview.chartUnavailable")}
      description={t("crash.description")}
    />
  );
}

// The import fails offline or after a deployment, which must not take the whole page down.
const HistoryChart = lazy(() =>
  import("./history-chart").then(
    (module) => ({ default: module.HistoryChart }),
    () => ({ default: UnavailableChart }),
  ),
);

/** The chart's figures for a screen reader. */
function HistoryTable({ history, currency }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <div className="sr-only">
      <table>
        <thead>
          <tr>
            <th scope="col">{t("overview.month")}</th>
            <th scope="col">{t("overview.revenue")}</th>
            <th scope="col">{t("shared.breakdown.net")}</th>
          </tr>
        </thead>
        <tbody>
          {history.map(({ month, revenue, net }) => (
            <tr key={month}>
              <th scope="row">{formatter.formatMonth(month)}</th>
              <td>{formatter.formatMoney(revenue, currency)}</td>
              <td>{formatter.formatMoney(net, currency)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function HistoryPanel({ history, currency }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const hasOrders = history.some((month) => month.orderCount > 0);
  const legend = (
    <div className="flex items-center gap-2 text-xs text-muted">
      <span className="size-2.5 rounded-xs bg-(--chart-material)" />
      {t("overview.revenue")}
      <span className="ml-2 size-2.5 rounded-xs bg-(--chart-net)" />
      {t("shared.breakdown.net")}
    </div>
  );
  return (
    <Panel
      title={t("overview.history")}
      subtitle={t("overview.historySubtitle")}
      action={hasOrders && legend}
    >
      {hasOrders ? (
        <div className="relative min-h-72 flex-1">
          <div className="absolute inset-x-2 top-4 bottom-2">
            <Suspense
              fallback={
                <div className="mx-2 h-[95%] rounded-control bg-raised motion-safe:animate-pulse" />
              }
            >
              <HistoryChart history={history} currency={currency} />
            </Suspense>
          </div>
          <HistoryTable history={history} currency={currency} />
        </div>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t("overview.historyEmptyTitle")}
          description={t("overview.historyEmptyDescription")}
        />
      )}
    </Panel>
  );
}
