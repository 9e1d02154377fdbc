import type { ExportCell, ExportTable } from "./export-table";
import { escapeFormula } from "./formula-escape";

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const THREE_DECIMALS = /\.\d{3}$/;

/** "1.125" could be read as 1125, so it is written as "1.1250". */
function formatPlainNumber(value: number): string {
  const text = String(value);
  return THREE_DECIMALS.test(text) ? `${text}0` : text;
}

function formatCell(cell: ExportCell, decimalSeparator: string): string {
  if (cell === null || cell === "") return "";
  if (typeof cell === "string") return `"${escapeFormula(cell).replaceAll('"', '""')}"`;
  if (typeof cell === "number") return formatPlainNumber(cell).replace(".", decimalSeparator);
  if ("date" in cell) return cell.date;
  return cell.amount.toFixed(cell.decimalCount).replace(".", decimalSeparator);
}

/** Where the decimal separator is a comma, spreadsheet programs expect semicolons between fields. */
export function writeCsv(table: ExportTable, decimalSeparator: string): Uint8Array<ArrayBuffer> {
  const delimiter = decimalSeparator === "," ? ";" : ",";
  const lines = [table.headers, ...table.rows].map((row) =>
    row.map((cell) => formatCell(cell, decimalSeparator)).join(delimiter),
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${lines.join("\r\n")}\r\n`);
}
