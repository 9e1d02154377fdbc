import type { Quote } from "@layerworth/core/pricing/calculate-quote";
import { COST_LINE_NAMES } from "@layerworth/core/pricing/job-cost";
import type { ChartColours } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Stack } from "@/components/ui/stack";
import { StackedBar } from "@/components/ui/stacked-bar";
import { LegendDot } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

type LineName = keyof ChartColours;

const COST_LINES: LineName[] = [...COST_LINE_NAMES, "shipping"];
const BAR_LINES: LineName[] = [...COST_LINES, "net", "fees", "tax"];
const LINES_HIDDEN_AT_ZERO: LineName[] = ["hardware", "shipping"];

export function QuoteBar({
  quote,
  height,
}: {
  quote: Quote | null;
  height?: number;
}): ReactElement {
  const { chartColours } = useTheme();
  const segments = BAR_LINES.map((name) => ({
    value: quote?.[name] ?? 0,
    colour: chartColours[name],
  }));
  return <StackedBar segments={segments} height={height} />;
}

interface QuoteBreakdownProps {
  quote: Quote;
  currency: string;
  /** An agreed price replaces the discount and the minimum price, so they are not mentioned. */
  hasPriceOverride?: boolean;
  /** Further rows below the price. */
  children?: ReactNode;
}

/** Shows where the money goes. Cost, net profit and fees add up to the price before tax. */
export function QuoteBreakdown(props: QuoteBreakdownProps): ReactElement {
  const { quote, currency, hasPriceOverride = false } = props;
  const { t } = useTranslation();
  const { chartColours } = useTheme();
  const formatter = useFormatter();
  const formatMoney = (amount: number): string => formatter.formatMoney(amount, currency);
  const isLoss = quote.net < 0;

  const remarks = [
    quote.net !== 0 &&
      quote.preTaxPrice > 0 &&
      t("common.breakdown.margin", {
        percentage: formatter.formatPercentage(Math.round((quote.net / quote.preTaxPrice) * 100)),
      }),
    !hasPriceOverride &&
      quote.discount > 0 &&
      t("common.breakdown.afterDiscount", { amount: formatMoney(quote.discount) }),
    !hasPriceOverride &&
      quote.minimumSurcharge > 0 &&
      t("common.breakdown.withMinimum", { amount: formatMoney(quote.minimumSurcharge) }),
  ].filter(Boolean);

  function renderLine(name: LineName): ReactElement {
    const hasPurge = name === "purge" && quote.purgeGrams > 0;
    const netTone = isLoss ? "danger" : "success";
    const amountTone = name === "net" ? netTone : undefined;
    return (
      <DetailRow
        key={name}
        label={t(`shared.breakdown.${name === "net" && isLoss ? "loss" : name}`)}
        note={hasPurge ? formatter.formatGrams(quote.purgeGrams) : undefined}
        value={formatMoney(quote[name])}
        leading={<LegendDot colour={chartColours[name]} />}
        tone={quote[name] === 0 ? "neutral" : amountTone}
      />
    );
  }

  return (
    <Card title={t("common.breakdown.title")}>
      <QuoteBar quote={quote} />
      <Stack gap="sm">
        {COST_LINES.filter((name) => quote[name] !== 0 || !LINES_HIDDEN_AT_ZERO.includes(name)).map(
          renderLine,
        )}
        <Divider />
        <DetailRow label={t("shared.breakdown.cost")} value={formatMoney(quote.cost)} isStrong />
        {renderLine("net")}
        {remarks.length > 0 && (
          <Text variant="caption" tone="neutral" style={{ marginLeft: 16, marginTop: -6 }}>
            {remarks.join(", ")}
          </Text>
        )}
        {renderLine("fees")}
        <Divider />
        <DetailRow
          label={t("shared.breakdown.preTaxPrice")}
          value={formatMoney(quote.preTaxPrice)}
          isStrong
        />
        {renderLine("tax")}
        <Divider />
        <DetailRow label={t("shared.breakdown.price")} value={formatMoney(quote.price)} isStrong />
        {props.children}
      </Stack>
    </Card>
  );
}
