import { buildOrder, NOW } from "../../test/builders";
import {
  changeOrderStatus,
  createOrderTombstone,
  declineOrder,
  getOrderStage,
  isOrderOverdue,
  reopenOrder,
} from "./order-status";

describe("changeOrderStatus", () => {
  it("sets the completion time on the move to done", () => {
    expect(changeOrderStatus(buildOrder(), "done", NOW).completedAt).toBe(NOW.toISOString());
  });

  it("clears the completion time on the move back", () => {
    expect(changeOrderStatus(buildOrder({ status: "done" }), "queue", NOW).completedAt).toBeNull();
  });

  it("keeps the completion time when the move to done is repeated", () => {
    const order = buildOrder({ status: "done" });

    expect(changeOrderStatus(order, "done", new Date("2027-05-01"))).toEqual(order);
  });
});

describe("declineOrder", () => {
  it("moves an active order to the declined stage", () => {
    expect(getOrderStage(declineOrder(buildOrder(), NOW))).toBe("declined");
  });

  it("leaves a done order as it is", () => {
    expect(getOrderStage(declineOrder(buildOrder({ status: "done" }), NOW))).toBe("done");
  });

  it("is reversed by reopenOrder", () => {
    const order = buildOrder({ status: "queue" });

    expect(reopenOrder(declineOrder(order, NOW))).toEqual(order);
  });
});

describe("isOrderOverdue", () => {
  const deadline = "2027-03-15";

  it("is false on the day of the deadline", () => {
    expect(isOrderOverdue(buildOrder({ deadline }), "2027-03-15")).toBe(false);
  });

  it("is true on the day after", () => {
    expect(isOrderOverdue(buildOrder({ deadline }), "2027-03-16")).toBe(true);
  });

  it.each([{ status: "done" as const }, { declinedAt: NOW.toISOString() }])(
    "is false for an order with %j",
    (overrides) => {
      expect(isOrderOverdue(buildOrder({ deadline, ...overrides }), "2027-03-16")).toBe(false);
    },
  );
});

it("drops the client and the notes from a tombstone, and keeps its number and jobs", () => {
  const order = buildOrder({ clientContact: "orders@example.com", notes: "Back door" });

  expect(createOrderTombstone(order)).toMatchObject({
    deleted: true,
    clientName: "",
    clientContact: "",
    notes: "",
    number: order.number,
    jobs: order.jobs,
  });
});
