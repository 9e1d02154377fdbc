import { SpreadsheetError } from "./spreadsheet-error";

/** In order of preference. A comma comes last, because it also occurs inside names and numbers. */
const DELIMITERS = ["\t", ";", "|", ","] as const;
const SAMPLE_LENGTH = 16_384;
const LINE_BREAK = /\r\n|\r|\n/;
const DELIMITER_LINE = /^sep=([\t;|,])(?:\r\n|\r|\n)/i;
const QUOTED_FIELD = /(^|[\t;|,]) *"[^"]*(?:""[^"]*)*"/gm;
const COMMA_BETWEEN_DIGITS = /\d,(?=\d)/g;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new SpreadsheetError("notUtf8", `the file's ${bytes.length} bytes are not valid UTF-8`);
  }
}

/** SheetJS picks the most frequent character, which is the decimal comma in many German files. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED_FIELD, "$1_");
  const lines = sample.replace(COMMA_BETWEEN_DIGITS, "").split(LINE_BREAK);
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))]!;
}

/** A fast check for the usual file, in which every quote belongs to a field without padding. */
function hasOnlyPlainQuotes(text: string, delimiter: string): boolean {
  const field = `"[^"]*(?:""[^"]*)*"(?=[${delimiter}]|$)`;
  // Adjacent fields are one match, because each match costs more than its characters do.
  const plainFields = `(?:^|[${delimiter}])${field}(?:[${delimiter}]${field}){0,32}`;
  return !text.replace(new RegExp(plainFields, "gm"), "").includes('"');
}

/**
 * Removes spaces around quoted fields, whose quotes SheetJS would otherwise not recognise. Throws
 * on a quote that is never closed, which would silently turn the following rows into one cell.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  if (!text.includes('"') || hasOnlyPlainQuotes(text, delimiter)) return text;
  const closedField = `("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`;
  const unclosedQuote = '"(?![^"\\r\\n]*")';
  const pattern = new RegExp(`(^|[${delimiter}]) *(?:${closedField}|${unclosedQuote})`, "gm");
  return text.replace(pattern, (_, start: string, field: string | undefined, offset: number) => {
    if (field !== undefined) return start + field;
    const lineNumber = text.slice(0, offset).split(LINE_BREAK).length;
    const message = `the quote in line ${lineNumber} is not closed`;
    throw new SpreadsheetError("unclosedQuote", message, lineNumber);
  });
}

function trimTrailingEmptyRows(text: string, delimiter: string): string {
  const emptyRowCharacters = `${delimiter} \r\n`;
  let end = text.length;
  while (end > 0 && emptyRowCharacters.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/**
 * Returns the file's text with a leading `sep=` line. That line also stops SheetJS from guessing
 * another format, or another encoding, from the first characters.
 */
export function prepareCsvText(bytes: Uint8Array): { text: string; delimiter: string } {
  const text = decodeUtf8(bytes);
  const [delimiterLine = "", delimiter = detectDelimiter(text)] = DELIMITER_LINE.exec(text) ?? [];
  const body = trimTrailingEmptyRows(text.slice(delimiterLine.length), delimiter);
  return { text: `sep=${delimiter}\n${normalizeQuotes(body, delimiter)}`, delimiter };
}
