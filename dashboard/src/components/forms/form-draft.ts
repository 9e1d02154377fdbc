import type { FieldTexts } from "./field-texts";

interface FieldEdit {
  /** The saved text that the edit started from. */
  baseText: string;
  text: string;
}

/** Holds only the edited fields, so that the others follow changes from other devices. */
export type FormDraft = Readonly<Record<string, FieldEdit>>;

export function editField(
  draft: FormDraft,
  savedTexts: FieldTexts,
  name: string,
  text: string,
): FormDraft {
  const { [name]: previousEdit, ...otherEdits } = draft;
  if (text === savedTexts[name]) return otherEdits;
  const baseText = previousEdit?.baseText ?? savedTexts[name] ?? "";
  return { ...otherEdits, [name]: { baseText, text } };
}

export function applyDraft(draft: FormDraft, savedTexts: FieldTexts): FieldTexts {
  const editedTexts = Object.entries(draft).map(([name, edit]) => [name, edit.text]);
  return { ...savedTexts, ...Object.fromEntries(editedTexts) };
}

/** Returns the edited fields that another device has meanwhile set to something else. */
export function listConflictingFields(draft: FormDraft, savedTexts: FieldTexts): string[] {
  return Object.entries(draft)
    .filter(([name, edit]) => savedTexts[name] !== edit.baseText && savedTexts[name] !== edit.text)
    .map(([name]) => name);
}

/** Accepts `savedTexts` as the starting point, so that the draft may replace them. */
export function rebaseDraft(draft: FormDraft, savedTexts: FieldTexts): FormDraft {
  return Object.fromEntries(
    Object.entries(draft).map(([name, { text }]) => [
      name,
      { baseText: savedTexts[name] ?? "", text },
    ]),
  );
}
