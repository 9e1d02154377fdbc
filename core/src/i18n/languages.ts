export const LANGUAGES = ["en", "de", "es", "pt"] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  pt: "Português (Brasil)",
};

/** `languageTags` are BCP 47 tags, most preferred first. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((candidate) => candidate === tag.split("-")[0]);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}

/**
 * Returns the locale for numbers and dates. It is the device's own unless the owner has chosen
 * another language than the device's, so a French phone keeps French numbers under English text.
 */
export function selectLocale(languageTags: readonly string[], language: Language): string {
  if (language === selectLanguage(languageTags)) return languageTags[0] ?? language;
  return languageTags.find((tag) => tag.split("-")[0] === language) ?? language;
}
