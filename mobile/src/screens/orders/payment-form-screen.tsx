import type { Order, Payment } from "@layerworth/core/orders/order";
import {
  createPaymentFormSchema,
  type PaymentFormValues,
  removePayment,
  savePayment,
  suggestPaymentAmount,
} from "@layerworth/core/orders/payments";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { DateField } from "@/components/form/date-field";
import { NumberField } from "@/components/form/number-field";
import { FormScreen, type FormScreenHandle } from "@/components/layout/form-screen";
import { AmountShortcuts, PaymentSummary } from "@/components/orders/form/payment-summary";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useConfirm } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useToday } from "@/hooks/use-today";
import { useFormatter } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";
import { playHaptic } from "@/services/haptics";
import { useServices } from "@/services/services-context";
import { useRecord, useStores } from "@/store/stores-context";

function PaymentForm({ order, paymentId }: { order: Order; paymentId?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { generateId } = useServices();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const today = useToday();
  const screenRef = useRef<FormScreenHandle>(null);
  const { currency } = order.pricingSettings;
  const [{ id, ...initialValues }] = useState(
    (): Payment =>
      order.payments.find((payment) => payment.id === paymentId) ?? {
        id: generateId(),
        amount: suggestPaymentAmount(order),
        paymentDate: today,
      },
  );
  const form = useSchemaForm(createPaymentFormSchema(currency), initialValues);
  const orderWithoutPayment = removePayment(order, id);

  async function submitForm(values: PaymentFormValues): Promise<void> {
    await recordStore.changeRecord("orders", order.id, (current) =>
      savePayment(current, { id, ...values }),
    );
    playHaptic("success");
    toast.success(t("orders.payments.saved"));
  }

  const deletePayment = useAction(async () => {
    const amount = formatter.formatMoney(initialValues.amount, currency);
    const isConfirmed = await confirm({
      title: t("orders.payments.deleteTitle", { amount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recordStore.changeRecord("orders", order.id, (current) => removePayment(current, id));
    toast.success(t("orders.payments.deleted"));
    screenRef.current?.close();
  });

  return (
    <FormScreen
      ref={screenRef}
      title={t("orders.payments.formTitle")}
      form={form}
      onSubmit={submitForm}
    >
      <Card>
        <AmountShortcuts form={form} order={orderWithoutPayment} />
        <NumberField
          control={form.control}
          name="amount"
          isAmount
          label={t("orders.payments.amount")}
          unit={formatter.getCurrencySymbol(currency)}
        />
        <DateField control={form.control} name="paymentDate" label={t("orders.payments.date")} />
      </Card>
      <PaymentSummary form={form} order={orderWithoutPayment} paymentId={id} />
      {id === paymentId && (
        <Button
          variant="danger"
          icon={Trash}
          label={t("orders.payments.delete")}
          onPress={() => deletePayment.run()}
        />
      )}
    </FormScreen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<"PaymentForm">): ReactElement {
  const order = useRecord("orders", route.params.orderId);
  if (order === undefined) return <MissingOrderScreen />;
  return <PaymentForm order={order} paymentId={route.params.paymentId} />;
}
