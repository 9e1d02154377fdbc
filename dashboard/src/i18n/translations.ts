import { CORE_TRANSLATIONS } from "@layerworth/core/i18n/core-translations";
import type { Language } from "@layerworth/core/i18n/languages";

import de from "./locales/de/dashboard.json";
import en from "./locales/en/dashboard.json";
import es from "./locales/es/dashboard.json";
import pt from "./locales/pt/dashboard.json";

export const TRANSLATIONS = {
  en: { ...CORE_TRANSLATIONS.en, ...en },
  de: { ...CORE_TRANSLATIONS.de, ...de },
  es: { ...CORE_TRANSLATIONS.es, ...es },
  pt: { ...CORE_TRANSLATIONS.pt, ...pt },
} satisfies Record<Language, object>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}
