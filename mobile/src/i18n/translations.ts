import { CORE_TRANSLATIONS } from "@layerworth/core/i18n/core-translations";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { pt } from "./locales/pt";

export const RESOURCES = {
  en: { translation: { ...CORE_TRANSLATIONS.en, ...en } },
  de: { translation: { ...CORE_TRANSLATIONS.de, ...de } },
  es: { translation: { ...CORE_TRANSLATIONS.es, ...es } },
  pt: { translation: { ...CORE_TRANSLATIONS.pt, ...pt } },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)["en"];
  }
}
