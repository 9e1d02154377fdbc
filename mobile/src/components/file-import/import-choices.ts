import {
  findClosestPrinter,
  type PrinterRequirements,
} from "@layerworth/core/calculator/printer-match";
import { type Job, jobSchema } from "@layerworth/core/orders/job";
import type { Printer } from "@layerworth/core/workshop/printer";
import { useState } from "react";

import { useRecords } from "@/store/stores-context";

export interface ConfirmationProps<Result> {
  result: Result;
  fileName: string;
  /** The calculator's job before the import. */
  job: Job;
  onConfirm: (job: Job) => void;
}

export interface PrinterChoice {
  printer: Printer | undefined;
  /** Whether the suggestion has the file's model name. Null once the owner has picked. */
  isMatchedByModel: boolean | null;
  model: string | null;
  selectPrinter: (printer: Printer | undefined) => void;
  resetPrinter: () => void;
}

/** Suggests the closest printer until the owner picks one. */
export function usePrinterChoice(file: PrinterRequirements, job: Job): PrinterChoice {
  const printers = useRecords("printers");
  const [selection, setSelection] = useState<{ printer: Printer | undefined } | null>(null);
  const choice = selection
    ? { ...selection, isMatchedByModel: null }
    : findClosestPrinter(file, printers, job.printerId);
  return {
    ...choice,
    model: file.model,
    selectPrinter: (printer) => setSelection({ printer }),
    resetPrinter: () => setSelection(null),
  };
}

/** Checks the fields that an import sets. An invalid field elsewhere is the calculator's to mark. */
export const importedFieldsSchema = jobSchema.pick({
  quantity: true,
  plates: true,
  printMinutes: true,
  materialLines: true,
  colourChanges: true,
  purgeGrams: true,
});
