import { addDays, getLocalDate, parseLocalDate } from "@layerworth/core/formatting/dates";
import type { Job } from "@layerworth/core/orders/job";
import { copyPrinterRates } from "@layerworth/core/orders/job-rates";
import type { Order } from "@layerworth/core/orders/order";
import { copyPricingSettings } from "@layerworth/core/pricing/pricing-settings";
import type { RecordLists } from "@layerworth/core/records/collections";
import {
  buildHardwareItem,
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  buildProfile,
  generateId,
} from "@layerworth/core/test/builders";
import type { Material } from "@layerworth/core/workshop/material";
import type { Printer } from "@layerworth/core/workshop/printer";
import { calculateStockedGrams, calculateUsedGrams } from "@layerworth/core/workshop/stock";

const profile = buildProfile({
  name: "Northside Print Works",
  taxId: "VAT DE000000000",
  address: "Unit 4, Foundry Yard\n20095 Hamburg",
  contact: "hello@example.com",
  warrantyText: "Parts that fail in normal use within 90 days are reprinted free of charge.",
  paymentLinkUrl: "https://pay.example.com/northside?amount={amount}&ref={number}",
  currency: "EUR",
  taxPct: 19,
  laborRate: 32,
  kwhPrice: 0.34,
  feePct: 1.5,
  feeFixed: 0.25,
  failurePct: 10,
  markupPct: 80,
  depositPct: 50,
});

const wear = { nozzleCost: 15, nozzleLifeHours: 800, maintPerHour: 0.05 };
const multicolour = { slots: 4, purgeGramsPerChange: 0.5 };
const x1 = buildPrinter({
  name: "Bambu Lab X1 Carbon",
  purchasePrice: 1199,
  powerW: 105,
  ...wear,
  ...multicolour,
});
const mk4 = buildPrinter({ name: "Prusa MK4S", purchasePrice: 1009, powerW: 80, ...wear });
const saturn = buildPrinter({
  name: "Elegoo Saturn 4 Ultra",
  technology: "resin",
  purchasePrice: 399,
  powerW: 70,
  nozzleCost: 140,
  nozzleLifeHours: 2000,
});

// stockedGrams holds the grams left here. createDemoRecords adds what the Done orders have used.
const black = buildMaterial({
  name: "Jet Black",
  colour: "#16181d",
  pricePerKg: 19.99,
  stockedGrams: 2640,
});
const white = buildMaterial({
  name: "Arctic White",
  colour: "#f4f4f0",
  pricePerKg: 19.99,
  stockedGrams: 720,
});
const red = buildMaterial({
  name: "Signal Red",
  colour: "#d92b2b",
  pricePerKg: 22.5,
  stockedGrams: 110,
});
const gold = buildMaterial({
  name: "Silk Gold",
  colour: "#d9a521",
  pricePerKg: 27.9,
  stockedGrams: 430,
});
const blue = buildMaterial({
  name: "Ocean Blue",
  type: "PETG",
  densityGcm3: 1.27,
  colour: "#1f6fe0",
  pricePerKg: 24.9,
  stockedGrams: 860,
});
const resin = buildMaterial({
  name: "Tough Grey",
  type: "Resin",
  densityGcm3: 1.1,
  colour: "#8a8f9c",
  pricePerKg: 38,
  stockedGrams: 560,
});

const keyRing = buildHardwareItem({ name: "Key ring, 25 mm", unitCost: 0.12 });
const insert = buildHardwareItem({ name: "M3 heat-set insert", unitCost: 0.08 });
const magnet = buildHardwareItem({ name: "Magnet, 6 × 3 mm", unitCost: 0.145 });

function createJob(
  printer: Printer,
  lines: [Material, number][],
  laborHours: number,
  fields: Partial<Job>,
): Job {
  return buildJob({
    printerId: printer.id,
    printer: copyPrinterRates(printer),
    materialLines: lines.map(([material, grams]) => buildMaterialLine({ material, grams })),
    laborLines: [{ kind: printer === mk4 ? "sanding" : "prep", hours: laborHours }],
    failurePct: profile.failurePct,
    markupPct: profile.markupPct,
    ...fields,
  });
}

const keychains = createJob(
  x1,
  [
    [black, 168],
    [white, 64],
    [red, 122],
    [gold, 30],
  ],
  1,
  {
    name: "Logo keychains",
    quantity: 40,
    plates: 4,
    printMinutes: 205,
    colourChanges: 148,
    purgeGrams: 96,
    hardwareLines: [
      { itemId: keyRing.id, name: keyRing.name, unitCost: keyRing.unitCost, qty: 40 },
    ],
  },
);
const helmet = createJob(mk4, [[black, 1480]], 4.5, {
  name: "Helmet shell",
  plates: 7,
  printMinutes: 610,
});
const miniatures = createJob(saturn, [[resin, 142]], 0.75, {
  name: "Miniatures",
  quantity: 10,
  printMinutes: 190,
});
const housings = createJob(x1, [[blue, 372]], 0.5, {
  name: "Sensor housings",
  quantity: 12,
  plates: 2,
  printMinutes: 340,
});
const signs = createJob(
  x1,
  [
    [white, 210],
    [black, 48],
  ],
  0.5,
  { name: "Table numbers", quantity: 18, plates: 2, printMinutes: 155, purgeGrams: 14 },
);
const model = createJob(mk4, [[white, 540]], 2.5, {
  name: "Site model, 1:200",
  plates: 3,
  printMinutes: 480,
});

const CLIENT_JOBS: [string, Job][] = [
  ["Harbour Cafe", signs],
  ["Atlas Climbing Gym", keychains],
  ["Fieldnote Sensors", housings],
  ["Lantern Theatre", helmet],
  ["Meeple Corner Games", miniatures],
  ["Studio Parallel", model],
];
const HISTORY_ORDER_COUNT = 48;

type OrderFields = Partial<Omit<Order, "snapshot">>;

function createOrder(clientIndex: number, deadline: string, fields: OrderFields): Order {
  const [clientName, job] = CLIENT_JOBS[clientIndex % CLIENT_JOBS.length]!;
  const createdAt = parseLocalDate(addDays(deadline, -14)).toISOString();
  return buildOrder({
    clientName,
    clientContact: `${clientName.split(" ")[0]!.toLowerCase()}@example.com`,
    title: job.name,
    jobs: [job],
    deadline,
    createdAt,
    updatedAt: createdAt,
    depositPct: profile.depositPct,
    pricingSettings: copyPricingSettings(profile),
    ...fields,
  });
}

function addPayment(order: Order, share: number, paymentDate: string): Order {
  const amount = Math.round(order.snapshot.price * share * 100) / 100;
  return { ...order, payments: [{ id: generateId(), amount, paymentDate }] };
}

/** A year of Done orders that come more often as the shop grows. The latest one is unpaid. */
function createHistory(today: string): Order[] {
  return Array.from({ length: HISTORY_ORDER_COUNT }, (_, index) => {
    const date = addDays(today, -Math.round((HISTORY_ORDER_COUNT - index - 1) ** 1.52));
    const order = createOrder(index * 5 + Math.floor(index / 6), date, {
      status: "done",
      channel: index % 3 === 0 ? "card" : "direct",
      completedAt: parseLocalDate(date).toISOString(),
    });
    return index === HISTORY_ORDER_COUNT - 1 ? order : addPayment(order, 1, date);
  });
}

/** A small print shop with a year of orders, for the preview and for screenshots. */
export function createDemoRecords(now: Date): RecordLists {
  const today = getLocalDate(now);
  const orders = [
    ...createHistory(today),
    createOrder(4, addDays(today, -6), { declinedAt: now.toISOString() }),
    addPayment(createOrder(2, addDays(today, -1), { status: "queue" }), 0.5, addDays(today, -8)),
    addPayment(createOrder(1, addDays(today, 2), { status: "queue", channel: "link" }), 0.5, today),
    createOrder(3, addDays(today, 9), { status: "queue", notes: "Fit test before sanding." }),
    createOrder(0, addDays(today, 3), {}),
    createOrder(4, addDays(today, 6), { channel: "card" }),
    createOrder(5, addDays(today, 12), { jobs: [model, signs], discountPct: 5, shippingCost: 8.9 }),
  ].map((order, index) => ({ ...order, number: index + 1 }));

  const usedGrams = calculateUsedGrams(orders);
  return {
    profile: [profile],
    printers: [x1, mk4, saturn],
    materials: [black, white, red, gold, blue, resin].map((material) => ({
      ...material,
      stockedGrams: calculateStockedGrams(material.id, material.stockedGrams, usedGrams),
    })),
    hardware: [keyRing, insert, magnet],
    orders,
  };
}
