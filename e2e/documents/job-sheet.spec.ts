import { buildJobSheet } from "@layerworth/core/documents/job-sheet/build-job-sheet";
import { A4_PAGE } from "@layerworth/core/documents/print-document";
import {
  buildDocumentLocale,
  buildNumberedJobs,
  buildSampleOrder,
} from "@layerworth/core/test/document-samples";
import { expect } from "@playwright/test";

import { test } from "./printed-pdf";
import { buildLongestOrder, MULTISCRIPT_ORDER } from "./samples";

const locale = buildDocumentLocale();

test("is one A4 page for one job", async ({ printPdf }) => {
  const { pages } = await printPdf(buildJobSheet(buildSampleOrder(), locale));

  expect(pages).toHaveLength(1);
  expect(Math.abs(pages[0].width - A4_PAGE.width)).toBeLessThan(1);
  expect(Math.abs(pages[0].height - A4_PAGE.height)).toBeLessThan(1);
});

test("lists printer, filament, grams, hours and deadline", async ({ printPdf }) => {
  const { text } = await printPdf(buildJobSheet(buildSampleOrder(), locale));

  for (const expected of ["Bambu Lab P1S", "Matte Navy PLA 455 g", "7 h 30 min", "22 Mar 2027"]) {
    expect(text).toContain(expected);
  }
});

test("prints a swatch in the filament's colour", async ({ printPdf }) => {
  const { pages } = await printPdf(buildJobSheet(buildSampleOrder(), locale));

  expect(await pages[0].measureColourCoverage("#1d3557")).toBeGreaterThan(0.0003);
});

test("never splits one of 50 jobs across pages", async ({ printPdf }) => {
  const order = buildSampleOrder({ jobs: buildNumberedJobs(50) });

  const { pages, text } = await printPdf(buildJobSheet(order, locale));

  for (const job of order.jobs) expect(text).toContain(job.name);
  for (const page of pages) {
    expect(page.text.match(/Felt pad/g)?.length).toBe(page.text.match(/Bracket type/g)?.length);
  }
});

test("keeps the longest texts and numbers inside the page", async ({ printPdf }) => {
  const { pages } = await printPdf(buildJobSheet(buildLongestOrder(1), locale));

  expect(pages.map((page) => page.clippedText).join("")).toBe("");
});

test("keeps the sign-off on the page of the last job", async ({ printPdf }) => {
  const order = buildSampleOrder({ jobs: buildNumberedJobs(3) });

  const { pages } = await printPdf(buildJobSheet(order, locale));

  expect(pages.at(-1)?.text).toMatch(/Bracket type 3\..*CHECKED BY/);
});

test("keeps non-Latin and right-to-left scripts inside the page", async ({ printPdf }) => {
  const { pages } = await printPdf(buildJobSheet(MULTISCRIPT_ORDER, locale));

  expect(pages.map((page) => page.clippedText).join("")).toBe("");
});

test("is one page in German", async ({ printPdf }) => {
  const { pages, text } = await printPdf(
    buildJobSheet(buildSampleOrder(), buildDocumentLocale("de")),
  );

  expect(pages).toHaveLength(1);
  expect(text).toContain("Laufzettel #0042");
});
