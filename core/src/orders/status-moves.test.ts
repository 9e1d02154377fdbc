import fc from "fast-check";

import { buildJob, buildMaterial, buildMaterialLine, buildOrder, NOW } from "../../test/builders";
import { calculateSpoolGramsLeft, calculateUsedGrams } from "../workshop/stock";
import { calculateMonthMetrics } from "./metrics";
import { type Order, orderSchema } from "./order";
import { changeOrderStatus, createOrderTombstone, declineOrder, reopenOrder } from "./order-status";

const ORDER_COUNT = 4;
const MOVES = {
  open: (order: Order) => changeOrderStatus(order, "open", NOW),
  queue: (order: Order) => changeOrderStatus(order, "queue", NOW),
  done: (order: Order) => changeOrderStatus(order, "done", NOW),
  decline: (order: Order) => declineOrder(order, NOW),
  reopen: reopenOrder,
  delete: createOrderTombstone,
};

const orderInputArbitrary = fc.record({
  priceCents: fc.integer({ min: 0, max: 100_000 }),
  grams: fc.integer({ min: 0, max: 400 }),
  purgeGrams: fc.integer({ min: 0, max: 50 }),
  plates: fc.integer({ min: 1, max: 3 }),
});
const scenarioArbitrary = fc.record({
  stockedGrams: fc.integer({ min: 0, max: 3000 }),
  inputs: fc.array(orderInputArbitrary, { minLength: ORDER_COUNT, maxLength: ORDER_COUNT }),
  moves: fc.array(
    fc.record({
      index: fc.nat(ORDER_COUNT - 1),
      name: fc.constantFrom(...(Object.keys(MOVES) as (keyof typeof MOVES)[])),
    }),
    { maxLength: 30, size: "max" },
  ),
});

it("leaves stock and revenue right after any sequence of status moves", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ stockedGrams, inputs, moves }) => {
      const material = buildMaterial({ stockedGrams });
      const orders = inputs.map(({ priceCents, grams, purgeGrams, plates }) => {
        const materialLines = [buildMaterialLine({ material, grams })];
        const job = buildJob({ materialLines, purgeGrams, plates, weightBasis: "plate" });
        return buildOrder({ jobs: [job], priceOverride: priceCents / 100 });
      });
      // The model is a running ledger in integers, while the code derives its totals from the orders.
      const ledger = { grams: stockedGrams, cents: 0, doneIndexes: new Set<number>() };

      for (const { index, name } of moves) {
        if (orders[index]!.deleted) continue;
        orders[index] = orderSchema.parse(MOVES[name](orders[index]!));

        const { priceCents, grams, purgeGrams, plates } = inputs[index]!;
        const wasDone = ledger.doneIndexes.has(index);
        if (name === "done" && !wasDone) {
          ledger.doneIndexes.add(index);
          ledger.grams -= (grams + purgeGrams) * plates;
          ledger.cents += priceCents;
        } else if ((name === "open" || name === "queue") && wasDone) {
          ledger.doneIndexes.delete(index);
          ledger.grams += (grams + purgeGrams) * plates;
          ledger.cents -= priceCents;
        } else if (name === "delete" && wasDone) {
          ledger.cents -= priceCents;
        }

        const gramsLeft = calculateSpoolGramsLeft(material, calculateUsedGrams(orders));
        expect(gramsLeft).toBe(Math.max(0, ledger.grams));
        expect(calculateMonthMetrics(orders, "2027-03", "USD").revenue).toBe(ledger.cents / 100);
      }
    }),
  );
});
