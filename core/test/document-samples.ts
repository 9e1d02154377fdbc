import { createDocumentLocale } from "../src/documents/document-locale";
import { Formatter } from "../src/formatting/formatter";
import type { Language } from "../src/i18n/languages";
import type { Job } from "../src/orders/job";
import { copyPrinterRates } from "../src/orders/job-rates";
import type { Order } from "../src/orders/order";
import type { BusinessProfile } from "../src/workshop/business-profile";
import {
  buildJob,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
  buildProfile,
  generateId,
} from "./builders";

const LOCALES = { en: "en-GB", de: "de-DE", es: "es-ES", pt: "pt-BR" };

export function buildDocumentLocale(language: Language = "en") {
  return createDocumentLocale(language, new Formatter(LOCALES[language]));
}

export function buildStudioProfile(overrides: Partial<BusinessProfile> = {}) {
  return buildProfile({
    name: "Northgate Print Studio",
    address: "12 Foundry Lane\nBristol BS1 4QA",
    contact: "studio@example.com",
    taxId: "GB 123 4567 89",
    currency: "EUR",
    warrantyText: "We reprint any part that fails in normal use within 90 days of delivery.",
    leadTimeDays: 5,
    paymentLinkUrl: "https://pay.example.com/northgate?amount={amount}&ref={number}",
    ...overrides,
  });
}

/** 3 plates of 2 h 30 min, and 420 g + 60 g of material with 35 g of purge on the first line. */
export function buildSampleJob(overrides: Partial<Job> = {}) {
  return buildJob({
    name: "Table number stand",
    quantity: 24,
    printer: copyPrinterRates(buildPrinter({ name: "Bambu Lab P1S" })),
    plates: 3,
    printMinutes: 150,
    materialLines: [
      buildMaterialLine({ name: "Matte Navy PLA", colour: "#1d3557", grams: 420 }),
      buildMaterialLine({ name: "Ivory PLA", colour: "#f6f1e3", grams: 60 }),
    ],
    purgeGrams: 35,
    laborLines: [
      { kind: "cad", hours: 1.5 },
      { kind: "sanding", hours: 1 },
    ],
    hardwareLines: [{ itemId: generateId(), name: "Felt pad", unitCost: 0.1, qty: 96 }],
    markupPct: 50,
    sourceFileName: "table-numbers.3mf",
    ...overrides,
  });
}

/** Costs 94.90. With markup it is 142.35, plus 8.50 shipping and 20% tax: 181.02. */
export function buildSampleOrder(overrides: Partial<Order> = {}) {
  return buildOrder({
    number: 42,
    clientContact: "orders@example.com",
    title: "Table numbers for the terrace",
    notes: "Keep the seam on the back face.",
    jobs: [buildSampleJob()],
    pricingSettings: buildPricingSettings({ currency: "EUR", taxPct: 20, laborRate: 30 }),
    shippingCost: 8.5,
    depositPct: 50,
    ...overrides,
  });
}

export function buildNumberedJobs(jobCount: number) {
  return Array.from({ length: jobCount }, (_, index) =>
    buildSampleJob({ name: `Bracket type ${index + 1}.`, quantity: index + 1 }),
  );
}
