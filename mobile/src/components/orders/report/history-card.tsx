import {
  calculateMonthlyHistory,
  HISTORY_MONTH_COUNT,
  sumHistory,
} from "@layerworth/core/orders/metrics";
import { addMonths, countMonthsBetween } from "@layerworth/core/orders/months";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Card, SectionLabel } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Stack } from "@/components/ui/stack";
import { LegendDot } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useAllRecords, useProfile } from "@/store/stores-context";
import { useTheme } from "@/theme/theme";

import { OtherCurrencyNote } from "../month-metric-cards";
import { type MonthSelection, PeriodStepper } from "./period-stepper";
import { getRevenueColour, RevenueChart } from "./revenue-chart";

/** The chart pages by 12 months, so its bars stay in place while a month among them is picked. */
function getLastChartMonth(month: string, currentMonth: string): string {
  const pageIndex = Math.floor(countMonthsBetween(month, currentMonth) / HISTORY_MONTH_COUNT);
  return addMonths(currentMonth, -pageIndex * HISTORY_MONTH_COUNT);
}

export function HistoryCard(selection: MonthSelection): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { chartColours } = useTheme();
  const orders = useAllRecords("orders");
  const { currency } = useProfile();
  const { month, currentMonth } = selection;
  const lastMonth = useMemo(() => getLastChartMonth(month, currentMonth), [month, currentMonth]);
  const firstMonth = addMonths(lastMonth, 1 - HISTORY_MONTH_COUNT);
  const history = useMemo(
    () => calculateMonthlyHistory(orders, lastMonth, currency),
    [orders, lastMonth, currency],
  );
  const totals = sumHistory(history);

  return (
    <Card>
      <PeriodStepper
        {...selection}
        stepMonthCount={HISTORY_MONTH_COUNT}
        previousLabel={t("orders.report.previousYear")}
        nextLabel={t("orders.report.nextYear")}
        isNextDisabled={lastMonth >= currentMonth}
      >
        <SectionLabel>{t("orders.report.history")}</SectionLabel>
        <Text variant="caption" tone="neutral">
          {`${formatter.formatMonth(firstMonth)} – ${formatter.formatMonth(lastMonth)}`}
        </Text>
      </PeriodStepper>
      {totals.orderCount === 0 ? (
        <Text tone="neutral">{t("orders.report.emptyHistory")}</Text>
      ) : (
        <>
          <RevenueChart
            history={history}
            currency={currency}
            selectedMonth={month}
            onSelectMonth={selection.onSelectMonth}
          />
          <Stack gap="sm">
            <DetailRow
              leading={<LegendDot colour={getRevenueColour(chartColours)} />}
              label={t("orders.report.totalRevenue")}
              value={formatter.formatMoney(totals.revenue, currency)}
            />
            <DetailRow
              leading={<LegendDot colour={chartColours.net} />}
              label={t("orders.report.totalNet")}
              value={formatter.formatMoney(totals.net, currency)}
              tone={totals.net < 0 ? "danger" : undefined}
            />
          </Stack>
        </>
      )}
      <OtherCurrencyNote count={totals.otherCurrencyCount} />
    </Card>
  );
}
