import { WEIGHT_BASES } from "@layerworth/core/orders/job";
import { copyPrinterRates } from "@layerworth/core/orders/job-rates";
import { calculateTotalMinutes } from "@layerworth/core/orders/job-usage";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice";
import { DurationInput } from "@/components/form/duration-input";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { Card } from "@/components/ui/card";
import { PrinterSelect } from "@/components/workshop/record-selects";
import { useFormatter } from "@/i18n/locale-provider";

import { EDIT_OPTIONS, type JobForm } from "./job-form";

function PrinterField({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const [printerId, printer] = useWatch({ control: form.control, name: ["printerId", "printer"] });
  return (
    <PrinterSelect
      label={t("calculator.printer")}
      recordId={printerId}
      copiedName={printer?.name}
      onChange={(selected) => {
        form.setValue("printerId", selected?.id ?? null, EDIT_OPTIONS);
        form.setValue("printer", selected ? copyPrinterRates(selected) : null, EDIT_OPTIONS);
      }}
    />
  );
}

function PrintTimeField({ form: { control } }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: "printMinutes" });
  const plates = useWatch({ control, name: "plates" });
  const totalMinutes = calculateTotalMinutes({ printMinutes: field.value, plates });
  const totalText =
    plates > 1
      ? formatter.formatDuration(totalMinutes)
      : `${formatter.formatNumber(totalMinutes)} min`;

  return (
    <DurationInput
      label={t(plates > 1 ? "calculator.printTimePerPlate" : "calculator.printTime")}
      hint={totalMinutes > 0 ? t("calculator.totalTime", { time: totalText }) : undefined}
      value={field.value}
      onChange={field.onChange}
      hasError={fieldState.invalid}
    />
  );
}

function WeightBasisField({ form: { control } }: { form: JobForm }): ReactElement | null {
  const { t } = useTranslation();
  const hasSeveralPlates = useWatch({ control, name: "plates" }) > 1;
  if (!hasSeveralPlates) return null;
  return (
    <ChoiceField
      control={control}
      name="weightBasis"
      label={t("calculator.weightBasis.label")}
      options={WEIGHT_BASES.map((value) => ({
        value,
        label: t(`calculator.weightBasis.${value}`),
      }))}
    />
  );
}

export function PrintCard({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("calculator.print")}>
      <PrinterField form={form} />
      <PrintTimeField form={form} />
      <FieldRow>
        <NumberField
          control={form.control}
          name="plates"
          label={t("calculator.plates")}
          isInteger
        />
        <NumberField
          control={form.control}
          name="quantity"
          label={t("calculator.quantity")}
          isInteger
        />
      </FieldRow>
      <WeightBasisField form={form} />
    </Card>
  );
}
