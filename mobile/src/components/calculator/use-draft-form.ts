import {
  applyWorkshopChange,
  calculatorDraftSchema,
  createDraft,
  refreshDraft,
  replaceInvalidFields,
} from "@layerworth/core/calculator/calculator-draft";
import { useEffect, useState } from "react";

import { useSchemaForm } from "@/hooks/use-schema-form";
import { useStores } from "@/store/stores-context";

import { type JobForm, replaceValues } from "./job-form";

/** The calculator's form. It is stored on each change, and it always holds today's rates. */
export function useDraftForm(): JobForm {
  const { recordStore, calculatorDraft } = useStores();
  const [initialDraft] = useState(() => {
    const storedDraft = calculatorDraft.getValue();
    const records = recordStore.getRecords();
    return storedDraft ? refreshDraft(storedDraft, records) : createDraft(records);
  });
  const form = useSchemaForm(calculatorDraftSchema, initialDraft);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // The form changes its values in place, and the write happens later.
          const draft = structuredClone(values);
          calculatorDraft
            .updateValue((storedDraft) => replaceInvalidFields(draft, storedDraft ?? initialDraft))
            // The draft stays on screen, and the next change writes it again.
            .catch(() => undefined);
        },
      }),
    [form, calculatorDraft, initialDraft],
  );

  useEffect(
    () =>
      recordStore.state.subscribe((current, previous) => {
        const draft = form.getValues();
        const nextDraft = applyWorkshopChange(draft, previous.records, current.records);
        if (JSON.stringify(nextDraft) !== JSON.stringify(draft)) replaceValues(form, nextDraft);
      }),
    [form, recordStore],
  );

  return form;
}
