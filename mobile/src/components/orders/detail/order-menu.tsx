import { type Order, ORDER_STATUSES } from "@layerworth/core/orders/order";
import { isOrderActive } from "@layerworth/core/orders/order-status";
import Archive from "lucide-react-native/icons/archive";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { IconButton } from "@/components/ui/icon-button";

import { useRecalculation } from "./use-recalculation";
import { useRecordActions } from "./use-record-actions";
import { useStatusActions } from "./use-status-actions";

/** The header's Edit button and its menu. */
export function OrderMenu({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { editOrder, duplicateOrder, deleteOrder } = useRecordActions(order);
  const { changeStatus, decline } = useStatusActions(order);
  const recalculate = useRecalculation(order);

  const previousStatus = ORDER_STATUSES[ORDER_STATUSES.indexOf(order.status) - 1];
  const moveBackAction: MenuAction | undefined = previousStatus && {
    icon: Undo2,
    title: t("orders.status.moveBack", { status: t(`shared.status.${previousStatus}`) }),
    onPress: () => changeStatus(previousStatus),
  };
  const declineAction: MenuAction = {
    icon: Archive,
    title: t("orders.status.decline"),
    description: t("orders.status.declineHint"),
    onPress: decline,
  };
  const actions: MenuAction[] = [
    {
      icon: Copy,
      title: t("orders.duplicate.action"),
      description: t("orders.duplicate.hint"),
      onPress: duplicateOrder,
    },
    {
      icon: RefreshCw,
      title: t("orders.recalculate.action"),
      description: t("orders.recalculate.hint"),
      onPress: recalculate,
    },
    ...(moveBackAction && order.declinedAt === null ? [moveBackAction] : []),
    ...(isOrderActive(order) ? [declineAction] : []),
    { icon: Trash, title: t("common.delete"), tone: "danger", onPress: deleteOrder },
  ];

  return (
    <>
      <IconButton icon={Pencil} label={t("common.edit")} onPress={editOrder} />
      <ActionMenu actions={actions} />
    </>
  );
}
