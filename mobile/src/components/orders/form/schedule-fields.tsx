import type { OrderFormValues } from "@layerworth/core/orders/order-form";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { FieldRow } from "@/components/form/field";
import { NumberField } from "@/components/form/number-field";
import { useToday } from "@/hooks/use-today";

export function ScheduleFields({ control }: { control: Control<OrderFormValues> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const deadline = useWatch({ control, name: "deadline" });
  return (
    <FieldRow>
      <DateField
        control={control}
        name="deadline"
        label={t("orders.deadline.label")}
        hint={deadline < today ? t("orders.form.pastDeadline") : undefined}
      />
      <NumberField control={control} name="depositPct" label={t("orders.form.deposit")} unit="%" />
    </FieldRow>
  );
}
