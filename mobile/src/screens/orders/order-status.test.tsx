import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  NOW,
} from "@layerworth/core/test/builders";
import { openTab, press, pressInDialog } from "@test/interactions";
import {
  openOrder,
  pressMenuAction,
  readStoredOrder,
  renderOrderDetail,
  renderOrders,
} from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

const material = buildMaterial({ stockedGrams: 900 });
const options = { records: { materials: [material] } };

function buildOrderUsing(grams: number, overrides: Parameters<typeof buildOrder>[0] = {}) {
  const jobs = [buildJob({ materialLines: [buildMaterialLine({ material, grams })] })];
  return buildOrder({ jobs, priceOverride: 80, ...overrides });
}

async function openMaterialCard() {
  await openTab("Workshop");
  await press(/^Materials/);
  return screen.findByRole("button", { name: /Jet Black/ });
}

it("acceptance 6: raises revenue by 80 and lowers the spool's grams on Done", async () => {
  const order = buildOrderUsing(200);
  await renderOrders([order], options);
  expect(screen.getByTestId("metric-strip")).toHaveTextContent(/Revenue\$0\.00/);

  await openOrder(order);
  await press("Done", "radio");
  await press("Back");

  expect(screen.getByTestId("metric-strip")).toHaveTextContent(/Revenue\$80\.00.*profit\$76\.00/);
  expect(await openMaterialCard()).toHaveTextContent(/700\sg/);
});

it("restores revenue and grams when a done order is moved back", async () => {
  await renderOrderDetail([buildOrderUsing(200, { status: "done" })], options);

  await pressMenuAction(/^Move back to “In Queue”/);
  await press("Back");

  expect(screen.getByTestId("metric-strip")).toHaveTextContent(/Revenue\$0\.00/);
  expect(await openMaterialCard()).toHaveTextContent(/900\sg/);
});

it("asks before a move back changes the revenue of a past month", async () => {
  const order = buildOrder({ status: "done", completedAt: "2027-01-15T12:00:00.000Z" });
  const app = await renderOrderDetail([order]);

  await press("In Queue", "radio");
  expect(screen.getByText("Take this order out of January 2027?")).toBeOnTheScreen();
  await pressInDialog("Cancel");

  expect(await readStoredOrder(app, order)).toEqual(order);
});

describe("the main button", () => {
  it("takes an order through the queue to Done", async () => {
    const order = buildOrder();
    const app = await renderOrderDetail([order]);

    await press("Move to queue");
    app.services.clock.now = new Date(NOW.getTime() + 1000);
    await press("Mark as done");

    expect(screen.getByRole("radio", { name: "Done" })).toBeChecked();
  });

  it("moves one step on a double tap", async () => {
    const order = buildOrder();
    const app = await renderOrderDetail([order]);

    await press("Move to queue");
    await press("Mark as done");

    expect((await readStoredOrder(app, order))?.status).toBe("queue");
  });
});

describe("with too little stock", () => {
  const order = buildOrderUsing(950, { status: "queue" });

  it("warns first and changes nothing on Cancel", async () => {
    const app = await renderOrderDetail([order], options);

    await press("Mark as done");
    expect(screen.getByText(/950\sg needed, 900\sg left/)).toBeOnTheScreen();
    await pressInDialog("Cancel");

    expect(await readStoredOrder(app, order)).toEqual(order);
  });

  it("finishes the order when the owner insists", async () => {
    const app = await renderOrderDetail([order], options);

    await press("Mark as done");
    await pressInDialog("Finish anyway");

    expect((await readStoredOrder(app, order))?.status).toBe("done");
  });
});

it("moves a declined order from its segment to the declined list", async () => {
  await renderOrderDetail([buildOrder()]);

  await pressMenuAction(/^Mark as declined/);
  await press("Back");

  expect(screen.queryByText("Table numbers")).toBeNull();
  expect(screen.getByRole("button", { name: /^Declined orders/ })).toHaveTextContent(/1$/);
});

it("reopens a declined order at the stage that it left", async () => {
  await renderOrderDetail([buildOrder({ status: "queue", declinedAt: NOW.toISOString() })]);

  await press("Reopen");

  expect(screen.getByRole("radio", { name: "In Queue" })).toBeChecked();
});

it("keeps the status and says so when the write fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const app = await renderOrderDetail([buildOrder()]);
  app.services.storage.isFull = true;

  await press("Move to queue");

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Open" })).toBeChecked();
});
