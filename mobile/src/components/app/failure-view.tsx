import { UnsupportedFormatError } from "@layerworth/core/storage/format-version";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureView({ error, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const kind = error instanceof UnsupportedFormatError ? "newerData" : "failure";
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
