import { requestSignInCode } from "@layerworth/core/sync/requests/auth-requests";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { connection } from "../../data/connection";
import { useLocale } from "../../i18n/locale-provider";

export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { language } = useLocale();
  return useMutation({
    mutationFn: (email: string) => requestSignInCode(connection, email, language),
  });
}
