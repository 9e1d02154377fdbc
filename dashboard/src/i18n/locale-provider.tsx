import { Formatter } from "@layerworth/core/formatting/formatter";
import { type Language, selectLanguage, selectLocale } from "@layerworth/core/i18n/languages";
import { createInstance, type i18n } from "i18next";
import { createContext, type ReactNode, use, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { usePreferences } from "../preferences";
import { TRANSLATIONS } from "./translations";

interface Locale {
  language: Language;
  formatter: Formatter;
  translator: i18n;
}

const LocaleContext = createContext<Locale | null>(null);

function createLocale(language: Language): Locale {
  const translator = createInstance();
  void translator.init({
    lng: language,
    // Spanish and Portuguese have a plural form for whole millions, which the texts lack.
    fallbackLng: "en",
    resources: {
      [language]: { translation: TRANSLATIONS[language] },
      en: { translation: TRANSLATIONS.en },
    },
    initAsync: false,
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
  const formatter = new Formatter(selectLocale(navigator.languages, language));
  return { language, formatter, translator };
}

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = usePreferences((state) => state.language);
  const language = preference === "system" ? selectLanguage(navigator.languages) : preference;
  const locale = useMemo(() => createLocale(language), [language]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.translator}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (locale === null) throw new Error("useLocale requires a LocaleProvider");
  return locale;
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
