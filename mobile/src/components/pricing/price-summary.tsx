import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FittedAmount } from "@/components/ui/fitted-amount";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

function getNetTone(net: number): Tone {
  if (net === 0) return "neutral";
  return net < 0 ? "danger" : "success";
}

interface PriceSummaryProps {
  /** Null while a field is invalid. */
  totals: { price: number; net: number } | null;
  currency: string;
}

/** The price over the net profit, for a pinned bar. It fills the remaining width of a row. */
export function PriceSummary({ totals, currency }: PriceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const priceText = totals ? formatter.formatMoney(totals.price, currency) : EMPTY_VALUE;

  return (
    <Stack gap="none" fill accessible testID="price-summary">
      <FittedAmount maxFontSize={30} testID="summary-price">
        {priceText}
      </FittedAmount>
      <Text
        variant="caption"
        tone={totals ? "neutral" : "danger"}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {totals
          ? `${t(`shared.breakdown.${totals.net < 0 ? "loss" : "net"}`)} `
          : t("common.checkFields")}
        {totals && (
          <Text variant="captionStrong" tone={getNetTone(totals.net)} isMono>
            {formatter.formatMoney(totals.net, currency)}
          </Text>
        )}
      </Text>
    </Stack>
  );
}
