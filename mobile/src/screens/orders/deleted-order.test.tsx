import { createOrderTombstone } from "@layerworth/core/orders/order-status";
import { buildOrder } from "@layerworth/core/test/builders";
import { openTab, press, returnToForeground } from "@test/interactions";
import { openOrder } from "@test/order-interactions";
import { EMAIL, renderSignedInApp } from "@test/sync-helpers";
import { screen } from "@testing-library/react-native";

it("leads back to the list when another device deletes the open order", async () => {
  const order = buildOrder();
  const { server } = await renderSignedInApp({ records: { orders: [order] } });
  await openTab("Orders");
  await openOrder(order);
  const tombstone = { ...createOrderTombstone(order), updatedAt: "2027-03-15T11:00:00.000Z" };
  server.getAccount(EMAIL).storeRecord("orders", tombstone);

  await returnToForeground();
  expect(await screen.findByText("This order was deleted")).toBeOnTheScreen();
  await press("Back to orders");

  expect(await screen.findByText("No orders yet – create a quote")).toBeOnTheScreen();
});
