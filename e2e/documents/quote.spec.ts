import { A4_PAGE } from "@layerworth/core/documents/print-document";
import { buildOrder, buildProfile } from "@layerworth/core/test/builders";
import {
  buildDocumentLocale,
  buildNumberedJobs,
  buildSampleOrder,
  buildStudioProfile,
} from "@layerworth/core/test/document-samples";
import { buildPngLogo, LOGO_COLOUR } from "@layerworth/core/test/logo-images";
import { createLogoDataUrl } from "@layerworth/core/workshop/logo";
import { expect } from "@playwright/test";

import { test } from "./printed-pdf";
import {
  buildLongestOrder,
  buildSampleQuote,
  LONG_WARRANTY,
  LONGEST_PROFILE,
  MULTISCRIPT_ORDER,
  MULTISCRIPT_PROFILE,
} from "./samples";

const PAYMENT_URL = "https://pay.example.com/northgate?amount=90.51&ref=0042";

function formatTotal({ snapshot, pricingSettings }: ReturnType<typeof buildOrder>) {
  const total = buildDocumentLocale().formatter.formatMoney(
    snapshot.price,
    pricingSettings.currency,
  );
  return `Total ${total}`.replace(/\s/g, " ");
}

test.describe("the Pro quote", () => {
  test("is one A4 page for one job", async ({ printPdf }) => {
    const { pages } = await printPdf(await buildSampleQuote());

    expect(pages).toHaveLength(1);
    expect(Math.abs(pages[0].width - A4_PAGE.width)).toBeLessThan(1);
    expect(Math.abs(pages[0].height - A4_PAGE.height)).toBeLessThan(1);
  });

  test("states the studio, the client, the price and the terms", async ({ printPdf }) => {
    const { text } = await printPdf(await buildSampleQuote());

    for (const expected of [
      "Northgate Print Studio",
      "Tax ID: GB 123 4567 89",
      "Quote #0042",
      "Harbour Cafe",
      "29 Mar 2027",
      "5 days",
      "Total €181.02",
      "Deposit (50%) €90.51",
      "within 90 days of delivery",
    ]) {
      expect(text).toContain(expected);
    }
  });

  test("has no watermark", async ({ printPdf }) => {
    const { text } = await printPdf(await buildSampleQuote());

    expect(text).not.toContain("Layerworth");
  });

  test("has a QR code that decodes to the payment link", async ({ printPdf }) => {
    const { pages } = await printPdf(await buildSampleQuote());

    expect(await pages[0].decodeQrCode()).toBe(PAYMENT_URL);
  });

  test("has the payment link as a link to tap", async ({ printPdf }) => {
    const { pages } = await printPdf(await buildSampleQuote());

    expect(new Set(pages[0].links)).toEqual(new Set([PAYMENT_URL]));
  });

  test("has no QR code without a profile", async ({ printPdf }) => {
    const source = { order: buildOrder(), profile: buildProfile(), logoDataUrl: null };

    const { pages } = await printPdf(await buildSampleQuote(source));

    expect(await pages[0].decodeQrCode()).toBeNull();
  });

  test("names the studio without a logo", async ({ printPdf }) => {
    const { text } = await printPdf(await buildSampleQuote({ logoDataUrl: null }));

    expect(text).toContain("Northgate Print Studio");
  });

  for (const [shape, width, height] of [
    ["wide", 3000, 300],
    ["tall", 600, 2400],
  ] as const) {
    test(`shows a ${shape} logo at letterhead size`, async ({ printPdf }) => {
      const logoDataUrl = createLogoDataUrl(buildPngLogo(width, height));

      const { pages } = await printPdf(await buildSampleQuote({ logoDataUrl }));

      const coverage = await pages[0].measureColourCoverage(LOGO_COLOUR);
      expect(coverage).toBeGreaterThan(0.0005);
      expect(coverage).toBeLessThan(0.02);
    });
  }

  test("lists 50 jobs, with the table header on each of their pages", async ({ printPdf }) => {
    const order = buildSampleOrder({ jobs: buildNumberedJobs(50) });

    const { pages, text } = await printPdf(await buildSampleQuote({ order }));

    const itemPages = pages.filter((page) => page.text.includes("Bracket type"));
    expect(itemPages.length).toBeGreaterThan(1);
    for (const page of itemPages) expect(page.text).toContain("UNIT PRICE");
    for (const job of order.jobs) expect(text).toContain(job.name);
    expect(text).toContain(formatTotal(order));
  });

  test("prints a 2,000-word warranty to its end, after the total", async ({ printPdf }) => {
    const profile = buildStudioProfile({ warrantyText: LONG_WARRANTY });

    const { pages } = await printPdf(await buildSampleQuote({ profile }));

    expect(pages[0].text).toContain("Total €181.02");
    expect(pages.at(-1)?.text).toContain("End of terms.");
  });

  test("keeps the longest texts and amounts inside the page", async ({ printPdf }) => {
    const source = { order: buildLongestOrder(2), profile: LONGEST_PROFILE };

    const { pages, text } = await printPdf(await buildSampleQuote(source));

    expect(pages.map((page) => page.clippedText).join("")).toBe("");
    expect(text).toContain(formatTotal(source.order));
  });

  test("prints non-Latin and right-to-left scripts on one page", async ({ printPdf }) => {
    const source = { order: MULTISCRIPT_ORDER, profile: MULTISCRIPT_PROFILE };

    const { pages, text } = await printPdf(await buildSampleQuote(source));

    expect(pages).toHaveLength(1);
    expect(text).toContain("Мастерская «Слой»");
    expect(text).toContain(formatTotal(source.order));
  });

  for (const [language, expected] of [
    ["de", "Gesamt 181,02 €"],
    ["es", "Presupuesto #0042"],
    ["pt", "Sinal (50%) € 90,51"],
  ] as const) {
    test(`is one page in language ${language}`, async ({ printPdf }) => {
      const { pages, text } = await printPdf(await buildSampleQuote({}, language));

      expect(pages).toHaveLength(1);
      expect(text).toContain(expected);
    });
  }
});

test.describe("the free quote", () => {
  test("is one page with the watermark", async ({ printPdf }) => {
    const { pages, text } = await printPdf(await buildSampleQuote({ isWatermarked: true }));

    expect(pages).toHaveLength(1);
    expect(text).toContain("Made with the free version of Layerworth");
    expect(text.match(/Layerworth/g)).toHaveLength(2);
  });

  test("has a QR code that the watermark leaves readable", async ({ printPdf }) => {
    const { pages } = await printPdf(await buildSampleQuote({ isWatermarked: true }));

    expect(await pages[0].decodeQrCode()).toBe(PAYMENT_URL);
  });

  for (const jobCount of [1, 3, 50]) {
    test(`shows total and QR code on one page for ${jobCount} longest jobs`, async ({
      printPdf,
    }) => {
      const order = buildLongestOrder(jobCount);
      const source = { order, profile: LONGEST_PROFILE, isWatermarked: true };

      const { pages, text } = await printPdf(await buildSampleQuote(source));

      expect(pages).toHaveLength(1);
      expect(text).toContain(formatTotal(order));
      expect(text).toContain("Made with the free version of Layerworth");
      expect(await pages[0].decodeQrCode()).toBe(LONGEST_PROFILE.paymentLinkUrl);
    });
  }
});
