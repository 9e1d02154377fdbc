import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@layerworth/core/i18n/languages";
import { SPACING } from "@layerworth/core/theme/tokens";
import Archive from "lucide-react-native/icons/archive";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Shield from "lucide-react-native/icons/shield";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlanCard } from "@/components/billing/plan-card";
import { Select } from "@/components/form/select";
import { Screen } from "@/components/layout/screen";
import { SyncAccountActions } from "@/components/sync/sync-account-actions";
import { SyncSection } from "@/components/sync/sync-section";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Stack } from "@/components/ui/stack";
import { useAction } from "@/hooks/use-action";
import { useOpenLink } from "@/hooks/use-open-link";
import { useRootNavigation } from "@/navigation/routes";
import { useServices } from "@/services/services-context";
import { useStoredValue, useStores } from "@/store/stores-context";

const DEVICE_LANGUAGE = "device";

function LanguageSelect(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { language } = useStoredValue(preferences);
  const saving = useAction((selected: Language | null) =>
    preferences.updateValue((current) => ({ ...current, language: selected })),
  );

  return (
    <Select<Language | typeof DEVICE_LANGUAGE>
      label={t("account.language")}
      options={[
        { value: DEVICE_LANGUAGE, label: t("account.deviceLanguage") },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={language ?? DEVICE_LANGUAGE}
      onChange={(value) => saving.run(value === DEVICE_LANGUAGE ? null : value)}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { apiUrl } = useServices();
  const openLink = useOpenLink();

  return (
    <Screen title={t("common.tabs.account")} exit="none">
      <Stack gap="lg">
        <PlanCard />
        <SyncSection />
        <RowGroup title={t("account.business")}>
          <LinkRow
            icon={Store}
            title={t("account.profile")}
            description={t("account.profileHint")}
            onPress={() => navigation.navigate("BusinessProfile")}
          />
          <LinkRow
            icon={FileSpreadsheet}
            title={t("account.export")}
            description={t("account.exportHint")}
            onPress={() => navigation.navigate("Export")}
          />
          <LinkRow
            icon={Archive}
            title={t("account.backup")}
            description={t("account.backupHint")}
            onPress={() => navigation.navigate("Backup")}
          />
        </RowGroup>
        <RowGroup title={t("account.app")}>
          <View style={{ padding: SPACING.md }}>
            <LanguageSelect />
          </View>
          <LinkRow
            icon={Shield}
            title={t("account.privacy")}
            trailingIcon={ExternalLink}
            onPress={() => openLink(`${apiUrl}/privacy`)}
          />
          <LinkRow
            icon={ScrollText}
            title={t("account.terms")}
            trailingIcon={ExternalLink}
            onPress={() => openLink(`${apiUrl}/terms`)}
          />
        </RowGroup>
        <SyncAccountActions />
      </Stack>
    </Screen>
  );
}
