import type { ScreenDefinition } from "@/navigation/routes";

import { DeclinedOrdersScreen } from "./declined-orders-screen";
import { OrderDetailScreen } from "./order-detail-screen";
import { OrderFormScreen } from "./order-form-screen";
import { OrderReportScreen } from "./order-report-screen";
import { PaymentFormScreen } from "./payment-form-screen";

export const ORDER_SCREENS: ScreenDefinition[] = [
  { name: "OrderDetail", component: OrderDetailScreen },
  { name: "OrderForm", component: OrderFormScreen, isModal: true },
  { name: "PaymentForm", component: PaymentFormScreen, isModal: true },
  { name: "OrderReport", component: OrderReportScreen },
  { name: "DeclinedOrders", component: DeclinedOrdersScreen },
];
