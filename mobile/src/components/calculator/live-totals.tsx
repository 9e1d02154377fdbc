import { calculateUnitPrice } from "@layerworth/core/pricing/unit-price";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PriceSummary } from "@/components/pricing/price-summary";
import { QuoteBar, QuoteBreakdown } from "@/components/pricing/quote-breakdown";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { type JobSectionProps, useLiveQuote } from "./job-form";

interface UnitPriceRowProps {
  price: number;
  quantity: number;
  currency: string;
}

export function UnitPriceRow({
  price,
  quantity,
  currency,
}: UnitPriceRowProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (quantity <= 1) return null;
  const { amount, isExact } = calculateUnitPrice(price, quantity, currency);
  return (
    <DetailRow
      label={t("calculator.unitPrice")}
      note={`× ${formatter.formatNumber(quantity)}`}
      value={`${isExact ? "" : "≈ "}${formatter.formatMoney(amount, currency)}`}
    />
  );
}

export function LiveBreakdown(props: JobSectionProps): ReactElement {
  const { currency } = props.pricingSettings;
  const { t } = useTranslation();
  const quote = useLiveQuote(props);
  const quantity = useWatch({ control: props.form.control, name: "quantity" });

  if (quote === null) {
    return (
      <Card title={t("common.breakdown.title")}>
        <Text tone="neutral">{t("calculator.breakdownUnavailable")}</Text>
      </Card>
    );
  }
  return (
    <QuoteBreakdown quote={quote} currency={currency}>
      <UnitPriceRow price={quote.price} quantity={quantity} currency={currency} />
    </QuoteBreakdown>
  );
}

/** The pinned bar. `children` is the action beside the price. */
export function LivePriceBar({
  children,
  ...props
}: JobSectionProps & { children?: ReactNode }): ReactElement {
  const quote = useLiveQuote(props);
  return (
    <>
      <QuoteBar quote={quote} height={4} />
      <Row gap="md">
        <PriceSummary totals={quote} currency={props.pricingSettings.currency} />
        {children}
      </Row>
    </>
  );
}
