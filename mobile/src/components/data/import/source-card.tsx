import { IMPORT_TARGETS } from "@layerworth/core/catalog-import/fields";
import {
  changeTarget,
  createSetup,
  type ImportSetup,
  suggestSetupAndTarget,
} from "@layerworth/core/catalog-import/import-setup";
import { listHeaderChoices } from "@layerworth/core/catalog-import/mapping/header-row";
import type { Sheet } from "@layerworth/core/catalog-import/workbook/sheet";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Choice } from "@/components/form/choice";
import { FieldRow } from "@/components/form/field";
import { Select } from "@/components/form/select";

import { TopicCard } from "../topic-card";
import { useCountValues } from "../use-count-values";

const NO_HEADER = "none";
const MAX_DESCRIPTION_LENGTH = 60;

export interface SourceCardProps {
  fileName: string;
  sheets: readonly Sheet[];
  setup: ImportSetup;
  /** Receives a function, because creating the setup of an oversized sheet throws. */
  onChange: (getSetup: () => ImportSetup) => void;
}

export function SourceCard({ fileName, sheets, setup, onChange }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { sheet, table, target, headerRowIndex } = setup;
  const rowCount = table.rows.length;
  const headerRowIndexes = [setup, ...table.otherTables].flatMap(
    (candidate) => candidate.headerRowIndex ?? [],
  );
  const headerOptions = listHeaderChoices(sheet, headerRowIndexes).map(({ rowIndex, texts }) => ({
    value: String(rowIndex),
    label: t("data.import.row", { number: rowIndex + 1 }),
    description: texts.join(" · ").slice(0, MAX_DESCRIPTION_LENGTH),
  }));

  return (
    <TopicCard
      icon={FileSpreadsheet}
      title={fileName}
      description={t("data.import.rowCount", getCountValues(rowCount))}
    >
      <FieldRow>
        {sheets.length > 1 && (
          <Select
            label={t("data.import.sheet")}
            options={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
            value={String(sheets.indexOf(sheet))}
            onChange={(index) =>
              onChange(() => suggestSetupAndTarget(sheets[Number(index)]!, target))
            }
          />
        )}
        <Select
          label={t("data.import.headerRow")}
          options={[{ value: NO_HEADER, label: t("data.import.noHeader") }, ...headerOptions]}
          value={String(headerRowIndex ?? NO_HEADER)}
          onChange={(value) =>
            onChange(() => createSetup(sheet, target, value === NO_HEADER ? null : Number(value)))
          }
        />
      </FieldRow>
      <Choice
        label={t("data.import.target")}
        hint={target === "mixed" ? t("data.import.mixedHint") : undefined}
        options={IMPORT_TARGETS.map((value) => ({
          value,
          label: value === "mixed" ? t("data.import.mixed") : t(`shared.collection.${value}`),
        }))}
        value={target}
        onChange={(value) => onChange(() => changeTarget(setup, value))}
      />
    </TopicCard>
  );
}
