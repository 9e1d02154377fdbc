import { isOrderActive } from "@layerworth/core/orders/order-status";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";
import { useStore } from "zustand";

import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { usePreferences } from "../../preferences";
import { APP_NAME, BrandMark } from "../ui/brand-mark";
import {
  ACCOUNT_ITEM,
  type NavigationItem,
  ORDERS_ITEM,
  OVERVIEW_ITEM,
  WORKSHOP_ITEMS,
} from "./navigation-items";

function SidebarLink({
  item,
  children,
}: {
  item: NavigationItem;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isCollapsed = usePreferences((state) => state.isSidebarCollapsed);
  return (
    <NavLink
      to={item.path}
      title={isCollapsed ? t(item.labelKey) : undefined}
      className="flex h-11 items-center gap-3 rounded-control px-2.5 font-medium text-muted transition-colors hover:bg-raised hover:text-foreground aria-[current=page]:bg-primary/10 aria-[current=page]:text-primary"
    >
      <item.icon className="size-5 shrink-0" />
      <span className={isCollapsed ? "sr-only" : "shrink-0"}>{t(item.labelKey)}</span>
      {!isCollapsed && children}
    </NavLink>
  );
}

export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { replica } = useWorkspace();
  const isCollapsed = usePreferences((state) => state.isSidebarCollapsed);
  const orders = useStore(replica.state, (state) => state.records?.orders);
  const activeCount = orders?.filter(isOrderActive).length ?? 0;

  return (
    <nav
      aria-label={t("navigation.label")}
      className={clsx(
        "sticky top-0 flex h-dvh shrink-0 flex-col overflow-x-hidden border-r bg-card max-lg:hidden",
        isCollapsed ? "w-16" : "w-64",
      )}
    >
      <div className="flex h-16 shrink-0 items-center gap-2.5 border-b px-4">
        <BrandMark className="size-8 shrink-0" />
        {!isCollapsed && <span className="text-lg font-bold tracking-tight">{APP_NAME}</span>}
      </div>
      <div className="flex-1 space-y-0.5 p-3">
        <SidebarLink item={OVERVIEW_ITEM} />
        <SidebarLink item={ORDERS_ITEM}>
          {activeCount > 0 && (
            <span className="ml-auto font-mono text-xs" title={t("navigation.activeOrders")}>
              {formatter.formatNumber(activeCount)}
            </span>
          )}
        </SidebarLink>
        <div className="flex h-11 items-end px-2.5 pb-1.5 section-label">
          {isCollapsed ? <hr className="mb-3 w-full" /> : t("navigation.workshop")}
        </div>
        {WORKSHOP_ITEMS.map((item) => (
          <SidebarLink key={item.path} item={item} />
        ))}
      </div>
      <div className="border-t p-3">
        <SidebarLink item={ACCOUNT_ITEM} />
      </div>
    </nav>
  );
}
