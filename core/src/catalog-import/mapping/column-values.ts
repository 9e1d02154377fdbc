import { findCategory, findMaterialType, findTechnology } from "../cells/keywords";
import { findHeaderFactor, isMoneyField, NUMBER_FIELDS } from "../cells/number-fields";
import { parseNumberText } from "../cells/number-text";
import { createKeyword, listKeywords } from "../cells/words";
import type { ColumnField } from "../fields";
import { QUANTITY_PHRASES, SIZE_PHRASES } from "./header-phrases";
import type { TableColumn } from "./table";

/** A larger "quantity" is more likely a weight than a number of spools. */
const MAX_SUGGESTED_SPOOL_COUNT = 50;
const MAX_EMPTY_SPOOL_GRAMS = 400;
const MASS_UNITS = NUMBER_FIELDS.spoolWeight.units;
/** A bottle's volume is mapped too, so that its row is reported and not priced as 1 kg. */
const VOLUME_UNITS = listKeywords("ml, l");
const VAGUE_KEYWORDS = new Set(listKeywords(`${QUANTITY_PHRASES}, ${SIZE_PHRASES}`));
const SPOOL_WORD = /spool|spule|rol[lo]|bobina|carretel/i;
const NET_WORD = /net|l[ií]quido|filament|ini[tc]ial/i;
const COST_WORD = /[ck]ost|custo|purchase|buy|paid|kauf|anschaffung|\bek\b|compra/i;

function isSpoolCount(text: string): boolean {
  const number = parseNumberText(text);
  if (number === null) return true;
  return number.affix === "" && number.withDecimalPoint <= MAX_SUGGESTED_SPOOL_COUNT;
}

function hasWeightUnit(text: string, field: ColumnField): boolean {
  const unit = createKeyword(parseNumberText(text)?.affix ?? "");
  return MASS_UNITS.has(unit) || (field === "spoolWeight" && VOLUME_UNITS.includes(unit));
}

/** A header such as "Type" or "Quantity" has several meanings, which the values tell apart. */
export function suitsValues(field: ColumnField, { header, samples }: TableColumn): boolean {
  if (field === "category") return samples.some(findCategory);
  if (field === "technology") return samples.every(findTechnology);
  if (field === "spoolCount") return samples.every(isSpoolCount);
  if (field === "packSize") return samples.length === 0 || samples.some(parseNumberText);
  const isWeight = field === "gramsLeft" || field === "spoolWeight";
  if (!isWeight || !VAGUE_KEYWORDS.has(createKeyword(header))) return true;
  return samples.some((text) => hasWeightUnit(text, field));
}

function hasBareMaterialType({ samples }: TableColumn): boolean {
  return samples.some((text) => !text.includes(" ") && findMaterialType(text) !== null);
}

/** Returns the largest sample in grams. A sample of 1,000 or 1.000 counts as 1000. */
function findMaxWeight({ header, samples }: TableColumn): number {
  const weights = samples.flatMap((text) => {
    const number = parseNumberText(text);
    if (number === null) return [];
    const factor = findHeaderFactor(number.affix || header, MASS_UNITS) ?? 1;
    const readings = [number.withDecimalPoint, number.withDecimalComma].filter(Number.isFinite);
    return Math.max(...readings) * factor;
  });
  return Math.max(0, ...weights);
}

/** True for a light "Spool weight" beside a net weight, or beside a much larger weight. */
function isEmptySpoolWeight(column: TableColumn, otherColumn: TableColumn): boolean {
  const grams = findMaxWeight(column);
  if (!SPOOL_WORD.test(column.header) || grams > MAX_EMPTY_SPOOL_GRAMS) return false;
  return NET_WORD.test(otherColumn.header) || findMaxWeight(otherColumn) >= 2 * grams;
}

/** True for what the shop pays. A "Price" beside such a column is what the shop charges. */
export function isCostColumn({ header, samples }: TableColumn): boolean {
  return samples.length > 0 && COST_WORD.test(header);
}

/** `candidates` all suit `field`, and are ordered by how well their headers match it. */
export function selectColumn(
  field: ColumnField,
  candidates: readonly TableColumn[],
): TableColumn | undefined {
  // Of "Material" and "Type", the material's type is in the column that says just PLA or PETG.
  if (field === "type") return candidates.find(hasBareMaterialType) ?? candidates[0];
  if (isMoneyField(field)) return candidates.find(isCostColumn) ?? candidates[0];
  const [first, second] = candidates;
  return field === "spoolWeight" && second && isEmptySpoolWeight(first!, second) ? second : first;
}
