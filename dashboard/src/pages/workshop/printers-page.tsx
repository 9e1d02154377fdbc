import { EMPTY_VALUE, type Formatter } from "@layerworth/core/formatting/formatter";
import { calculatePrinterQueues } from "@layerworth/core/orders/machine-load";
import { calculateCostPerHour } from "@layerworth/core/pricing/machine-cost";
import { type BusinessProfile, getProfile } from "@layerworth/core/workshop/business-profile";
import type { Printer } from "@layerworth/core/workshop/printer";
import type { TFunction } from "i18next";
import { Droplets, Printer as PrinterIcon } from "lucide-react";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Column } from "../../components/table/columns";
import { IconTile } from "../../components/ui/icon-tile";
import { TitleBlock } from "../../components/ui/title-block";
import { useRecords } from "../../data/workspace";
import { useSelectedRecord } from "../../hooks/use-selected-record";
import { useFormatter } from "../../i18n/locale-provider";
import { CatalogTable } from "./catalog-table";
import { PrinterSheet } from "./printer-sheet";

type PrinterRow = Printer & { queuedHours: number };

function createColumns(
  t: TFunction,
  formatter: Formatter,
  { currency, kwhPrice }: BusinessProfile,
): Column<PrinterRow>[] {
  const createAmountColumn = (
    name: "purchasePrice" | "lifeHours" | "powerW" | "slots",
    formatValue: (value: number) => string,
  ): Column<PrinterRow> => ({
    id: name,
    header: t(`shared.field.${name}`),
    kind: "amount",
    minTableWidth: name === "slots" ? "full" : "large",
    getSortValue: (printer) => printer[name],
    renderCell: (printer) => formatValue(printer[name]),
  });
  return [
    {
      id: "name",
      header: t("shared.field.name"),
      kind: "primary",
      getSortValue: (printer) => printer.name,
      renderCell: ({ name, technology }) => (
        <TitleBlock
          leading={<IconTile icon={technology === "resin" ? Droplets : PrinterIcon} />}
          title={name}
          caption={t(`shared.technology.${technology}`)}
        />
      ),
    },
    createAmountColumn("slots", (slots) => formatter.formatNumber(slots)),
    createAmountColumn("powerW", (watts) => `${formatter.formatNumber(watts)} W`),
    createAmountColumn("purchasePrice", (price) => formatter.formatRate(price, currency)),
    createAmountColumn("lifeHours", (hours) => formatter.formatHours(hours)),
    {
      id: "queuedHours",
      header: t("printers.queued"),
      kind: "amount",
      minTableWidth: "small",
      getSortValue: (printer) => printer.queuedHours,
      renderCell: ({ queuedHours }) =>
        queuedHours === 0 ? EMPTY_VALUE : formatter.formatHours(queuedHours),
    },
    {
      id: "costPerHour",
      header: t("printers.costPerHour"),
      kind: "amount",
      getSortValue: (printer) => calculateCostPerHour(printer, kwhPrice),
      renderCell: (printer) => (
        <span className="font-semibold">
          {formatter.formatMoney(calculateCostPerHour(printer, kwhPrice), currency)}
        </span>
      ),
    },
  ];
}

export function PrintersPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const profile = getProfile(records);
  const selectedPrinter = useSelectedRecord("edit", records.printers);
  const columns = useMemo(() => createColumns(t, formatter, profile), [t, formatter, profile]);
  const rows = useMemo(
    () =>
      calculatePrinterQueues(records.orders, records.printers).flatMap(({ printer, hours }) =>
        printer ? [{ ...printer, queuedHours: hours }] : [],
      ),
    [records.orders, records.printers],
  );
  return (
    <>
      <CatalogTable collection="printers" icon={PrinterIcon} rows={rows} columns={columns} />
      {selectedPrinter && <PrinterSheet key={selectedPrinter.id} printer={selectedPrinter} />}
    </>
  );
}
