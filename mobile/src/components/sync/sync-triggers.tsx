import { listReplacedEdits } from "@layerworth/core/sync/conflicts/replaced-edits";
import { syncAfterEdits } from "@layerworth/core/sync/sync-after-edits";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { toast } from "sonner-native";

import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useStores } from "@/store/stores-context";

/** Only one toast shows at a time, so this one follows the toast of the save or sign-in. */
const REPLACED_TOAST_DELAY_MS = 2000;

function useSyncAfterEdits(): void {
  const { recordStore, syncEngine } = useStores();

  useEffect(() => {
    const edits = syncAfterEdits(recordStore, () => void syncEngine.sync());
    // Timers stop in the background, and the last edit should not wait for the next launch.
    const appState = AppState.addEventListener("change", (state) => {
      if (state !== "active") edits.flush();
    });
    return () => {
      edits.stop();
      appState.remove();
    };
  }, [recordStore, syncEngine]);
}

/** Opens sign-in when the session expires. It waits for the tabs, so that it covers no form. */
function useSignInOnExpiry(): void {
  const { syncEngine } = useStores();
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    let isSignInDue = false;
    const openSignInIfDue = (): void => {
      if (!isSignInDue || navigation?.getRootState()?.routes.length !== 1) return;
      isSignInDue = false;
      navigation.navigate("SignIn");
    };
    const stopWatchingRoutes = navigation?.addListener("state", openSignInIfDue);
    const stopWatchingSession = syncEngine.syncState.state.subscribe(({ value }, previous) => {
      isSignInDue = value.session === "expired" && previous.value.session === "active";
      openSignInIfDue();
    });
    return () => {
      stopWatchingRoutes?.();
      stopWatchingSession();
    };
  }, [navigation, syncEngine]);
}

function useReplacedEditToast(): void {
  const { t } = useTranslation();
  const { recordStore } = useStores();

  useEffect(() => {
    let knownCount = listReplacedEdits(recordStore.state.getState().entries).length;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = recordStore.state.subscribe(({ entries }) => {
      const editCount = listReplacedEdits(entries).length;
      if (editCount !== knownCount) clearTimeout(timer);
      if (editCount > knownCount) {
        timer = setTimeout(() => toast.info(t("sync.replaced.toast")), REPLACED_TOAST_DELAY_MS);
      }
      knownCount = editCount;
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [recordStore, t]);
}

export function SyncTriggers(): null {
  const { syncEngine } = useStores();
  useForegroundEffect(() => void syncEngine.sync());
  useSyncAfterEdits();
  useSignInOnExpiry();
  useReplacedEditToast();
  return null;
}
