import { buildJob, buildOrder, buildPricingSettings } from "../../test/builders";
import {
  appendJob,
  applyOrderForm,
  getOrderFormValues,
  orderFormSchema,
  previewOrderQuote,
} from "./order-form";

const order = buildOrder({ pricingSettings: buildPricingSettings({ taxPct: 10 }) });
const values = getOrderFormValues(order);

it("leaves an order unchanged when nothing was edited", () => {
  expect(applyOrderForm(order, values)).toEqual(order);
});

it("reprices the order with its own tax and the form's minimum price", () => {
  expect(applyOrderForm(order, { ...values, minimumOrderPrice: 10 }).snapshot.price).toBe(11);
});

it("trims the space that a keyboard's word suggestion appends", () => {
  expect(applyOrderForm(order, { ...values, clientName: "Oak " }).clientName).toBe("Oak");
});

it("requires a client", () => {
  expect(orderFormSchema.safeParse({ ...values, clientName: " " }).success).toBe(false);
});

it.each([NaN, -1, 101])("previews no quote for a discount of %d", (discountPct) => {
  expect(previewOrderQuote({ ...values, discountPct }, order.pricingSettings)).toBeNull();
});

describe("appendJob", () => {
  it.each([
    ["", "Menu stands", "Menu stands"],
    ["Hooks", "Menu stands", "Hooks"],
    ["", "x".repeat(201), ""],
  ])("names an only job called %j after a valid title", (name, title, expectedName) => {
    const [firstJob] = appendJob({ title, jobs: [buildJob({ name })] }, buildJob());

    expect(firstJob?.name).toBe(expectedName);
  });
});
