import { findTypedPrice, getImportDefaults } from "@layerworth/core/calculator/import-defaults";
import {
  createImportedLine,
  createSlicedFields,
  findHeaviestIndex,
  type ImportedFields,
  mergeIntoOneLine,
  suggestPricePerKg,
} from "@layerworth/core/calculator/imported-job";
import { findClosestMaterial } from "@layerworth/core/calculator/material-match";
import {
  calculatePrintUsage,
  listSlotFilaments,
  type PlateRun,
  type PrintUsage,
} from "@layerworth/core/calculator/print-usage";
import type { SlicedFilament, SlicedResult } from "@layerworth/core/file-import/import-result";
import type { Job } from "@layerworth/core/orders/job";
import { useState } from "react";

import { useIsPro } from "@/hooks/use-plan";
import { useProfile, useRecords } from "@/store/stores-context";

import type { SlotChoice } from "./filament-row";
import type { PlateSelection } from "./plate-choice";

export interface SlicedImport {
  selections: PlateSelection[];
  runs: PlateRun[];
  usage: PrintUsage;
  /** One for each of `usage.slots`. */
  rows: { filament: SlicedFilament; modelGrams: number | null; choice: SlotChoice }[];
  /** The row whose material prices every gram on the free plan, or null when nothing is merged. */
  mergedIndex: number | null;
  typedMinutes: number;
  fields: ImportedFields;
  changeSelection: (index: number, change: Partial<PlateSelection>) => void;
  changeChoice: (slot: number, change: Partial<SlotChoice>) => void;
  setTypedMinutes: (minutes: number) => void;
  setQuantity: (quantity: number) => void;
}

/** Holds the owner's choices for a sliced file, and derives the job's fields from them. */
export function useSlicedImport(result: SlicedResult, job: Job, fileName: string): SlicedImport {
  const isPro = useIsPro();
  const { currency } = useProfile();
  const materials = useRecords("materials");
  const defaults = getImportDefaults(job, fileName);
  const initialRunCount = result.plates.length === 1 ? defaults.plates : 1;
  const [selections, setSelections] = useState(() =>
    result.plates.map((): PlateSelection => ({ isSelected: true, runCount: initialRunCount })),
  );
  const [changesBySlot, setChangesBySlot] = useState<Record<number, Partial<SlotChoice>>>({});
  const [typedMinutes, setTypedMinutes] = useState(defaults.printMinutes);
  const [quantity, setQuantity] = useState(defaults.quantity);

  const runs = result.plates
    .map((plate, index) => ({ plate, ...selections[index]! }))
    .filter((run) => run.isSelected);
  const filaments = listSlotFilaments(runs.map((run) => run.plate));
  const preferredId = job.materialLines[0]?.materialId ?? null;
  const choices = filaments.map((filament): SlotChoice => ({
    material: findClosestMaterial(filament, result.technology, materials, preferredId),
    typedPricePerKg:
      findTypedPrice(job, filament.type) ?? suggestPricePerKg(filament, currency) ?? 0,
    typedGrams: 0,
    ...changesBySlot[filament.slot],
  }));
  const usage = calculatePrintUsage(
    runs,
    (slot) => choices[filaments.findIndex((filament) => filament.slot === slot)]?.material,
  );
  const rows = filaments.map((filament, index) => ({
    filament,
    modelGrams: usage.slots[index]!.modelGrams,
    choice: choices[index]!,
  }));

  const lines = rows.map(({ filament, modelGrams, choice }) =>
    createImportedLine(
      modelGrams ?? choice.typedGrams,
      choice.material,
      choice.typedPricePerKg,
      filament,
    ),
  );
  const printMinutes = usage.printMinutes ?? typedMinutes;
  const fields = createSlicedFields(usage, lines, { printMinutes, quantity });
  const hasProValues = lines.length > 1 || usage.purgeGrams > 0;

  return {
    selections,
    runs,
    usage,
    rows,
    mergedIndex: !isPro && hasProValues ? findHeaviestIndex(lines) : null,
    typedMinutes,
    fields: isPro ? fields : mergeIntoOneLine(fields),
    setTypedMinutes,
    setQuantity,
    changeSelection: (index, change) =>
      setSelections((current) =>
        current.map((entry, entryIndex) =>
          entryIndex === index ? { ...entry, ...change } : entry,
        ),
      ),
    changeChoice: (slot, change) =>
      setChangesBySlot((current) => ({ ...current, [slot]: { ...current[slot], ...change } })),
  };
}
