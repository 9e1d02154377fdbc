import {
  SPREADSHEET_FORMATS,
  type SpreadsheetFormat,
} from "@layerworth/core/spreadsheet-export/export-table";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogExportCard } from "@/components/data/export/catalog-export-card";
import { OrdersExportCard } from "@/components/data/export/orders-export-card";
import { Choice } from "@/components/form/choice";
import { Screen } from "@/components/layout/screen";
import { useFormatter, useLanguage } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { decimalSeparator } = useFormatter();
  const [format, setFormat] = useState<SpreadsheetFormat>("xlsx");
  const options = { format, language, decimalSeparator };

  return (
    <Screen title={t("data.export.title")}>
      <Choice
        label={t("data.export.format")}
        hint={t(`data.export.formatHint.${format}`)}
        options={SPREADSHEET_FORMATS.map((value) => ({
          value,
          label: t(`data.export.formatName.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <OrdersExportCard options={options} initialMonth={route.params?.month} />
      <CatalogExportCard options={options} />
    </Screen>
  );
}
