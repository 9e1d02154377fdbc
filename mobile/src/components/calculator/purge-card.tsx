import { checkFeature } from "@layerworth/core/entitlements/limits";
import { calculatePurgeGrams } from "@layerworth/core/orders/job-usage";
import Blend from "lucide-react-native/icons/blend";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { useCardStyle } from "@/components/ui/card";
import { CollapsibleCard, CollapsibleHeader } from "@/components/ui/collapsible-card";
import { Text } from "@/components/ui/text";
import { useIsPro, usePlanGuard } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";

import { EDIT_OPTIONS, type JobForm, useHasError } from "./job-form";
import { SectionSummary } from "./line-controls";

function usePurgeGrams({ control }: JobForm): number {
  const [purgeGrams, colourChanges, weightBasis, plates, printer] = useWatch({
    control,
    name: ["purgeGrams", "colourChanges", "weightBasis", "plates", "printer"],
  });
  return calculatePurgeGrams({ purgeGrams, colourChanges, weightBasis, plates, printer });
}

function PurgeSummary({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const grams = usePurgeGrams(form);
  const isEmpty = !(grams > 0);
  return (
    <SectionSummary
      isEmpty={isEmpty}
      text={isEmpty ? t("calculator.none") : formatter.formatGrams(grams)}
    />
  );
}

function PurgeExplanation({ form: { control } }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [purgeGrams, printer] = useWatch({ control, name: ["purgeGrams", "printer"] });
  const gramsPerChange = printer?.purgeGramsPerChange ?? 0;
  const derivedText =
    gramsPerChange > 0
      ? t("calculator.purge.perChange", { grams: formatter.formatGrams(gramsPerChange) })
      : t("calculator.purge.noRate");

  return (
    <Text variant="caption" tone="neutral">
      {purgeGrams === null ? derivedText : t("calculator.purge.typed")}
    </Text>
  );
}

/** A draft can still hold a purge from a plan that has lapsed, so it can be removed here. */
function LockedPurgeCard({
  form,
  onRequest,
}: {
  form: JobForm;
  onRequest: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const guardPlan = usePlanGuard();
  const hasPurge = usePurgeGrams(form) !== 0;

  async function openPaywall(): Promise<void> {
    onRequest();
    await guardPlan((plan) => checkFeature(plan, "purge"));
  }

  function removePurge(): void {
    form.setValue("colourChanges", 0, EDIT_OPTIONS);
    form.setValue("purgeGrams", null, EDIT_OPTIONS);
  }

  return (
    <View style={useCardStyle()}>
      <CollapsibleHeader
        icon={Blend}
        title={t("shared.breakdown.purge")}
        summary={
          hasPurge ? <PurgeSummary form={form} /> : <Badge tone="primary" label={t("common.pro")} />
        }
        trailingIcon={Lock}
        onPress={() => void openPaywall()}
      />
      {hasPurge && (
        <Button variant="ghost" label={t("calculator.purge.remove")} onPress={removePurge} />
      )}
    </View>
  );
}

export function PurgeCard({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const hasError = useHasError(form, ["colourChanges", "purgeGrams"]);
  const [wasRequested, setWasRequested] = useState(false);

  if (!isPro) return <LockedPurgeCard form={form} onRequest={() => setWasRequested(true)} />;
  return (
    <CollapsibleCard
      icon={Blend}
      title={t("shared.breakdown.purge")}
      summary={<PurgeSummary form={form} />}
      isInitiallyExpanded={wasRequested}
      hasError={hasError}
    >
      <FieldRow>
        <NumberField
          control={form.control}
          name="colourChanges"
          label={t("calculator.purge.colourChanges")}
          isInteger
        />
        <NumberField
          control={form.control}
          name="purgeGrams"
          label={t("calculator.purge.grams")}
          placeholder={t("calculator.purge.automatic")}
          unit="g"
          emptyValue={null}
        />
      </FieldRow>
      <PurgeExplanation form={form} />
    </CollapsibleCard>
  );
}
