import { Bolt, ClipboardList, Disc3, LayoutDashboard, Printer, UserRound } from "lucide-react";

export const OVERVIEW_ITEM = {
  path: "/",
  icon: LayoutDashboard,
  labelKey: "navigation.overview",
} as const;
export const ORDERS_ITEM = {
  path: "/orders",
  icon: ClipboardList,
  labelKey: "shared.collection.orders",
} as const;
export const ACCOUNT_ITEM = {
  path: "/account",
  icon: UserRound,
  labelKey: "navigation.account",
} as const;

export const WORKSHOP_ITEMS = [
  { path: "/printers", icon: Printer, labelKey: "shared.collection.printers" },
  { path: "/materials", icon: Disc3, labelKey: "shared.collection.materials" },
  { path: "/hardware", icon: Bolt, labelKey: "shared.collection.hardware" },
] as const;

export const NAVIGATION_ITEMS = [OVERVIEW_ITEM, ORDERS_ITEM, ...WORKSHOP_ITEMS, ACCOUNT_ITEM];

export type NavigationItem = (typeof NAVIGATION_ITEMS)[number];
