import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  generateId,
} from "../../../test/builders";
import {
  buildDocumentLocale,
  buildNumberedJobs,
  buildSampleJob,
  buildSampleOrder,
  buildStudioProfile,
} from "../../../test/document-samples";
import { extractDocumentText, MARKUP_TEXT } from "../../../test/document-text";
import { LANGUAGES } from "../../i18n/languages";
import { renderHtmlPage } from "../print-document";
import { buildQuote, type QuoteSource } from "./build-quote";

const SOURCE = {
  order: buildSampleOrder(),
  profile: buildStudioProfile(),
  logoDataUrl: null,
  issueDate: "2027-03-15",
  isWatermarked: false,
};

async function buildHtml(overrides: Partial<QuoteSource> = {}) {
  return renderHtmlPage(await buildQuote({ ...SOURCE, ...overrides }, buildDocumentLocale()));
}

async function buildText(overrides: Partial<QuoteSource> = {}) {
  return extractDocumentText(await buildHtml(overrides));
}

it("is named after the number and the client", async () => {
  const { fileName } = await buildQuote(SOURCE, buildDocumentLocale());

  expect(fileName).toBe("Quote-0042-Harbour-Cafe.pdf");
});

it("shows each step from the items to the total", async () => {
  const text = await buildText({ order: buildSampleOrder({ discountPct: 10 }) });

  expect(text).toContain(
    "Subtotal €142.35 Discount (10%) -€14.24 Shipping €8.50 " +
      "Total before tax €136.61 Tax (20%) €27.32 Total €163.93",
  );
});

it("shows no steps when the items equal the total", async () => {
  expect(await buildText({ order: buildOrder() })).not.toMatch(/Subtotal|tax|Deposit|Shipping/);
});

it("splits an odd total into a deposit and a remainder that add up", async () => {
  const text = await buildText({ order: buildSampleOrder({ priceOverride: 100.01 }) });

  expect(text).toContain("Deposit (50%) €50.01 Remainder €50.00");
});

it("shows what is paid and what is still due", async () => {
  const payments = [{ id: generateId(), amount: 100, paymentDate: "2027-03-10" }];

  const text = await buildText({ order: buildSampleOrder({ payments }) });

  expect(text).toContain("Paid €100.00 Balance due €81.02");
});

it("marks only a unit price that does not multiply back", async () => {
  const jobs = [buildJob({ quantity: 4 }), buildJob({ quantity: 3 })];

  const text = await buildText({ order: buildOrder({ jobs }) });

  expect(text).toContain("Item 1 4 US$0.50 US$2.00 Item 2 3 ≈ US$0.67 US$2.00");
});

it("never shows cost, markup, fees, profit or notes", async () => {
  const order = buildSampleOrder({
    channel: "card",
    pricingSettings: buildPricingSettings({ currency: "EUR", laborRate: 30, feePct: 2.9 }),
    jobs: [buildSampleJob({ markupPct: 37 })],
  });
  const { cost, fees, net } = order.snapshot;

  const text = await buildText({ order });

  for (const secret of [cost.toFixed(2), fees.toFixed(2), net.toFixed(2), "37%", order.notes]) {
    expect(text).not.toContain(secret);
  }
});

it("uses the order's currency after the profile's has changed", async () => {
  const text = await buildText({ profile: buildStudioProfile({ currency: "JPY" }) });

  expect(text).toContain("Total €181.02");
});

it.each([
  [0, "Lead time Same day"],
  [1, "Lead time 1 day "],
])("words a lead time of %i days", async (leadTimeDays, expected) => {
  expect(await buildText({ profile: buildStudioProfile({ leadTimeDays }) })).toContain(expected);
});

it("has no QR code for a link that is not https", async () => {
  const profile = buildStudioProfile({ paymentLinkUrl: "http://pay.example.com" });

  expect(await buildHtml({ profile })).not.toMatch(/class="qr"|pay\.example\.com/);
});

it("sums the jobs that do not fit on the watermarked page into one row", async () => {
  const order = buildSampleOrder({ jobs: buildNumberedJobs(12) });

  const text = await buildText({ order, isWatermarked: true });

  expect(text).toContain("10 further items €1,423.50");
  expect(text).toContain("Subtotal €1,708.20");
});

it("keeps the owner's and the client's text as text", async () => {
  const name = MARKUP_TEXT;
  const profile = buildStudioProfile({
    name,
    taxId: name,
    address: name,
    contact: name,
    warrantyText: name,
  });
  const job = buildSampleJob({
    name,
    materialLines: [buildMaterialLine({ name })],
    hardwareLines: [{ itemId: generateId(), name, unitCost: 1, qty: 1 }],
  });
  const order = buildSampleOrder({
    title: name,
    clientName: name,
    clientContact: name,
    jobs: [job],
  });

  const markup = await buildHtml({ profile, order });

  expect(markup).not.toContain("<script");
  expect(extractDocumentText(markup).split(MARKUP_TEXT)).toHaveLength(12);
});

it("keeps the payment link inside its attribute", async () => {
  const profile = buildStudioProfile({ paymentLinkUrl: 'https://example.com/"><script>' });

  expect(await buildHtml({ profile })).toContain(
    'href="https://example.com/&quot;&gt;&lt;script&gt;"',
  );
});

it.each(LANGUAGES)("leaves no key or placeholder unresolved in %s", async (language) => {
  const source = {
    ...SOURCE,
    order: buildSampleOrder({ jobs: buildNumberedJobs(5) }),
    isWatermarked: true,
  };

  const { bodyHtml } = await buildQuote(source, buildDocumentLocale(language));

  expect(bodyHtml).not.toMatch(/documents\.|shared\.|{{/);
});
