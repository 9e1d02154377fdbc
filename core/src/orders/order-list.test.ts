import { buildJob, buildOrder, NOW } from "../../test/builders";
import { groupOrdersByStage, searchOrders } from "./order-list";

describe("groupOrdersByStage", () => {
  it("lists the most urgent active order first", () => {
    const orders = ["2027-04-01", "2027-03-02", "2027-03-20"].map((deadline) =>
      buildOrder({ deadline }),
    );

    expect(groupOrdersByStage(orders).open).toEqual([orders[1], orders[2], orders[0]]);
  });

  it("sorts equal deadlines by number", () => {
    const orders = [buildOrder({ number: 10 }), buildOrder({ number: 9 })];

    expect(groupOrdersByStage(orders).open).toEqual([orders[1], orders[0]]);
  });

  it("lists the most recent done order first", () => {
    const orders = ["2026-01-01", "2027-03-02"].map((deadline) =>
      buildOrder({ status: "done", deadline }),
    );

    expect(groupOrdersByStage(orders).done).toEqual([orders[1], orders[0]]);
  });

  it("takes declined orders out of their status and drops deleted ones", () => {
    const declinedOrder = buildOrder({ status: "queue", declinedAt: NOW.toISOString() });

    expect(groupOrdersByStage([declinedOrder, buildOrder({ deleted: true })])).toEqual({
      open: [],
      queue: [],
      done: [],
      declined: [declinedOrder],
    });
  });
});

describe("searchOrders", () => {
  const order = buildOrder({
    number: 42,
    clientName: "Café Grün",
    clientContact: "orders@example.com",
    title: "Menu stands",
    jobs: [buildJob({ name: "Bracket" })],
  });
  const otherOrder = buildOrder({ number: 7 });

  it.each(["grun", "GRÜN", "stands cafe", "42", "#42", "#0042", "example.com", "bracket"])(
    "finds the order by %s",
    (query) => {
      expect(searchOrders([order, otherOrder], query)).toEqual([order]);
    },
  );

  it("returns every order for a blank query", () => {
    expect(searchOrders([order, otherOrder], "  ")).toEqual([order, otherOrder]);
  });

  it("treats pattern characters as text", () => {
    expect(searchOrders([order], ".*")).toEqual([]);
  });
});
