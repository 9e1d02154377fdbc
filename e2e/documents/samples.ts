import { buildQuote, type QuoteSource } from "@layerworth/core/documents/quote/build-quote";
import type { Language } from "@layerworth/core/i18n/languages";
import { MAX_NAME_LENGTH } from "@layerworth/core/records/field-schemas";
import {
  buildMaterialLine,
  buildPricingSettings,
  generateId,
} from "@layerworth/core/test/builders";
import {
  buildDocumentLocale,
  buildSampleJob,
  buildSampleOrder,
  buildStudioProfile,
} from "@layerworth/core/test/document-samples";
import { buildPngLogo } from "@layerworth/core/test/logo-images";
import { createLogoDataUrl } from "@layerworth/core/workshop/logo";

export function buildSampleQuote(overrides: Partial<QuoteSource> = {}, language?: Language) {
  const source = {
    order: buildSampleOrder(),
    profile: buildStudioProfile(),
    logoDataUrl: createLogoDataUrl(buildPngLogo(400, 400)),
    issueDate: "2027-03-15",
    isWatermarked: false,
    ...overrides,
  };
  return buildQuote(source, buildDocumentLocale(language));
}

function repeatToLength(text: string, length: number) {
  return text.repeat(length).slice(0, length);
}

const LONG_NAME = repeatToLength("Wandhalterung für Werkstattmöbel ", MAX_NAME_LENGTH);
const UNBROKEN_NAME = repeatToLength("W", MAX_NAME_LENGTH);
const MULTILINE_TEXT = repeatToLength("Unit 4, Old Foundry Works, Long Harbour Road\n", 500);

const WARRANTY_SENTENCE = "Parts that fail in normal use are reprinted at once. ";
/** 2,000 words in 20 paragraphs, and a last line to look for. */
export const LONG_WARRANTY = `${`${WARRANTY_SENTENCE.repeat(10)}\n\n`.repeat(20)}End of terms.`;

/** Every text at its maximum length, with every optional row. */
export const LONGEST_PROFILE = buildStudioProfile({
  name: LONG_NAME,
  taxId: UNBROKEN_NAME,
  address: MULTILINE_TEXT,
  contact: MULTILINE_TEXT,
  warrantyText: LONG_WARRANTY,
  paymentLinkUrl: repeatToLength(`https://pay.example.com/${"aB3x".repeat(200)}`, 500),
});

export function buildLongestOrder(jobCount: number) {
  const job = buildSampleJob({
    name: UNBROKEN_NAME,
    quantity: 999_999,
    plates: 10_000,
    printMinutes: 59_999,
    printer: { ...buildSampleJob().printer!, name: LONG_NAME },
    materialLines: [LONG_NAME, UNBROKEN_NAME].map((name) =>
      buildMaterialLine({ name, grams: 100_000, pricePerKg: 98_765 }),
    ),
    sourceFileName: UNBROKEN_NAME,
  });
  return buildSampleOrder({
    title: LONG_NAME,
    clientName: UNBROKEN_NAME,
    clientContact: MULTILINE_TEXT,
    jobs: Array.from({ length: jobCount }, () => job),
    pricingSettings: buildPricingSettings({ currency: "CHF", taxPct: 8.1 }),
    discountPct: 12.5,
    payments: [{ id: generateId(), amount: 100, paymentDate: "2027-03-10" }],
  });
}

export const MULTISCRIPT_PROFILE = buildStudioProfile({
  name: "Мастерская «Слой»",
  address: "東京都台東区蔵前4-20-12\nΟδός Ερμού 10",
  warrantyText: "نعيد طباعة أي قطعة تتلف خلال 90 يومًا من التسليم.\nאחריות ל-90 יום.\n90일 보증.",
});

export const MULTISCRIPT_ORDER = buildSampleOrder({
  title: "テラス用テーブル番号",
  clientName: "مقهى الميناء (فرع 2)",
  notes: "התפר בצד האחורי.\nशिपिंग से पहले जाँच करें।",
  jobs: ["מעמד מספר 12", "桌号牌", "ป้ายหมายเลขโต๊ะ"].map((name) => buildSampleJob({ name })),
});
