import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@layerworth/core/i18n/languages";
import Languages from "lucide-react-native/icons/languages";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CheckRow } from "@/components/ui/check-row";
import { Dialog } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface LanguageButtonProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Chooses the language of one quote, for a client who does not speak that of the app. */
export function LanguageButton({ value, onChange }: LanguageButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("documentsUi.quote.language");
  const close = (): void => setIsOpen(false);

  function selectLanguage(language: Language): void {
    close();
    onChange(language);
  }

  return (
    <>
      <IconButton icon={Languages} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          onDismiss={close}
          actions={<Button variant="ghost" label={t("common.cancel")} onPress={close} />}
        >
          <View role="radiogroup">
            {LANGUAGES.map((language) => (
              <CheckRow
                key={language}
                role="radio"
                isChecked={language === value}
                onPress={() => selectLanguage(language)}
              >
                <Text variant="input" fill>
                  {LANGUAGE_NAMES[language]}
                </Text>
              </CheckRow>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
