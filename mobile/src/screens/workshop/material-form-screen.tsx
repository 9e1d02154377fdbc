import {
  DEFAULT_MATERIAL_FIELDS,
  findTypicalDensity,
  gramsLeftSchema,
  materialFieldsSchema,
} from "@layerworth/core/workshop/material";
import {
  calculateSpoolGramsLeft,
  calculateStockedGrams,
  calculateUsedGrams,
} from "@layerworth/core/workshop/stock";
import { type ReactElement, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { ColourPicker } from "@/components/workshop/colour-picker";
import { MaterialTypeField } from "@/components/workshop/material-type-field";
import { RecordForm } from "@/components/workshop/record-form";
import { useRecordEditor } from "@/components/workshop/use-record-editor";
import { useCurrencySymbol } from "@/hooks/use-currency-symbol";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { ScreenProps } from "@/navigation/routes";
import { useAllRecords } from "@/store/stores-context";
import { useIsPullIncomplete } from "@/store/sync-status";

const materialFormSchema = materialFieldsSchema.extend({
  gramsLeft: gramsLeftSchema,
});

type MaterialFormValues = z.infer<typeof materialFormSchema>;

export function MaterialFormScreen({ route }: ScreenProps<"MaterialForm">): ReactElement {
  const { t } = useTranslation();
  const currencySymbol = useCurrencySymbol();
  const orders = useAllRecords("orders");
  const editor = useRecordEditor("materials", route.params.recordId);
  const material = editor.openedRecord;
  // Until every order has arrived, the grams used are unknown, and a typed weight would be wrong.
  const isStockPending = useIsPullIncomplete() && material !== undefined;
  const [initialGramsLeft] = useState(() =>
    material
      ? calculateSpoolGramsLeft(material, calculateUsedGrams(orders))
      : DEFAULT_MATERIAL_FIELDS.stockedGrams,
  );
  const newFields = {
    ...DEFAULT_MATERIAL_FIELDS,
    pricePerKg: undefined,
    ...route.params.initialFields,
  };
  const form = useSchemaForm(
    materialFormSchema,
    { ...(material ?? newFields), gramsLeft: initialGramsLeft },
    { isReadOnly: editor.isLocked },
  );
  const { control } = form;

  async function saveMaterial({ gramsLeft, ...fields }: MaterialFormValues): Promise<boolean> {
    if (!material) return editor.saveFields({ ...fields, stockedGrams: gramsLeft });
    if (gramsLeft === initialGramsLeft) return editor.saveFields(fields);
    if (isStockPending) {
      form.setError("gramsLeft", { message: t("workshop.materials.stockPending") });
      return false;
    }
    const stockedGrams = calculateStockedGrams(material.id, gramsLeft, calculateUsedGrams(orders));
    return editor.saveFields({ ...fields, stockedGrams });
  }

  function applyTypicalDensity(type: string): void {
    const density = findTypicalDensity(type);
    if (density !== null) form.setValue("densityGcm3", density, { shouldValidate: true });
  }

  return (
    <RecordForm editor={editor} form={form} onSubmit={saveMaterial}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t("shared.field.name")}
          placeholder={t("workshop.materials.namePlaceholder")}
        />
        <Controller
          control={control}
          name="type"
          render={({ field, fieldState }) => (
            <MaterialTypeField
              value={field.value}
              error={fieldState.error?.message}
              isDisabled={field.disabled}
              onChange={(type) => {
                field.onChange(type);
                applyTypicalDensity(type);
              }}
            />
          )}
        />
        <FieldRow>
          <NumberField
            control={control}
            name="pricePerKg"
            label={t("shared.field.pricePerKg")}
            unit={currencySymbol}
            isAmount
            emptyValue={null}
          />
          <NumberField
            control={control}
            name="gramsLeft"
            label={t("shared.field.gramsLeft")}
            unit="g"
            hint={isStockPending ? t("workshop.materials.stockPending") : undefined}
          />
        </FieldRow>
      </Card>
      <Card title={t("shared.field.colour")}>
        <Controller
          control={control}
          name="colour"
          render={({ field, fieldState }) => (
            <ColourPicker
              value={field.value}
              onChange={field.onChange}
              hasError={fieldState.invalid}
              isDisabled={field.disabled}
            />
          )}
        />
      </Card>
      <Card title={t("workshop.materials.properties")}>
        <FieldRow>
          <NumberField
            control={control}
            name="densityGcm3"
            label={t("shared.field.densityGcm3")}
            unit="g/cm³"
          />
          <NumberField
            control={control}
            name="diameterMm"
            label={t("shared.field.diameterMm")}
            unit="mm"
          />
        </FieldRow>
      </Card>
    </RecordForm>
  );
}
