import {
  type CalculatorDraft,
  calculatorDraftSchema,
  createQuoteInput,
} from "@layerworth/core/calculator/calculator-draft";
import { calculateQuote, type Quote } from "@layerworth/core/pricing/calculate-quote";
import type { PricingSettings } from "@layerworth/core/pricing/pricing-settings";
import { useFormState, type UseFormReturn, useWatch } from "react-hook-form";

export type JobForm = UseFormReturn<CalculatorDraft>;

export interface JobSectionProps {
  form: JobForm;
  pricingSettings: PricingSettings;
}

/** For a value that a control other than its own field changes. */
export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true } as const;

/** Replaces every value. The form still counts as changed from the values that it opened with. */
export function replaceValues(form: JobForm, values: CalculatorDraft): void {
  form.reset(values, { keepDefaultValues: true });
  void form.trigger();
}

/** Returns null while a field is invalid. The caller renders on each keystroke, so keep it small. */
export function useLiveQuote({ form, pricingSettings }: JobSectionProps): Quote | null {
  const draft = calculatorDraftSchema.safeParse(useWatch({ control: form.control })).data;
  return draft ? calculateQuote(createQuoteInput(draft, pricingSettings)) : null;
}

export function useHasError(form: JobForm, names: (keyof CalculatorDraft)[]): boolean {
  const { errors } = useFormState({ control: form.control, name: names });
  return names.some((name) => errors[name] !== undefined);
}
