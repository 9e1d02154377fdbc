import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildProfile,
  generateId,
} from "@layerworth/core/test/builders";
import { press, pressInDialog } from "@test/interactions";
import {
  openOrder,
  pressMenuAction,
  readStoredOrder,
  renderOrderDetail,
  renderOrders,
} from "@test/order-interactions";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

const material = buildMaterial({ pricePerKg: 20 });
const jobs = [buildJob({ materialLines: [buildMaterialLine({ material })] })];
const payments = [{ id: generateId(), amount: 1, paymentDate: "2027-03-10" }];
const withRaisedPrice = { records: { materials: [{ ...material, pricePerKg: 30 }] } };

it("keeps the names and price of a material that was changed and deleted", async () => {
  const materials = [{ ...material, name: "Renamed", pricePerKg: 99, deleted: true }];

  await renderOrderDetail([buildOrder({ jobs })], { records: { materials } });

  expect(screen.getByLabelText(/^Jet Black: 100\sg$/)).toBeVisible();
  expect(screen.getByLabelText("Material: $2.00")).toBeVisible();
});

it("shows an agreed price beside the calculated one, with its loss", async () => {
  await renderOrderDetail([buildOrder({ priceOverride: 1.5 })]);

  expect(screen.getByLabelText("Calculated price: $2.00")).toBeVisible();
  expect(screen.getByLabelText("Loss: -$0.50")).toBeVisible();
});

it("opens the mail app for a client's address", async () => {
  await renderOrderDetail([buildOrder({ clientContact: "orders@example.com" })]);

  await press("Write to the client");

  expect(Linking.openURL).toHaveBeenLastCalledWith("mailto:orders@example.com");
});

describe("Recalculate", () => {
  it("shows the old and new price, and changes nothing on Cancel", async () => {
    const order = buildOrder({ jobs });
    const app = await renderOrderDetail([order], withRaisedPrice);

    await pressMenuAction(/^Recalculate/);
    expect(screen.getByLabelText("Old price: $2.00")).toBeOnTheScreen();
    expect(screen.getByLabelText("New price: $3.00")).toBeOnTheScreen();
    await pressInDialog("Cancel");

    expect(await readStoredOrder(app, order)).toEqual(order);
  });

  it("saves today's rates after confirmation", async () => {
    const order = buildOrder({ jobs });
    const app = await renderOrderDetail([order], withRaisedPrice);

    await pressMenuAction(/^Recalculate/);
    await pressInDialog("Update order");

    expect((await readStoredOrder(app, order))?.snapshot.price).toBe(3);
  });

  it("says when the rates are unchanged", async () => {
    await renderOrderDetail([buildOrder({ jobs })], { records: { materials: [material] } });

    await pressMenuAction(/^Recalculate/);

    expect(await screen.findByText("This order already uses today’s rates.")).toBeOnTheScreen();
  });

  it("refuses to relabel payments with another currency", async () => {
    const records = { profile: [buildProfile({ currency: "EUR" })] };
    await renderOrderDetail([buildOrder({ payments })], { records });

    await pressMenuAction(/^Recalculate/);

    expect(await screen.findByText(/^This order has payments in USD/)).toBeOnTheScreen();
  });
});

describe("Duplicate", () => {
  const order = buildOrder({ number: 5, jobs, status: "done", payments });

  it("opens a new unpaid order at today's rates", async () => {
    const app = await renderOrderDetail([order], withRaisedPrice);

    await pressMenuAction(/^Duplicate/);
    await press("Save");

    expect(await screen.findByRole("heading", { name: "Order #0006" })).toBeVisible();
    expect((await app.readStoredRecords()).orders).toMatchObject([
      order,
      { status: "open", payments: [], snapshot: { price: 3 } },
    ]);
  });

  it("returns to the segment that lists the new order", async () => {
    await renderOrderDetail([order]);

    await pressMenuAction(/^Duplicate/);
    await press("Save");
    await screen.findByRole("heading", { name: "Order #0006" });
    await press("Back");

    expect(screen.getByText("#0006 Harbour Cafe")).toBeVisible();
  });

  it("saves nothing on Cancel", async () => {
    const app = await renderOrderDetail([order]);

    await pressMenuAction(/^Duplicate/);
    await press("Cancel");

    expect((await app.readStoredRecords()).orders).toEqual([order]);
  });
});

describe("Delete", () => {
  it("names the order and keeps it on Cancel", async () => {
    const order = buildOrder();
    const app = await renderOrderDetail([order]);

    await pressMenuAction(/^Delete/);
    expect(screen.getByText("Delete “Table numbers”?")).toBeOnTheScreen();
    await pressInDialog("Cancel");

    expect(await readStoredOrder(app, order)).toEqual(order);
  });

  it("returns to the list without the order", async () => {
    await renderOrderDetail([buildOrder()]);

    await pressMenuAction(/^Delete/);
    await pressInDialog("Delete");

    expect(await screen.findByText("No orders yet – create a quote")).toBeVisible();
  });
});

it("marks two orders with the same number until one takes the next number", async () => {
  const order = buildOrder({ number: 7, title: "Hooks" });
  await renderOrders([order, buildOrder({ number: 7 }), buildOrder({ number: 8, deleted: true })]);
  expect(screen.getAllByText("Duplicate number")).toHaveLength(2);

  await openOrder(order);
  await press("Change to #0009");
  await press("Back");

  expect(screen.getByText("#0009 Harbour Cafe")).toBeVisible();
  expect(screen.queryByText("Duplicate number")).toBeNull();
});
