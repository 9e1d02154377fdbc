import type { Order, Payment } from "@layerworth/core/orders/order";
import { removePayment } from "@layerworth/core/orders/payments";
import { useMutation } from "@tanstack/react-query";
import { Pencil, Trash2 } from "lucide-react";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";

import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { ErrorNotice } from "../forms/error-notice";
import { IconButton } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { EditPaymentForm, getPaymentDraftKey } from "./payment-form";

export function PaymentRow({ order, payment }: { order: Order; payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { replica, drafts } = useWorkspace();
  const [mode, setMode] = useState<"view" | "edit" | "remove">(
    drafts.has(getPaymentDraftKey(payment.id)) ? "edit" : "view",
  );
  const removal = useMutation({
    mutationFn: () =>
      replica.changeRecord("orders", order.id, (current) => removePayment(current, payment.id)),
    onSuccess: () => toast.success(t("payments.removed")),
  });
  const amount = formatter.formatMoney(payment.amount, order.pricingSettings.currency);
  const date = formatter.formatDate(payment.paymentDate);

  if (mode === "edit")
    return <EditPaymentForm order={order} id={payment.id} onClose={() => setMode("view")} />;
  return (
    <div className="flex items-center rounded-card border bg-background py-1 pr-1 pl-3">
      <span className="flex-1">{date}</span>
      <span className="mr-2 font-mono">{amount}</span>
      <IconButton
        icon={Pencil}
        label={t("payments.edit", { amount })}
        onClick={() => setMode("edit")}
      />
      <IconButton
        icon={Trash2}
        label={t("payments.remove", { amount })}
        onClick={() => setMode("remove")}
      />
      {mode === "remove" && (
        <ConfirmDialog
          title={t("payments.removeTitle")}
          description={t("payments.removeDescription", { amount, date })}
          confirmLabel={t("payments.removeConfirm")}
          isPending={removal.isPending}
          onConfirm={() => removal.mutate()}
          onCancel={() => {
            removal.reset();
            setMode("view");
          }}
        >
          <ErrorNotice error={removal.error} />
        </ConfirmDialog>
      )}
    </div>
  );
}
