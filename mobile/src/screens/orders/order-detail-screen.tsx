import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OrderPaymentQr } from "@/components/documents/order-payment-qr";
import { Screen } from "@/components/layout/screen";
import { DocumentButtons } from "@/components/orders/detail/document-buttons";
import { JobsCard } from "@/components/orders/detail/jobs-card";
import { NextActionButton } from "@/components/orders/detail/next-action-button";
import { OrderMenu } from "@/components/orders/detail/order-menu";
import { OrderNotices } from "@/components/orders/detail/order-notices";
import { PaymentsCard } from "@/components/orders/detail/payments-card";
import { SummaryCard } from "@/components/orders/detail/summary-card";
import { TermsCard } from "@/components/orders/detail/terms-card";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { QuoteBreakdown } from "@/components/pricing/quote-breakdown";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";
import { useRecord } from "@/store/stores-context";

export function OrderDetailScreen({ route }: ScreenProps<"OrderDetail">): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const order = useRecord("orders", route.params.orderId);
  if (order === undefined) return <MissingOrderScreen />;

  return (
    <Screen
      title={t("orders.orderNumber", { number: formatOrderNumber(order.number) })}
      subtitle={t("orders.detail.created", { date: formatter.formatDate(order.createdAt) })}
      actions={<OrderMenu order={order} />}
      footer={<NextActionButton order={order} />}
    >
      <OrderNotices order={order} />
      <SummaryCard order={order} />
      <DocumentButtons orderId={order.id} />
      <PaymentsCard order={order} />
      {order.declinedAt === null && <OrderPaymentQr order={order} />}
      <JobsCard order={order} />
      {order.notes.trim() !== "" && (
        <Card title={t("orders.form.notes")}>
          <Text selectable>{order.notes}</Text>
        </Card>
      )}
      <TermsCard order={order} />
      <QuoteBreakdown
        quote={calculateQuote(order)}
        currency={order.pricingSettings.currency}
        hasPriceOverride={order.priceOverride !== null}
      />
    </Screen>
  );
}
