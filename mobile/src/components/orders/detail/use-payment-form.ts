import { MAX_PAYMENT_COUNT, type Order } from "@layerworth/core/orders/order";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useRootNavigation } from "@/navigation/routes";

/** Returns a function that opens the form of a payment, or of a new one without `paymentId`. */
export function usePaymentForm(order: Order): (paymentId?: string) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (paymentId) => {
    if (paymentId === undefined && order.payments.length >= MAX_PAYMENT_COUNT) {
      toast.error(t("orders.payments.limit", { limit: MAX_PAYMENT_COUNT }));
    } else {
      navigation.navigate("PaymentForm", { orderId: order.id, paymentId });
    }
  };
}
