import { checkReopen, checkStatusChange } from "@layerworth/core/entitlements/limits";
import { getLocalMonth } from "@layerworth/core/orders/months";
import type { Order, OrderStatus } from "@layerworth/core/orders/order";
import { changeOrderStatus, declineOrder, reopenOrder } from "@layerworth/core/orders/order-status";
import { findOrderShortages } from "@layerworth/core/workshop/stock-shortage";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useConfirm } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { usePlanGuard } from "@/hooks/use-plan";
import { useFormatter } from "@/i18n/locale-provider";
import { playHaptic } from "@/services/haptics";
import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";

import { ShortageList } from "./shortage-list";

export interface StatusActions {
  changeStatus: (status: OrderStatus) => void;
  decline: () => void;
  reopen: () => void;
}

export function useStatusActions(order: Order): StatusActions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getCurrentTime } = useServices();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const guardPlan = usePlanGuard();

  async function saveChange(change: (current: Order) => Order, message: string): Promise<void> {
    await recordStore.changeRecord("orders", order.id, change);
    playHaptic("success");
    toast.success(message);
  }

  async function confirmStock(): Promise<boolean> {
    const shortages = findOrderShortages(order, recordStore.getRecords());
    if (shortages.length === 0) return true;
    return confirm({
      title: t("orders.stock.title"),
      message: t("orders.stock.message"),
      details: <ShortageList shortages={shortages} />,
      confirmLabel: t("orders.stock.confirm"),
    });
  }

  /** Moving back clears `completedAt`, and a second move to Done would count in today's month. */
  async function confirmPastMonth(): Promise<boolean> {
    const month = order.completedAt === null ? null : getLocalMonth(order.completedAt);
    if (month === null || month === getLocalMonth(getCurrentTime())) return true;
    const textValues = { month: formatter.formatMonth(month) };
    return confirm({
      title: t("orders.status.pastMonth.title", textValues),
      message: t("orders.status.pastMonth.message"),
      confirmLabel: t("orders.status.pastMonth.confirm"),
    });
  }

  const changeStatus = useAction(async (status: OrderStatus) => {
    if (status === order.status) return;
    if (!(await guardPlan((plan) => checkStatusChange(plan, order, status)))) return;
    if (!(await (status === "done" ? confirmStock() : confirmPastMonth()))) return;
    await saveChange(
      (current) => changeOrderStatus(current, status, getCurrentTime()),
      t("orders.status.moved", { status: t(`shared.status.${status}`) }),
    );
  });

  const decline = useAction(() =>
    saveChange((current) => declineOrder(current, getCurrentTime()), t("orders.status.declined")),
  );

  const reopen = useAction(async () => {
    if (!(await guardPlan((plan) => checkReopen(plan, order)))) return;
    await saveChange(reopenOrder, t("orders.status.reopened"));
  });

  return { changeStatus: changeStatus.run, decline: decline.run, reopen: reopen.run };
}
