import { sumNumbers } from "@layerworth/core/calculator/plate-usage";
import { LABOR_KINDS, MAX_LINE_COUNT } from "@layerworth/core/orders/job";
import Hammer from "lucide-react-native/icons/hammer";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/form/number-field";
import { SelectField } from "@/components/form/select-field";
import { CollapsibleCard } from "@/components/ui/collapsible-card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { type JobForm, type JobSectionProps, useHasError } from "./job-form";
import { AddLineButton, LineRow, SectionSummary } from "./line-controls";

function LaborSummary({ form: { control } }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hours = sumNumbers(useWatch({ control, name: "laborLines" }).map((line) => line.hours));
  const isEmpty = !(hours > 0);
  return (
    <SectionSummary
      isEmpty={isEmpty}
      text={isEmpty ? t("calculator.none") : formatter.formatHours(hours)}
    />
  );
}

export function LaborCard({ form, pricingSettings }: JobSectionProps): ReactElement {
  const { control } = form;
  const { laborRate, currency } = pricingSettings;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: "laborLines" });
  const kindOptions = LABOR_KINDS.map((value) => ({
    value,
    label: t(`shared.laborKind.${value}`),
  }));

  function addLine(): void {
    const usedKinds = form.getValues("laborLines").map((line) => line.kind);
    const kind = LABOR_KINDS.find((candidate) => !usedKinds.includes(candidate)) ?? "other";
    append({ kind, hours: 0 }, { shouldFocus: false });
  }

  return (
    <CollapsibleCard
      icon={Hammer}
      title={t("shared.breakdown.labor")}
      summary={<LaborSummary form={form} />}
      hasError={useHasError(form, ["laborLines"])}
    >
      {fields.map((field, index) => (
        <LineRow
          key={field.id}
          select={
            <SelectField
              control={control}
              name={`laborLines.${index}.kind`}
              label={t("calculator.labor.kind", { line: index + 1 })}
              isLabelHidden
              options={kindOptions}
            />
          }
          amount={
            <NumberField
              control={control}
              name={`laborLines.${index}.hours`}
              label={t("calculator.labor.hours", { line: index + 1 })}
              isLabelHidden
              unit="h"
            />
          }
          removal={{
            label: t("calculator.labor.remove", { line: index + 1 }),
            onPress: () => remove(index),
          }}
        />
      ))}
      <Text variant="caption" tone={laborRate > 0 ? "neutral" : "warning"}>
        {laborRate > 0
          ? t("calculator.labor.rate", { rate: formatter.formatRate(laborRate, currency) })
          : t("calculator.labor.noRate")}
      </Text>
      {fields.length < MAX_LINE_COUNT && (
        <AddLineButton label={t("calculator.labor.add")} onPress={addLine} />
      )}
    </CollapsibleCard>
  );
}
