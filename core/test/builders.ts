import { EMPTY_JOB, EMPTY_MATERIAL_LINE, type Job, type MaterialLine } from "../src/orders/job";
import { copyMaterialRates } from "../src/orders/job-rates";
import type { Order } from "../src/orders/order";
import { priceOrder } from "../src/orders/order-pricing";
import { copyPricingSettings, type PricingSettings } from "../src/pricing/pricing-settings";
import type { RecordLists } from "../src/records/collections";
import type { RecordMetadata } from "../src/records/record-metadata";
import {
  type BusinessProfile,
  DEFAULT_PROFILE,
  PROFILE_ID,
} from "../src/workshop/business-profile";
import type { HardwareItem } from "../src/workshop/hardware-item";
import { DEFAULT_MATERIAL_FIELDS, type Material } from "../src/workshop/material";
import { DEFAULT_PRINTER_FIELDS, type Printer } from "../src/workshop/printer";

export const NOW = new Date("2027-03-15T12:00:00.000Z");
export const OTHER_DEVICE_ID = "00000000-0000-4000-8000-ffffffffffff";

let idCount = 0;

/** Ids increase, so records that were built first also count as the oldest. */
export function generateId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, "0")}`;
}

export function buildMetadata(): RecordMetadata {
  const timestamp = "2027-03-01T09:00:00.000Z";
  return {
    id: generateId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    updatedBy: OTHER_DEVICE_ID,
    deleted: false,
  };
}

export function buildProfile(overrides: Partial<BusinessProfile> = {}): BusinessProfile {
  return { ...DEFAULT_PROFILE, ...buildMetadata(), id: PROFILE_ID, ...overrides };
}

export function buildPrinter(overrides: Partial<Printer> = {}): Printer {
  return { ...DEFAULT_PRINTER_FIELDS, ...buildMetadata(), name: "Bench printer", ...overrides };
}

export function buildMaterial(overrides: Partial<Material> = {}): Material {
  const fields = { name: "Jet Black", colour: "#111111", pricePerKg: 20 };
  return { ...DEFAULT_MATERIAL_FIELDS, ...buildMetadata(), ...fields, ...overrides };
}

export function buildHardwareItem(overrides: Partial<HardwareItem> = {}): HardwareItem {
  return { ...buildMetadata(), name: "M3 insert", unitCost: 0.08, ...overrides };
}

export function buildMaterialLine({
  material,
  ...overrides
}: Partial<MaterialLine> & { material?: Material } = {}): MaterialLine {
  const rates = material ? copyMaterialRates(material) : { pricePerKg: 20 };
  return { ...EMPTY_MATERIAL_LINE, grams: 100, ...rates, ...overrides };
}

/** By default 100 g at 20 per kg for one hour, without a printer: a cost of 2. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return { ...EMPTY_JOB, printMinutes: 60, materialLines: [buildMaterialLine()], ...overrides };
}

export function buildPricingSettings(overrides: Partial<PricingSettings> = {}): PricingSettings {
  return { ...copyPricingSettings(DEFAULT_PROFILE), ...overrides };
}

/** The snapshot is always calculated. Set `priceOverride` for a given price. */
export function buildOrder(overrides: Partial<Omit<Order, "snapshot">> = {}): Order {
  return priceOrder({
    ...buildMetadata(),
    number: idCount,
    clientName: "Harbour Cafe",
    clientContact: "",
    title: "Table numbers",
    notes: "",
    jobs: [buildJob()],
    channel: "direct" as const,
    status: "open" as const,
    deadline: "2027-03-22",
    depositPct: 0,
    pricingSettings: buildPricingSettings(),
    discountPct: 0,
    shippingCost: 0,
    priceOverride: null,
    payments: [],
    completedAt: overrides.status === "done" ? NOW.toISOString() : null,
    declinedAt: null,
    ...overrides,
  });
}

export function buildRecordLists(overrides: Partial<RecordLists> = {}): RecordLists {
  return { profile: [], printers: [], materials: [], hardware: [], orders: [], ...overrides };
}
