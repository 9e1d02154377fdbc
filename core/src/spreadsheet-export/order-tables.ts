import { getLocalDate } from "../formatting/dates";
import type { CoreTranslations } from "../i18n/core-translations";
import { getCurrencyDecimals } from "../money/currencies";
import { convertToNumber, sumDecimals } from "../money/decimal";
import type { Order } from "../orders/order";
import { getOrderStage } from "../orders/order-status";
import { calculateBalance, calculatePaidAmount } from "../orders/payments";
import type { ExportCell, ExportTable } from "./export-table";
import type { OrderPayment } from "./order-selection";

/** Done comes first, because only Done orders are revenue. */
const SUMMARY_STAGES = ["done", "queue", "open", "declined"] as const;

function createAmountCell(amount: number, currency: string): ExportCell {
  return { amount, decimalCount: getCurrencyDecimals(currency) };
}

function listAmountHeaders({ shared: { breakdown }, spreadsheets }: CoreTranslations): string[] {
  const { preTaxPrice, tax, price, fees, cost, net } = breakdown;
  const { paid, balance } = spreadsheets.export;
  return [preTaxPrice, tax, price, fees, cost, net, paid, balance];
}

/** In the order of `listAmountHeaders`. */
function listAmounts(order: Order): number[] {
  const { tax, price, fees, cost, net } = order.snapshot;
  const preTaxPrice = convertToNumber(sumDecimals([price, -tax]));
  const paid = calculatePaidAmount(order);
  return [preTaxPrice, tax, price, fees, cost, net, paid, calculateBalance(order)];
}

export function createOrdersTable(orders: readonly Order[], text: CoreTranslations): ExportTable {
  const labels = text.spreadsheets.export;
  return {
    name: text.shared.collection.orders,
    headers: [
      ...[labels.number, labels.status, labels.created, labels.deadline, labels.completed],
      ...[labels.client, labels.contact, labels.title, labels.channel, labels.currency],
      ...[labels.taxPct, ...listAmountHeaders(text), labels.lastPayment],
    ],
    rows: orders.map((order) => {
      const { currency, taxPct } = order.pricingSettings;
      const lastPayment = order.payments.at(-1);
      return [
        order.number,
        text.shared.status[getOrderStage(order)],
        { date: getLocalDate(order.createdAt) },
        { date: order.deadline },
        order.completedAt === null ? null : { date: getLocalDate(order.completedAt) },
        order.clientName,
        order.clientContact,
        order.title,
        text.shared.channel[order.channel],
        currency,
        taxPct,
        ...listAmounts(order).map((amount) => createAmountCell(amount, currency)),
        lastPayment ? { date: lastPayment.paymentDate } : null,
      ];
    }),
  };
}

export function createPaymentsTable(
  payments: readonly OrderPayment[],
  text: CoreTranslations,
): ExportTable {
  const labels = text.spreadsheets.export;
  const { date, number, client, title, currency, amount } = labels;
  return {
    name: labels.payments,
    headers: [date, number, client, title, currency, amount],
    rows: payments.map(({ order, payment }) => [
      { date: payment.paymentDate },
      order.number,
      order.clientName,
      order.title,
      order.pricingSettings.currency,
      createAmountCell(payment.amount, order.pricingSettings.currency),
    ]),
  };
}

function sumAmounts(orders: readonly Order[], currency: string): ExportCell[] {
  const rows = orders.map(listAmounts);
  return rows[0]!.map((_, index) =>
    createAmountCell(convertToNumber(sumDecimals(rows.map((row) => row[index]!))), currency),
  );
}

/** One row for each stage and currency, so that quotes and revenue are never added together. */
export function createTotalsTable(orders: readonly Order[], text: CoreTranslations): ExportTable {
  const labels = text.spreadsheets.export;
  const currencies = [...new Set(orders.map((order) => order.pricingSettings.currency))].sort();
  const rows = SUMMARY_STAGES.flatMap((stage) =>
    currencies.flatMap((currency) => {
      const group = orders.filter(
        (order) => getOrderStage(order) === stage && order.pricingSettings.currency === currency,
      );
      if (group.length === 0) return [];
      return [[text.shared.status[stage], currency, group.length, ...sumAmounts(group, currency)]];
    }),
  );
  const headers = [labels.status, labels.currency, text.shared.collection.orders];
  return { name: labels.totals, headers: [...headers, ...listAmountHeaders(text)], rows };
}
