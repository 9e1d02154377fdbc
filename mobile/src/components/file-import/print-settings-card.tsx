import { jobSchema } from "@layerworth/core/orders/job";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DurationInput } from "@/components/form/duration-input";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { PrinterSelect } from "@/components/workshop/record-selects";

import type { PrinterChoice } from "./import-choices";

interface PrintSettingsCardProps {
  printerChoice: PrinterChoice;
  /** Present when the file states no time, so that the owner can type it. */
  typedTime?: { minutes: number; hint: string; onChange: (minutes: number) => void };
  isPerPlate?: boolean;
  children?: ReactNode;
}

export function PrintSettingsCard(props: PrintSettingsCardProps): ReactElement {
  const { printerChoice, typedTime } = props;
  const { t } = useTranslation();
  const { printer, model, isMatchedByModel } = printerChoice;
  const hasSuggestion = printer !== undefined && model !== null && isMatchedByModel !== null;
  const matchHint = isMatchedByModel
    ? t("fileImport.printerMatched")
    : t("fileImport.printerUnmatched", { model });

  return (
    <Card
      title={t("calculator.print")}
      accessory={
        typedTime?.minutes === 0 && <Badge tone="warning" label={t("fileImport.timeNeeded")} />
      }
    >
      <PrinterSelect
        label={t("calculator.printer")}
        hint={hasSuggestion ? matchHint : undefined}
        recordId={printer?.id ?? null}
        onChange={printerChoice.selectPrinter}
      />
      {typedTime && (
        <DurationInput
          label={t(props.isPerPlate ? "calculator.printTimePerPlate" : "calculator.printTime")}
          hint={typedTime.hint}
          value={typedTime.minutes}
          onChange={typedTime.onChange}
          hasError={!jobSchema.shape.printMinutes.safeParse(typedTime.minutes).success}
        />
      )}
      {props.children}
    </Card>
  );
}
