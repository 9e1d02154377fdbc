import { RequestError } from "@layerworth/core/sync/requests/request-error";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";

const SECONDS_PER_MINUTE = 60;

/** Returns a function that says what went wrong in a call to the server, and what to do next. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (error) => {
    if (!(error instanceof RequestError)) return t("sync.failure.device");
    const { kind, code, retryAfterSeconds } = error;
    if (code === "invalidEmail" || code === "invalidCode" || code === "mailUnavailable") {
      return t(`sync.failure.${code}`);
    }
    if (kind === "rateLimited") {
      const minutes = Math.ceil((retryAfterSeconds ?? SECONDS_PER_MINUTE) / SECONDS_PER_MINUTE);
      return t("sync.failure.rateLimited", { duration: formatter.formatDuration(minutes) });
    }
    if (kind === "network" || kind === "timeout" || kind === "unauthorized") {
      return t(`sync.failure.${kind}`);
    }
    return t("sync.failure.server");
  };
}
