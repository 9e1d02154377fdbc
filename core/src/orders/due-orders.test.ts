import { buildOrder } from "../../test/builders";
import { listDueSoonOrders } from "./due-orders";

it("lists overdue orders and those due within seven days, by deadline", () => {
  const orders = ["2027-03-22", "2027-03-23", "2027-01-05"].map((deadline) =>
    buildOrder({ deadline }),
  );

  expect(listDueSoonOrders(orders, "2027-03-15")).toEqual([orders[2], orders[0]]);
});

it("leaves out done orders", () => {
  const order = buildOrder({ status: "done", deadline: "2027-03-15" });

  expect(listDueSoonOrders([order], "2027-03-15")).toEqual([]);
});
