import type { Order } from "@layerworth/core/orders/order";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Stack } from "@/components/ui/stack";
import { useFormatter } from "@/i18n/locale-provider";

/** How the price came about, where the breakdown does not show it. */
export function TermsCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatMoney = (amount: number): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);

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
