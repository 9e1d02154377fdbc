import type { Order } from "@layerworth/core/orders/order";
import {
  calculateBalance,
  calculateDepositDue,
  calculatePaidAmount,
  type PaymentFormValues,
  savePayment,
} from "@layerworth/core/orders/payments";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Choice } from "@/components/form/choice";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Stack } from "@/components/ui/stack";
import { useFormatter } from "@/i18n/locale-provider";

interface PaymentPartProps {
  form: UseFormReturn<PaymentFormValues>;
  /** The order without the payment that is being edited. */
  order: Order;
}

/** Fills the amount with the deposit or the balance, while those are two different amounts. */
export function AmountShortcuts({ form, order }: PaymentPartProps): ReactElement | null {
  const { t } = useTranslation();
  const amount = useWatch({ control: form.control, name: "amount" });
  const amounts = { deposit: calculateDepositDue(order), balance: calculateBalance(order) };
  if (amounts.deposit === 0 || amounts.deposit === amounts.balance) return null;
  const options = [
    { value: "deposit", label: t("orders.form.deposit") },
    { value: "balance", label: t("orders.payments.fullBalance") },
  ] as const;

  return (
    <Choice
      label={t("orders.payments.formTitle")}
      isLabelHidden
      options={options}
      value={options.find(({ value }) => amounts[value] === amount)?.value ?? null}
      onChange={(value) =>
        form.setValue("amount", amounts[value], { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

/** Shows the balance that the typed amount leaves, so that a slipped digit stands out. */
export function PaymentSummary(props: PaymentPartProps & { paymentId: string }): ReactElement {
  const { form, order, paymentId } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [amount, paymentDate] = useWatch({
    control: form.control,
    name: ["amount", "paymentDate"],
  });
  const formatMoney = (value: number): string =>
    formatter.formatMoney(value, order.pricingSettings.currency);
  const balance =
    amount >= 0
      ? calculateBalance(savePayment(order, { id: paymentId, amount, paymentDate }))
      : null;
  const isOverpaid = balance !== null && balance < 0;

  return (
    <Card>
      <Stack gap="sm">
        <DetailRow label={t("shared.breakdown.price")} value={formatMoney(order.snapshot.price)} />
        {order.payments.length > 0 && (
          <DetailRow
            label={t("orders.payments.otherPayments")}
            value={formatMoney(calculatePaidAmount(order))}
          />
        )}
        <Divider />
        <DetailRow
          label={t(`orders.payments.${isOverpaid ? "overpaidBy" : "balanceAfter"}`)}
          value={balance === null ? null : formatMoney(Math.abs(balance))}
          tone={isOverpaid ? "warning" : undefined}
          isStrong
        />
      </Stack>
    </Card>
  );
}
