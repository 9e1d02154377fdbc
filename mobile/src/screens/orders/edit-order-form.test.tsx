import {
  buildJob,
  buildMaterial,
  buildMaterialLine,
  buildOrder,
  buildProfile,
} from "@layerworth/core/test/builders";
import { fillField, press } from "@test/interactions";
import { fillJob, readStoredOrder, renderOrderDetail } from "@test/order-interactions";
import { screen } from "@testing-library/react-native";

async function openEditForm(
  order = buildOrder(),
  options?: Parameters<typeof renderOrderDetail>[1],
) {
  const app = await renderOrderDetail([order], options);
  await press("Edit");
  return { readOrder: () => readStoredOrder(app, order) };
}

it("shows the saved text in the order's detail", async () => {
  await openEditForm();

  await fillField("Title", "Menu stands");
  await fillField("Notes", "<b>Matte</b> & dry");
  await press("Save");

  expect(await screen.findByRole("heading", { name: "Menu stands" })).toBeVisible();
  expect(screen.getByText("<b>Matte</b> & dry")).toBeVisible();
});

it("keeps the order's own rates when today's differ", async () => {
  const material = buildMaterial({ pricePerKg: 20 });
  const jobs = [buildJob({ materialLines: [buildMaterialLine({ material })] })];
  const { readOrder } = await openEditForm(buildOrder({ jobs }), {
    records: {
      materials: [{ ...material, pricePerKg: 90 }],
      profile: [buildProfile({ taxPct: 20 })],
    },
  });

  await press(/^Table numbers/);
  await fillField("Weight", "200");
  await press("Done");
  await press("Save");

  expect((await readOrder())?.snapshot.price).toBe(4);
});

describe("price options", () => {
  it.each([
    ["Discount", "25", 1.5],
    ["Shipping", "4.5", 6.5],
    ["Minimum price", "10", 10],
    ["Agreed price", "80", 80],
    ["Agreed price", "0", 0],
  ])("prices an order of 2.00 with %s %s at %d", async (label, text, expectedPrice) => {
    const { readOrder } = await openEditForm();

    await press(/^Price options/);
    await fillField(label, text);
    await press("Save");

    expect((await readOrder())?.snapshot.price).toBe(expectedPrice);
  });

  it("shows the loss of an agreed price before saving", async () => {
    await openEditForm();

    await press(/^Price options/);
    await fillField("Agreed price", "1.5");

    expect(screen.getByTestId("price-summary")).toHaveTextContent("$1.50Loss -$0.50");
  });

  it("returns to the calculated price when the agreed price is cleared", async () => {
    const { readOrder } = await openEditForm(buildOrder({ priceOverride: 80 }));

    await press(/^Price options/);
    await fillField("Agreed price", "");
    await press("Save");

    expect(await readOrder()).toMatchObject({ priceOverride: null, snapshot: { price: 2 } });
  });

  it.each([
    ["Discount", "101", "Enter 100 or less."],
    ["Shipping", "-1", "Enter 0 or more."],
    ["Agreed price", "8o", "Enter a number, such as 12.5."],
  ])("blocks Save for %s %s", async (label, text, expectedMessage) => {
    const order = buildOrder();
    const { readOrder } = await openEditForm(order);

    await press(/^Price options/);
    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.queryByText(/NaN/)).toBeNull();
    expect(await readOrder()).toEqual(order);
  });
});

describe("jobs", () => {
  it("adds a job from the calculator's form, and names the first after the order", async () => {
    const { readOrder } = await openEditForm();

    await press("Add job");
    await fillField("Job name", "Hooks");
    await fillJob();
    await press("Done");
    await press("Save");

    expect(await readOrder()).toMatchObject({
      jobs: [{ name: "Table numbers" }, { name: "Hooks" }],
      snapshot: { price: 4 },
    });
  });

  it("removes a job", async () => {
    const jobs = [buildJob({ name: "Hooks" }), buildJob({ name: "Clips" })];
    const { readOrder } = await openEditForm(buildOrder({ jobs }));

    await press("Remove Hooks");
    await press("Save");

    expect(await readOrder()).toMatchObject({ jobs: [{ name: "Clips" }], snapshot: { price: 2 } });
  });

  it("offers no 51st job", async () => {
    await openEditForm(buildOrder({ jobs: Array(50).fill(buildJob()) }));

    expect(screen.getByText("An order holds at most 50 jobs.")).toBeVisible();
    expect(screen.queryByText("Add job")).toBeNull();
  });

  it("does not mix the workshop's prices into an order in another currency", async () => {
    await openEditForm(buildOrder(), { records: { profile: [buildProfile({ currency: "JPY" })] } });

    expect(screen.getByText(/^This order is in USD/)).toBeVisible();
    expect(screen.queryByText("Add job")).toBeNull();
  });
});
