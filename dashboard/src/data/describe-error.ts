import { RequestError } from "@layerworth/core/sync/requests/request-error";
import type { TFunction } from "i18next";

import { SaveError } from "./save-error";

/** Returns a sentence that tells the owner what went wrong and what to do next. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof SaveError) {
    return t(`errors.${error.kind}`, { reasons: error.reasons.join(" ") });
  }
  if (!(error instanceof RequestError)) return t("errors.unexpected");
  switch (error.kind) {
    case "network":
    case "timeout":
      return t("errors.network");
    case "unauthorized":
      return t("signIn.expired");
    case "rateLimited":
      return t("errors.rateLimited", {
        count: Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60)),
      });
    case "unavailable":
      return t(error.code === "mailUnavailable" ? "errors.mail" : "errors.server");
    case "server":
      return t(error.code === "csrfFailed" ? "errors.unexpected" : "errors.server");
    default:
      return t("errors.unexpected");
  }
}
