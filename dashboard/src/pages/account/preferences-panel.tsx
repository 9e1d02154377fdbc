import { LANGUAGE_NAMES, LANGUAGES } from "@layerworth/core/i18n/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components/ui/field";
import { Panel } from "../../components/ui/panel";
import { usePreferences } from "../../preferences";

export function PreferencesPanel(): ReactNode {
  const { t } = useTranslation();
  const { language, colourScheme } = usePreferences();
  const systemOption = { value: "system", label: t("account.followBrowser") };
  return (
    <Panel title={t("account.preferences")} subtitle={t("account.preferencesSubtitle")}>
      <div className="grid gap-4 p-4 sm:grid-cols-2">
        <SelectField
          label={t("account.language")}
          options={[
            systemOption,
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={({ target }) =>
            usePreferences.setState({ language: target.value as typeof language })
          }
        />
        <SelectField
          label={t("account.appearance")}
          options={[
            systemOption,
            { value: "dark", label: t("account.dark") },
            { value: "light", label: t("account.light") },
          ]}
          value={colourScheme}
          onChange={({ target }) =>
            usePreferences.setState({ colourScheme: target.value as typeof colourScheme })
          }
        />
      </div>
    </Panel>
  );
}
