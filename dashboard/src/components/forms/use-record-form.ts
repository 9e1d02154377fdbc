import type { CollectionName, RecordLists, RecordOf } from "@layerworth/core/records/collections";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import type { z } from "zod";

import { SaveError } from "../../data/save-error";
import { useRecords, useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { type FieldValues, formatFieldTexts } from "./field-texts";
import { type FormDraft, listConflictingFields } from "./form-draft";
import { type DraftForm, useDraftForm } from "./use-draft-form";

export interface RecordFormDefinition<C extends CollectionName, T extends FieldValues> {
  collection: C;
  /** Only for a record's second form. By default the record identifies the draft. */
  draftKey?: string;
  schema: z.ZodType<T>;
  getValues(record: RecordOf<C>, records: RecordLists): T;
  applyChanges(record: RecordOf<C>, changes: Partial<T>, records: RecordLists): RecordOf<C>;
}

/** Saves only the edited fields, onto the latest version of `record`. */
export function useRecordForm<C extends CollectionName, T extends FieldValues>(
  definition: RecordFormDefinition<C, T>,
  record: RecordOf<C>,
  onSaved?: () => void,
): DraftForm<T> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { replica } = useWorkspace();
  const records = useRecords();
  const savedValues = useMemo(
    () => definition.getValues(record, records),
    [definition, record, records],
  );

  function saveChanges(values: T, draft: FormDraft): Promise<unknown> {
    return replica.changeRecord(definition.collection, record.id, (current, latestRecords) => {
      const latestValues = definition.getValues(current, latestRecords);
      const hasConflict = listConflictingFields(
        draft,
        formatFieldTexts(latestValues, formatter),
      ).some((name) => latestValues[name] !== values[name]);
      if (hasConflict) throw new SaveError("superseded");
      const changes = Object.fromEntries(Object.keys(draft).map((name) => [name, values[name]]));
      return definition.applyChanges(current, changes as Partial<T>, latestRecords);
    });
  }

  return useDraftForm({
    draftKey: definition.draftKey ?? `${definition.collection}:${record.id}`,
    savedValues,
    schema: definition.schema,
    save: saveChanges,
    onSaved: () => {
      toast.success(t("form.saved"));
      onSaved?.();
    },
  });
}
