import type { Order } from "@layerworth/core/orders/order";
import { getOrderStage, type OrderStage } from "@layerworth/core/orders/order-status";
import { calculateBalance } from "@layerworth/core/orders/payments";
import Banknote from "lucide-react-native/icons/banknote";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Layers from "lucide-react-native/icons/layers";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useFormatter } from "@/i18n/locale-provider";
import { useServices } from "@/services/services-context";

import { usePaymentForm } from "./use-payment-form";
import { useRecordActions } from "./use-record-actions";
import { useStatusActions } from "./use-status-actions";

const DOUBLE_TAP_INTERVAL_MS = 600;

function useNextAction(order: Order): ButtonProps {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { changeStatus, reopen } = useStatusActions(order);
  const { duplicateOrder } = useRecordActions(order);
  const openPaymentForm = usePaymentForm(order);
  const balance = calculateBalance(order);
  const amount = formatter.formatMoney(balance, order.pricingSettings.currency);

  const collect: ButtonProps = {
    icon: Banknote,
    label: t("orders.payments.recordBalance", { amount }),
    onPress: () => openPaymentForm(),
  };
  const orderAgain: ButtonProps = {
    icon: Copy,
    variant: "secondary",
    label: t("orders.duplicate.orderAgain"),
    onPress: duplicateOrder,
  };
  const actionByStage: Record<OrderStage, ButtonProps> = {
    open: {
      icon: Layers,
      label: t("orders.status.moveToQueue"),
      onPress: () => changeStatus("queue"),
    },
    queue: { icon: Check, label: t("orders.status.markDone"), onPress: () => changeStatus("done") },
    done: balance > 0 ? collect : orderAgain,
    declined: { icon: RotateCcw, label: t("orders.status.reopen"), onPress: reopen },
  };
  return actionByStage[getOrderStage(order)];
}

export function NextActionButton({ order }: { order: Order }): ReactElement {
  const { getCurrentTime } = useServices();
  const action = useNextAction(order);
  const lastPressRef = useRef({ label: action.label, time: 0 });

  /** A write is faster than a double tap, whose second tap would run the following action. */
  function runAction(): void {
    const time = getCurrentTime().getTime();
    const lastPress = lastPressRef.current;
    const isRecent = Math.abs(time - lastPress.time) < DOUBLE_TAP_INTERVAL_MS;
    if (isRecent && lastPress.label !== action.label) return;
    lastPressRef.current = { label: action.label, time };
    action.onPress();
  }

  return <Button {...action} onPress={runAction} />;
}
