import { applyOpacity, SPACING } from "@layerworth/core/theme/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileCheck from "lucide-react-native/icons/file-check";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCardStyle } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/services/services-context";
import { useTheme } from "@/theme/theme";

import type { JobForm } from "./job-form";
import { useFileImport } from "./use-file-import";

export function ImportCard({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { fileService } = useServices();
  const importFile = useFileImport(form);
  const fileName = useWatch({ control: form.control, name: "sourceFileName" });
  const picking = useAction(async () => {
    const file = await fileService.pickFile();
    if (file) await importFile(file);
  }, t("common.fileOpenFailed"));
  const tint = {
    borderColor: applyOpacity(colours.primary, 0.45),
    backgroundColor: applyOpacity(colours.primary, 0.07),
  };

  return (
    <Touchable
      aria-label={t("calculator.import.title")}
      accessibilityHint={fileName ?? t("calculator.import.hint")}
      onPress={picking.run}
      style={[useCardStyle(), fileName === null && tint, { padding: SPACING.md }]}
    >
      <Row gap="md">
        <IconTile
          icon={fileName === null ? FileUp : FileCheck}
          tone={fileName === null ? "primary" : "success"}
        />
        <Stack gap="none" fill>
          <Text
            variant="title"
            numberOfLines={fileName === null ? undefined : 1}
            ellipsizeMode="middle"
          >
            {fileName ?? t("calculator.import.title")}
          </Text>
          <Text variant="caption" tone="neutral">
            {t(fileName === null ? "calculator.import.hint" : "calculator.import.replaceHint")}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="neutral" size={18} />
      </Row>
    </Touchable>
  );
}
