/** ISO 4217 codes. The list is shipped because Hermes lacks `Intl.supportedValuesOf`. */
export const CURRENCY_CODES: readonly string[] = `
  AED ALL AMD AOA ARS AUD AZN BAM BBD BDT BHD BND BOB BRL BSD BWP BYN BZD CAD CHF CLP CNY COP CRC
  CZK DKK DOP DZD EGP ETB EUR FJD GBP GEL GHS GTQ HKD HNL HUF IDR ILS INR IQD ISK JMD JOD JPY KES
  KGS KHR KRW KWD KZT LAK LBP LKR LYD MAD MDL MKD MMK MNT MOP MUR MVR MXN MYR MZN NAD NGN NIO NOK
  NPR NZD OMR PAB PEN PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SEK SGD THB TND TRY TTD TWD TZS UAH
  UGX USD UYU UZS VES VND XAF XCD XOF XPF ZAR ZMW`
  .trim()
  .split(/\s+/);

export const DEFAULT_CURRENCY = "USD";

const ZERO_DECIMAL_CURRENCIES = new Set("CLP ISK JPY KRW PYG RWF UGX VND XAF XOF XPF".split(" "));
const THREE_DECIMAL_CURRENCIES = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

/** Returns the number of decimals of the currency's minor unit: JPY 0, EUR 2, KWD 3. */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function suggestCurrency(deviceCurrency: string | null): string {
  return deviceCurrency !== null && CURRENCY_CODES.includes(deviceCurrency)
    ? deviceCurrency
    : DEFAULT_CURRENCY;
}
