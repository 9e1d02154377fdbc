import { calculateMachineLoad } from "@layerworth/core/orders/machine-load";
import { calculateMonthMetrics } from "@layerworth/core/orders/metrics";
import { getLocalMonth } from "@layerworth/core/orders/months";
import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { useAllRecords, useProfile } from "@/store/stores-context";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import { MonthMetricCards, OtherCurrencyNote } from "../month-metric-cards";
import { useMachineLoadText } from "../use-machine-load-text";

/** The bar is full when a new order could no longer start within the lead time. */
function MachineLoadCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const orders = useAllRecords("orders");
  const printers = useAllRecords("printers");
  const { leadTimeDays } = useProfile();
  const load = useMemo(() => calculateMachineLoad(orders, printers), [orders, printers]);
  const loadText = useMachineLoadText(load);
  const fraction = (load.days ?? 0) / Math.max(1, leadTimeDays);
  const tone = fraction > 1 ? "warning" : "primary";
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

  return (
    <View style={useCardStyle()}>
      <Row style={styles.load}>
        <Stack gap="none" fill>
          <Text variant="label" tone="neutral" {...lineProps}>
            {t("orders.metrics.machineLoad")}
          </Text>
          <Text variant="caption" tone="neutral" {...lineProps}>
            {load.days === null
              ? t("orders.metrics.noPrinter")
              : t("orders.metrics.queuedHours", { hours: formatter.formatHours(load.queuedHours) })}
          </Text>
        </Stack>
        <Text variant="title" isMono {...lineProps}>
          {loadText}
        </Text>
        <Icon icon={Gauge} tone={tone} size={16} />
      </Row>
      <ProgressBar fraction={fraction} tone={tone} />
    </View>
  );
}

/** This month's revenue and net profit, and the machine load. A tap opens the report. */
export function MetricStrip({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const orders = useAllRecords("orders");
  const { currency } = useProfile();
  const month = getLocalMonth(today);
  const metrics = useMemo(
    () => calculateMonthMetrics(orders, month, currency),
    [orders, month, currency],
  );

  return (
    <Touchable
      testID="metric-strip"
      accessibilityHint={t("orders.report.openHint")}
      onPress={() => navigation.navigate("OrderReport")}
      style={styles.strip}
    >
      <Stack gap="sm">
        <MonthMetricCards
          metrics={metrics}
          currency={currency}
          revenueHint={formatter.formatMonth(month)}
        />
        <MachineLoadCard />
        <OtherCurrencyNote count={metrics.otherCurrencyCount} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.card },
  load: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
