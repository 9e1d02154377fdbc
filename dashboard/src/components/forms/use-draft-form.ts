import { useMutation } from "@tanstack/react-query";
import { type ChangeEvent, type SyntheticEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { SaveError } from "../../data/save-error";
import { useWorkspace } from "../../data/workspace";
import { useFormatter } from "../../i18n/locale-provider";
import { type FieldValues, formatFieldTexts, parseFieldTexts } from "./field-texts";
import {
  applyDraft,
  editField,
  type FormDraft,
  listConflictingFields,
  rebaseDraft,
} from "./form-draft";

type Control = HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement;

export interface FieldBinding {
  name: string;
  value: string;
  error: string | undefined;
  onChange(event: ChangeEvent<Control>): void;
}

export interface DraftForm<T> {
  isDirty: boolean;
  isSaving: boolean;
  saveError: Error | null;
  bindField(name: keyof T & string): FieldBinding;
  submit(event: SyntheticEvent<HTMLFormElement>): void;
  discard(): void;
}

interface DraftFormOptions<T> {
  draftKey: string;
  savedValues: T;
  schema: z.ZodType<T>;
  save(values: T, draft: FormDraft): Promise<unknown>;
  onSaved(): void;
}

/**
 * A form whose edits are kept in the workspace until they are saved or discarded, so that they
 * survive a failed save and an expired session.
 */
export function useDraftForm<T extends FieldValues>(options: DraftFormOptions<T>): DraftForm<T> {
  const { draftKey, savedValues, schema } = options;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { drafts } = useWorkspace();
  const [draft, setDraft] = useState<FormDraft>(() => drafts.get(draftKey) ?? {});
  const [isValidating, setIsValidating] = useState(false);

  const savedTexts = formatFieldTexts(savedValues, formatter);
  const texts = applyDraft(draft, savedTexts);
  const { values, errors } = parseFieldTexts(texts, savedValues, schema, formatter);
  const conflictingFields = listConflictingFields(draft, savedTexts);

  function storeDraft(nextDraft: FormDraft): void {
    if (Object.keys(nextDraft).length === 0) drafts.delete(draftKey);
    else drafts.set(draftKey, nextDraft);
    setDraft(nextDraft);
  }

  const mutation = useMutation({
    mutationFn: (submitted: { values: T; draft: FormDraft }) =>
      options.save(submitted.values, submitted.draft),
    onSuccess: () => {
      storeDraft({});
      setIsValidating(false);
    },
  });
  const isSuperseded = mutation.error instanceof SaveError && mutation.error.kind === "superseded";

  function describeFieldError(name: string): string | undefined {
    const error = isValidating ? errors[name] : undefined;
    if (error) return t(error.key, error.values);
    if (!isSuperseded || !conflictingFields.includes(name)) return undefined;
    return t("form.otherValue", { value: savedTexts[name] || "–" });
  }

  return {
    isDirty: Object.keys(draft).length > 0,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    bindField: (name) => ({
      name,
      value: texts[name] ?? "",
      error: describeFieldError(name),
      onChange: ({ target }) => {
        if (!mutation.isPending) storeDraft(editField(draft, savedTexts, name, target.value));
      },
    }),
    submit: (event) => {
      event.preventDefault();
      if (mutation.isPending) return;
      setIsValidating(true);
      const controls = [...event.currentTarget.elements] as Control[];
      if (Object.keys(errors).length > 0) {
        controls.find((control) => control.name in errors)?.focus();
        return;
      }
      // After a conflict the owner has seen the other device's values, and saves over them.
      const submittedDraft = isSuperseded ? rebaseDraft(draft, savedTexts) : draft;
      storeDraft(submittedDraft);
      mutation.mutate({ values, draft: submittedDraft }, { onSuccess: options.onSaved });
    },
    discard: () => {
      storeDraft({});
      setIsValidating(false);
      mutation.reset();
    },
  };
}
