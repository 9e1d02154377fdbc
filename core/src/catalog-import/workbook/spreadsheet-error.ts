export const MAX_FILE_BYTES = 20 * 1024 ** 2;
export const MAX_DATA_ROW_COUNT = 50_000;
/** SheetJS holds every part of a workbook in memory. */
export const MAX_INFLATED_BYTES = 100 * 1024 ** 2;

export type SpreadsheetErrorCode =
  "tooLarge" | "tooManyRows" | "notUtf8" | "unclosedQuote" | "encrypted" | "corrupt" | "empty";

/** `message` is for developers. The owner reads the text under `spreadsheets.fileError.<code>`. */
export class SpreadsheetError extends Error {
  constructor(
    readonly code: SpreadsheetErrorCode,
    message: string,
    readonly lineNumber: number | null = null,
  ) {
    super(message);
    this.name = "SpreadsheetError";
  }
}
