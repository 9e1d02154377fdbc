import { checkFeature } from "@layerworth/core/entitlements/limits";
import { EMPTY_MATERIAL_LINE } from "@layerworth/core/orders/job";
import { copyMaterialRates } from "@layerworth/core/orders/job-rates";
import { DEFAULT_MATERIAL_COLOUR, type Material } from "@layerworth/core/workshop/material";
import { MAX_SLOT_COUNT } from "@layerworth/core/workshop/printer";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/form/number-field";
import { Card } from "@/components/ui/card";
import { Stack } from "@/components/ui/stack";
import { MaterialSelect } from "@/components/workshop/record-selects";
import { useIsPro, usePlanGuard } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";

import { EDIT_OPTIONS, type JobSectionProps } from "./job-form";
import { AddLineButton, LineRow } from "./line-controls";

interface MaterialLineProps extends JobSectionProps {
  index: number;
  /** Absent on the only line. */
  onRemove?: () => void;
}

function MaterialLineFields(props: MaterialLineProps): ReactElement {
  const { form, pricingSettings, index, onRemove } = props;
  const { control } = form;
  const { t } = useTranslation();
  const currencySymbol = useFormatter().getCurrencySymbol(pricingSettings.currency);
  const path = `materialLines.${index}` as const;
  const [materialId, name, colour] = useWatch({
    control,
    name: [`${path}.materialId`, `${path}.name`, `${path}.colour`],
  });
  const numberLabel = (label: string): string => (onRemove ? `${label} ${index + 1}` : label);

  function selectMaterial(material: Material | undefined): void {
    const typedRates = { materialId: null, name: "", colour: DEFAULT_MATERIAL_COLOUR };
    const rates = material ? copyMaterialRates(material) : typedRates;
    form.setValue(path, { ...form.getValues(path), ...rates }, EDIT_OPTIONS);
  }

  return (
    <Stack gap="sm">
      <LineRow
        select={
          <MaterialSelect
            label={numberLabel(t("shared.breakdown.material"))}
            isLabelHidden={onRemove !== undefined}
            recordId={materialId}
            copiedName={name}
            typedColour={colour}
            onChange={selectMaterial}
          />
        }
        amount={
          <NumberField
            control={control}
            name={`${path}.grams`}
            label={numberLabel(t("calculator.weight"))}
            isLabelHidden={onRemove !== undefined}
            unit="g"
          />
        }
        removal={
          onRemove && { label: numberLabel(t("calculator.removeMaterial")), onPress: onRemove }
        }
      />
      {materialId === null && (
        <NumberField
          control={control}
          name={`${path}.pricePerKg`}
          label={numberLabel(t("shared.field.pricePerKg"))}
          isLabelHidden={onRemove !== undefined}
          unit={`${currencySymbol}/kg`}
          isAmount
        />
      )}
    </Stack>
  );
}

export function MaterialsCard(props: JobSectionProps): ReactElement {
  const { form } = props;
  const { t } = useTranslation();
  const isPro = useIsPro();
  const guardPlan = usePlanGuard();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "materialLines",
  });

  async function addLine(): Promise<void> {
    if (!(await guardPlan((plan) => checkFeature(plan, "materialLines")))) return;
    // A further colour most often costs what the previous one does.
    const pricePerKg = form.getValues("materialLines").at(-1)?.pricePerKg || 0;
    append({ ...EMPTY_MATERIAL_LINE, pricePerKg }, { shouldFocus: false });
  }

  return (
    <Card title={t("shared.collection.materials")}>
      {fields.map((field, index) => (
        <MaterialLineFields
          key={field.id}
          {...props}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SLOT_COUNT && (
        <AddLineButton
          label={t("calculator.addMaterialLine")}
          icon={isPro ? undefined : Lock}
          onPress={() => void addLine()}
        />
      )}
    </Card>
  );
}
