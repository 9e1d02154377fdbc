import { ORDER_STATUSES, type OrderStatus } from "@layerworth/core/orders/order";
import type { OrdersByStage } from "@layerworth/core/orders/order-list";
import type { OrderStage } from "@layerworth/core/orders/order-status";
import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import FileText from "lucide-react-native/icons/file-text";
import Layers from "lucide-react-native/icons/layers";
import PackageCheck from "lucide-react-native/icons/package-check";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useFormatter } from "@/i18n/locale-provider";

const ICON_BY_STAGE: Record<OrderStage, LucideIcon> = {
  open: FileText,
  queue: Layers,
  done: PackageCheck,
  declined: Archive,
};

export function EmptyStage(props: { stage: OrderStage; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICON_BY_STAGE[props.stage]}
      title={t(`orders.list.emptyStage.${props.stage}.title`)}
      message={t(`orders.list.emptyStage.${props.stage}.message`)}
    >
      {props.children}
    </EmptyState>
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t("common.noMatches.title")}
      message={t("common.noMatches.message")}
    />
  );
}

interface NoMatchesInStatusProps {
  status: OrderStatus;
  matches: OrdersByStage;
  onSelectStatus: (status: OrderStatus) => void;
}

/** Leads to the other segments that do have matches. */
export function NoMatchesInStatus(props: NoMatchesInStatusProps): ReactElement {
  const { status, matches, onSelectStatus } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (Object.values(matches).every((orders) => orders.length === 0)) return <NoMatches />;

  return (
    <EmptyState
      icon={SearchX}
      title={t("orders.list.noMatchesHere", { stage: t(`shared.status.${status}`) })}
    >
      {ORDER_STATUSES.filter((other) => matches[other].length > 0).map((other) => (
        <Button
          key={other}
          variant="secondary"
          label={t("orders.list.showMatches", {
            countText: formatter.formatNumber(matches[other].length),
            stage: t(`shared.status.${other}`),
          })}
          onPress={() => onSelectStatus(other)}
        />
      ))}
    </EmptyState>
  );
}
