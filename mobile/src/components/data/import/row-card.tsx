import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

import { CellLabel } from "./cell-label";

interface RowCardProps {
  rowNumber: number;
  title: string;
  /** Shown before the title: a swatch or an icon. */
  mark?: ReactNode;
  badge: ReactNode;
  children: ReactNode;
}

/** One row of the spreadsheet in the preview. */
export function RowCard({ rowNumber, title, mark, badge, children }: RowCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CellLabel text={String(rowNumber)} label={t("data.import.row", { number: rowNumber })} />
        <Stack gap="xs" fill>
          <Row wrap justify="space-between" style={{ rowGap: SPACING.xs }}>
            <Row style={{ flexShrink: 1 }}>
              {mark}
              <Text variant="title" numberOfLines={2}>
                {title}
              </Text>
            </Row>
            {badge}
          </Row>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}
