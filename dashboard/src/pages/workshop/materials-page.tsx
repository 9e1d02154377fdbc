import { EMPTY_VALUE, type Formatter } from "@layerworth/core/formatting/formatter";
import { getProfile } from "@layerworth/core/workshop/business-profile";
import type { Material } from "@layerworth/core/workshop/material";
import { listSpoolLevels, type SpoolLevel } from "@layerworth/core/workshop/spool-levels";
import type { TFunction } from "i18next";
import { Disc3 } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Column } from "../../components/table/columns";
import { SpoolRing } from "../../components/ui/spool-ring";
import { TitleBlock } from "../../components/ui/title-block";
import { StockBadge } from "../../components/workshop/stock-badge";
import { useRecords } from "../../data/workspace";
import { useSelectedRecord } from "../../hooks/use-selected-record";
import { useFormatter } from "../../i18n/locale-provider";
import { CatalogTable } from "./catalog-table";
import { MaterialSheet } from "./material-sheet";

type MaterialRow = Material & Omit<SpoolLevel, "material">;

const STATUS_SEQUENCE: SpoolLevel["status"][] = ["empty", "short", "low", "ok"];

function createColumns(
  t: TFunction,
  formatter: Formatter,
  currency: string,
): Column<MaterialRow>[] {
  return [
    {
      id: "name",
      header: t("shared.field.name"),
      kind: "primary",
      getSortValue: (row) => row.name,
      renderCell: ({ name, type, colour, fillFraction }) => (
        <TitleBlock
          leading={<SpoolRing colour={colour} fraction={fillFraction} />}
          title={name}
          caption={type}
        />
      ),
    },
    {
      id: "status",
      header: t("materials.stock"),
      minTableWidth: "small",
      getSortValue: (row) => STATUS_SEQUENCE.indexOf(row.status),
      renderCell: (row) => <StockBadge status={row.status} />,
    },
    {
      id: "density",
      header: t("shared.field.densityGcm3"),
      kind: "amount",
      minTableWidth: "full",
      getSortValue: (row) => row.densityGcm3,
      renderCell: (row) => `${formatter.formatNumber(row.densityGcm3)} g/cm³`,
    },
    {
      id: "pricePerKg",
      header: t("shared.field.pricePerKg"),
      kind: "amount",
      minTableWidth: "medium",
      getSortValue: (row) => row.pricePerKg,
      renderCell: (row) => formatter.formatRate(row.pricePerKg, currency),
    },
    {
      id: "queuedGrams",
      header: t("materials.queued"),
      kind: "amount",
      minTableWidth: "large",
      getSortValue: (row) => row.queuedGrams,
      renderCell: ({ queuedGrams }) =>
        queuedGrams === 0 ? EMPTY_VALUE : formatter.formatGrams(queuedGrams),
    },
    {
      id: "gramsLeft",
      header: t("shared.field.gramsLeft"),
      kind: "amount",
      getSortValue: (row) => row.gramsLeft,
      renderCell: (row) => (
        <span className="font-semibold">{formatter.formatGrams(row.gramsLeft)}</span>
      ),
    },
  ];
}

export function MaterialsPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const { currency } = getProfile(records);
  const selectedMaterial = useSelectedRecord("edit", records.materials);
  const columns = useMemo(() => createColumns(t, formatter, currency), [t, formatter, currency]);
  const rows = useMemo(
    () => listSpoolLevels(records).map(({ material, ...level }) => ({ ...material, ...level })),
    [records],
  );
  return (
    <>
      <CatalogTable collection="materials" icon={Disc3} rows={rows} columns={columns} />
      {selectedMaterial && <MaterialSheet key={selectedMaterial.id} material={selectedMaterial} />}
    </>
  );
}
