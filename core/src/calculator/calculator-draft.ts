import { z } from "zod";

import { EMPTY_JOB, EMPTY_MATERIAL_LINE, type Job, jobSchema } from "../orders/job";
import {
  applyCurrentRates,
  type Catalog,
  copyMaterialRates,
  copyPrinterRates,
} from "../orders/job-rates";
import { SALES_CHANNELS } from "../orders/order";
import type { QuoteInput } from "../pricing/calculate-quote";
import { copyPricingSettings, type PricingSettings } from "../pricing/pricing-settings";
import type { RecordLists } from "../records/collections";
import { compareByAge, excludeDeleted, type RecordMetadata } from "../records/record-metadata";
import { getProfile } from "../workshop/business-profile";

export const calculatorDraftSchema = jobSchema.extend({ channel: z.enum(SALES_CHANNELS) });

/** The calculator's form: one job and the channel through which it is sold. */
export type CalculatorDraft = z.infer<typeof calculatorDraftSchema>;

export function extractJob({ channel: _channel, ...job }: CalculatorDraft): Job {
  return job;
}

export function createQuoteInput(
  draft: CalculatorDraft,
  pricingSettings: PricingSettings,
): QuoteInput {
  return {
    jobs: [extractJob(draft)],
    channel: draft.channel,
    pricingSettings: copyPricingSettings(pricingSettings),
    discountPct: 0,
    shippingCost: 0,
    priceOverride: null,
  };
}

function selectFirstPrinter(draft: CalculatorDraft, catalog: Catalog): CalculatorDraft {
  const [printer] = excludeDeleted(catalog.printers).sort(compareByAge);
  if (printer === undefined || draft.printerId !== null) return draft;
  return { ...draft, printerId: printer.id, printer: copyPrinterRates(printer) };
}

/** Leaves a line alone once the owner has typed its price. */
function selectFirstMaterial(draft: CalculatorDraft, catalog: Catalog): CalculatorDraft {
  const [material] = excludeDeleted(catalog.materials).sort(compareByAge);
  const [line, ...otherLines] = draft.materialLines;
  if (material === undefined || line?.materialId !== null || line.pricePerKg !== 0) return draft;
  return { ...draft, materialLines: [{ ...line, ...copyMaterialRates(material) }, ...otherLines] };
}

export function createDraft(records: RecordLists): CalculatorDraft {
  const { failurePct, markupPct } = getProfile(records);
  const draft: CalculatorDraft = { ...EMPTY_JOB, failurePct, markupPct, channel: "direct" };
  return selectFirstMaterial(selectFirstPrinter(draft, records), records);
}

/** Starts the next job with the printer, first material, buffer, markup and channel of `draft`. */
export function clearDraft(draft: CalculatorDraft): CalculatorDraft {
  const { printerId, printer, failurePct, markupPct, channel } = draft;
  const firstLine = { ...EMPTY_MATERIAL_LINE, ...draft.materialLines[0] };
  // Without a workshop material, the colour came from the last file and would reach the next quote.
  const { colour } = firstLine.materialId === null ? EMPTY_MATERIAL_LINE : firstLine;
  const materialLines = [{ ...firstLine, colour, grams: 0, purgeFraction: null }];
  return { ...EMPTY_JOB, printerId, printer, materialLines, failurePct, markupPct, channel };
}

function hasLiveRecord(records: readonly RecordMetadata[], id?: string | null): boolean {
  return records.some((record) => !record.deleted && (id === undefined || record.id === id));
}

/** Takes today's rates. A deleted material becomes a typed price, so the job keeps its cost. */
export function refreshDraft(draft: CalculatorDraft, catalog: Catalog): CalculatorDraft {
  const job = applyCurrentRates(draft, catalog);
  return {
    ...draft,
    ...job,
    ...(hasLiveRecord(catalog.printers, job.printerId) ? {} : { printerId: null, printer: null }),
    materialLines: job.materialLines.map((line) =>
      line.materialId === null || hasLiveRecord(catalog.materials, line.materialId)
        ? line
        : { ...line, materialId: null, name: "" },
    ),
  };
}

/** Follows a change in the workshop: new rates, new defaults, and a first printer or material. */
export function applyWorkshopChange(
  draft: CalculatorDraft,
  previous: RecordLists,
  current: RecordLists,
): CalculatorDraft {
  let nextDraft = refreshDraft(draft, current);
  if (!hasLiveRecord(previous.printers)) nextDraft = selectFirstPrinter(nextDraft, current);
  if (!hasLiveRecord(previous.materials)) nextDraft = selectFirstMaterial(nextDraft, current);
  for (const key of ["failurePct", "markupPct"] as const) {
    const defaultValue = getProfile(current)[key];
    if (defaultValue !== getProfile(previous)[key])
      nextDraft = { ...nextDraft, [key]: defaultValue };
  }
  return nextDraft;
}

/** Returns `draft` with each invalid field replaced by its value in `lastValidDraft`. */
export function replaceInvalidFields(
  draft: CalculatorDraft,
  lastValidDraft: CalculatorDraft,
): CalculatorDraft {
  const issues = calculatorDraftSchema.safeParse(draft).error?.issues ?? [];
  const invalidKeys = issues.map((issue) => issue.path[0] as keyof CalculatorDraft);
  return { ...draft, ...Object.fromEntries(invalidKeys.map((key) => [key, lastValidDraft[key]])) };
}

/** True while the job has no weight, time, labour or hardware to charge for. */
export function isJobEmpty(job: Job): boolean {
  return (
    job.printMinutes === 0 &&
    job.materialLines.every((line) => line.grams === 0) &&
    job.laborLines.every((line) => line.hours === 0) &&
    job.hardwareLines.every((line) => line.qty === 0)
  );
}
