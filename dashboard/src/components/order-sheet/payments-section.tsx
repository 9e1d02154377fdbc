import { MAX_PAYMENT_COUNT, type Order } from "@layerworth/core/orders/order";
import {
  calculateBalance,
  calculateDeposit,
  calculatePaidAmount,
} from "@layerworth/core/orders/payments";
import { Plus } from "lucide-react";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { PaymentBadge } from "../orders/payment-badge";
import { Button } from "../ui/button";
import { DetailRow } from "../ui/detail-row";
import { SheetSection } from "../ui/sheet";
import { getPaymentDraftKey, NewPaymentForm } from "./payment-form";
import { PaymentRow } from "./payment-row";

export function PaymentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { drafts } = useWorkspace();
  const [isAdding, setIsAdding] = useState(drafts.has(getPaymentDraftKey(order.id)));
  const renderAmount = (amount: number): ReactNode => (
    <span className="font-mono">
      {formatter.formatMoney(amount, order.pricingSettings.currency)}
    </span>
  );

  return (
    <SheetSection title={t("payments.title")}>
      {order.payments.map((payment) => (
        <PaymentRow key={payment.id} order={order} payment={payment} />
      ))}
      <dl>
        {order.depositPct > 0 && (
          <DetailRow
            label={t("payments.deposit", {
              percentage: formatter.formatPercentage(order.depositPct),
            })}
          >
            {renderAmount(calculateDeposit(order))}
          </DetailRow>
        )}
        <DetailRow label={t("payments.received")}>
          {renderAmount(calculatePaidAmount(order))}
        </DetailRow>
        <DetailRow
          isTotal
          label={
            <span className="flex flex-wrap items-center gap-x-2.5">
              {t("order.balance")}
              <PaymentBadge order={order} />
            </span>
          }
        >
          {renderAmount(calculateBalance(order))}
        </DetailRow>
      </dl>
      {isAdding && <NewPaymentForm order={order} onClose={() => setIsAdding(false)} />}
      {!isAdding && order.payments.length < MAX_PAYMENT_COUNT && (
        <Button icon={Plus} onClick={() => setIsAdding(true)}>
          {t("payments.add")}
        </Button>
      )}
    </SheetSection>
  );
}
