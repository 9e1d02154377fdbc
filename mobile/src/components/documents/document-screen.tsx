import { type PrintDocument, renderHtmlPage } from "@layerworth/core/documents/print-document";
import { SPACING } from "@layerworth/core/theme/tokens";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAsyncResult } from "@/hooks/use-async-result";
import { useServices } from "@/services/services-context";

import { DocumentButtons, type RenderedPdf } from "./document-buttons";
import { PageSkeleton } from "./page-skeleton";

interface DocumentScreenProps {
  title: string;
  subtitle: string;
  /** A new identity renders the PDF again. Null while the document's inputs are loading. */
  buildDocument: (() => PrintDocument | Promise<PrintDocument>) | null;
  primaryAction: "print" | "share";
  headerActions?: ReactNode;
  /** Shown above the pages. */
  children?: ReactNode;
}

/** Shows a document as the PDF that will be printed or shared. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { buildDocument } = props;
  const { t } = useTranslation();
  const { printService, PdfViewer } = useServices();
  const renderPdf = useMemo(() => {
    if (buildDocument === null) return null;
    return async (): Promise<RenderedPdf> => {
      const printDocument = await buildDocument();
      const uri = await printService.renderPdf(renderHtmlPage(printDocument));
      return { uri, fileName: printDocument.fileName };
    };
  }, [buildDocument, printService]);
  const [result, retry] = useAsyncResult(renderPdf);
  const [unreadablePdf, setUnreadablePdf] = useState<RenderedPdf | null>(null);
  const pdf = result.status === "ready" && result.value !== unreadablePdf ? result.value : null;
  const header = { title: props.title, subtitle: props.subtitle, actions: props.headerActions };

  if (pdf === null && result.status !== "loading") {
    return (
      <Screen {...header}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t("documentsUi.renderFailed.title")}
          message={t("documentsUi.renderFailed.message")}
        >
          <Button label={t("common.retry")} onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={<DocumentButtons pdf={pdf} primaryAction={props.primaryAction} />}
    >
      <View style={styles.content}>
        {props.children}
        {pdf ? <PdfViewer uri={pdf.uri} onError={() => setUnreadablePdf(pdf)} /> : <PageSkeleton />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, padding: SPACING.md, paddingBottom: 0, overflow: "hidden" },
});
