import { describeProblem } from "@layerworth/core/catalog-import/describe-problem";
import type { ImportItem } from "@layerworth/core/catalog-import/plan/import-item";
import type { InvalidRow, SkippedRow } from "@layerworth/core/catalog-import/rows/catalog-row";
import { CORE_TRANSLATIONS } from "@layerworth/core/i18n/core-translations";
import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/layout/card-list";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { useFormatter, useLanguage } from "@/i18n/locale-provider";

import { ItemCard } from "./item-card";
import { RowCard } from "./row-card";

export type PreviewRow = ImportItem | InvalidRow | SkippedRow;

function InvalidRowCard({ rowNumber, name, problem }: InvalidRow): ReactElement {
  const { t } = useTranslation();
  const { key, values } = describeProblem(
    problem,
    CORE_TRANSLATIONS[useLanguage()],
    useFormatter(),
  );
  return (
    <RowCard
      rowNumber={rowNumber}
      title={name || t("data.import.row", { number: rowNumber })}
      badge={<Badge tone="danger" label={t("data.import.invalid")} />}
    >
      <Text tone="danger">{t(key, values)}</Text>
    </RowCard>
  );
}

function SkippedRowCard({ rowNumber, text }: SkippedRow): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      rowNumber={rowNumber}
      title={text}
      badge={<Badge tone="neutral" label={t("data.import.skipped")} />}
    >
      <Text tone="neutral">{t("data.import.note.skipped")}</Text>
    </RowCard>
  );
}

function renderRow({ item }: { item: PreviewRow }): ReactElement {
  if ("row" in item) return <ItemCard item={item} />;
  return "problem" in item ? <InvalidRowCard {...item} /> : <SkippedRowCard {...item} />;
}

function getRowKey(item: PreviewRow): string {
  return String("row" in item ? item.row.rowNumber : item.rowNumber);
}

export function RowList(props: Omit<FlashListProps<PreviewRow>, "renderItem">): ReactElement {
  return <CardList keyExtractor={getRowKey} renderItem={renderRow} {...props} />;
}
