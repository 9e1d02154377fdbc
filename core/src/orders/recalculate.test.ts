import {
  buildHardwareItem,
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  buildProfile,
  buildRecordLists,
  generateId,
} from "../../test/builders";
import { copyPrinterRates } from "./job-rates";
import { exceedsMaxTotal, priceOrder } from "./order-pricing";
import { canRecalculateOrder, hasCurrentRates, recalculateOrder } from "./recalculate";

const printer = buildPrinter({ maintPerHour: 1 });
const material = buildMaterial({ pricePerKg: 20 });
const item = buildHardwareItem({ unitCost: 0.5 });
const job = buildJob({
  printerId: printer.id,
  printer: copyPrinterRates(printer),
  materialLines: [buildMaterialLine({ material })],
  hardwareLines: [{ itemId: item.id, name: item.name, unitCost: item.unitCost, qty: 2 }],
});
const order = buildOrder({ jobs: [job] });
const euroWorkshop = buildRecordLists({ profile: [buildProfile({ currency: "EUR" })] });

it("reprices an edited order with its own copies of the rates", () => {
  expect(priceOrder({ ...order, shippingCost: 5 }).snapshot.price).toBe(9);
});

describe("recalculateOrder", () => {
  it("takes today's printer, material and hardware rates", () => {
    const workshop = buildRecordLists({
      printers: [{ ...printer, maintPerHour: 2 }],
      materials: [{ ...material, pricePerKg: 30 }],
      hardware: [{ ...item, unitCost: 5 }],
    });

    expect(recalculateOrder(order, workshop).snapshot.price).toBe(15);
  });

  it("takes today's tax", () => {
    const workshop = buildRecordLists({ profile: [buildProfile({ taxPct: 25 })] });

    expect(recalculateOrder(order, workshop).snapshot).toMatchObject({ price: 5, tax: 1 });
  });

  it("keeps the name and rates of a deleted printer or material", () => {
    const workshop = buildRecordLists({
      printers: [{ ...printer, name: "Sold", maintPerHour: 9, deleted: true }],
      materials: [{ ...material, name: "Empty", pricePerKg: 99, deleted: true }],
    });

    expect(recalculateOrder(order, workshop)).toEqual(order);
  });

  it("keeps an agreed price and updates its profit", () => {
    const workshop = buildRecordLists({ materials: [{ ...material, pricePerKg: 30 }] });

    const { snapshot } = recalculateOrder({ ...order, priceOverride: 80 }, workshop);

    expect(snapshot).toMatchObject({ price: 80, net: 75 });
  });

  it("drops a price that was agreed in another currency", () => {
    expect(
      recalculateOrder({ ...order, priceOverride: 80 }, euroWorkshop).priceOverride,
    ).toBeNull();
  });
});

describe("canRecalculateOrder", () => {
  const payments = [{ id: generateId(), amount: 2, paymentDate: "2027-03-10" }];

  it("allows a change of currency before any payment", () => {
    expect(canRecalculateOrder(order, euroWorkshop)).toBe(true);
  });

  it("refuses a change of currency after a payment", () => {
    expect(canRecalculateOrder({ ...order, payments }, euroWorkshop)).toBe(false);
  });

  it("allows new rates in the same currency after a payment", () => {
    expect(canRecalculateOrder({ ...order, payments }, buildRecordLists())).toBe(true);
  });
});

describe("hasCurrentRates", () => {
  it("ignores the order of a record's keys", () => {
    const { currency, ...otherSettings } = order.pricingSettings;
    const reorderedOrder = { ...order, pricingSettings: { ...otherSettings, currency } };

    expect(hasCurrentRates(reorderedOrder, buildRecordLists({ materials: [material] }))).toBe(true);
  });

  it("notices a change that leaves the price as it is", () => {
    const workshop = buildRecordLists({ materials: [{ ...material, name: "Matte Black" }] });

    expect(hasCurrentRates(order, workshop)).toBe(false);
  });
});

it("notices valid fields that multiply to more than the maximum total", () => {
  const hardwareLines = [{ itemId: item.id, name: item.name, unitCost: 1e9, qty: 1001 }];

  expect(exceedsMaxTotal(buildOrder({ jobs: [buildJob({ hardwareLines })] }))).toBe(true);
});
