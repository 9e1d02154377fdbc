import { addDays, getLocalDate } from "@layerworth/core/formatting/dates";
import { buildOrder, buildProfile, NOW } from "@layerworth/core/test/builders";
import { fillField, openTab, press, pressInDialog } from "@test/interactions";
import { fillJob } from "@test/order-interactions";
import { renderApp } from "@test/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function openNewOrderForm(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await fillJob();
  await press("Save as order");
  await screen.findByRole("heading", { name: "New order" });
  return app;
}

/** A saved order switches to the Orders tab, which the navigator finishes on a timer of 32 ms. */
async function pressSave() {
  await press("Save");
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

it("needs only a client, and lands on the order with its quote one tap away", async () => {
  await openNewOrderForm();

  await fillField("Client", "Harbour Cafe");
  await pressSave();

  expect(await screen.findByRole("heading", { name: "Order #0001" })).toBeVisible();
  expect(screen.getByRole("button", { name: "PDF quote" })).toBeVisible();
});

it("lists the order after a restart", async () => {
  const app = await openNewOrderForm();
  await fillField("Client", "Harbour Cafe");
  await pressSave();

  await app.restart();
  await openTab("Orders");

  expect(screen.getByRole("button", { name: /3D print/ })).toHaveTextContent(/\$2\.00.*Harbour/);
});

it("takes the deadline and the deposit from the profile", async () => {
  const profile = [buildProfile({ leadTimeDays: 10, depositPct: 30 })];
  const app = await openNewOrderForm({ records: { profile } });

  await fillField("Client", "Harbour Cafe");
  await pressSave();

  expect((await app.readStoredRecords()).orders).toMatchObject([
    { deadline: addDays(getLocalDate(NOW), 10), depositPct: 30 },
  ]);
});

it("blocks Save while the client is empty", async () => {
  const app = await openNewOrderForm();

  await pressSave();

  expect(screen.getByText("Fill in this field.")).toBeVisible();
  expect((await app.readStoredRecords()).orders).toEqual([]);
});

it("saves once on a double tap", async () => {
  const app = await openNewOrderForm();
  await fillField("Client", "Harbour Cafe");
  const saveButton = screen.getByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect((await app.readStoredRecords()).orders).toHaveLength(1);
});

it("keeps the form when the write fails", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const app = await openNewOrderForm();
  await fillField("Client", "Harbour Cafe");
  app.services.storage.isFull = true;

  await pressSave();

  expect(await screen.findByText(/^Could not save\. Free up/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Client")).toHaveDisplayValue("Harbour Cafe");
  app.services.storage.isFull = false;
  warn.mockRestore();
});

it("asks before it discards a typed client", async () => {
  await openNewOrderForm();
  await fillField("Client", "Harbour Cafe");

  await press("Cancel");
  await pressInDialog("Keep editing");

  expect(screen.getByLabelText("Client")).toHaveDisplayValue("Harbour Cafe");
});

describe("client suggestions", () => {
  const orders = [buildOrder({ clientName: "Café Grün", clientContact: "gruen@example.com" })];

  it("fills in the name and contact of an earlier client", async () => {
    await openNewOrderForm({ records: { orders } });

    await fillField("Client", "cafe");
    await press("Café Grün");

    expect(screen.getByLabelText("Client")).toHaveDisplayValue("Café Grün");
    expect(screen.getByLabelText("Contact")).toHaveDisplayValue("gruen@example.com");
  });

  it("keeps a contact that the owner typed", async () => {
    await openNewOrderForm({ records: { orders } });

    await fillField("Contact", "new@example.com");
    await press("Café Grün");

    expect(screen.getByLabelText("Contact")).toHaveDisplayValue("new@example.com");
  });
});
