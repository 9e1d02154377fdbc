import { CURRENCY_CODES } from "../../money/currencies";

/** The currencies that each sign or word can stand for. */
const CURRENCIES_BY_MARK = new Map(
  Object.entries({
    "$ DOLLAR DOLLARS PESOS": "USD CAD AUD NZD MXN ARS CLP COP UYU DOP SGD HKD TWD BRL JMD TTD",
    US$: "USD",
    "C$ CA$": "CAD",
    "A$ AU$": "AUD",
    NZ$: "NZD",
    MX$: "MXN",
    "R$ REAIS": "BRL",
    "€ EURO EUROS": "EUR",
    "£": "GBP EGP",
    "¥": "JPY CNY",
    "₹ RS": "INR PKR LKR NPR",
    "₩": "KRW",
    "₺": "TRY",
    "₪": "ILS",
    "₱": "PHP",
    "₴": "UAH",
    "₽": "RUB",
    "฿": "THB",
    "₫": "VND",
    KR: "SEK NOK DKK ISK",
    FR: "CHF",
    FT: "HUF",
    ZŁ: "PLN",
    KČ: "CZK",
    LEI: "RON MDL",
  }).flatMap(([marks, codes]) => marks.split(" ").map((mark) => [mark, codes.split(" ")] as const)),
);

const MARK_CANDIDATE = /(?:[A-Za-z]{1,2})?\$|[€£¥₹₩₺₪₱₴₽฿₫]|[A-Za-zŁłČč]+/g;

export interface TextWithoutCurrency {
  text: string;
  /** In upper case, or null when the text had none. */
  currencyMark: string | null;
}

export function removeCurrencyMark(text: string): TextWithoutCurrency {
  let currencyMark: string | null = null;
  const remainingText = text.replace(MARK_CANDIDATE, (candidate) => {
    const mark = candidate.toUpperCase();
    if (!CURRENCIES_BY_MARK.has(mark) && !CURRENCY_CODES.includes(mark)) return candidate;
    currencyMark = mark;
    return " ";
  });
  return { text: remainingText, currencyMark };
}

/** Returns the marks that cannot mean `currency`. Prices are never converted, so the owner is told. */
export function listForeignMarks(marks: readonly string[], currency: string): string[] {
  return marks.filter(
    (mark) => mark !== currency && !CURRENCIES_BY_MARK.get(mark)?.includes(currency),
  );
}
