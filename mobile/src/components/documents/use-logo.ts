import { createLogoDataUrl } from "@layerworth/core/workshop/logo";
import { useCallback } from "react";

import { useServices } from "@/services/services-context";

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
  const readDataUrl = useCallback(async () => {
    const bytes = logoHash === null ? null : await logoStore.readLogo(logoHash);
    return bytes && createLogoDataUrl(bytes);
  }, [logoHash, logoStore]);
  const [result, reload] = useAsyncResult(readDataUrl);

  const isLoading = result.status === "loading";
  const dataUrl = result.status === "ready" ? result.value : null;
  const isMissing = logoHash !== null && !isLoading && dataUrl === null;
  return { isLoading, isMissing, dataUrl, reload };
}
