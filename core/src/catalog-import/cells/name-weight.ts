import { MAX_AMBIGUOUS_WEIGHT } from "./column-question";
import { NUMBER_FIELDS } from "./number-fields";

const WEIGHT_UNIT = /g\b/i;
/** "750g", "2,3 kg" or "4 x 250 g". "1,000 g" has two readings, so it does not match. */
const WEIGHT_IN_NAME = /(?:^|[\s(-])(?:(\d\d?) ?[x×] ?)?(\d+(?:[.,]\d\d?)?) ?(kg|g)(?![\w/])/i;

/** Returns the grams that a product name such as "Silk PLA 250g" states. */
export function findWeightInName(name: string): number | undefined {
  // A cheap test comes first, because this runs for every name in a sheet.
  const match = WEIGHT_UNIT.test(name) ? WEIGHT_IN_NAME.exec(name) : null;
  if (match === null) return undefined;
  const [, spoolCount = "1", amount = "", unit = ""] = match;
  const { units, maximum } = NUMBER_FIELDS.spoolWeight;
  const factor = Number(spoolCount) * units.get(unit.toLowerCase())!;
  const grams = Math.round(Number(amount.replace(",", ".")) * factor);
  return grams > MAX_AMBIGUOUS_WEIGHT && grams <= maximum ? grams : undefined;
}
