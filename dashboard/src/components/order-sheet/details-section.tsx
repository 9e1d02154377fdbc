import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import type { Order } from "@layerworth/core/orders/order";
import { isOrderActive } from "@layerworth/core/orders/order-status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../i18n/locale-provider";
import { STAGE_ICONS } from "../orders/stages";
import { Button } from "../ui/button";
import { DetailRow } from "../ui/detail-row";
import { SheetSection } from "../ui/sheet";

export function DetailsSection({
  order,
  onDecline,
}: {
  order: Order;
  onDecline(): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <SheetSection title={t("order.details")}>
      <dl>
        <DetailRow label={t("order.client")}>{order.clientName || EMPTY_VALUE}</DetailRow>
        <DetailRow label={t("order.contact")}>
          <span className="whitespace-pre-line">{order.clientContact || EMPTY_VALUE}</span>
        </DetailRow>
        <DetailRow label={t("order.channel")}>{t(`shared.channel.${order.channel}`)}</DetailRow>
        <DetailRow label={t("order.created")}>{formatter.formatDate(order.createdAt)}</DetailRow>
        <DetailRow label={t("order.completed")}>
          {order.completedAt === null ? EMPTY_VALUE : formatter.formatDate(order.completedAt)}
        </DetailRow>
      </dl>
      {isOrderActive(order) && (
        <Button icon={STAGE_ICONS.declined} onClick={onDecline}>
          {t("move.decline")}
        </Button>
      )}
    </SheetSection>
  );
}
