import { useMutation } from "@tanstack/react-query";
import { LogOut, MonitorSmartphone, Trash2 } from "lucide-react";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../components/forms/error-notice";
import { LegalLinks } from "../../components/layout/centered-page";
import { Button } from "../../components/ui/button";
import { ConfirmDialog } from "../../components/ui/confirm-dialog";
import { Panel } from "../../components/ui/panel";
import { signOut } from "../../data/session-requests";
import { useWorkspace } from "../../data/workspace";
import { DeleteAccountDialog } from "./delete-account-dialog";
import { PreferencesPanel } from "./preferences-panel";

function ActionRow({
  title,
  description,
  children,
}: {
  title: string;
  description: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="flex flex-wrap items-center gap-x-6 gap-y-3 p-4">
      <div className="min-w-0 flex-1 basis-64">
        <p className="font-medium wrap-anywhere">{title}</p>
        <p className="text-muted">{description}</p>
      </div>
      {children}
    </div>
  );
}

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const { email } = useWorkspace();
  const [dialog, setDialog] = useState<"signOutEverywhere" | "deleteAccount" | null>(null);
  const signOutHere = useMutation({ mutationFn: () => signOut(false) });
  const signOutEverywhere = useMutation({ mutationFn: () => signOut(true) });

  function closeDialog(): void {
    signOutEverywhere.reset();
    setDialog(null);
  }

  return (
    <div className="mx-auto max-w-3xl space-y-4">
      <ErrorNotice title={t("account.signOutFailed")} error={signOutHere.error} />
      <Panel title={t("account.session")}>
        <div className="divide-y">
          <ActionRow title={email} description={t("account.signOutDescription")}>
            <Button
              icon={LogOut}
              isPending={signOutHere.isPending}
              onClick={() => signOutHere.mutate()}
            >
              {t("account.signOut")}
            </Button>
          </ActionRow>
          <ActionRow
            title={t("account.allDevices")}
            description={t("account.signOutEverywhereDescription")}
          >
            <Button icon={MonitorSmartphone} onClick={() => setDialog("signOutEverywhere")}>
              {t("account.signOutEverywhere")}
            </Button>
          </ActionRow>
        </div>
      </Panel>
      <PreferencesPanel />
      <Panel title={t("account.data")}>
        <ActionRow title={t("account.delete")} description={t("account.deleteDescription")}>
          <Button variant="danger" icon={Trash2} onClick={() => setDialog("deleteAccount")}>
            {t("account.delete")}
          </Button>
        </ActionRow>
      </Panel>
      <LegalLinks />
      {dialog === "signOutEverywhere" && (
        <ConfirmDialog
          title={t("account.signOutEverywhereTitle")}
          description={t("account.signOutEverywhereDescription")}
          confirmLabel={t("account.signOutEverywhere")}
          isPending={signOutEverywhere.isPending}
          onConfirm={() => signOutEverywhere.mutate()}
          onCancel={closeDialog}
        >
          <ErrorNotice error={signOutEverywhere.error} />
        </ConfirmDialog>
      )}
      {dialog === "deleteAccount" && <DeleteAccountDialog onCancel={closeDialog} />}
    </div>
  );
}
