import { selectLanguage, selectLocale } from "./languages";

it("selects the first device language that is translated", () => {
  expect(selectLanguage(["fr-FR", "de-CH", "en-GB"])).toBe("de");
});

it("falls back to English", () => {
  expect(selectLanguage(["ja-JP"])).toBe("en");
});

it.each([
  [["de-CH"], "de", "de-CH"],
  [["fr-FR"], "en", "fr-FR"],
  [["fr-FR", "en-US"], "en", "fr-FR"],
  [["en-US"], "de", "de"],
])("formats for a device in %j with the language %s as %s", (languageTags, language, expected) => {
  expect(selectLocale(languageTags, language)).toBe(expected);
});
