import type { ExportedFile, ExportOptions, ExportTable, SpreadsheetFormat } from "./export-table";
import { writeCsv } from "./write-csv";
import { writeXlsx } from "./write-xlsx";

const MIME_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv",
};

/** A CSV file holds only the first of `tables`. */
export async function writeSpreadsheet(
  baseName: string,
  tables: readonly [ExportTable, ...ExportTable[]],
  { format, decimalSeparator }: ExportOptions,
): Promise<ExportedFile> {
  const bytes = format === "csv" ? writeCsv(tables[0], decimalSeparator) : await writeXlsx(tables);
  return { fileName: `layerworth-${baseName}.${format}`, mimeType: MIME_TYPES[format], bytes };
}
