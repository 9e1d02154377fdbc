import { SALES_CHANNELS } from "@layerworth/core/orders/order";
import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { CollapsibleCard } from "@/components/ui/collapsible-card";
import { useFormatter } from "@/i18n/locale-provider";

import { type JobSectionProps, useHasError } from "./job-form";
import { SectionSummary } from "./line-controls";

interface PricingCardProps extends JobSectionProps {
  /** False for one job of an order, whose channel belongs to the order. */
  hasChannel: boolean;
}

function PricingSummary({ form: { control }, hasChannel }: PricingCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [markupPct, channel] = useWatch({ control, name: ["markupPct", "channel"] });
  const markupText =
    markupPct > 0 ? `+${formatter.formatPercentage(markupPct)}` : t("calculator.noMarkup");
  return (
    <SectionSummary
      isEmpty={!(markupPct > 0)}
      text={hasChannel ? `${markupText} · ${t(`shared.channel.${channel}`)}` : markupText}
    />
  );
}

function ChannelField({ form: { control }, pricingSettings }: JobSectionProps): ReactElement {
  const { feePct, feeFixed, currency } = pricingSettings;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isDirect = useWatch({ control, name: "channel" }) === "direct";
  const feeHint =
    feePct > 0 || feeFixed > 0
      ? t("calculator.channel.fee", {
          percentage: formatter.formatPercentage(feePct),
          amount: formatter.formatRate(feeFixed, currency),
        })
      : t("calculator.channel.noFee");

  return (
    <ChoiceField
      control={control}
      name="channel"
      label={t("calculator.channel.label")}
      hint={isDirect ? undefined : feeHint}
      options={SALES_CHANNELS.map((value) => ({ value, label: t(`shared.channel.${value}`) }))}
    />
  );
}

export function PricingCard(props: PricingCardProps): ReactElement {
  const { form, hasChannel } = props;
  const { t } = useTranslation();
  return (
    <CollapsibleCard
      icon={Percent}
      title={t("calculator.pricing")}
      summary={<PricingSummary {...props} />}
      hasError={useHasError(form, ["markupPct", "failurePct"])}
    >
      <FieldRow>
        <NumberField
          control={form.control}
          name="markupPct"
          label={t("calculator.markupPct")}
          unit="%"
        />
        <NumberField
          control={form.control}
          name="failurePct"
          label={t("shared.breakdown.buffer")}
          unit="%"
        />
      </FieldRow>
      {hasChannel && <ChannelField {...props} />}
    </CollapsibleCard>
  );
}
