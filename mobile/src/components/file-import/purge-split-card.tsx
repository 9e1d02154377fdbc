import type { PrintUsage } from "@layerworth/core/calculator/print-usage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { Stack } from "@/components/ui/stack";
import { StackedBar } from "@/components/ui/stacked-bar";
import { LegendDot } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

export function PurgeSplitCard({
  usage,
  modelGrams,
}: {
  usage: PrintUsage;
  modelGrams: number;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { chartColours } = useTheme();
  const totalGrams = modelGrams + usage.purgeGrams;
  const parts = [
    { label: t("fileImport.model"), value: modelGrams, colour: chartColours.material },
    {
      label: t("shared.breakdown.purge"),
      value: usage.purgeGrams - usage.firmwarePurgeGrams,
      colour: chartColours.purge,
    },
    {
      label: t("fileImport.firmwareFlush"),
      value: usage.firmwarePurgeGrams,
      colour: chartColours.buffer,
    },
  ].filter((part) => part.value >= 0.005);

  return (
    <Card
      title={t(
        usage.weightBasis === "plate" && usage.plates > 1
          ? "fileImport.splitPerPlate"
          : "fileImport.split",
      )}
    >
      <StackedBar segments={parts} />
      <Stack gap="sm">
        {parts.map(({ label, value, colour }) => (
          <DetailRow
            key={label}
            label={label}
            note={formatter.formatPercentage(Math.round((value / totalGrams) * 100))}
            value={formatter.formatGrams(value)}
            leading={<LegendDot colour={colour} />}
          />
        ))}
        {usage.colourChanges > 0 && (
          <>
            <Divider />
            <DetailRow
              label={t("calculator.purge.colourChanges")}
              value={formatter.formatNumber(usage.colourChanges)}
            />
          </>
        )}
      </Stack>
      {usage.firmwarePurgeGrams > 0 && (
        <Text variant="caption" tone="neutral">
          {t("fileImport.firmwareFlushHint")}
        </Text>
      )}
    </Card>
  );
}
