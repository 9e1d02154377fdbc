import { calculateMargin, type MonthMetrics } from "@layerworth/core/orders/metrics";
import Banknote from "lucide-react-native/icons/banknote";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MetricCard } from "@/components/ui/metric-card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

interface MonthMetricCardsProps {
  metrics: MonthMetrics;
  currency: string;
  revenueHint: string;
}

export function MonthMetricCards(props: MonthMetricCardsProps): ReactElement {
  const { metrics, currency, revenueHint } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const margin = calculateMargin(metrics);
  const isLoss = metrics.net < 0;
  const marginText = formatter.formatPercentage(margin === null ? NaN : Math.round(margin * 100));

  return (
    <Row align="stretch">
      <MetricCard
        label={t("orders.metrics.revenue")}
        value={formatter.formatMoney(metrics.revenue, currency)}
        hint={revenueHint}
        icon={Banknote}
        fraction={metrics.revenue > 0 ? 1 : 0}
      />
      <MetricCard
        label={t(`shared.breakdown.${isLoss ? "loss" : "net"}`)}
        value={formatter.formatMoney(metrics.net, currency)}
        hint={
          margin === null ? revenueHint : t("common.breakdown.margin", { percentage: marginText })
        }
        icon={isLoss ? TrendingDown : TrendingUp}
        tone={isLoss ? "danger" : "success"}
        fraction={Math.abs(margin ?? 0)}
      />
    </Row>
  );
}

export function OtherCurrencyNote({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {t("orders.metrics.otherCurrency", { count })}
    </Text>
  );
}
