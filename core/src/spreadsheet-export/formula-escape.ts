/** Text that already starts with apostrophes gets one more, so that the escape is reversible. */
const FORMULA_START = /^['\s]*[=+\-@]/;

/** Prefixes an apostrophe where a spreadsheet program would evaluate a CSV field as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
