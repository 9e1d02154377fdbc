import {
  type ColumnField,
  type ImportTarget,
  listTargetFields,
} from "@layerworth/core/catalog-import/fields";
import { getColumnLetter, type TableColumn } from "@layerworth/core/catalog-import/mapping/table";
import { SPACING } from "@layerworth/core/theme/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "@/components/form/select";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

import { CellLabel } from "./cell-label";
import { useFieldText } from "./use-field-text";

const IGNORED = "ignored";
const SHOWN_SAMPLE_COUNT = 3;

interface ColumnCardProps {
  column: TableColumn;
  target: ImportTarget;
  field: ColumnField | null;
  onChange: (field: ColumnField | null) => void;
}

export function ColumnCard({ column, target, field, onChange }: ColumnCardProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = useFieldText();
  const letter = getColumnLetter(column.index);
  const title = column.header || t("data.import.column", { letter });
  const samples = column.samples.slice(0, SHOWN_SAMPLE_COUNT).join(" · ").replace(/\s+/g, " ");
  const ignoredIcon = <Icon icon={CircleMinus} tone="neutral" size={18} />;
  const mappedIcon = <Icon icon={CircleCheck} tone="success" size={18} />;

  return (
    <Card style={{ gap: SPACING.sm }}>
      <Row gap="md">
        <CellLabel text={letter} label={t("data.import.column", { letter })} />
        <Stack gap="none" fill>
          <Text
            variant="bodyStrong"
            tone={field === null ? "neutral" : undefined}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="caption" tone="neutral" isMono numberOfLines={1}>
            {samples || t("data.import.noValues")}
          </Text>
        </Stack>
        {field === null ? ignoredIcon : mappedIcon}
      </Row>
      <Select
        label={t("data.import.fieldOf", { column: title })}
        isLabelHidden
        options={[
          { value: IGNORED, label: t("data.import.ignore") },
          ...listTargetFields(target).map((value) => ({ value, label: getLabel(value) })),
        ]}
        value={field ?? IGNORED}
        onChange={(value) => onChange(value === IGNORED ? null : (value as ColumnField))}
      />
    </Card>
  );
}
