import { getLocalDate } from "@layerworth/core/formatting/dates";
import { getMinorUnitScale } from "@layerworth/core/orders/minor-units";
import { type Order, type Payment, paymentSchema } from "@layerworth/core/orders/order";
import { savePayment, suggestPaymentAmount } from "@layerworth/core/orders/payments";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";

import { generateId } from "../../data/generate-id";
import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { ErrorNotice } from "../forms/error-notice";
import { NumberField } from "../forms/number-field";
import { useDraftForm } from "../forms/use-draft-form";
import { Button } from "../ui/button";
import { TextField } from "../ui/field";

interface PaymentFormProps {
  order: Order;
  /** Absent for a new payment. */
  payment?: Payment;
  onClose(): void;
}

export function getPaymentDraftKey(order: Order, payment?: Payment): string {
  return `payment:${payment?.id ?? order.id}`;
}

export function PaymentForm({ order, payment, onClose }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { replica } = useWorkspace();
  // Fixed while the form is open, so that a retry after a lost response records the payment once.
  const [{ id, ...initialValues }] = useState<Payment>(
    () =>
      payment ?? {
        id: generateId(),
        amount: suggestPaymentAmount(order),
        paymentDate: getLocalDate(new Date()),
      },
  );
  const { currency } = order.pricingSettings;
  const minorUnit = 1 / getMinorUnitScale(currency);

  const form = useDraftForm({
    draftKey: getPaymentDraftKey(order, payment),
    savedValues: initialValues,
    schema: paymentSchema
      .omit({ id: true })
      .extend({ amount: paymentSchema.shape.amount.min(minorUnit) }),
    save: (values) =>
      replica.changeRecord("orders", order.id, (current) =>
        savePayment(current, { id, ...values }),
      ),
    onSaved: () => {
      toast.success(t("payments.saved"));
      onClose();
    },
  });

  return (
    <form noValidate onSubmit={form.submit} className="space-y-3 rounded-card border p-3">
      <div className="grid gap-3 min-[24rem]:grid-cols-2">
        <NumberField
          autoFocus
          label={t("payments.amount")}
          unit={formatter.getCurrencySymbol(currency)}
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
