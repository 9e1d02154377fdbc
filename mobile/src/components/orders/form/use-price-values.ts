import type { OrderFormValues, OrderPriceValues } from "@layerworth/core/orders/order-form";
import { type Control, useWatch } from "react-hook-form";

/** Watches only the fields that change the price, so that typing a name prices nothing. */
export function usePriceValues(control: Control<OrderFormValues>): OrderPriceValues {
  const [jobs, channel, discountPct, shippingCost, minimumOrderPrice, priceOverride] = useWatch({
    control,
    name: ["jobs", "channel", "discountPct", "shippingCost", "minimumOrderPrice", "priceOverride"],
  });
  return { jobs, channel, discountPct, shippingCost, minimumOrderPrice, priceOverride };
}
