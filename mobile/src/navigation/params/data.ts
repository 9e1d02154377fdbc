export type DataParams = {
  SpreadsheetImport: { target: "printers" | "materials" | "hardware" | "mixed" };
  Export: undefined;
  Backup: undefined;
};
