import { ClipboardList, SquareKanban, Table2 } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";

import { EmptyPage } from "../../components/ui/empty-state";
import { useRecords } from "../../data/workspace";

const VIEWS = [
  { path: "/orders", icon: SquareKanban, labelKey: "orders.board" },
  { path: "/orders/table", icon: Table2, labelKey: "orders.table" },
] as const;

export function OrdersLayout({
  tools,
  children,
}: {
  tools: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { orders } = useRecords();
  if (orders.every((order) => order.deleted)) {
    return (
      <EmptyPage
        icon={ClipboardList}
        title={t("orders.emptyTitle")}
        description={t("orders.emptyDescription")}
      />
    );
  }
  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <nav aria-label={t("orders.views")} className="flex border-b max-sm:w-full">
          {VIEWS.map(({ path, icon: Icon, labelKey }) => (
            <NavLink
              key={path}
              to={path}
              end
              className="-mb-px flex h-11 flex-1 items-center justify-center gap-2 border-b-2 border-transparent px-5 font-medium text-muted hover:text-foreground aria-[current=page]:border-primary aria-[current=page]:text-primary"
            >
              <Icon className="size-4" />
              {t(labelKey)}
            </NavLink>
          ))}
        </nav>
        <div className="flex flex-wrap items-center gap-2 max-sm:w-full">{tools}</div>
      </div>
      {children}
    </>
  );
}
