import { MapPinOff, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";

import { CenteredPage } from "../components/layout/centered-page";
import { Button } from "../components/ui/button";
import { EmptyPage, EmptyState } from "../components/ui/empty-state";

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <EmptyPage icon={MapPinOff} title={t("notFound.title")} description={t("notFound.description")}>
      <Button variant="primary" onClick={() => void navigate("/")}>
        {t("notFound.action")}
      </Button>
    </EmptyPage>
  );
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon={TriangleAlert}
        title={t("crash.title")}
        description={t("crash.description")}
      >
        <Button variant="primary" onClick={() => window.location.reload()}>
          {t("crash.action")}
        </Button>
      </EmptyState>
    </CenteredPage>
  );
}
