import { PRICE_FIELDS, VALUE_FIELDS } from "@layerworth/core/catalog-import/fields";
import { createMaterialFields } from "@layerworth/core/catalog-import/plan/apply-import";
import type { ImportItem, MergedRow } from "@layerworth/core/catalog-import/plan/import-item";
import type { Material } from "@layerworth/core/workshop/material";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockedBadge } from "@/components/billing/locked-notice";
import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";

import { RowCard } from "./row-card";
import { useFieldText } from "./use-field-text";

const TONE_BY_ACTION = { create: "success", update: "primary", unchanged: "neutral" } as const;
/** Their values explain themselves, so the card leaves their labels out. */
const UNLABELLED_FIELDS = new Set<string>([
  ...Object.values(PRICE_FIELDS),
  "type",
  "technology",
  "powerW",
  "densityGcm3",
  "diameterMm",
  "gramsLeft",
]);
const MAX_LISTED_ROW_COUNT = 6;

function NewValues({ row }: { row: MergedRow }): ReactElement {
  const { getLabel, formatValue } = useFieldText();
  // A new material also shows the type and the grams that it gets when its row states none.
  const material = row.collection === "materials" ? createMaterialFields(row.values) : null;
  const values = { ...row.values, type: material?.type, gramsLeft: material?.stockedGrams };
  const texts = VALUE_FIELDS[row.collection].flatMap((field) => {
    const value = values[field];
    if (value === undefined || field === "name" || field === "colour") return [];
    const text = formatValue(field, value);
    return UNLABELLED_FIELDS.has(field) ? text : `${getLabel(field)} ${text}`;
  });
  return (
    <Text variant="caption" isMono>
      {texts.join(" · ")}
    </Text>
  );
}

function RowNotes({ row }: { row: MergedRow }): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useFieldText();
  const { collection, packPrice, mergedRowNumbers } = row;
  const notes: string[] = [];
  if (packPrice !== null) {
    const isSpool = collection === "materials";
    notes.push(
      t(isSpool ? "data.import.note.spoolPrice" : "data.import.note.packPrice", {
        price: formatValue("packPrice", packPrice.price),
        size: formatValue(isSpool ? "spoolWeight" : "packSize", packPrice.size),
      }),
    );
  }
  if (mergedRowNumbers !== undefined) {
    const rowNumbers = [row.rowNumber, ...mergedRowNumbers];
    const ellipsis = rowNumbers.length > MAX_LISTED_ROW_COUNT ? "…" : "";
    const rows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(", ") + ellipsis;
    notes.push(
      t(collection === "materials" ? "data.import.note.spools" : "data.import.note.repeated", {
        rows,
      }),
    );
  }
  if (row.isPriceAveraged) notes.push(t("data.import.note.averagePrice"));
  return (
    <>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="neutral">
          {note}
        </Text>
      ))}
    </>
  );
}

function ItemMark({ item: { row, record } }: { item: ImportItem }): ReactElement {
  const colour = (record as Material | null)?.colour ?? row.values.colour;
  if (colour !== undefined) return <Swatch colour={colour} size={16} />;
  return <Icon icon={ICON_BY_COLLECTION[row.collection]} tone="neutral" size={16} />;
}

export function ItemCard({ item }: { item: ImportItem }): ReactElement {
  const { t } = useTranslation();
  const { getLabel, formatValue } = useFieldText();
  const { row, action, record, changes, isLocked } = item;
  return (
    <RowCard
      rowNumber={row.rowNumber}
      title={record?.name ?? row.values.name}
      mark={<ItemMark item={item} />}
      badge={
        isLocked ? (
          <LockedBadge />
        ) : (
          <Badge tone={TONE_BY_ACTION[action]} label={t(`data.import.action.${action}`)} />
        )
      }
    >
      {action === "create" && <NewValues row={row} />}
      {action === "unchanged" && (
        <Text variant="caption" tone="neutral">
          {t("data.import.note.unchanged")}
        </Text>
      )}
      {changes.map(({ field, previous, next }) => (
        <Text key={field} variant="caption" tone="neutral">
          {`${getLabel(field)}: `}
          <Text
            variant="caption"
            isMono
          >{`${formatValue(field, previous)} → ${formatValue(field, next)}`}</Text>
        </Text>
      ))}
      {action !== "unchanged" && <RowNotes row={row} />}
    </RowCard>
  );
}
