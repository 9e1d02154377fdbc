import type { MonthMetrics } from "@layerworth/core/orders/metrics";
import { applyOpacity, type ChartColours, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

const PLOT_HEIGHT = 132;
/** Keeps a small month visible beside a large one. */
const MIN_BAR_HEIGHT = 2;

/** Paler than the net profit inside it, so that the two differ in more than hue. */
export function getRevenueColour(chartColours: ChartColours): string {
  return applyOpacity(chartColours.material, 0.5);
}

interface RevenueChartProps {
  history: readonly MonthMetrics[];
  currency: string;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

/** A revenue bar for each month, with its net profit inside it. A loss hangs below the baseline. */
export function RevenueChart(props: RevenueChartProps): ReactElement {
  const { history, currency, selectedMonth, onSelectMonth } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colours, chartColours } = useTheme();
  const highestRevenue = Math.max(...history.map(({ revenue }) => revenue));
  const deepestLoss = Math.max(0, ...history.map(({ net }) => -net));
  const scale = PLOT_HEIGHT / (highestRevenue + deepestLoss || 1);
  const baseline = deepestLoss * scale;

  function getBarStyle(amount: number, backgroundColor: string): ViewStyle[] {
    const height = amount === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(amount) * scale);
    const bottom = amount < 0 ? baseline - height : baseline;
    return [styles.bar, { height, bottom, backgroundColor }];
  }

  function describeMonth({ month, revenue, net }: MonthMetrics): string {
    const revenueText = `${t("orders.metrics.revenue")} ${formatter.formatMoney(revenue, currency)}`;
    const netText = `${t("shared.breakdown.net")} ${formatter.formatMoney(net, currency)}`;
    return `${formatter.formatMonth(month)}: ${revenueText}, ${netText}`;
  }

  return (
    <Stack gap="none">
      <Text variant="caption" tone="neutral" isMono aria-hidden>
        {formatter.formatMoney(highestRevenue, currency)}
      </Text>
      <Row gap="none" align="stretch" style={{ borderTopWidth: 1, borderColor: colours.border }}>
        {history.map((metrics) => {
          const { month, revenue, net } = metrics;
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              aria-label={describeMonth(metrics)}
              aria-selected={isSelected}
              onPress={() => onSelectMonth(month)}
              style={[styles.column, isSelected && { backgroundColor: colours.raised }]}
            >
              <Stack gap="xs">
                <View style={styles.plot}>
                  <View
                    style={[styles.baseline, { bottom: baseline, borderColor: colours.border }]}
                  />
                  <View style={getBarStyle(revenue, getRevenueColour(chartColours))} />
                  <View style={getBarStyle(net, net < 0 ? colours.danger : chartColours.net)} />
                </View>
                <Text
                  variant={isSelected ? "captionStrong" : "caption"}
                  tone={isSelected ? undefined : "neutral"}
                  align="center"
                  allowFontScaling={false}
                >
                  {formatter.formatMonthName(month, "narrow")}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  plot: { height: PLOT_HEIGHT },
  baseline: { position: "absolute", left: 0, right: 0, borderTopWidth: 1 },
  bar: { position: "absolute", left: "20%", right: "20%", borderRadius: 1 },
});
