import type { Formatter } from "../formatting/formatter";
import type { CoreTranslations } from "../i18n/core-translations";
import type { ProblemCode, RowProblem } from "./cells/row-problem";
import { getFieldLabel } from "./mapping/field-labels";
import {
  MAX_DATA_ROW_COUNT,
  MAX_FILE_BYTES,
  type SpreadsheetError,
  type SpreadsheetErrorCode,
} from "./workbook/spreadsheet-error";

const MAX_QUOTED_LENGTH = 40;
const BYTES_PER_MB = 1024 ** 2;

export interface ProblemMessage {
  key: `spreadsheets.problem.${ProblemCode}`;
  values: { field: string; text: string; limit: string };
}

export interface FileErrorMessage {
  key: `spreadsheets.fileError.${SpreadsheetErrorCode}`;
  values: { megabytes: string; rowLimit: string; lineNumber: string };
}

export function describeProblem(
  { code, field, text, limit = 0 }: RowProblem,
  translations: CoreTranslations,
  formatter: Formatter,
): ProblemMessage {
  const values = {
    field: getFieldLabel(field, translations),
    text: text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
    limit: formatter.formatNumber(limit),
  };
  return { key: `spreadsheets.problem.${code}`, values };
}

export function describeFileError(error: SpreadsheetError, formatter: Formatter): FileErrorMessage {
  const values = {
    megabytes: formatter.formatNumber(MAX_FILE_BYTES / BYTES_PER_MB),
    rowLimit: formatter.formatNumber(MAX_DATA_ROW_COUNT),
    lineNumber: String(error.lineNumber),
  };
  return { key: `spreadsheets.fileError.${error.code}`, values };
}
