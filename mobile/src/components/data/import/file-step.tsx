import type { ImportTarget } from "@layerworth/core/catalog-import/fields";
import { SPACING } from "@layerworth/core/theme/tokens";
import Eye from "lucide-react-native/icons/eye";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

import type { FileError } from "../use-picked-file";
import { ExampleSheet } from "./example-sheet";
import { StepBar } from "./step-bar";

const FEATURES = [
  { key: "preview", icon: Eye },
  { key: "noDuplicates", icon: RefreshCw },
  { key: "private", icon: ShieldCheck },
] as const;

interface FileStepProps {
  target: ImportTarget;
  error: FileError | null;
  isReading: boolean;
  onPick: () => void;
}

export function FileStep({ target, error, isReading, onPick }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("data.import.title")}
      footer={
        <Button
          icon={FileSpreadsheet}
          label={t(error ? "data.chooseAnotherFile" : "data.import.chooseFile")}
          isLoading={isReading}
          onPress={onPick}
        />
      }
    >
      <StepBar step="file" />
      {error && <Notice tone="danger" title={error.fileName} message={error.message} />}
      <Stack gap="xs" style={{ marginVertical: SPACING.sm }}>
        <Text role="heading" variant="heading">
          {t("data.import.heading")}
        </Text>
        <Text tone="neutral">{t("data.import.introduction")}</Text>
      </Stack>
      <ExampleSheet target={target} />
      <Stack gap="lg" style={{ marginTop: SPACING.md }}>
        {FEATURES.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <Icon icon={icon} tone="primary" />
            <Text fill>{t(`data.import.feature.${key}`)}</Text>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}
