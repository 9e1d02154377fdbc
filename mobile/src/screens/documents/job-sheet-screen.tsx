import { createDocumentLocale } from "@layerworth/core/documents/document-locale";
import { buildJobSheet } from "@layerworth/core/documents/job-sheet/build-job-sheet";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DocumentScreen } from "@/components/documents/document-screen";
import { MissingOrderScreen } from "@/components/orders/missing-order-screen";
import { useFormatter, useLanguage } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";
import { useRecord } from "@/store/stores-context";

export function JobSheetScreen({ route }: ScreenProps<"JobSheet">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();
  const order = useRecord("orders", route.params.orderId);
  const buildDocument = useMemo(() => {
    if (order === undefined) return null;
    return () => buildJobSheet(order, createDocumentLocale(language, formatter));
  }, [order, language, formatter]);

  if (order === undefined) return <MissingOrderScreen />;
  return (
    <DocumentScreen
      title={`${t("documents.jobSheet.title")} #${formatOrderNumber(order.number)}`}
      subtitle={order.title}
      buildDocument={buildDocument}
      primaryAction="print"
    />
  );
}
