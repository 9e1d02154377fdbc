export type DataParams = {
  SpreadsheetImport: { target: "printers" | "materials" | "hardware" | "mixed" };
  /** `month` (YYYY-MM) is the period to start on. */
  Export: { month: string } | undefined;
  Backup: undefined;
};
