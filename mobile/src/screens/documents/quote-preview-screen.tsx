import { createDocumentLocale } from "@layerworth/core/documents/document-locale";
import { buildQuote } from "@layerworth/core/documents/quote/build-quote";
import { checkFeature } from "@layerworth/core/entitlements/limits";
import { Formatter } from "@layerworth/core/formatting/formatter";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import Store from "lucide-react-native/icons/store";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "@/components/documents/document-screen";
import { LanguageButton } from "@/components/documents/language-button";
import { QuoteHints } from "@/components/documents/quote-hints";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { IconButton } from "@/components/ui/icon-button";
import { useLogo } from "@/hooks/use-logo";
import { usePlan } from "@/hooks/use-plan";
import { useToday } from "@/hooks/use-today";
import { useFormatter, useLanguage } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";
import { useProfile, useRecord } from "@/store/stores-context";

export function QuotePreviewScreen({
  route,
  navigation,
}: ScreenProps<"QuotePreview">): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const appFormatter = useFormatter();
  const [language, setLanguage] = useState(appLanguage);
  const order = useRecord("orders", route.params.orderId);
  const profile = useProfile();
  const {
    dataUrl: logoDataUrl,
    isLoading: isLogoLoading,
    isMissing: isLogoMissing,
  } = useLogo(profile.logoHash);
  const issueDate = useToday();
  const isWatermarked = checkFeature(usePlan(), "cleanPdf") !== null;

  const locale = useMemo(
    () =>
      createDocumentLocale(
        language,
        language === appLanguage ? appFormatter : new Formatter(language),
      ),
    [language, appLanguage, appFormatter],
  );
  const buildDocument = useMemo(() => {
    if (order === undefined || isLogoLoading) return null;
    return () => buildQuote({ order, profile, logoDataUrl, issueDate, isWatermarked }, locale);
  }, [order, profile, isLogoLoading, logoDataUrl, issueDate, isWatermarked, locale]);

  if (order === undefined) return <MissingOrderScreen />;
  return (
    <DocumentScreen
      title={`${t("documents.quote.title")} #${formatOrderNumber(order.number)}`}
      subtitle={order.clientName || order.title}
      buildDocument={buildDocument}
      primaryAction="share"
      headerActions={
        <>
          <LanguageButton value={language} onChange={setLanguage} />
          <IconButton
            icon={Store}
            label={t("documentsUi.profile.title")}
            onPress={() => navigation.navigate("BusinessProfile")}
          />
        </>
      }
    >
      <QuoteHints
        isWatermarked={isWatermarked}
        isAnonymous={profile.name.trim() === "" && profile.logoHash === null}
        isLogoMissing={isLogoMissing}
      />
    </DocumentScreen>
  );
}
