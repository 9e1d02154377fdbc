import type { Job } from "@layerworth/core/orders/job";
import type { Order, SalesChannel } from "@layerworth/core/orders/order";

import type { ResultRequest } from "../screen-result-request";

/** The calculator's job, or an order to duplicate. */
export type NewOrderSource = { job: Job; channel: SalesChannel } | { sourceOrder: Order };

export type OrderParams = {
  OrderDetail: { orderId: string };
  OrderForm: ({ orderId: string } | NewOrderSource) & ResultRequest;
  /** Without `paymentId`, the form adds a payment. */
  PaymentForm: { orderId: string; paymentId?: string };
  OrderReport: undefined;
  DeclinedOrders: { query: string };
};

export interface OrderResults {
  OrderForm: Order;
}
