import type { Order } from "@layerworth/core/orders/order";
import { screen } from "@testing-library/react-native";

import { fillField, openTab, press } from "./interactions";
import { renderApp } from "./render-app";

type RenderAppOptions = NonNullable<Parameters<typeof renderApp>[0]>;
type App = Awaited<ReturnType<typeof renderApp>>;

const SEGMENT_BY_STATUS = { open: /^Open/, queue: /^In Queue/, done: /^Done/ };

/** Starts the app on the Orders tab. The plan is Pro unless `options` says otherwise. */
export async function renderOrders(orders: Order[], options: RenderAppOptions = {}) {
  const records = { ...options.records, orders };
  const app = await renderApp({ billingScenario: "lifetime", ...options, records });
  await openTab("Orders");
  return app;
}

export async function openOrder(order: Order) {
  if (order.declinedAt === null) await press(SEGMENT_BY_STATUS[order.status], "tab");
  else await press(/^Declined orders/);
  await press(new RegExp(order.title));
}

/** Starts the app on the detail of the first of `orders`. */
export async function renderOrderDetail(orders: Order[], options: RenderAppOptions = {}) {
  const app = await renderOrders(orders, options);
  await openOrder(orders[0]!);
  return app;
}

export async function pressMenuAction(name: RegExp) {
  await press("More actions");
  await press(name);
}

/** Types 100 g at 20 per kg into the calculator or the job form: a cost of 2. */
export async function fillJob() {
  await fillField("Price per kg", "20");
  await fillField("Weight", "100");
}

export async function readStoredOrder(app: App, order: Order) {
  return (await app.readStoredRecords()).orders.find(({ id }) => id === order.id);
}

export function listOrderTitles(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
