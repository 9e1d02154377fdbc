import { checkNewOrder, checkOrderEdit } from "@layerworth/core/entitlements/limits";
import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useConfirm } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { usePlanGuard } from "@/hooks/use-plan";
import { useRootNavigation } from "@/navigation/routes";
import { useResultRequest } from "@/navigation/screen-results";
import { useStores } from "@/store/stores-context";

export interface RecordActions {
  editOrder: () => void;
  duplicateOrder: () => void;
  deleteOrder: () => void;
}

export function useRecordActions(order: Order): RecordActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const guardPlan = usePlanGuard();
  const requestResult = useResultRequest();

  const editOrder = useAction(async () => {
    if (!(await guardPlan((plan) => checkOrderEdit(plan, order)))) return;
    navigation.navigate("OrderForm", { orderId: order.id });
  });

  const duplicateOrder = useAction(async () => {
    if (!(await guardPlan((plan) => checkNewOrder(plan, order.jobs)))) return;
    const duplicate = await requestResult("OrderForm", { sourceOrder: order });
    if (duplicate) navigation.replace("OrderDetail", { orderId: duplicate.id });
  });

  const deleteOrder = useAction(async () => {
    const messageKey = order.status === "done" ? "doneMessage" : "message";
    const isConfirmed = await confirm({
      title: t("orders.delete.title", { title: order.title }),
      message: t(`orders.delete.${messageKey}`, { number: formatOrderNumber(order.number) }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recordStore.deleteRecord("orders", order.id);
    navigation.goBack();
    toast.success(t("orders.delete.done"));
  });

  return {
    editOrder: editOrder.run,
    duplicateOrder: duplicateOrder.run,
    deleteOrder: deleteOrder.run,
  };
}
