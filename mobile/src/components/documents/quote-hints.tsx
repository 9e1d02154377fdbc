import { checkFeature } from "@layerworth/core/entitlements/limits";
import ImageOff from "lucide-react-native/icons/image-off";
import Sparkles from "lucide-react-native/icons/sparkles";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { usePlanGuard } from "@/hooks/use-plan";
import { useRootNavigation } from "@/navigation/routes";

interface QuoteHintsProps {
  isWatermarked: boolean;
  /** The profile has neither a name nor a logo. */
  isAnonymous: boolean;
  isLogoMissing: boolean;
}

/** What the owner may want to fix before sending the quote. */
export function QuoteHints(props: QuoteHintsProps): ReactElement | null {
  const { isWatermarked, isAnonymous, isLogoMissing } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const guardPlan = usePlanGuard();
  if (!isWatermarked && !isAnonymous && !isLogoMissing) return null;

  const openProfile = (): void => navigation.navigate("BusinessProfile");
  return (
    <ScrollView style={styles.container} alwaysBounceVertical={false}>
      <RowGroup>
        {isWatermarked && (
          <LinkRow
            icon={Sparkles}
            tone="primary"
            title={t("documentsUi.quote.removeWatermark")}
            description={t("documentsUi.quote.removeWatermarkHint")}
            onPress={() => void guardPlan((plan) => checkFeature(plan, "cleanPdf"))}
          />
        )}
        {isAnonymous && (
          <LinkRow
            icon={Store}
            title={t("documentsUi.quote.completeProfile")}
            description={t("documentsUi.quote.completeProfileHint")}
            onPress={openProfile}
          />
        )}
        {isLogoMissing && (
          <LinkRow
            icon={ImageOff}
            tone="warning"
            title={t("documentsUi.quote.logoMissing")}
            description={t("documentsUi.logo.missing")}
            onPress={openProfile}
          />
        )}
      </RowGroup>
    </ScrollView>
  );
}

// With large text the hints scroll, so that they leave room for the page.
const styles = StyleSheet.create({ container: { flexGrow: 0, flexShrink: 0, maxHeight: "40%" } });
