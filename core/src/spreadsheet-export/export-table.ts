import type { Language } from "../i18n/languages";

export const SPREADSHEET_FORMATS = ["xlsx", "csv"] as const;

export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export type ExportCell =
  | string
  | number
  | null
  /** A YYYY-MM-DD day. */
  | { date: string }
  /** An amount that is shown with exactly `decimalCount` decimals. */
  | { amount: number; decimalCount: number };

export interface ExportTable {
  name: string;
  headers: readonly string[];
  rows: readonly (readonly ExportCell[])[];
}

export interface ExportOptions {
  format: SpreadsheetFormat;
  /** The language of the headers and the file name. */
  language: Language;
  /** The locale's decimal separator, which a CSV file uses. */
  decimalSeparator: string;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
