import type { StockShortage } from "@layerworth/core/workshop/stock-shortage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row, Stack } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

export function ShortageList({ shortages }: { shortages: readonly StockShortage[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Stack gap="sm">
      {shortages.map(({ material, requiredGrams, gramsLeft }) => (
        <Row key={material.id} gap="md">
          <Swatch colour={material.colour} size={28} />
          <Stack gap="none" fill>
            <Text variant="bodyStrong">{material.name}</Text>
            <Text variant="caption" tone="warning" isMono>
              {t("orders.stock.amounts", {
                required: formatter.formatGrams(requiredGrams),
                left: formatter.formatGrams(gramsLeft),
              })}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
