import { describeFileError } from "@layerworth/core/catalog-import/describe-problem";
import {
  type ImportSetup,
  suggestSetupAndTarget,
  suggestSheet,
} from "@layerworth/core/catalog-import/import-setup";
import type { ImportPlan } from "@layerworth/core/catalog-import/plan/plan-import";
import { readWorkbook } from "@layerworth/core/catalog-import/workbook/read-workbook";
import type { Sheet } from "@layerworth/core/catalog-import/workbook/sheet";
import { SpreadsheetError } from "@layerworth/core/catalog-import/workbook/spreadsheet-error";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { ColumnsStep } from "@/components/data/import/columns-step";
import { FileStep } from "@/components/data/import/file-step";
import { PreviewStep } from "@/components/data/import/preview-step";
import { SummaryStep } from "@/components/data/import/summary-step";
import { usePickedFile } from "@/components/data/use-picked-file";
import { useStepBack } from "@/hooks/use-step-back";
import { useFormatter } from "@/i18n/locale-provider";
import type { ScreenProps } from "@/navigation/routes";

type ImportState =
  | { step: "file" }
  | { step: "columns" | "preview"; fileName: string; sheets: readonly Sheet[]; setup: ImportSetup }
  | { step: "summary"; fileName: string; plan: ImportPlan };

function getPreviousState(state: ImportState): ImportState | null {
  if (state.step === "preview") return { ...state, step: "columns" };
  return state.step === "columns" ? { step: "file" } : null;
}

export function SpreadsheetImportScreen({ route }: ScreenProps<"SpreadsheetImport">): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [state, setState] = useState<ImportState>({ step: "file" });
  const previousState = getPreviousState(state);
  useStepBack(previousState && (() => setState(previousState)));

  function describeError(error: unknown): string | null {
    if (!(error instanceof SpreadsheetError)) return null;
    const { key, values } = describeFileError(error, formatter);
    return t(key, values);
  }

  const pick = usePickedFile({
    describeError,
    readFile: async (source, fileName) => {
      const sheets = await readWorkbook(source);
      const setup = suggestSetupAndTarget(suggestSheet(sheets, target), target);
      setState({ step: "columns", fileName, sheets, setup });
    },
  });

  switch (state.step) {
    case "file":
      return (
        <FileStep target={target} error={pick.error} isReading={pick.isRunning} onPick={pick.run} />
      );
    case "columns":
      return (
        <ColumnsStep
          {...state}
          onChange={(createSetup) => {
            try {
              setState({ ...state, setup: createSetup() });
            } catch (error) {
              const message = describeError(error);
              if (message === null) throw error;
              toast.error(message);
            }
          }}
          onContinue={() => setState({ ...state, step: "preview" })}
        />
      );
    case "preview":
      return (
        <PreviewStep
          {...state}
          onMappingChange={(mapping) => setState({ ...state, setup: { ...state.setup, mapping } })}
          onImported={(plan) => setState({ step: "summary", fileName: state.fileName, plan })}
        />
      );
    case "summary":
      return <SummaryStep {...state} />;
  }
}
