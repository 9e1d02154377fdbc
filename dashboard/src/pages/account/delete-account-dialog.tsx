import { normalizeEmail } from "@layerworth/core/sync/credentials";
import { deleteAccount } from "@layerworth/core/sync/requests/auth-requests";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../components/forms/error-notice";
import { ConfirmDialog } from "../../components/ui/confirm-dialog";
import { TextField } from "../../components/ui/field";
import { connection } from "../../data/connection";
import { endSession } from "../../data/session-store";
import { useWorkspace } from "../../data/workspace";

export function DeleteAccountDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useWorkspace();
  const [typedEmail, setTypedEmail] = useState("");
  const deletion = useMutation({
    mutationFn: () => deleteAccount(connection),
    onSuccess: () => endSession("accountDeleted"),
  });
  return (
    <ConfirmDialog
      title={t("account.deleteTitle", { email })}
      description={t("account.deleteDescription")}
      confirmLabel={t("account.delete")}
      isPending={deletion.isPending}
      isConfirmDisabled={normalizeEmail(typedEmail) !== email}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    >
      <TextField
        inputMode="email"
        autoCapitalize="none"
        label={t("account.deleteConfirmation")}
        value={typedEmail}
        onChange={({ target }) => setTypedEmail(target.value)}
      />
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
