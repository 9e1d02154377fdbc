import { DENSITY_BY_MATERIAL_TYPE } from "../../workshop/material";
import type { PrinterFields } from "../../workshop/printer";
import type { CatalogCollection } from "../fields";
import { createKeyword, createKeywordMap, listKeywords, splitWords } from "./words";

const RESIN_PHRASES = "resin, resins, harz, kunstharz, resina, resinas";

const CATEGORIES = createKeywordMap<CatalogCollection>({
  printers: `printer, printers, 3d printer, machine, machines, drucker, 3d drucker, maschine,
    impresora, impresoras, impresora 3d, maquina, impressora, impressoras, impressora 3d`,
  materials: `material, materials, filament, filaments, spool, spools, materialien, filamente,
    spule, rolle, materiales, filamento, filamentos, bobina, materiais, carretel, ${RESIN_PHRASES}`,
  hardware: `hardware, hardware item, part, parts, component, components, accessory, accessories,
    fastener, fasteners, zubehör, zubehoer, teil, teile, kleinteile, herraje, herrajes, pieza,
    piezas, accesorio, accesorios, componente, ferragem, ferragens, peça, peças, acessório`,
});

const TECHNOLOGIES = createKeywordMap<PrinterFields["technology"]>({
  fdm: "fdm, fff, fdm/fff, filament, filamento",
  resin: `sla, msla, dlp, lcd, ${RESIN_PHRASES}`,
});

const MATERIAL_TYPES = new Map(
  Object.keys(DENSITY_BY_MATERIAL_TYPE).map((type) => [createKeyword(type), type]),
);
const RESIN_KEYWORDS = new Set(listKeywords(RESIN_PHRASES));
const TRUE_KEYWORDS = new Set(
  listKeywords("true, yes, 1, x, wahr, ja, verdadero, sí, verdadeiro, sim"),
);

const TOTAL_LABEL =
  /^(grand ?|sub[ -]?)?(totals?|sum|(gesamt|zwischen|end)?summe|(ins)?gesamt|(gesamt|teil)?ergebnis|suma|soma|totales|totais)( (general|geral|cost|price|value))? ?[:=]?$/i;
const EMPTY_PLACEHOLDER = /^([-–—?]+|n\/?a|n\/d|k\. ?a\.|none|null)$/i;

/** Returns the first known material type that `text` names: PLA for "Silk PLA+". */
export function findMaterialType(text: string): string | null {
  for (const word of splitWords(text)) {
    const type = RESIN_KEYWORDS.has(word) ? "Resin" : MATERIAL_TYPES.get(word);
    if (type !== undefined) return type;
  }
  return null;
}

/** Gives a known type its usual spelling, so that "pla" and "PLA." become "PLA". "PLA+" stays. */
export function normalizeMaterialType(text: string): string {
  return MATERIAL_TYPES.get(text.normalize("NFKC").toLowerCase().replace(/\.$/, "")) ?? text;
}

/** A material type, such as PETG, also routes a row to the materials. */
export function findCategory(text: string): CatalogCollection | null {
  const category = CATEGORIES.get(createKeyword(text));
  if (category !== undefined) return category;
  const words = splitWords(text);
  const namesPrinter = words.some((word) => CATEGORIES.get(word) === "printers");
  if (namesPrinter && words.some((word) => TECHNOLOGIES.has(word))) return "printers";
  return findMaterialType(text) === null ? null : "materials";
}

export function findTechnology(text: string): PrinterFields["technology"] | null {
  return TECHNOLOGIES.get(createKeyword(text)) ?? null;
}

export function isTrueKeyword(text: string): boolean {
  return TRUE_KEYWORDS.has(createKeyword(text));
}

/** Also true for the subtotal of a group, such as "PLA Total". */
export function isTotalLabel(text: string): boolean {
  if (TOTAL_LABEL.test(text)) return true;
  const spaceIndex = text.indexOf(" ");
  if (spaceIndex === -1 || text.includes(" ", spaceIndex + 1)) return false;
  const firstWord = text.slice(0, spaceIndex);
  const secondWord = text.slice(spaceIndex + 1);
  if (TOTAL_LABEL.test(firstWord)) return findCategory(secondWord) !== null;
  return TOTAL_LABEL.test(secondWord) && findCategory(firstWord) !== null;
}

/** True for what people type in place of a value, such as "-" or "n/a". */
export function isEmptyPlaceholder(text: string): boolean {
  return EMPTY_PLACEHOLDER.test(text);
}
