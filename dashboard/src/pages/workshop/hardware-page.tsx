import type { Formatter } from "@layerworth/core/formatting/formatter";
import { excludeDeleted } from "@layerworth/core/records/record-metadata";
import { getProfile } from "@layerworth/core/workshop/business-profile";
import type { HardwareItem } from "@layerworth/core/workshop/hardware-item";
import type { TFunction } from "i18next";
import { Bolt } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Column } from "../../components/table/columns";
import { IconTile } from "../../components/ui/icon-tile";
import { TitleBlock } from "../../components/ui/title-block";
import { useRecords } from "../../data/workspace";
import { useSelectedRecord } from "../../hooks/use-selected-record";
import { useFormatter } from "../../i18n/locale-provider";
import { CatalogTable } from "./catalog-table";
import { HardwareSheet } from "./hardware-sheet";

function createColumns(
  t: TFunction,
  formatter: Formatter,
  currency: string,
): Column<HardwareItem>[] {
  return [
    {
      id: "name",
      header: t("shared.field.name"),
      kind: "primary",
      getSortValue: (item) => item.name,
      renderCell: (item) => <TitleBlock leading={<IconTile icon={Bolt} />} title={item.name} />,
    },
    {
      id: "updatedAt",
      header: t("hardware.updated"),
      minTableWidth: "small",
      getSortValue: (item) => Date.parse(item.updatedAt),
      renderCell: (item) => (
        <span className="text-muted">{formatter.formatDate(item.updatedAt)}</span>
      ),
    },
    {
      id: "unitCost",
      header: t("shared.field.unitCost"),
      kind: "amount",
      getSortValue: (item) => item.unitCost,
      renderCell: (item) => (
        <span className="font-semibold">{formatter.formatRate(item.unitCost, currency)}</span>
      ),
    },
  ];
}

export function HardwarePage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const { currency } = getProfile(records);
  const selectedItem = useSelectedRecord("edit", records.hardware);
  const columns = useMemo(() => createColumns(t, formatter, currency), [t, formatter, currency]);
  const rows = useMemo(() => excludeDeleted(records.hardware), [records.hardware]);
  return (
    <>
      <CatalogTable collection="hardware" icon={Bolt} rows={rows} columns={columns} />
      {selectedItem && <HardwareSheet key={selectedItem.id} item={selectedItem} />}
    </>
  );
}
