/**
 * The workshop of the journeys. Its rates are round, so that each expected price can be checked
 * by hand: the FDM printer costs 0.20 an hour plus 0.03 of power, the resin printer 0.50 plus 0.015,
 * and labour 30. A job gets a 10% failure buffer, a 50% markup and 20% tax.
 */
import { copyPrinterRates } from "@layerworth/core/orders/job-rates";
import type { Order } from "@layerworth/core/orders/order";
import { copyPricingSettings } from "@layerworth/core/pricing/pricing-settings";
import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  buildProfile,
  buildRecordLists,
} from "@layerworth/core/test/builders";

const JOB_RATES = { failurePct: 10, markupPct: 50 };
const NO_WEAR = { nozzleCost: 0, maintPerHour: 0 };

const profile = buildProfile({
  ...JOB_RATES,
  name: "Northlight Prints",
  currency: "USD",
  taxPct: 20,
  laborRate: 30,
  kwhPrice: 0.3,
  depositPct: 50,
});

const fdmPrinter = buildPrinter({
  ...NO_WEAR,
  name: "Bambu Lab P1S",
  purchasePrice: 1000,
  lifeHours: 5000,
  powerW: 100,
  slots: 4,
  purgeGramsPerChange: 0.5,
});

const resinPrinter = buildPrinter({
  ...NO_WEAR,
  name: "Saturn 4 Ultra",
  technology: "resin",
  purchasePrice: 1000,
  lifeHours: 2000,
  powerW: 50,
});

export const COLOURS = { black: "#111111", red: "#FF0000", blue: "#0000FF", white: "#FFFFFF" };

const blackPla = buildMaterial({ name: "Jet Black", colour: COLOURS.black, pricePerKg: 20 });

export const WORKSHOP = buildRecordLists({
  profile: [profile],
  printers: [fdmPrinter, resinPrinter],
  materials: [
    blackPla,
    buildMaterial({ name: "Signal Red", colour: "#e01010", pricePerKg: 24 }),
    buildMaterial({ name: "Ocean Blue", colour: "#1020e0", pricePerKg: 26 }),
    buildMaterial({ name: "Arctic White", colour: "#fafafa", pricePerKg: 22 }),
    buildMaterial({ name: "Grey Resin", type: "Resin", densityGcm3: 1.1, pricePerKg: 40 }),
  ],
});

/**
 * 500 g of Jet Black for 10 h: (10 + 2 + 0.30) × 1.1 is a cost of 13.53. That is 20.30 with the
 * markup, and a price of 24.36 with tax.
 */
export function buildSignOrder(overrides: Partial<Order> = {}): Order {
  const job = buildJob({
    ...JOB_RATES,
    printerId: fdmPrinter.id,
    printer: copyPrinterRates(fdmPrinter),
    printMinutes: 600,
    materialLines: [buildMaterialLine({ material: blackPla, grams: 500 })],
  });
  return buildOrder({
    number: 1,
    title: "Shop sign",
    jobs: [job],
    depositPct: profile.depositPct,
    pricingSettings: copyPricingSettings(profile),
    ...overrides,
  });
}
