import Big from "big.js";

import { convertToNumber } from "../../money/decimal";
import type { Order } from "../../orders/order";
import { calculateBalance, calculateDeposit, calculatePaidAmount } from "../../orders/payments";
import type { DocumentLocale } from "../document-locale";
import { html, type SafeHtml } from "../html";
import type { QuoteAmounts } from "./quote-amounts";

interface AmountRow {
  label: string;
  amount: number;
  percentage?: number | null;
}

/** Lists only the steps that lead from the items to the total: none when the two are equal. */
function listPriceRows(order: Order, amounts: QuoteAmounts, { t }: DocumentLocale): AmountRow[] {
  const { subtotal, discount, discountPct, shipping, preTaxPrice, tax } = amounts;
  const rows: AmountRow[] = [];
  if (discount > 0 || shipping > 0) {
    rows.push({ label: t("documents.quote.subtotal"), amount: subtotal });
  }
  if (discount > 0) {
    rows.push({
      label: t("shared.breakdown.discount"),
      amount: -discount,
      percentage: discountPct,
    });
  }
  if (shipping > 0) rows.push({ label: t("shared.breakdown.shipping"), amount: shipping });
  if (tax > 0) {
    rows.push(
      { label: t("documents.quote.totalBeforeTax"), amount: preTaxPrice },
      { label: t("shared.breakdown.tax"), amount: tax, percentage: order.pricingSettings.taxPct },
    );
  }
  return rows;
}

function listPaymentRows(order: Order, { t }: DocumentLocale): AmountRow[] {
  const deposit = calculateDeposit(order);
  const paidAmount = calculatePaidAmount(order);
  const rows: AmountRow[] = [];
  if (deposit > 0) {
    rows.push({
      label: t("documents.quote.deposit"),
      amount: deposit,
      percentage: order.depositPct,
    });
  }
  if (paidAmount > 0) {
    rows.push(
      { label: t("documents.quote.paid"), amount: paidAmount },
      { label: t("documents.quote.balance"), amount: calculateBalance(order) },
    );
  } else if (deposit > 0 && deposit < order.snapshot.price) {
    const remainder = convertToNumber(new Big(order.snapshot.price).minus(deposit));
    rows.push({ label: t("documents.quote.remainder"), amount: remainder });
  }
  return rows;
}

export function renderTotals(
  order: Order,
  amounts: QuoteAmounts,
  locale: DocumentLocale,
): SafeHtml {
  const { t, formatter } = locale;
  const renderRow = (
    { label, amount, percentage = null }: AmountRow,
    className = "row",
  ): SafeHtml =>
    html`<div class="${className}">
      <dt>${label}${percentage !== null && ` (${formatter.formatPercentage(percentage)})`}</dt>
      <dd class="figure">${formatter.formatMoney(amount, order.pricingSettings.currency)}</dd>
    </div>`;

  return html`<dl class="totals">
    ${listPriceRows(order, amounts, locale).map((row) => renderRow(row))}
    ${renderRow({ label: t("documents.quote.total"), amount: amounts.total }, "total")}
    ${listPaymentRows(order, locale).map((row) => renderRow(row))}
  </dl>`;
}
