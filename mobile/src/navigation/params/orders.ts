import type { Job } from "@layerworth/core/orders/job";
import type { Order, SalesChannel } from "@layerworth/core/orders/order";

import type { ResultRequest } from "../screen-result-request";

export type OrderParams = {
  OrderDetail: { orderId: string };
  OrderForm: ({ orderId: string } | { job: Job; channel: SalesChannel }) & ResultRequest;
};

export interface OrderResults {
  OrderForm: Order;
}
