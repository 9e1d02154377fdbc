import type { Order, OrderFields } from "@layerworth/core/orders/order";
import {
  applyOrderForm,
  getOrderFormValues,
  orderFormSchema,
  type OrderFormValues,
} from "@layerworth/core/orders/order-form";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { exceedsMaxTotal } from "@layerworth/core/orders/order-pricing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { TextField } from "@/components/form/text-field";
import { FormScreen } from "@/components/layout/form-screen";
import { Card } from "@/components/ui/card";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { ClientFields } from "./client-fields";
import { JobsField } from "./jobs-field";
import { PriceBar, PriceFields } from "./price-fields";
import { ScheduleFields } from "./schedule-fields";

interface OrderFormProps<T extends OrderFields> {
  title: string;
  initialOrder: T;
  /** Receives the repriced order. Resolves with null when the plan does not allow it. */
  onSave: (order: T) => Promise<Order | null>;
}

export function OrderForm<T extends OrderFields>(props: OrderFormProps<T>): ReactElement {
  const { title, initialOrder, onSave } = props;
  const { t } = useTranslation();
  const form = useSchemaForm(orderFormSchema, getOrderFormValues(initialOrder));
  const { control } = form;
  const priceProps = { control, pricingSettings: initialOrder.pricingSettings };

  async function submitForm(values: OrderFormValues): Promise<boolean> {
    const order = applyOrderForm(initialOrder, values);
    if (exceedsMaxTotal(order)) {
      toast.error(t("shared.validation.priceTooHigh"));
      return false;
    }
    const savedOrder = await onSave(order);
    if (savedOrder === null) return false;
    toast.success(t("orders.form.saved", { number: formatOrderNumber(savedOrder.number) }));
    return true;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitForm}
      footer={<PriceBar {...priceProps} />}
    >
      <Card>
        <ClientFields form={form} />
        <TextField control={control} name="title" label={t("orders.form.title")} />
        <ScheduleFields control={control} />
      </Card>
      <JobsField {...priceProps} />
      <PriceFields {...priceProps} />
      <Card>
        <TextField
          control={control}
          name="notes"
          label={t("orders.form.notes")}
          hint={t("orders.form.notesHint")}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
