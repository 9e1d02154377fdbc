import { buildOrder, generateId } from "../../test/builders";
import { createPaymentRequest, resolvePaymentLink } from "./payment-request";

const TEMPLATE = "https://pay.example.com/{amount}?ref={number}";

function buildPayment(amount: number) {
  return { id: generateId(), amount, paymentDate: "2027-03-10" };
}

describe("resolvePaymentLink", () => {
  const values = { amount: 1234.5, currency: "EUR", orderNumber: 42 };

  it.each([
    [TEMPLATE, "https://pay.example.com/1234.50?ref=0042"],
    ["https://example.com/%7Bamount%7D/%7bnumber%7d", "https://example.com/1234.50/0042"],
    ["https://example.com/{Amount}/{amount}", "https://example.com/1234.50/1234.50"],
    ["https://example.com/a%20b?c={other}", "https://example.com/a%20b?c={other}"],
  ])("resolves %s", (template, expected) => {
    expect(resolvePaymentLink(template, values)).toBe(expected);
  });

  it.each([
    ["JPY", "1200"],
    ["KWD", "1200.000"],
  ])("writes the amount in the minor unit of %s", (currency, expected) => {
    const url = resolvePaymentLink(TEMPLATE, { ...values, amount: 1200, currency });

    expect(url).toBe(`https://pay.example.com/${expected}?ref=0042`);
  });

  it.each(["", "http://example.com/pay", "javascript:alert(1)", "https://example.com/a b"])(
    "returns null for %j",
    (template) => {
      expect(resolvePaymentLink(template, values)).toBeNull();
    },
  );
});

describe("createPaymentRequest", () => {
  const fields = { number: 42, priceOverride: 80, depositPct: 25 };

  it("asks for the deposit", () => {
    expect(createPaymentRequest(buildOrder(fields), TEMPLATE)).toEqual({
      url: "https://pay.example.com/20.00?ref=0042",
      amount: 20,
      isDeposit: true,
    });
  });

  it("asks for the price when there is no deposit", () => {
    const request = createPaymentRequest(buildOrder({ ...fields, depositPct: 0 }), TEMPLATE);

    expect(request).toMatchObject({ amount: 80, isDeposit: false });
  });

  it("asks for the balance once the deposit is paid", () => {
    const order = buildOrder({ ...fields, payments: [buildPayment(20)] });

    expect(createPaymentRequest(order, TEMPLATE)).toMatchObject({ amount: 60, isDeposit: false });
  });

  it("asks for nothing once the order is paid", () => {
    const order = buildOrder({ ...fields, payments: [buildPayment(80)] });

    expect(createPaymentRequest(order, TEMPLATE)).toBeNull();
  });
});
