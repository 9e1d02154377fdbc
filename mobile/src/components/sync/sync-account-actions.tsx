import { canSync } from "@layerworth/core/sync/sync-state";
import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { toast } from "sonner-native";

import { useConfirm } from "@/components/ui/confirm-dialog";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useStores } from "@/store/stores-context";
import { usePendingCount, useSyncState } from "@/store/sync-status";
import { useTheme } from "@/theme/theme";

import { useFailureMessage } from "./use-failure-message";

/** Each is a method of the sync engine, and the key of its texts. */
type AccountAction = "signOut" | "signOutEverywhere" | "deleteAccount";

export function SyncAccountActions(): ReactElement | null {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const confirm = useConfirm();
  const getFailureMessage = useFailureMessage();
  const { syncEngine } = useStores();
  const syncState = useSyncState();
  const pendingCount = usePendingCount();
  const [runningAction, setRunningAction] = useState<AccountAction | null>(null);

  function getWarning(action: AccountAction): string | null {
    if (action !== "deleteAccount") {
      return pendingCount > 0 ? t("sync.signOut.pending", { count: pendingCount }) : null;
    }
    const { lastSyncedAt, isPullIncomplete, unreadableKeys } = syncState;
    const isComplete = lastSyncedAt !== null && !isPullIncomplete && unreadableKeys.length === 0;
    return isComplete ? null : t("sync.deleteAccount.incomplete");
  }

  const { run } = useAction(async (action: AccountAction) => {
    const warning = getWarning(action);
    const isConfirmed = await confirm({
      title: t(`sync.${action}.title`),
      message: t(`sync.${action}.message`, { email: syncState.email }),
      details: warning !== null && <Notice tone="warning" message={warning} />,
      confirmLabel: t(`sync.${action}.action`),
      isDestructive: action === "deleteAccount",
    });
    if (!isConfirmed) return;
    setRunningAction(action);
    try {
      await syncEngine[action]();
      toast.success(t(`sync.${action}.done`));
    } catch (error) {
      toast.error(getFailureMessage(error));
    }
    setRunningAction(null);
  });

  function getRowProps(action: AccountAction): {
    title: string;
    trailingIcon: null;
    accessory: ReactElement | false;
    onPress: () => void;
  } {
    return {
      title: t(`sync.${action}.action`),
      trailingIcon: null,
      accessory: runningAction === action && <ActivityIndicator color={colours.mutedText} />,
      onPress: () => run(action),
    };
  }

  if (!canSync(syncState)) return null;
  return (
    <RowGroup>
      <LinkRow icon={LogOut} {...getRowProps("signOut")} />
      <LinkRow
        icon={MonitorSmartphone}
        description={t("sync.signOutEverywhere.description")}
        {...getRowProps("signOutEverywhere")}
      />
      <LinkRow
        icon={Trash2}
        tone="danger"
        description={t("sync.deleteAccount.description")}
        {...getRowProps("deleteAccount")}
      />
    </RowGroup>
  );
}
