import type { RecordLists } from "@layerworth/core/records/collections";
import {
  buildHardwareItem,
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPricingSettings,
  buildPrinter,
  buildProfile,
} from "@layerworth/core/test/builders";

const LONG_NAME = "Großformatige Architekturmodelle für die Jubiläumsausstellung 株式会社 "
  .repeat(2)
  .trim();
const UNBROKEN_NAME = "bracket_final_v2_".repeat(10);

/** Long names, large amounts, a loss and a second currency. */
export function createStressRecords(): RecordLists {
  const printer = buildPrinter({ name: LONG_NAME, purchasePrice: 1_250_000, powerW: 12_000 });
  const material = buildMaterial({
    name: UNBROKEN_NAME,
    pricePerKg: 12_345.6789,
    stockedGrams: 90_000,
  });
  const job = buildJob({
    name: UNBROKEN_NAME,
    printerId: printer.id,
    printer,
    printMinutes: 60_000,
    plates: 40,
    materialLines: [buildMaterialLine({ material, grams: 80_000 })],
  });
  const fields = {
    title: LONG_NAME,
    clientName: UNBROKEN_NAME,
    jobs: [job],
    deadline: "2027-03-16",
  };
  return {
    profile: [buildProfile({ name: LONG_NAME })],
    printers: [printer],
    materials: [material],
    hardware: [buildHardwareItem({ name: LONG_NAME, unitCost: 999_999_999 })],
    orders: [
      buildOrder({
        ...fields,
        number: 1,
        status: "queue",
        priceOverride: 10,
        notes: UNBROKEN_NAME,
      }),
      buildOrder({ ...fields, number: 2, status: "done", priceOverride: 987_654_321.99 }),
      buildOrder({ ...fields, number: 999_999_999, title: UNBROKEN_NAME, deadline: "2025-01-01" }),
      buildOrder({
        number: 3,
        status: "done",
        pricingSettings: buildPricingSettings({ currency: "JPY" }),
      }),
    ],
  };
}
