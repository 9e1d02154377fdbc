import { SALES_CHANNELS } from "@layerworth/core/orders/order";
import { type OrderFormValues, previewOrderQuote } from "@layerworth/core/orders/order-form";
import type { PricingSettings } from "@layerworth/core/pricing/pricing-settings";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { type Control, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { PriceSummary } from "@/components/pricing/price-summary";
import { CollapsibleCard } from "@/components/ui/collapsible-card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { usePriceValues } from "./use-price-values";

const NUMBER_FIELDS = [
  "discountPct",
  "shippingCost",
  "minimumOrderPrice",
  "priceOverride",
] as const;

interface PriceFieldsProps {
  control: Control<OrderFormValues>;
  pricingSettings: PricingSettings;
}

export function PriceFields({ control, pricingSettings }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = usePriceValues(control);
  const { errors } = useFormState({ control, name: NUMBER_FIELDS });
  const { currency } = pricingSettings;
  const unit = formatter.getCurrencySymbol(currency);
  const hasAgreedPrice = values.priceOverride !== null;
  const replacedQuote = hasAgreedPrice
    ? previewOrderQuote({ ...values, priceOverride: null }, pricingSettings)
    : null;

  const summaryParts = [
    t(`shared.channel.${values.channel}`),
    values.discountPct > 0 && `−${formatter.formatPercentage(values.discountPct)}`,
    values.shippingCost > 0 && t("shared.breakdown.shipping"),
    hasAgreedPrice && t("orders.form.agreedPrice"),
  ];

  return (
    <CollapsibleCard
      icon={Tag}
      title={t("orders.form.adjustments")}
      hasError={NUMBER_FIELDS.some((name) => name in errors)}
      summary={
        <Text variant="caption" tone="neutral">
          {summaryParts.filter(Boolean).join(" · ")}
        </Text>
      }
    >
      <ChoiceField
        control={control}
        name="channel"
        label={t("orders.form.channel")}
        options={SALES_CHANNELS.map((value) => ({ value, label: t(`shared.channel.${value}`) }))}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="discountPct"
          label={t("shared.breakdown.discount")}
          unit="%"
        />
        <NumberField
          control={control}
          name="shippingCost"
          isAmount
          label={t("shared.breakdown.shipping")}
          unit={unit}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="minimumOrderPrice"
        isAmount
        label={t("orders.form.minimumPrice")}
        hint={t("orders.form.minimumPriceHint")}
        unit={unit}
      />
      <NumberField
        control={control}
        name="priceOverride"
        isAmount
        label={t("orders.form.agreedPrice")}
        hint={
          replacedQuote
            ? t("orders.form.agreedPriceReplaces", {
                price: formatter.formatMoney(replacedQuote.price, currency),
              })
            : t("orders.form.agreedPriceHint")
        }
        emptyValue={null}
        unit={unit}
      />
    </CollapsibleCard>
  );
}

/** The live price and profit, for the form's pinned bar. */
export function PriceBar({ control, pricingSettings }: PriceFieldsProps): ReactElement {
  const quote = previewOrderQuote(usePriceValues(control), pricingSettings);
  return (
    <Row>
      <PriceSummary totals={quote} currency={pricingSettings.currency} />
    </Row>
  );
}
