import { Formatter } from "@layerworth/core/formatting/formatter";
import {
  DEFAULT_LANGUAGE,
  type Language,
  selectLanguage,
  selectLocale,
} from "@layerworth/core/i18n/languages";
import { useLocales } from "expo-localization";
import { createInstance, type i18n } from "i18next";
import { createContext, type ReactElement, type ReactNode, use, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { RESOURCES } from "./translations";

interface LocaleState {
  language: Language;
  formatter: Formatter;
}

const LocaleContext = createContext<LocaleState | null>(null);

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

interface LocaleProviderProps {
  /** Null follows the device. */
  preferredLanguage: Language | null;
  children: ReactNode;
}

export function LocaleProvider({ preferredLanguage, children }: LocaleProviderProps): ReactElement {
  const languageTags = useLocales().map((locale) => locale.languageTag);
  const language = preferredLanguage ?? selectLanguage(languageTags);
  const locale = selectLocale(languageTags, language);
  const instance = useMemo(() => createI18n(language), [language]);
  const state = useMemo(() => ({ language, formatter: new Formatter(locale) }), [language, locale]);

  return (
    <I18nextProvider i18n={instance}>
      <LocaleContext value={state}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

function useLocaleState(): LocaleState {
  const state = use(LocaleContext);
  if (state === null) throw new Error("LocaleProvider is missing above this component");
  return state;
}

export function useFormatter(): Formatter {
  return useLocaleState().formatter;
}

export function useLanguage(): Language {
  return useLocaleState().language;
}
