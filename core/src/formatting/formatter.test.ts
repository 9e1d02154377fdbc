import { Formatter } from "./formatter";

const english = new Formatter("en-US");
const normalizeSpaces = (text) => text.replace(/\s/g, " ");

it.each([
  ["en-US", "USD", "$1,234.50"],
  ["de-DE", "EUR", "1.234,50 €"],
  ["pt-BR", "BRL", "R$ 1.234,50"],
  ["en-US", "KWD", "KWD 1,234.500"],
])("formats money for %s in %s", (locale, currency, expected) => {
  expect(normalizeSpaces(new Formatter(locale).formatMoney(1234.5, currency))).toBe(expected);
});

it("keeps four decimals of a rate", () => {
  expect(english.formatRate(0.0345, "USD")).toBe("$0.0345");
});

it.each([NaN, Infinity])("shows a dash for %d", (value) => {
  expect([
    english.formatMoney(value, "USD"),
    english.formatGrams(value),
    english.formatDuration(value),
  ]).toEqual(["–", "–", "–"]);
});

it.each([
  [45, "45 min"],
  [120, "2 h"],
  [150, "2 h 30 min"],
  [119.7, "2 h"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(normalizeSpaces(english.formatDuration(minutes))).toBe(expected);
});

it.each([
  ["en-US", ",", "."],
  ["es-ES", ".", ","],
  ["pt-BR", ".", ","],
])("finds the separators of %s", (locale, groupingSeparator, decimalSeparator) => {
  expect(new Formatter(locale)).toMatchObject({ groupingSeparator, decimalSeparator });
});

it("uses the digits that number fields accept in a locale that has its own", () => {
  expect(new Formatter("ar-EG").formatNumber(12)).toBe("12");
});

it("returns a currency's sign without the amount", () => {
  expect(new Formatter("de-DE").getCurrencySymbol("EUR")).toBe("€");
});

it("formats a day without shifting it by the time zone", () => {
  expect(english.formatDate("2027-03-01")).toBe("Mar 1, 2027");
});

describe("with the number format of Hermes on iOS", () => {
  const { NumberFormat } = Intl;

  beforeEach(() => {
    jest
      .spyOn(Intl, "NumberFormat")
      .mockImplementation(
        (locale, options) =>
          new NumberFormat(locale.replace(/-u-.*/, ""), { ...options, roundingMode: "halfEven" }),
      );
  });
  afterEach(() => jest.restoreAllMocks());

  it("rounds half a cent up", () => {
    expect(new Formatter("en-US").formatMoney(0.125, "USD")).toBe("$0.13");
  });

  it("rounds a percentage half up", () => {
    expect(new Formatter("en-US").formatPercentage(8.125)).toBe("8.13%");
  });

  it("uses Latin digits in a locale that has its own", () => {
    expect(new Formatter("ar-EG").formatNumber(1234.5)).toBe("1,234.5");
  });
});
