import { PRIVACY_PATH, TERMS_PATH } from "@layerworth/core/api/api-client";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { APP_NAME, BrandMark } from "../ui/brand-mark";

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <p className="flex justify-center gap-2 text-xs text-muted *:p-3.5 *:underline *:underline-offset-2 *:hover:text-foreground">
      <a href={PRIVACY_PATH} target="_blank" rel="noreferrer">
        {t("common.privacy")}
      </a>
      <a href={TERMS_PATH} target="_blank" rel="noreferrer">
        {t("common.terms")}
      </a>
    </p>
  );
}

/** The frame of the pages that are shown without a session. */
export function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center dot-grid p-4">
      <title>{APP_NAME}</title>
      <BrandMark className="size-14" />
      <h1 className="mt-2 text-2xl font-bold tracking-tight">{APP_NAME}</h1>
      <p className="mt-1 mb-7 text-center text-muted">{t("signIn.tagline")}</p>
      <div className="mb-2 w-full max-w-100 rounded-card border bg-card">{children}</div>
      <LegalLinks />
    </main>
  );
}
