import type { MonthMetrics } from "@layerworth/core/orders/metrics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";

import { DetailRow } from "../../components/ui/detail-row";
import { useFormatter } from "../../i18n/locale-provider";
import type { HistoryProps } from "./history-panel";

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: "var(--colour-mutedText)", fontSize: 12 },
};
const SERIES = [
  { dataKey: "revenue", colour: "var(--chart-material)" },
  { dataKey: "net", colour: "var(--chart-net)" },
];

function MonthTooltip({
  metrics,
  currency,
}: {
  metrics: MonthMetrics;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const renderAmount = (amount: number): ReactNode => (
    <span className="font-mono">{formatter.formatMoney(amount, currency)}</span>
  );
  return (
    <div className="min-w-52 rounded-card border border-input-border bg-raised px-3 pt-2.5 pb-1 text-xs">
      <p className="text-sm font-semibold">{formatter.formatMonth(metrics.month)}</p>
      <p className="mb-1 text-muted">{t("overview.orderCount", { count: metrics.orderCount })}</p>
      <dl>
        <DetailRow label={t("overview.revenue")}>{renderAmount(metrics.revenue)}</DetailRow>
        {(["cost", "fees", "tax", "net"] as const).map((name) => (
          <DetailRow key={name} label={t(`shared.breakdown.${name}`)} isTotal={name === "net"}>
            {renderAmount(metrics[name])}
          </DetailRow>
        ))}
      </dl>
    </div>
  );
}

export function HistoryChart({ history, currency }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const axisFormat = new Intl.NumberFormat(formatter.locale, {
    style: "currency",
    currency,
    notation: "compact",
    maximumSignificantDigits: 3,
  });
  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      data={history}
      margin={{ top: 10, right: 8, left: 4 }}
      barGap={2}
      barCategoryGap="20%"
      aria-label={t("overview.history")}
    >
      <defs>
        {/* Bars are drawn in layers, like a print. */}
        {SERIES.map(({ dataKey, colour }) => (
          <pattern
            key={dataKey}
            id={`layers-${dataKey}`}
            width={4}
            height={6}
            patternUnits="userSpaceOnUse"
          >
            <rect width={4} height={6} fill={colour} opacity={0.6} />
            <rect width={4} height={5} fill={colour} />
          </pattern>
        ))}
      </defs>
      <CartesianGrid vertical={false} stroke="var(--colour-border)" />
      <XAxis
        {...AXIS_PROPS}
        dataKey="month"
        interval="equidistantPreserveEnd"
        tickFormatter={(month: string) => formatter.formatMonthName(month, "short")}
      />
      <YAxis
        {...AXIS_PROPS}
        width="auto"
        tickFormatter={(amount: number) => axisFormat.format(amount)}
      />
      <Tooltip
        isAnimationActive={false}
        cursor={{ fill: "var(--colour-raised)", stroke: "none" }}
        content={({ payload: [entry] }) =>
          entry && <MonthTooltip metrics={entry.payload} currency={currency} />
        }
      />
      {SERIES.map(({ dataKey }) => (
        <Bar
          key={dataKey}
          dataKey={dataKey}
          fill={`url(#layers-${dataKey})`}
          radius={[2, 2, 0, 0]}
          maxBarSize={28}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
