import { createInstance } from "i18next";

import type { Formatter } from "../formatting/formatter";
import { CORE_TRANSLATIONS, type CoreTranslations } from "../i18n/core-translations";
import type { Language } from "../i18n/languages";

type RemovePluralSuffix<Key> = Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key;
type TranslationKey<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? RemovePluralSuffix<Key>
    : `${Key}.${TranslationKey<Tree[Key]>}`;
}[keyof Tree & string];

type DocumentTextKey = TranslationKey<Pick<CoreTranslations, "documents" | "shared">>;
type Translate = (key: DocumentTextKey, values?: Record<string, string | number>) => string;

/** A document has its own language, because a client may not speak that of the app. */
export interface DocumentLocale {
  language: Language;
  formatter: Formatter;
  t: Translate;
}

export function createDocumentLocale(language: Language, formatter: Formatter): DocumentLocale {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CORE_TRANSLATIONS[language] } },
    initAsync: false,
    // The `html` template tag escapes every value.
    interpolation: { escapeValue: false },
  });
  return { language, formatter, t: i18n.t as Translate };
}
