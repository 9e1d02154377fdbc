import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useBlocker } from "react-router";

import { useWorkspace } from "../../data/workspace";
import { ConfirmDialog } from "../ui/confirm-dialog";

/** Asks before unsaved text is lost. Sheets are opened by the URL, so closing one is a navigation. */
export function UnsavedChangesGuard(): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const blocker = useBlocker(() => drafts.size > 0);

  useEffect(() => {
    const confirmUnload = (event: BeforeUnloadEvent): void => {
      if (drafts.size > 0) event.preventDefault();
    };
    window.addEventListener("beforeunload", confirmUnload);
    return () => window.removeEventListener("beforeunload", confirmUnload);
  }, [drafts]);

  if (blocker.state !== "blocked") return null;
  return (
    <ConfirmDialog
      title={t("form.discardTitle")}
      description={t("form.discardDescription")}
      confirmLabel={t("form.discard")}
      cancelLabel={t("form.keepEditing")}
      onCancel={blocker.reset}
      onConfirm={() => {
        drafts.clear();
        blocker.proceed();
      }}
    />
  );
}
