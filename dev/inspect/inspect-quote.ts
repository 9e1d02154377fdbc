import { readFile } from "node:fs/promises";

import {
  calculateQuote,
  type Quote,
  type QuoteInput,
} from "@layerworth/core/pricing/calculate-quote";

/** `path` is a JSON file with the pricing fields of an order. */
export async function inspectQuote(path: string): Promise<Quote> {
  return calculateQuote(JSON.parse(await readFile(path, "utf8")) as QuoteInput);
}
