import { sumNumbers } from "@layerworth/core/calculator/plate-usage";
import { calculateGramsByLine, calculateTotalMinutes } from "@layerworth/core/orders/job-usage";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import { SPACING } from "@layerworth/core/theme/tokens";
import Clock from "lucide-react-native/icons/clock";
import Weight from "lucide-react-native/icons/weight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnitPriceRow } from "@/components/calculator/live-totals";
import { Screen } from "@/components/layout/screen";
import { QuoteBreakdown } from "@/components/pricing/quote-breakdown";
import { Button } from "@/components/ui/button";
import { Card, SectionLabel } from "@/components/ui/card";
import { FittedAmount } from "@/components/ui/fitted-amount";
import { MetricCard } from "@/components/ui/metric-card";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";

export function QuickResultScreen({ route, navigation }: ScreenProps<"QuickResult">): ReactElement {
  const { input } = route.params;
  const { currency } = input.pricingSettings;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const quote = calculateQuote(input);

  return (
    <Screen
      title={t("calculator.quickResult")}
      subtitle={t("calculator.nothingSaved")}
      exit="close"
      footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <Card style={{ paddingVertical: SPACING.xl }}>
        <Stack gap="xs" align="center">
          <SectionLabel>{t("shared.breakdown.price")}</SectionLabel>
          <FittedAmount maxFontSize={44} align="center" tone="primary">
            {formatter.formatMoney(quote.price, currency)}
          </FittedAmount>
          {quote.tax > 0 && (
            <Text tone="neutral" align="center">
              {t("calculator.includingTax", { amount: formatter.formatMoney(quote.tax, currency) })}
            </Text>
          )}
        </Stack>
      </Card>
      <Row gap="md" align="stretch">
        <MetricCard
          label={t("calculator.printTime")}
          icon={Clock}
          value={formatter.formatDuration(sumNumbers(input.jobs.map(calculateTotalMinutes)))}
        />
        <MetricCard
          label={t("calculator.weight")}
          icon={Weight}
          value={formatter.formatGrams(sumNumbers(input.jobs.flatMap(calculateGramsByLine)))}
        />
      </Row>
      <QuoteBreakdown quote={quote} currency={currency}>
        <UnitPriceRow
          price={quote.price}
          quantity={sumNumbers(input.jobs.map((job) => job.quantity))}
          currency={currency}
        />
      </QuoteBreakdown>
    </Screen>
  );
}
