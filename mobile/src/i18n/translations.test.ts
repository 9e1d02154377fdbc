import { listTranslationSignatures } from "@layerworth/core/test/translations";

import { RESOURCES } from "./translations";

it.each(["de", "es", "pt"])("has every English key and placeholder in %s", (language) => {
  expect(listTranslationSignatures(RESOURCES[language])).toEqual(
    listTranslationSignatures(RESOURCES.en),
  );
});
