import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Row, Stack } from "@/components/ui/stack";

import { CardHeading } from "../card-heading";
import { CellLabel } from "./cell-label";

interface RowCardProps {
  rowNumber: number;
  title: string;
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
          <CardHeading title={title} mark={mark} badge={badge} />
          {children}
        </Stack>
      </Row>
    </Card>
  );
}
