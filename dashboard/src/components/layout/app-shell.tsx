import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Outlet } from "react-router";

import { usePolling } from "../../data/use-polling";
import { UnsavedChangesGuard } from "../forms/unsaved-changes-guard";
import { Toaster } from "../ui/toaster";
import { Header } from "./header";
import { Sidebar } from "./sidebar";
import { TabBar } from "./tab-bar";

export function AppShell(): ReactNode {
  const { t } = useTranslation();
  usePolling();
  return (
    <div className="flex min-h-dvh">
      <a
        href="#content"
        className="fixed top-2 left-2 z-50 rounded-control bg-primary px-4 py-3 font-semibold text-on-primary not-focus:-translate-y-20"
      >
        {t("navigation.skip")}
      </a>
      <Sidebar />
      <div className="flex min-w-0 flex-1 flex-col">
        <Header />
        <main id="content" className="flex-1 dot-grid p-4 lg:p-6">
          <div className="@container/page mx-auto max-w-400 space-y-4">
            <Outlet />
          </div>
        </main>
        <TabBar />
      </div>
      <UnsavedChangesGuard />
      <Toaster />
    </div>
  );
}
