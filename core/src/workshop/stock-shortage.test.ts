import { buildJob, buildMaterial, buildMaterialLine, buildOrder, NOW } from "../../test/builders";
import type { OrderStatus } from "../orders/order";
import { declineOrder } from "../orders/order-status";
import { findLowStock, findOrderShortages, selectOrderShortages } from "./stock-shortage";

const material = buildMaterial({ stockedGrams: 500 });
const materials = [material];

function buildOrderUsing(grams: number, status: OrderStatus) {
  const job = buildJob({ materialLines: [buildMaterialLine({ material, grams })] });
  return buildOrder({ status, jobs: [job] });
}

describe("findOrderShortages", () => {
  it("reports a spool that earlier orders have left too low", () => {
    const order = buildOrderUsing(300, "queue");
    const orders = [buildOrderUsing(400, "done"), order];

    expect(findOrderShortages(order, { materials, orders })).toEqual([
      { material, requiredGrams: 300, gramsLeft: 100 },
    ]);
  });

  it("accepts an order that empties the spool exactly", () => {
    const order = buildOrderUsing(499.7, "queue");
    const orders = [buildOrderUsing(0.1, "done"), buildOrderUsing(0.2, "done"), order];

    expect(findOrderShortages(order, { materials, orders })).toEqual([]);
  });

  it("does not count a done order against itself", () => {
    const order = buildOrderUsing(400, "done");

    expect(findOrderShortages(order, { materials, orders: [order] })).toEqual([]);
  });

  it("ignores a deleted material", () => {
    const order = buildOrderUsing(900, "queue");
    const records = { materials: [{ ...material, deleted: true }], orders: [order] };

    expect(findOrderShortages(order, records)).toEqual([]);
  });
});

describe("findLowStock", () => {
  it("reports a spool that the queued orders exceed only together", () => {
    const orders = [buildOrderUsing(300, "queue"), buildOrderUsing(300, "queue")];

    expect(findLowStock({ materials, orders })).toEqual([
      { material, requiredGrams: 600, gramsLeft: 500 },
    ]);
  });

  it("ignores open and declined orders", () => {
    const orders = [buildOrderUsing(900, "open"), declineOrder(buildOrderUsing(900, "queue"), NOW)];

    expect(findLowStock({ materials, orders })).toEqual([]);
  });
});

it("selects a shortage only for the orders that use its material", () => {
  const shortages = [{ material, requiredGrams: 600, gramsLeft: 500 }];

  expect(selectOrderShortages(buildOrderUsing(1, "queue"), shortages)).toEqual(shortages);
  expect(selectOrderShortages(buildOrder({ status: "queue" }), shortages)).toEqual([]);
});
