import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildPrinter,
  buildRecordLists,
  NOW,
} from "../../test/builders";
import { copyPrinterRates } from "../orders/job-rates";
import type { RecordLists } from "../records/collections";
import {
  checkAddition,
  checkFeature,
  checkJobs,
  checkNewOrder,
  checkOrderEdit,
  checkReopen,
  checkStatusChange,
  findExcessIds,
  getRemainingCapacity,
} from "./limits";

const declinedAt = NOW.toISOString();
const purgeJob = buildJob({ purgeGrams: 5 });

function buildFreePlan(records: Partial<RecordLists> = {}) {
  return { isPro: false, records: buildRecordLists(records) };
}

function buildProPlan(records: Partial<RecordLists> = {}) {
  return { isPro: true, records: buildRecordLists(records) };
}

function buildList<T>(count: number, buildRecord: () => T) {
  return Array.from({ length: count }, () => buildRecord());
}

describe.each([
  { collection: "printers", limit: 1, buildRecord: buildPrinter },
  { collection: "materials", limit: 3, buildRecord: buildMaterial },
  { collection: "orders", limit: 3, buildRecord: buildOrder },
] as const)("$collection", ({ collection, limit, buildRecord }) => {
  const buildRecords = (count: number) => buildList(count, () => buildRecord());

  it("allows an addition below the limit", () => {
    const plan = buildFreePlan({ [collection]: buildRecords(limit - 1) });

    expect(checkAddition(plan, collection)).toBeNull();
  });

  it("refuses an addition at the limit", () => {
    const plan = buildFreePlan({ [collection]: buildRecords(limit) });

    expect(checkAddition(plan, collection)).toBe(collection);
  });

  it("does not count tombstones", () => {
    const plan = buildFreePlan({ [collection]: [buildRecord({ deleted: true })] });

    expect(getRemainingCapacity(plan, collection)).toBe(limit);
  });

  it("has a capacity of 0 past the limit", () => {
    const plan = buildFreePlan({ [collection]: buildRecords(limit + 2) });

    expect(getRemainingCapacity(plan, collection)).toBe(0);
  });

  it("locks the newest record by createdAt, whatever its index or id", () => {
    const newest = buildRecord({ createdAt: "2027-03-10T09:00:00.000Z" });
    const plan = buildFreePlan({ [collection]: [newest, ...buildRecords(limit)] });

    expect([...findExcessIds(plan, collection)]).toEqual([newest.id]);
  });

  it("breaks a createdAt tie by id, so that every device locks the same record", () => {
    const records = buildRecords(limit + 1).reverse();
    const plan = buildFreePlan({ [collection]: records });

    expect([...findExcessIds(plan, collection)]).toEqual([records[0]!.id]);
  });

  it("has no limit and no lock on Pro", () => {
    const plan = buildProPlan({ [collection]: buildRecords(limit + 2) });

    expect(checkAddition(plan, collection)).toBeNull();
    expect(findExcessIds(plan, collection).size).toBe(0);
  });
});

it("counts only Open and In Queue orders that are not declined", () => {
  const orders = [
    buildOrder({ status: "open" }),
    buildOrder({ status: "queue" }),
    buildOrder({ status: "done" }),
    buildOrder({ declinedAt }),
  ];

  expect(getRemainingCapacity(buildFreePlan({ orders }), "orders")).toBe(1);
});

it("allows a feature only on Pro", () => {
  expect(checkFeature(buildFreePlan(), "cleanPdf")).toBe("cleanPdf");
  expect(checkFeature(buildProPlan(), "cleanPdf")).toBeNull();
});

describe("checkJobs", () => {
  const printer = copyPrinterRates(buildPrinter({ purgeGramsPerChange: 5 }));
  const materialLines = buildList(2, buildMaterialLine);

  it.each([
    { name: "a second job", jobs: buildList(2, buildJob), expected: "jobs" },
    {
      name: "a second material line",
      jobs: [buildJob({ materialLines })],
      expected: "materialLines",
    },
    { name: "a typed purge", jobs: [purgeJob], expected: "purge" },
    { name: "a derived purge", jobs: [buildJob({ printer, colourChanges: 2 })], expected: "purge" },
  ])("needs Pro for $name", ({ jobs, expected }) => {
    expect(checkJobs(buildFreePlan(), jobs)).toBe(expected);
    expect(checkJobs(buildProPlan(), jobs)).toBeNull();
  });

  it("allows colour changes whose purge is set to 0", () => {
    const job = buildJob({ printer, colourChanges: 2, purgeGrams: 0 });

    expect(checkJobs(buildFreePlan(), [job])).toBeNull();
  });

  it("applies to a new order below the order limit", () => {
    expect(checkNewOrder(buildFreePlan(), [purgeJob])).toBe("purge");
  });
});

describe("an order past the limit", () => {
  const olderOrders = buildList(3, () => buildOrder({ status: "queue" }));
  const order = buildOrder({ status: "queue" });
  const plan = buildFreePlan({ orders: [...olderOrders, order] });

  it("cannot be edited", () => {
    expect(checkOrderEdit(plan, order)).toBe("orders");
  });

  it("can be moved forward", () => {
    expect(checkStatusChange(plan, order, "done")).toBeNull();
  });

  it("cannot be moved back", () => {
    expect(checkStatusChange(plan, order, "open")).toBe("orders");
  });

  it("leaves the three oldest editable and reversible", () => {
    expect(checkOrderEdit(plan, olderOrders[2]!)).toBeNull();
    expect(checkStatusChange(plan, olderOrders[2]!, "open")).toBeNull();
  });

  it("unlocks when an older order is done", () => {
    const orders = [
      buildOrder({ ...olderOrders[0], status: "done" }),
      ...olderOrders.slice(1),
      order,
    ];

    expect(checkOrderEdit(buildFreePlan({ orders }), order)).toBeNull();
  });
});

describe("an order that uses a Pro feature", () => {
  it.each(["open", "done"] as const)("cannot be edited while %s", (status) => {
    const order = buildOrder({ status, jobs: [purgeJob] });

    expect(checkOrderEdit(buildFreePlan({ orders: [order] }), order)).toBe("purge");
  });

  it("can be moved forward", () => {
    const order = buildOrder({ jobs: [purgeJob] });

    expect(checkStatusChange(buildFreePlan({ orders: [order] }), order, "queue")).toBeNull();
  });
});

describe("an inactive order", () => {
  const doneOrder = buildOrder({ status: "done" });
  const declinedOrder = buildOrder({ declinedAt });
  const buildPlan = (activeCount: number) =>
    buildFreePlan({ orders: [doneOrder, declinedOrder, ...buildList(activeCount, buildOrder)] });

  it("stays editable at the limit", () => {
    expect(checkOrderEdit(buildPlan(3), doneOrder)).toBeNull();
  });

  it("can become active below the limit", () => {
    expect(checkStatusChange(buildPlan(2), doneOrder, "queue")).toBeNull();
    expect(checkReopen(buildPlan(2), declinedOrder)).toBeNull();
  });

  it("cannot leave Done at the limit", () => {
    expect(checkStatusChange(buildPlan(3), doneOrder, "queue")).toBe("orders");
  });

  it("cannot be reopened at the limit", () => {
    expect(checkReopen(buildPlan(3), declinedOrder)).toBe("orders");
  });

  it("cannot bypass the limit by moving forward while declined", () => {
    expect(checkStatusChange(buildPlan(3), declinedOrder, "queue")).toBe("orders");
  });
});
