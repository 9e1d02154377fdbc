import { buildJob, buildOrder, NOW } from "../../test/builders";
import { orderSchema } from "./order";

it("accepts an order with 50 jobs", () => {
  expect(orderSchema.safeParse(buildOrder({ jobs: Array(50).fill(buildJob()) })).success).toBe(
    true,
  );
});

it.each([
  ["a blank title", { title: " " }, "title"],
  ["no job", { jobs: [] }, "jobs"],
  ["51 jobs", { jobs: Array(51).fill(buildJob()) }, "jobs"],
  ["a day that does not exist", { deadline: "2027-02-30" }, "deadline"],
  ["a deposit over 100%", { depositPct: 101 }, "depositPct"],
  ["a discount over 100%", { discountPct: 101 }, "discountPct"],
  ["a negative agreed price", { priceOverride: -1 }, "priceOverride"],
  ["a completion time while open", { completedAt: NOW.toISOString() }, "completedAt"],
  ["no completion time while done", { status: "done" }, "completedAt"],
])("rejects an order with %s", (_description, overrides, expectedField) => {
  const { error } = orderSchema.safeParse({ ...buildOrder(), ...overrides });

  expect(error?.issues.map((issue) => issue.path[0])).toEqual([expectedField]);
});
