import { useQuery } from "@tanstack/react-query";
import { CloudOff } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollRestoration } from "react-router";

import { AppShell } from "./components/layout/app-shell";
import { CenteredPage } from "./components/layout/centered-page";
import { Button } from "./components/ui/button";
import { EmptyState } from "./components/ui/empty-state";
import { describeError } from "./data/describe-error";
import { SESSION_QUERY } from "./data/session-requests";
import { useSession } from "./data/session-store";
import { WorkspaceContext } from "./data/workspace";
import { SignInPage } from "./pages/sign-in/sign-in-page";

/** Shows sign-in in place of any page and leaves the URL alone, so that the page comes back. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const { status, workspace } = useSession();
  const { error, refetch } = useQuery(SESSION_QUERY);

  if (status === "signedIn") {
    return (
      <WorkspaceContext key={workspace.email} value={workspace}>
        <AppShell />
        <ScrollRestoration />
      </WorkspaceContext>
    );
  }
  if (status !== "unknown") return <SignInPage />;
  if (error === null) return <main aria-busy className="min-h-dvh dot-grid" />;
  return (
    <CenteredPage>
      <EmptyState
        icon={CloudOff}
        title={t("sync.loadFailedTitle")}
        description={describeError(error, t)}
      >
        <Button onClick={() => void refetch()}>{t("common.retry")}</Button>
      </EmptyState>
    </CenteredPage>
  );
}
