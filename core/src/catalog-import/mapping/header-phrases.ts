import type { ColumnField } from "../fields";

const PRICE_PHRASES = "price, cost, preis, kosten, precio, coste, costo, preço, custo, valor";
const PIECE_PHRASES = `qty, quantity, pcs, pieces, units, items, stück, stk, anzahl, menge, unidades,
  piezas, cantidad, peças, quantidade, qtd`;
const PER_PACK_PHRASES = `per pack, per package, per box, per bag, per packung, per paquete, per caja,
  per pacote, per caixa, per embalagem`;

function combinePhrases(prefixes: string, suffixes: string): string {
  return suffixes
    .split(",")
    .flatMap((suffix) => prefixes.split(",").map((prefix) => `${prefix} ${suffix}`))
    .join(",");
}

function combineWithPriceWords(suffixes: string): string {
  return combinePhrases(PRICE_PHRASES, suffixes);
}

/** Words that leave the meaning of a price header unchanged. */
export const PRICE_QUALIFIERS = `net, gross, incl, excl, inc, ex, including, excluding, with, without,
  vat, tax, paid, average, avg, approx, current, list, filament, material, printer, item, part, netto,
  brutto, inkl, exkl, zzgl, mit, ohne, mwst, ust, neto, bruto, con, sin, iva, com, sem, impostos`;

/** Columns that hold words, so that a bare number in one is suspect. */
export const FREE_TEXT_PHRASES = `note, notes, comment, comments, remarks, description, supplier, shop,
  vendor, brand, type, material, notiz, notizen, bemerkung, bemerkungen, kommentar, beschreibung,
  lieferant, hersteller, marke, typ, nota, notas, comentario, comentarios, observaciones, descripción,
  proveedor, marca, tipo, obs, observação, observações, descrição, fornecedor`;

/** These name no quantity, so that their numbers may be grams or percent. */
export const REMAINDER_PHRASES = "remaining, left, rest, verbleibend, restante";

/** These name a weight only with a unit, in the header or in the cells. */
export const QUANTITY_PHRASES = "quantity, qty, anzahl, menge, cantidad, quantidade, qtd, saldo";
export const SIZE_PHRASES = "size, größe, groesse, tamaño, tamanho, contenido, conteúdo";

/**
 * Headers in English, German, Spanish and Portuguese, besides each field's own label. A unit may
 * follow any of them. The fields claim their columns in this order, each by its earliest phrase.
 */
export const HEADER_PHRASES: Record<ColumnField, string> = {
  category: "type, kind, item type, record type, table, group, typ, art, gruppe, tipo, grupo",
  technology: "tech, process, printer type, technologie, druckverfahren, type, typ, tipo",
  type: `filament type, plastic, polymer, werkstoff, materialart, filamenttyp, tipo de filamento,
    material, type, typ, art, sorte, tipo`,
  colour: `color hex, colour hex, hex, hex code, colour code, color code, farbcode, color,
    colour name, color name, farbname`,
  brand: "vendor, vendor name, manufacturer, make, maker, hersteller, fabricante",
  name: `product name, item name, part name, printer name, material name, filament name, short name,
    bezeichnung, artikelname, produktname, artikelbezeichnung, product, item, part, printer, machine,
    model, filament, hardware, component, title, produkt, artikel, drucker, modell, teil, producto,
    artículo, impresora, modelo, filamento, pieza, produto, impressora, peça, description,
    beschreibung, descripción, descrição, material, long name`,
  purchasePrice: "purchase cost, anschaffungspreis, anschaffungskosten, valor de compra",
  lifeHours: `life, lifespan, expected life, service life, useful life, printer life, nutzungsdauer,
    laufzeit, horas de vida, horas de vida útil`,
  powerW: `watts, watt, wattage, power draw, power consumption, power usage, average power,
    consumption, leistungsaufnahme, verbrauch, stromverbrauch, consumo, vatios`,
  nozzleCost: "nozzle price, düsenkosten, precio de boquilla, costo de boquilla, preço do bico",
  nozzleLifeHours:
    "nozzle lifetime, nozzle lifespan, lebensdauer düse, vida útil de boquilla, vida útil do bico",
  maintPerHour: "maint per hour, maintenance cost per hour, maintenance per h, wartung per h",
  slots: "slots, ams slots, filament slots, extruders, toolheads, extruder, ranuras, extrusores",
  purgeGramsPerChange:
    "purge grams per change, purge, purge per swap, flush per change, spülmenge, purga",
  pricePerKg: `${combineWithPriceWords("per kg, kg, per kilo, per kilogram, per kilogramm, per quilo")},
    per kg, kg price, kg preis, kilopreis, per g, per lb,
    ${combineWithPriceWords("per g, per gram, per gramm, per gramo, per grama, per 100 g, per lb")}`,
  densityGcm3: "specific gravity, g/cm3",
  diameterMm: "filament diameter, dia",
  gramsLeft: `remaining weight, remaining, grams remaining, weight left, weight remaining, left, stock,
    spool grams left, stocked grams, on hand, rest, restgewicht, verbleibend, bestand, lagerbestand,
    restante, peso restante, existencias, estoque, ${QUANTITY_PHRASES}`,
  spoolPrice: `spool price, spool cost, roll price, per spool, spulenpreis, rollenpreis,
    ${combineWithPriceWords("per spool, per roll, per spule, per rolle, per bobina, bobina, per rollo, per rolo, rolo, per carretel")}`,
  spoolWeight: `net weight, filament weight, initial weight, spool size, roll weight, weight,
    nettogewicht, gewicht, inhalt, peso neto, peso líquido, peso inicial, peso, peso do rolo,
    ${SIZE_PHRASES}`,
  spoolCount: `spools, rolls, spool count, number of spools, spulen, rollen, bobinas, rolos,
    ${QUANTITY_PHRASES}`,
  usedGrams: "used weight, used, grams used, verbraucht, usado, peso usado",
  listPrice: "filament list price",
  listWeight: "filament list weight",
  archived: "archive",
  unitCost: `unit price, stückpreis, einzelpreis, precio unitario, costo unitario, preço unitário,
    coste unitario, custo unitário, stückkosten, valor unitário, ${combineWithPriceWords("each, per unit, per piece, per stück, per unidad, per unidade")}`,
  packPrice: `pack price, pack cost, packungspreis,
    ${combineWithPriceWords(PER_PACK_PHRASES)}`,
  packSize: `pack size, pack quantity, pack qty, packungsgröße, vpe,
    ${combinePhrases(PIECE_PHRASES, PER_PACK_PHRASES)}, pack`,
  price: `${PRICE_PHRASES}, einkaufspreis, ek, nettopreis, bruttopreis, buy price, importe`,
};
