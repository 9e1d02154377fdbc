import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";

import { ORDERS_ITEM, OVERVIEW_ITEM, WORKSHOP_ITEMS } from "./navigation-items";

/** Replaces the sidebar on a narrow screen, where the header links to the account. */
export function TabBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <nav
      aria-label={t("navigation.label")}
      className="sticky bottom-0 z-20 flex border-t bg-card pb-[env(safe-area-inset-bottom)] lg:hidden"
    >
      {[OVERVIEW_ITEM, ORDERS_ITEM, ...WORKSHOP_ITEMS].map((item) => (
        <NavLink
          key={item.path}
          to={item.path}
          className="flex h-14 min-w-0 flex-1 flex-col items-center justify-center gap-1 text-[0.6875rem] font-medium text-muted -outline-offset-2! active:bg-raised aria-[current=page]:text-primary"
        >
          <item.icon className="size-5" />
          <span className="max-w-full truncate">{t(item.labelKey)}</span>
        </NavLink>
      ))}
    </nav>
  );
}
