import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/ui/confirm-dialog";
import { useRootNavigation } from "@/navigation/routes";

/**
 * Asks before the screen closes with unsaved changes, also on Android's back button. Returns a
 * function that closes the screen without asking.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const canLeaveRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      canLeaveRef.current ||
      (await confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    canLeaveRef.current = true;
    navigation.goBack();
  };
}
