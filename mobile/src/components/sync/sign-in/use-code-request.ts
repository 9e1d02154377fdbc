import { requestSignInCode } from "@layerworth/core/sync/requests/auth-requests";

import { useLanguage } from "@/i18n/locale-provider";
import { useServices } from "@/services/services-context";

/** Returns a function that has a sign-in code e-mailed in the app's language. */
export function useCodeRequest(): (email: string) => Promise<void> {
  const { apiClient } = useServices();
  const language = useLanguage();
  return (email) => requestSignInCode({ apiClient }, email, language);
}
