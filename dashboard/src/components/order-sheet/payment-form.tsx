import { getLocalDate } from "@layerworth/core/formatting/dates";
import { getMinorUnitScale } from "@layerworth/core/orders/minor-units";
import { type Order, type Payment, paymentSchema } from "@layerworth/core/orders/order";
import { savePayment, suggestPaymentAmount } from "@layerworth/core/orders/payments";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import type { z } from "zod";

import { generateId } from "../../data/generate-id";
import { SaveError } from "../../data/save-error";
import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { ErrorNotice } from "../forms/error-notice";
import { NumberField } from "../forms/number-field";
import { type DraftForm, useDraftForm } from "../forms/use-draft-form";
import { useRecordForm } from "../forms/use-record-form";
import { Button } from "../ui/button";
import { TextField } from "../ui/field";

type PaymentValues = Omit<Payment, "id">;

interface PaymentFormProps {
  order: Order;
  onClose(): void;
}

/** `id` is the payment's, or the order's for a new payment. */
export function getPaymentDraftKey(id: string): string {
  return `payment:${id}`;
}

function createPaymentFormSchema(order: Order): z.ZodType<PaymentValues> {
  const minorUnit = 1 / getMinorUnitScale(order.pricingSettings.currency);
  return paymentSchema
    .omit({ id: true })
    .extend({ amount: paymentSchema.shape.amount.min(minorUnit) });
}

function getPaymentValues(order: Order, paymentId: string): PaymentValues {
  const payment = order.payments.find(({ id }) => id === paymentId);
  if (payment === undefined) throw new SaveError("deleted");
  return { amount: payment.amount, paymentDate: payment.paymentDate };
}

function PaymentFields({
  order,
  onClose,
  form,
}: PaymentFormProps & { form: DraftForm<PaymentValues> }): ReactNode {
  const { t } = useTranslation();
  const symbol = useFormatter().getCurrencySymbol(order.pricingSettings.currency);
  return (
    <form noValidate onSubmit={form.submit} className="space-y-3 rounded-card border p-3">
      <div className="grid gap-3 min-[24rem]:grid-cols-2">
        <NumberField
          autoFocus
          label={t("payments.amount")}
          unit={symbol}
          {...form.bindField("amount")}
        />
        <TextField type="date" label={t("payments.date")} {...form.bindField("paymentDate")} />
      </div>
      <ErrorNotice title={t("form.notSaved")} error={form.saveError} />
      <div className="flex flex-wrap justify-end gap-2">
        <Button
          onClick={() => {
            form.discard();
            onClose();
          }}
        >
          {t("common.cancel")}
        </Button>
        <Button type="submit" variant="primary" isPending={form.isSaving}>
          {t("payments.save")}
        </Button>
      </div>
    </form>
  );
}

export function NewPaymentForm({ order, onClose }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { replica } = useWorkspace();
  // Fixed while the form is open, so that a retry after a lost response records the payment once.
  const [{ id, ...suggestedValues }] = useState<Payment>(() => ({
    id: generateId(),
    amount: suggestPaymentAmount(order),
    paymentDate: getLocalDate(new Date()),
  }));
  const form = useDraftForm({
    draftKey: getPaymentDraftKey(order.id),
    savedValues: suggestedValues,
    schema: createPaymentFormSchema(order),
    save: (values) =>
      replica.changeRecord("orders", order.id, (current) =>
        savePayment(current, { id, ...values }),
      ),
    onSaved: () => {
      toast.success(t("payments.saved"));
      onClose();
    },
  });
  return <PaymentFields order={order} form={form} onClose={onClose} />;
}

export function EditPaymentForm({
  order,
  id,
  onClose,
}: PaymentFormProps & { id: string }): ReactNode {
  const form = useRecordForm<"orders", PaymentValues>(
    {
      collection: "orders",
      draftKey: getPaymentDraftKey(id),
      schema: createPaymentFormSchema(order),
      getValues: (current) => getPaymentValues(current, id),
      applyChanges: (current, changes) =>
        savePayment(current, { id, ...getPaymentValues(current, id), ...changes }),
    },
    order,
    onClose,
  );
  return <PaymentFields order={order} form={form} onClose={onClose} />;
}
