import type { BusinessProfileFields } from "@layerworth/core/workshop/business-profile";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { LinkRow, RowGroup } from "@/components/ui/link-row";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { BaseRateFields } from "@/components/workshop/base-rate-fields";
import { useRootNavigation } from "@/navigation/routes";
import { useRecords } from "@/store/stores-context";

interface SetupStepProps {
  control: Control<BusinessProfileFields>;
  onAddPrinter: () => void;
}

export function SetupStep({ control, onAddPrinter }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [printer] = useRecords("printers");

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t("onboarding.setup.title")}
        </Text>
        <Text tone="neutral">{t("onboarding.setup.message")}</Text>
      </Stack>
      <Card title={t("workshop.business.rates")}>
        <BaseRateFields control={control} />
      </Card>
      <RowGroup>
        {printer ? (
          <LinkRow
            icon={CircleCheck}
            tone="success"
            title={printer.name}
            description={t("onboarding.setup.printerAdded")}
            onPress={() => navigation.navigate("PrinterForm", { recordId: printer.id })}
          />
        ) : (
          <LinkRow
            icon={Layers}
            title={t("onboarding.setup.addPrinter")}
            description={t("onboarding.setup.addPrinterHint")}
            trailingIcon={Plus}
            onPress={onAddPrinter}
          />
        )}
      </RowGroup>
    </Stack>
  );
}
