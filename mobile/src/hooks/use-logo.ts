import { createLogoDataUrl } from "@layerworth/core/workshop/logo";
import { useCallback, useEffect } from "react";

import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";

import { useAsyncResult } from "./use-async-result";

export interface Logo {
  isLoading: boolean;
  /** The profile names a logo that this phone has not downloaded or cannot read. */
  isMissing: boolean;
  dataUrl: string | null;
  reload: () => void;
}

export function useLogo(logoHash: string | null): Logo {
  const { logoStore } = useServices();
  const { syncEngine } = useStores();
  const readDataUrl = useCallback(async () => {
    const bytes = logoHash === null ? null : await logoStore.readLogo(logoHash);
    return bytes && createLogoDataUrl(bytes);
  }, [logoHash, logoStore]);
  const [result, reload] = useAsyncResult(readDataUrl);

  const isLoading = result.status === "loading";
  const dataUrl = result.status === "ready" ? result.value : null;
  const isMissing = logoHash !== null && !isLoading && dataUrl === null;

  // A sync downloads the logo after the profile that names it.
  useEffect(() => {
    if (!isMissing) return;
    return syncEngine.activity.subscribe(({ isSyncing, error, logoStatus }) => {
      if (!isSyncing && error === null && logoStatus === "synced") reload();
    });
  }, [isMissing, reload, syncEngine]);

  return { isLoading, isMissing, dataUrl, reload };
}
