import type { Order } from "@layerworth/core/orders/order";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Stack } from "@/components/ui/stack";
import { useFormatter } from "@/i18n/locale-provider";

/** How the price came about. A plain direct sale has nothing to show. */
export function TermsCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatMoney = (amount: number): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);
  if (order.channel === "direct" && order.discountPct === 0 && order.priceOverride === null) {
    return null;
  }

  return (
    <Card title={t("orders.form.adjustments")}>
      <Stack gap="sm">
        <DetailRow
          label={t("orders.form.channel")}
          value={t(`shared.channel.${order.channel}`)}
          isMono={false}
        />
        {order.priceOverride === null && order.discountPct > 0 && (
          <DetailRow
            label={t("shared.breakdown.discount")}
            value={formatter.formatPercentage(order.discountPct)}
          />
        )}
        {order.priceOverride !== null && (
          <>
            <DetailRow
              label={t("orders.detail.calculatedPrice")}
              value={formatMoney(calculateQuote({ ...order, priceOverride: null }).price)}
            />
            <DetailRow
              label={t("orders.form.agreedPrice")}
              value={formatMoney(order.snapshot.price)}
              isStrong
            />
          </>
        )}
      </Stack>
    </Card>
  );
}
