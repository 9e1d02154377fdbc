import type { Order } from "@layerworth/core/orders/order";
import { calculateBalance } from "@layerworth/core/orders/payments";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";

export function OrderFigures({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { price, net } = order.snapshot;
  const figures = [
    { label: t("shared.breakdown.price"), amount: price, className: "text-3xl" },
    {
      label: t(net < 0 ? "shared.breakdown.loss" : "shared.breakdown.net"),
      amount: net,
      className: clsx("text-base/8", net < 0 ? "text-danger" : "text-success"),
    },
    { label: t("order.balance"), amount: calculateBalance(order), className: "text-base/8" },
  ];
  return (
    <dl className="flex flex-wrap gap-x-8 gap-y-2 rounded-card border bg-background px-4 py-3">
      {figures.map(({ label, amount, className }) => (
        <div
          key={label}
          className="flex min-w-0 flex-col justify-between first:grow max-sm:first:w-full"
        >
          <dt className="section-label">{label}</dt>
          <dd className={clsx("font-mono font-semibold wrap-anywhere", className)}>
            {formatter.formatMoney(amount, order.pricingSettings.currency)}
          </dd>
        </div>
      ))}
    </dl>
  );
}
