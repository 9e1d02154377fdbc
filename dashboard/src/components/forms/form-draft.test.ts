import { applyDraft, editField, listConflictingFields, rebaseDraft } from "./form-draft";

const SAVED_TEXTS = { name: "Magnet", unitCost: "1" };
const DRAFT = editField({}, SAVED_TEXTS, "unitCost", "2");

it("drops an edit that is typed back to the saved text", () => {
  expect(editField(DRAFT, SAVED_TEXTS, "unitCost", "1")).toEqual({});
});

it("shows another device's change in a field that was not edited", () => {
  const latestTexts = { ...SAVED_TEXTS, name: "Round magnet" };

  expect(applyDraft(DRAFT, latestTexts)).toEqual({ name: "Round magnet", unitCost: "2" });
  expect(listConflictingFields(DRAFT, latestTexts)).toEqual([]);
});

it("keeps a conflict while typing continues", () => {
  const latestTexts = { ...SAVED_TEXTS, unitCost: "3" };

  const draft = editField(DRAFT, latestTexts, "unitCost", "2.5");

  expect(listConflictingFields(draft, latestTexts)).toEqual(["unitCost"]);
});

it("finds no conflict when both devices typed the same", () => {
  expect(listConflictingFields(DRAFT, { ...SAVED_TEXTS, unitCost: "2" })).toEqual([]);
});

it("resolves a conflict by rebasing, and keeps the typed text", () => {
  const latestTexts = { ...SAVED_TEXTS, unitCost: "3" };

  const draft = rebaseDraft(DRAFT, latestTexts);

  expect(listConflictingFields(draft, latestTexts)).toEqual([]);
  expect(applyDraft(draft, latestTexts).unitCost).toBe("2");
});
