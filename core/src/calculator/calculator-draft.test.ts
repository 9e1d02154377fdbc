import {
  buildMaterial,
  buildMaterialLine,
  buildPrinter,
  buildProfile,
  buildRecordLists,
} from "../../test/builders";
import {
  applyWorkshopChange,
  clearDraft,
  createDraft,
  refreshDraft,
  replaceInvalidFields,
} from "./calculator-draft";

const noRecords = buildRecordLists();
const material = buildMaterial({ pricePerKg: 20 });
const printer = buildPrinter();
const records = buildRecordLists({ materials: [material], printers: [printer] });

it("starts from the profile's markup and failure buffer", () => {
  const profile = buildProfile({ markupPct: 60, failurePct: 10 });

  expect(createDraft(buildRecordLists({ profile: [profile] }))).toMatchObject({
    markupPct: 60,
    failurePct: 10,
  });
});

it("remembers printer, material, markup and channel for the next job", () => {
  const draft = {
    ...createDraft(records),
    markupPct: 40,
    channel: "card",
    printMinutes: 90,
    materialLines: [buildMaterialLine({ material })],
  };

  expect(clearDraft(draft)).toMatchObject({
    printerId: printer.id,
    markupPct: 40,
    channel: "card",
    printMinutes: 0,
    materialLines: [{ materialId: material.id, grams: 0 }],
  });
});

it("does not carry a file's colour over to the next job", () => {
  const draft = createDraft(noRecords);
  const [emptyLine] = draft.materialLines;
  const importedLine = { ...emptyLine, colour: "#ff0000", pricePerKg: 25 };

  expect(clearDraft({ ...draft, materialLines: [importedLine] }).materialLines).toMatchObject([
    { colour: emptyLine.colour, pricePerKg: 25 },
  ]);
});

it("turns a deleted material into a typed price", () => {
  const catalog = { ...records, materials: [{ ...material, deleted: true }] };

  expect(refreshDraft(createDraft(records), catalog).materialLines).toMatchObject([
    { materialId: null, pricePerKg: 20 },
  ]);
});

it("drops a deleted printer", () => {
  const catalog = { ...records, printers: [{ ...printer, deleted: true }] };

  expect(refreshDraft(createDraft(records), catalog)).toMatchObject({
    printerId: null,
    printer: null,
  });
});

it("selects the workshop's first printer when it is added", () => {
  expect(applyWorkshopChange(createDraft(noRecords), noRecords, records).printerId).toBe(
    printer.id,
  );
});

it("keeps a typed price when the first material is added", () => {
  const draft = {
    ...createDraft(noRecords),
    materialLines: [buildMaterialLine({ pricePerKg: 35 })],
  };

  expect(applyWorkshopChange(draft, noRecords, records).materialLines).toEqual(draft.materialLines);
});

it("follows a new default markup", () => {
  const changed = { ...records, profile: [buildProfile({ markupPct: 75 })] };

  expect(applyWorkshopChange(createDraft(records), records, changed).markupPct).toBe(75);
});

it("stores the valid fields of a draft that has an invalid one", () => {
  const lastValid = createDraft(records);

  expect(
    replaceInvalidFields({ ...lastValid, plates: NaN, printMinutes: 30 }, lastValid),
  ).toMatchObject({ plates: 1, printMinutes: 30 });
});
