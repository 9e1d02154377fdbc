import type { SlicedPlate } from "@layerworth/core/file-import/import-result";
import { jobSchema } from "@layerworth/core/orders/job";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { CheckRow } from "@/components/ui/check-row";
import { Divider } from "@/components/ui/divider";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

import { CheckedNumberInput } from "./checked-number-input";
import { ThumbnailImage } from "./file-summary";

export interface PlateSelection {
  isSelected: boolean;
  runCount: number;
}

interface PlateChoiceProps {
  plates: readonly SlicedPlate[];
  selections: readonly PlateSelection[];
  onChange: (index: number, change: Partial<PlateSelection>) => void;
}

export function PlateChoice({ plates, selections, onChange }: PlateChoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();

  function describePlate({ printSeconds, totalGrams }: SlicedPlate): string {
    const time = printSeconds !== null && formatter.formatDuration(printSeconds / 60);
    const weight = totalGrams !== null && formatter.formatGrams(totalGrams);
    return [time, weight].filter(Boolean).join(" · ");
  }

  return (
    <Card
      title={t("calculator.plates")}
      accessory={
        <Text variant="label" tone="neutral">
          {t("fileImport.runs")}
        </Text>
      }
    >
      {plates.map((plate, index) => {
        const { isSelected, runCount } = selections[index]!;
        const name = plate.name ?? t("fileImport.plateName", { plateNumber: index + 1 });
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Row>
              <CheckRow
                isChecked={isSelected}
                onPress={() => onChange(index, { isSelected: !isSelected })}
                style={{ flex: 1 }}
              >
                {plate.thumbnail && <ThumbnailImage thumbnail={plate.thumbnail} size={44} />}
                <Stack gap="none" fill>
                  <Text variant="bodyStrong" numberOfLines={2}>
                    {name}
                  </Text>
                  <Text variant="caption" tone="neutral" isMono>
                    {describePlate(plate)}
                  </Text>
                </Stack>
              </CheckRow>
              {isSelected && (
                <View style={{ width: 64 * fontScale }}>
                  <CheckedNumberInput
                    label={t("fileImport.runsOfPlate", { name })}
                    isLabelHidden
                    isInteger

                    schema={jobSchema.shape.plates}
                    value={runCount}
                    onChange={(value) => onChange(index, { runCount: value })}
                  />
                </View>
              )}
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}
