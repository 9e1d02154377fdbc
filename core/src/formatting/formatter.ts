import Big from "big.js";

import { getCurrencyDecimals } from "../money/currencies";
import { convertToNumber, MAX_DECIMALS } from "../money/decimal";
import { parseLocalDate } from "./dates";

/** Shown in place of a value that is unknown. */
export const EMPTY_VALUE = "–";

const NO_BREAK_SPACE = "\u00a0";

type NumberOptions = Intl.NumberFormatOptions & { maximumFractionDigits: number };

/** Number fields take Latin digits and months are Gregorian, whatever the locale's defaults. */
function selectIntlLocale(locale: string): string {
  const intlLocale = `${locale.replace(/-[ux]-.*$/, "")}-u-ca-gregory-nu-latn`;
  // Hermes on iOS ignores "nu" in a number format.
  return new Intl.NumberFormat(intlLocale).format(1) === "1" ? intlLocale : "en";
}

/** Rounds half up to the digits that are shown, because Hermes on iOS rounds half to even. */
function roundForDisplay(value: number, { style, maximumFractionDigits }: NumberOptions): number {
  if (Number.isInteger(value)) return value;
  const decimals = maximumFractionDigits + (style === "percent" ? 2 : 0);
  return convertToNumber(new Big(value).round(decimals, Big.roundHalfUp));
}

/** Formats numbers and dates for one locale. Intl objects are slow to create, so they are cached. */
export class Formatter {
  readonly decimalSeparator: string;
  readonly groupingSeparator: string;
  private readonly intlLocale: string;
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(readonly locale: string) {
    this.intlLocale = selectIntlLocale(locale);
    const separators = this.formatNumber(1234567.5).replace(/\d/g, "");
    this.groupingSeparator = separators.charAt(0);
    this.decimalSeparator = separators.endsWith(",") ? "," : ".";
  }

  formatNumber(value: number, maximumFractionDigits: number = 2): string {
    return this.applyNumberFormat(value, { maximumFractionDigits });
  }

  formatMoney(amount: number, currency: string): string {
    return this.formatCurrency(amount, currency, getCurrencyDecimals(currency));
  }

  /** Formats a price per unit, which may be finer than the minor unit. */
  formatRate(rate: number, currency: string): string {
    return this.formatCurrency(rate, currency, MAX_DECIMALS);
  }

  getCurrencySymbol(currency: string): string {
    return this.formatMoney(0, currency).replace(/0([.,]0+)?|\s/g, "") || currency;
  }

  formatPercentage(percentage: number): string {
    return this.applyNumberFormat(percentage / 100, { style: "percent", maximumFractionDigits: 2 });
  }

  formatGrams(grams: number): string {
    return this.appendUnit(this.formatNumber(grams, grams < 100 ? 2 : 1), "g");
  }

  /** Returns "2 h 30 min", "2 h" or "45 min". */
  formatDuration(minutes: number): string {
    if (!Number.isFinite(minutes)) return EMPTY_VALUE;
    const roundedMinutes = Math.round(minutes);
    const hoursText = this.appendUnit(this.formatNumber(Math.floor(roundedMinutes / 60)), "h");
    const minutesText = this.appendUnit(this.formatNumber(roundedMinutes % 60), "min");
    if (roundedMinutes < 60) return minutesText;
    return roundedMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  /** Returns decimal hours, such as "2.5 h". */
  formatHours(hours: number): string {
    return this.appendUnit(this.formatNumber(hours, hours < 10 ? 2 : 1), "h");
  }

  /** `date` is a YYYY-MM-DD day or an ISO timestamp. */
  formatDate(date: string): string {
    return this.applyDateFormat(date, { year: "numeric", month: "short", day: "numeric" });
  }

  formatDateTime(timestamp: string): string {
    const options = { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" } as const;
    return this.applyDateFormat(timestamp, options);
  }

  /** `month` is YYYY-MM. */
  formatMonth(month: string): string {
    return this.applyDateFormat(month, { year: "numeric", month: "long" });
  }

  formatMonthName(month: string, length: "long" | "short" | "narrow"): string {
    return this.applyDateFormat(month, { month: length });
  }

  private appendUnit(text: string, unit: string): string {
    return text === EMPTY_VALUE ? text : `${text}${NO_BREAK_SPACE}${unit}`;
  }

  private formatCurrency(amount: number, currency: string, maximumFractionDigits: number): string {
    return this.applyNumberFormat(amount, {
      style: "currency",
      currency,
      minimumFractionDigits: getCurrencyDecimals(currency),
      maximumFractionDigits,
    });
  }

  private applyNumberFormat(value: number, options: NumberOptions): string {
    if (!Number.isFinite(value)) return EMPTY_VALUE;
    const key = JSON.stringify(options);
    const format = this.numberFormats.get(key) ?? new Intl.NumberFormat(this.intlLocale, options);
    this.numberFormats.set(key, format);
    return format.format(roundForDisplay(value, options));
  }

  private applyDateFormat(date: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format = this.dateFormats.get(key) ?? new Intl.DateTimeFormat(this.intlLocale, options);
    this.dateFormats.set(key, format);
    return format.format(parseLocalDate(date));
  }
}
