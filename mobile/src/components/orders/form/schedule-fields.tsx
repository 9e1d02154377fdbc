import type { OrderFormValues } from "@layerworth/core/orders/order-form";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { DateField } from "@/components/form/date-field";
import { NumberField } from "@/components/form/number-field";
import { Row } from "@/components/ui/stack";
import { useToday } from "@/hooks/use-today";

const MIN_DEPOSIT_WIDTH = 84;

/** The date keeps the width that its text needs, and the deposit moves below it when it must. */
export function ScheduleFields({ control }: { control: Control<OrderFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const deadline = useWatch({ control, name: "deadline" });
  return (
    <Row gap="md" align="flex-start" wrap>
      <View style={{ flexGrow: 1, maxWidth: "100%" }}>
        <DateField
          control={control}
          name="deadline"
          label={t("orders.deadline.label")}
          hint={deadline < today ? t("orders.form.pastDeadline") : undefined}
        />
      </View>
      <View style={{ flexGrow: 1, flexBasis: MIN_DEPOSIT_WIDTH * fontScale }}>
        <NumberField
          control={control}
          name="depositPct"
          label={t("orders.form.deposit")}
          unit="%"
        />
      </View>
    </Row>
  );
}
