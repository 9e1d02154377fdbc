import { buildOrder } from "../../test/builders";
import { findDuplicateNumbers, formatOrderNumber, getNextOrderNumber } from "./order-number";

describe("formatOrderNumber", () => {
  it("pads to four digits", () => {
    expect(formatOrderNumber(42)).toBe("0042");
  });

  it("keeps every digit of a longer number", () => {
    expect(formatOrderNumber(12345)).toBe("12345");
  });
});

describe("getNextOrderNumber", () => {
  it("starts at 1", () => {
    expect(getNextOrderNumber([])).toBe(1);
  });

  it("follows the highest number, wherever it is in the list", () => {
    expect(getNextOrderNumber([buildOrder({ number: 9 }), buildOrder({ number: 3 })])).toBe(10);
  });

  it("does not reuse the number of a deleted order", () => {
    expect(getNextOrderNumber([buildOrder({ number: 7, deleted: true })])).toBe(8);
  });
});

describe("findDuplicateNumbers", () => {
  it("returns the numbers that several orders share", () => {
    const orders = [1, 2, 2, 3].map((number) => buildOrder({ number }));

    expect(findDuplicateNumbers(orders)).toEqual(new Set([2]));
  });

  it("ignores deleted orders", () => {
    const orders = [buildOrder({ number: 2 }), buildOrder({ number: 2, deleted: true })];

    expect(findDuplicateNumbers(orders).size).toBe(0);
  });
});
