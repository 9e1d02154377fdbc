import type { Order } from "@layerworth/core/orders/order";
import { calculateQuote } from "@layerworth/core/pricing/calculate-quote";
import { COST_LINE_NAMES } from "@layerworth/core/pricing/job-cost";
import type { ChartColours } from "@layerworth/core/theme/tokens";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { DetailRow } from "../ui/detail-row";
import { SheetSection } from "../ui/sheet";

type LineName = keyof ChartColours;

const COST_LINES: LineName[] = [...COST_LINE_NAMES, "shipping"];
const PRICE_LINES: LineName[] = ["fees", "tax", "net"];

export function BreakdownSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const quote = useMemo(() => calculateQuote(order), [order]);
  const formatAmount = (amount: number): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);

  const renderLine = (name: LineName): ReactNode =>
    quote[name] !== 0 && (
      <DetailRow
        key={name}
        label={
          <>
            <span
              className="mr-2.5 inline-block size-2 rounded-full"
              style={{ backgroundColor: `var(--chart-${name})` }}
            />
            {t(`shared.breakdown.${quote[name] < 0 ? "loss" : name}`)}
          </>
        }
      >
        <span className="font-mono">{formatAmount(quote[name])}</span>
      </DetailRow>
    );
  const renderTotal = (name: "cost" | "price"): ReactNode => (
    <DetailRow isTotal label={t(`shared.breakdown.${name}`)}>
      <span className="font-mono">{formatAmount(quote[name])}</span>
    </DetailRow>
  );

  const notes =
    order.priceOverride === null
      ? [
          quote.discount > 0 && t("order.discountNote", { amount: formatAmount(quote.discount) }),
          quote.minimumSurcharge > 0 &&
            t("order.minimumNote", { amount: formatAmount(quote.minimumSurcharge) }),
        ].filter(Boolean)
      : [t("order.agreedPriceNote")];

  return (
    <SheetSection title={t("order.breakdown")}>
      <div className="flex h-3 gap-0.5 overflow-hidden rounded-control">
        {[...COST_LINES, ...PRICE_LINES]
          .filter((name) => quote[name] > 0)
          .map((name) => (
            <div
              key={name}
              className="min-w-0.5"
              style={{
                width: `${(100 * quote[name]) / (quote.price - Math.min(0, quote.net))}%`,
                backgroundColor: `var(--chart-${name})`,
              }}
            />
          ))}
      </div>
      <dl>
        {COST_LINES.map(renderLine)}
        {renderTotal("cost")}
        {PRICE_LINES.map(renderLine)}
        {renderTotal("price")}
      </dl>
      {notes.length > 0 && <p className="text-xs text-muted">{notes.join(" ")}</p>}
    </SheetSection>
  );
}
