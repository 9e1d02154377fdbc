import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/ui/empty-state";

/** A sync can delete an order while its document is open. */
export function MissingOrderScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={FileQuestionMark}
        title={t("documentsUi.orderMissing.title")}
        message={t("documentsUi.orderMissing.message")}
      />
    </Screen>
  );
}
