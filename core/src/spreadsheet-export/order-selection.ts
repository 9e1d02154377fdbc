import { getLocalMonth } from "../orders/months";
import type { Order, Payment } from "../orders/order";
import { excludeDeleted } from "../records/record-metadata";

export interface OrderPayment {
  order: Order;
  payment: Payment;
}

export interface OrderSelection {
  orders: Order[];
  /** The payments received in the period, also those for orders of other months. */
  payments: OrderPayment[];
}

/** A Done order belongs to the month of its revenue, and any other to the month of its creation. */
function getOrderMonth(order: Order): string {
  return getLocalMonth(order.completedAt ?? order.createdAt);
}

/** `month` is YYYY-MM in the device's time zone, or null for all time. */
export function selectOrders(allOrders: readonly Order[], month: string | null): OrderSelection {
  const orders = excludeDeleted(allOrders).sort((first, second) => first.number - second.number);
  return {
    orders: orders.filter((order) => month === null || getOrderMonth(order) === month),
    payments: orders
      .flatMap((order) => order.payments.map((payment) => ({ order, payment })))
      .filter(({ payment }) => month === null || payment.paymentDate.startsWith(month))
      .sort(
        (first, second) =>
          Date.parse(first.payment.paymentDate) - Date.parse(second.payment.paymentDate),
      ),
  };
}

/** Returns the months that have an order or a payment, newest first. */
export function listExportMonths(allOrders: readonly Order[]): string[] {
  const months = new Set<string>();
  for (const order of excludeDeleted(allOrders)) {
    months.add(getOrderMonth(order));
    for (const { paymentDate } of order.payments) months.add(getLocalMonth(paymentDate));
  }
  return [...months].sort().reverse();
}
