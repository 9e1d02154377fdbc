import { ImportError } from "@layerworth/core/file-import/import-error";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

interface WorkProgressProps {
  label: string;
  fraction: number;
  stop: { label: string; onPress: () => void };
}

export function WorkProgress({ label, fraction, stop }: WorkProgressProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Card>
      <Row gap="md">
        <Stack gap="sm" fill>
          <Row justify="space-between">
            <Text>{label}</Text>
            <Text tone="neutral" isMono style={{ flexShrink: 0 }}>
              {formatter.formatPercentage(Math.floor(fraction * 100))}
            </Text>
          </Row>
          <ProgressBar fraction={fraction} label={label} />
        </Stack>
        <Button variant="secondary" {...stop} />
      </Row>
    </Card>
  );
}

export function ReadingFailure(props: {
  error: unknown;
  onEnterManually: () => void;
}): ReactElement {
  const { error } = props;
  const { t } = useTranslation();

  function describeCause(): string {
    if (!(error instanceof ImportError)) return t("common.fileOpenFailed");
    if (error.limitName !== null) return t(`fileImport.limit.${error.limitName}`);
    return t(`fileImport.cause.${error.code}`);
  }

  return (
    <EmptyState
      icon={FileX}
      tone="warning"
      title={t("fileImport.failure")}
      message={describeCause()}
    >
      <Button label={t("fileImport.enterManually")} onPress={props.onEnterManually} />
    </EmptyState>
  );
}
