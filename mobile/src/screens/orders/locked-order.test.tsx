import { buildJob, buildOrder } from "@layerworth/core/test/builders";
import { buyPro } from "@test/billing-helpers";
import { fillField, press, pressInDialog } from "@test/interactions";
import {
  pressMenuAction,
  readStoredOrder,
  renderOrderDetail,
  renderOrders,
} from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

const LAPSED = { billingScenario: "expired" } as const;
const PAYWALL_TITLE = "Take every order";

const oldestOrders = ["Hooks", "Clips", "Knobs"].map((title) => buildOrder({ title }));
const lockedOrder = buildOrder({ title: "Lamp", status: "queue", priceOverride: 80 });

function openLockedOrder() {
  return renderOrderDetail([lockedOrder, ...oldestOrders], LAPSED);
}

describe("the list after a plan has lapsed", () => {
  it("marks only the orders past the oldest three", async () => {
    await renderOrders([buildOrder({ title: "Vase" }), ...oldestOrders], LAPSED);

    expect(screen.getByRole("button", { name: /Locked/ })).toHaveTextContent(/^Vase/);
  });

  it("marks an order that uses a Pro feature", async () => {
    await renderOrders([buildOrder({ jobs: [buildJob({ purgeGrams: 5 })] })], LAPSED);

    expect(screen.getByText("Locked")).toBeVisible();
  });
});

describe("a locked order", () => {
  it("stays readable", async () => {
    await openLockedOrder();

    expect(screen.getByLabelText("Price: $80.00")).toBeVisible();
  });

  it.each([
    ["Edit", () => press("Edit")],
    ["Recalculate", () => pressMenuAction(/^Recalculate/)],
    ["a move back", () => press("Open", "radio")],
    ["its notice", () => press("Unlock with Pro")],
  ])("opens the paywall on %s", async (_description, performAction) => {
    const app = await openLockedOrder();

    await performAction();
    expect(await screen.findByText(PAYWALL_TITLE)).toBeVisible();
    await press("Close");

    expect(await readStoredOrder(app, lockedOrder)).toEqual(lockedOrder);
  });

  it.each([
    ["finished", () => press("Mark as done"), { status: "done" }],
    ["declined", () => pressMenuAction(/^Mark as declined/), { declinedAt: expect.any(String) }],
    [
      "paid",
      () => press("Record payment").then(() => press("Save")),
      { payments: [{ amount: 80 }] },
    ],
    [
      "deleted",
      () => pressMenuAction(/^Delete/).then(() => pressInDialog("Delete")),
      { deleted: true },
    ],
  ])("can be %s", async (_description, performAction, expectedFields) => {
    const app = await openLockedOrder();

    await performAction();

    expect(await readStoredOrder(app, lockedOrder)).toMatchObject(expectedFields);
  });

  it("opens its job sheet", async () => {
    await openLockedOrder();

    await press("Job sheet");

    expect(await screen.findByTestId("pdf-viewer")).toBeVisible();
  });

  it("can be edited again after a renewal, with nothing lost", async () => {
    const app = await openLockedOrder();

    await press("Edit");
    await buyPro();
    await fillField("Title", "Desk lamp");
    await press("Save");

    const { updatedAt, updatedBy, ...fields } = lockedOrder;
    expect(await readStoredOrder(app, lockedOrder)).toMatchObject({
      ...fields,
      title: "Desk lamp",
    });
  });
});
