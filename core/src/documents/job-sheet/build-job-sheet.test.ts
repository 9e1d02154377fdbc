import { buildMaterialLine, buildOrder, generateId } from "../../../test/builders";
import {
  buildDocumentLocale,
  buildNumberedJobs,
  buildSampleJob,
  buildSampleOrder,
} from "../../../test/document-samples";
import { extractDocumentText, MARKUP_TEXT } from "../../../test/document-text";
import { LANGUAGES } from "../../i18n/languages";
import { buildJobSheet } from "./build-job-sheet";

const locale = buildDocumentLocale();

function buildText(order = buildSampleOrder()) {
  return extractDocumentText(buildJobSheet(order, locale).bodyHtml);
}

it("is named after the number and the client", () => {
  expect(buildJobSheet(buildSampleOrder(), locale).fileName).toBe(
    "Job-sheet-0042-Harbour-Cafe.pdf",
  );
});

it("gives the time of all plates and of one", () => {
  expect(buildText()).toContain("Print time 7 h 30 min 2 h 30 min per plate");
});

it("gives the grams that each spool supplies for all plates, purge included", () => {
  const order = buildSampleOrder({ jobs: [buildSampleJob({ weightBasis: "plate" })] });

  expect(buildText(order)).toContain("Matte Navy PLA 1,365 g Ivory PLA 180 g");
});

it("totals several jobs", () => {
  const text = buildText(buildSampleOrder({ jobs: buildNumberedJobs(2) }));

  expect(text).toContain("Jobs 2 Print time 15 h Weight 1,030 g Plates 6");
});

it("has placeholders for a job without a printer or a named material", () => {
  expect(buildText(buildOrder())).toMatch(/Printer – .* Material 1 100 g/);
});

it("shows the notes", () => {
  expect(buildText()).toContain("Notes Keep the seam on the back face.");
});

it("shows no price", () => {
  expect(buildText()).not.toMatch(/€|181\.02/);
});

it("has no inline style, which a Content-Security-Policy would block", () => {
  expect(buildJobSheet(buildSampleOrder(), locale).bodyHtml).not.toMatch(/<style|style=/);
});

it("keeps the owner's and the client's text as text", () => {
  const name = MARKUP_TEXT;
  const job = buildSampleJob({
    name,
    sourceFileName: name,
    printer: { ...buildSampleJob().printer!, name },
    materialLines: [buildMaterialLine({ name })],
    hardwareLines: [{ itemId: generateId(), name, unitCost: 1, qty: 1 }],
  });
  const order = buildSampleOrder({ title: name, clientName: name, notes: name, jobs: [job] });

  const { bodyHtml } = buildJobSheet(order, locale);

  expect(bodyHtml).not.toContain("<script");
  expect(extractDocumentText(bodyHtml).split(MARKUP_TEXT)).toHaveLength(9);
});

it.each(LANGUAGES)("leaves no key or placeholder unresolved in %s", (language) => {
  const order = buildSampleOrder({ jobs: [buildSampleJob({ name: "" }), ...buildOrder().jobs] });

  const { bodyHtml } = buildJobSheet(order, buildDocumentLocale(language));

  expect(bodyHtml).not.toMatch(/documents\.|shared\.|{{/);
});
