import { CORE_TRANSLATIONS } from "../i18n/core-translations";
import type { Order } from "../orders/order";
import type { ExportedFile, ExportOptions } from "./export-table";
import { selectOrders } from "./order-selection";
import { createOrdersTable, createPaymentsTable, createTotalsTable } from "./order-tables";
import { writeSpreadsheet } from "./write-spreadsheet";

export interface OrderExportOptions extends ExportOptions {
  /** YYYY-MM in the device's time zone, or null for every order. */
  month: string | null;
}

/** `allOrders` may include tombstones, which are left out. */
export function exportOrders(
  allOrders: readonly Order[],
  options: OrderExportOptions,
): Promise<ExportedFile> {
  const text = CORE_TRANSLATIONS[options.language];
  const { orders, payments } = selectOrders(allOrders, options.month);
  const { ordersFileName } = text.spreadsheets.export;
  return writeSpreadsheet(
    options.month === null ? ordersFileName : `${ordersFileName}-${options.month}`,
    [
      createOrdersTable(orders, text),
      createPaymentsTable(payments, text),
      createTotalsTable(orders, text),
    ],
    options,
  );
}
