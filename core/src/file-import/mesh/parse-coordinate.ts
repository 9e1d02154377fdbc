import { ImportError } from "../import-error";

/** Accepts the decimal comma that some exporters take from their locale. */
export function parseCoordinate(text: string | undefined): number {
  const value = Number(text);
  if (Number.isFinite(value)) return value;
  const valueWithComma = Number(text?.replace(",", "."));
  if (Number.isFinite(valueWithComma)) return valueWithComma;
  throw new ImportError("corrupt", `coordinate ${text?.slice(0, 40)} is not a finite number`);
}
