import { hardwareItemFieldsSchema } from "@layerworth/core/workshop/hardware-item";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Card } from "@/components/ui/card";
import { RecordForm } from "@/components/workshop/record-form";
import { useRecordEditor } from "@/components/workshop/use-record-editor";
import { useCurrencySymbol } from "@/hooks/use-currency-symbol";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { ScreenProps } from "@/navigation/routes";

export function HardwareFormScreen({ route }: ScreenProps<"HardwareForm">): ReactElement {
  const { t } = useTranslation();
  const currencySymbol = useCurrencySymbol();
  const editor = useRecordEditor("hardware", route.params.recordId);
  const form = useSchemaForm(hardwareItemFieldsSchema, editor.openedRecord ?? { name: "" });

  return (
    <RecordForm editor={editor} form={form} onSubmit={editor.saveFields}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t("shared.field.name")}
          placeholder={t("workshop.hardware.namePlaceholder")}
        />
        <NumberField
          control={form.control}
          name="unitCost"
          label={t("shared.field.unitCost")}
          hint={t("workshop.hardware.unitCostHint")}
          unit={currencySymbol}
          isAmount
          emptyValue={null}
        />
      </Card>
    </RecordForm>
  );
}
