import { LANGUAGES } from "@layerworth/core/i18n/languages";
import { listTranslationSignatures } from "@layerworth/core/test/translations";

import { TRANSLATIONS } from "./translations";

it.each(LANGUAGES.filter((language) => language !== "en"))(
  "%s has the keys and placeholders of English",
  (language) => {
    expect(listTranslationSignatures(TRANSLATIONS[language])).toEqual(
      listTranslationSignatures(TRANSLATIONS.en),
    );
  },
);
