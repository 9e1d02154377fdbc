import {
  assignField,
  findMissingField,
} from "@layerworth/core/catalog-import/mapping/column-mapping";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

import { ColumnCard } from "./column-card";
import { SourceCard, type SourceCardProps } from "./source-card";
import { StepBar } from "./step-bar";

export function ColumnsStep(props: SourceCardProps & { onContinue: () => void }): ReactElement {
  const { setup, onChange, onContinue } = props;
  const { table, target, mapping } = setup;
  const { t } = useTranslation();
  const missingField = findMissingField(mapping, target);
  const mappingMessage = missingField && t(`spreadsheets.missingField.${missingField}`);
  const blockingMessage = table.rows.length === 0 ? t("data.import.noRows") : mappingMessage;

  return (
    <Screen
      title={t("data.import.title")}
      isScrollable={false}
      footer={
        <>
          {blockingMessage !== null && (
            <Text variant="caption" tone="warning" aria-live="polite">
              {blockingMessage}
            </Text>
          )}
          <Button
            label={t("data.import.showPreview")}
            isDisabled={blockingMessage !== null}
            onPress={onContinue}
          />
        </>
      }
    >
      <CardList
        data={table.columns}
        extraData={setup}
        keyExtractor={(column) => String(column.index)}
        ListHeaderComponent={
          <Stack style={{ marginBottom: SPACING.sm }}>
            <StepBar step="columns" />
            <SourceCard {...props} />
            <Row wrap justify="space-between" style={{ marginTop: SPACING.xs }}>
              <SectionLabel>{t("data.import.step.columns")}</SectionLabel>
              <Text variant="caption" tone="neutral">
                {t("data.import.mappedCount", {
                  mapped: mapping.length,
                  total: table.columns.length,
                })}
              </Text>
            </Row>
          </Stack>
        }
        renderItem={({ item: column }) => (
          <ColumnCard
            column={column}
            target={target}
            field={mapping.find(({ columnIndex }) => columnIndex === column.index)?.field ?? null}
            onChange={(field) =>
              onChange(() => ({ ...setup, mapping: assignField(mapping, column.index, field) }))
            }
          />
        )}
      />
    </Screen>
  );
}
