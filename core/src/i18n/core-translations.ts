import type { Language } from "./languages";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { pt } from "./locales/pt";

export type CoreTranslations = typeof en;

/** Text that the phone app, the dashboard and the documents share. */
export const CORE_TRANSLATIONS: Record<Language, CoreTranslations> = { en, de, es, pt };
