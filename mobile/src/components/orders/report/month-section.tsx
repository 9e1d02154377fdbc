import { calculateMonthMetrics } from "@layerworth/core/orders/metrics";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Stack } from "@/components/ui/stack";
import { StackedBar } from "@/components/ui/stacked-bar";
import { LegendDot } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords, useProfile } from "@/store/stores-context";
import { useTheme } from "@/theme/theme";

import { MonthMetricCards, OtherCurrencyNote } from "../month-metric-cards";
import { type MonthSelection, PeriodStepper } from "./period-stepper";

const REVENUE_PARTS = ["cost", "net", "fees", "tax"] as const;

/** The selected month's totals, and the parts that add up to its revenue. */
export function MonthSection(selection: MonthSelection): ReactElement {
  const { month, currentMonth } = selection;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colours, chartColours } = useTheme();
  const orders = useAllRecords("orders");
  const { currency } = useProfile();
  const metrics = useMemo(
    () => calculateMonthMetrics(orders, month, currency),
    [orders, month, currency],
  );
  const partColours = {
    ...chartColours,
    cost: chartColours.machine,
    net: metrics.net < 0 ? colours.danger : chartColours.net,
  };

  return (
    <Stack gap="sm">
      <PeriodStepper
        {...selection}
        stepMonthCount={1}
        previousLabel={t("orders.report.previousMonth")}
        nextLabel={t("orders.report.nextMonth")}
        isNextDisabled={month >= currentMonth}
      >
        <Text role="heading" variant="heading" aria-live="polite">
          {formatter.formatMonth(month)}
        </Text>
      </PeriodStepper>
      <MonthMetricCards
        metrics={metrics}
        currency={currency}
        revenueHint={t("orders.metrics.doneCount", { count: metrics.orderCount })}
      />
      <Card>
        <StackedBar
          segments={REVENUE_PARTS.map((part) => ({
            value: metrics[part],
            colour: partColours[part],
          }))}
        />
        <Stack gap="sm">
          {REVENUE_PARTS.map((part) => (
            <DetailRow
              key={part}
              leading={<LegendDot colour={partColours[part]} />}
              label={t(`shared.breakdown.${metrics[part] < 0 ? "loss" : part}`)}
              value={formatter.formatMoney(metrics[part], currency)}
              tone={metrics[part] < 0 ? "danger" : undefined}
            />
          ))}
          <Divider />
          <DetailRow
            label={t("orders.metrics.revenue")}
            value={formatter.formatMoney(metrics.revenue, currency)}
            isStrong
          />
        </Stack>
        <OtherCurrencyNote count={metrics.otherCurrencyCount} />
      </Card>
    </Stack>
  );
}
