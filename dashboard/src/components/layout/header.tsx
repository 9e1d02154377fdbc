import { PanelLeftClose, PanelLeftOpen } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { matchPath, NavLink, useLocation } from "react-router";
import { useStore } from "zustand";

import { useWorkspace } from "../../data/workspace";
import { usePreferences } from "../../preferences";
import { APP_NAME, BrandMark } from "../ui/brand-mark";
import { IconButton } from "../ui/button";
import { ACCOUNT_ITEM, NAVIGATION_ITEMS } from "./navigation-items";
import { SyncStatus } from "./sync-status";

export function Header(): ReactNode {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const { email, replica } = useWorkspace();
  const businessName = useStore(replica.state, (state) => state.records?.profile[0]?.name);
  const isCollapsed = usePreferences((state) => state.isSidebarCollapsed);
  const item = NAVIGATION_ITEMS.find(({ path }) =>
    matchPath({ path, end: path === "/" }, pathname),
  );
  const title = t(item?.labelKey ?? "notFound.title");

  return (
    <header className="sticky top-0 z-20 flex h-16 shrink-0 items-center gap-3 border-b bg-background px-4">
      <title>{`${title} · ${APP_NAME}`}</title>
      <BrandMark className="size-7 shrink-0 lg:hidden" />
      <div className="flex max-lg:hidden">
        <IconButton
          icon={isCollapsed ? PanelLeftOpen : PanelLeftClose}
          label={t(isCollapsed ? "navigation.expand" : "navigation.collapse")}
          onClick={() => usePreferences.setState({ isSidebarCollapsed: !isCollapsed })}
        />
      </div>
      <div className="min-w-0 flex-1">
        <h1 className="truncate text-base leading-5 font-semibold">{title}</h1>
        <p className="truncate text-xs text-muted">{businessName || email}</p>
      </div>
      <SyncStatus />
      <NavLink
        to={ACCOUNT_ITEM.path}
        aria-label={t(ACCOUNT_ITEM.labelKey)}
        className="-mx-2 grid size-11 shrink-0 place-items-center rounded-control text-muted active:bg-raised aria-[current=page]:text-primary lg:hidden"
      >
        <ACCOUNT_ITEM.icon className="size-5" />
      </NavLink>
    </header>
  );
}
