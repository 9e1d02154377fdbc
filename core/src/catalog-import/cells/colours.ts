import { createKeyword, createKeywordMap, splitWords } from "./words";

const NAMED_COLOURS = createKeywordMap<string>({
  "#111111": "black, schwarz, negro, negra, preto, preta",
  "#ffffff": "white, weiß, blanco, blanca, branco, branca",
  "#808080": "grey, gray, grau, gris, cinza",
  "#c0c0c0": "silver, silber, plata, plateado, prata",
  "#d62828": "red, rot, rojo, roja, vermelho, vermelha",
  "#f77f00": "orange, naranja, laranja",
  "#fcd116": "yellow, gelb, amarillo, amarilla, amarelo, amarela",
  "#2a9d48": "green, grün, gruen, verde",
  "#1fb5b5": "turquoise, teal, cyan, türkis, turquesa, ciano",
  "#1d5fd6": "blue, blau, azul",
  "#7b3fbf": "purple, violet, lila, violett, morado, violeta, roxo",
  "#f27bb0": "pink, magenta, rosa",
  "#7a4a24": "brown, braun, marrón, marrom",
  "#d4af37": "gold, oro, dorado, dourado",
  "#e3d3b0": "beige, natural, natur, bege",
  "#dfe9ee": "clear, transparent, klar, transparente",
});

/** Eight digits include an alpha channel, which is dropped. */
const LONG_HEX = /^#?([0-9a-f]{6})(?:[0-9a-f]{2})?$/i;
const SHORT_HEX = /^#([0-9a-f])([0-9a-f])([0-9a-f])$/i;
/** A spreadsheet program stores 008000 as the number 8000. */
const HEX_WITHOUT_LEADING_ZEROS = /^\d{1,5}$/;
/** The largest distance in RGB space at which a colour still goes by a name. */
const MAX_NAMED_DISTANCE = 100;

export interface ParsedColour {
  /** Undefined when the text names no known colour. */
  hex: string | undefined;
  /** True when `hex` stands for a colour name, and so only approximates the real colour. */
  isApproximate: boolean;
  /** True when the text says more than `hex` does, as "Galaxy Black" says more than black. */
  isDescriptive: boolean;
}

function parseHex(text: string): string | undefined {
  if (HEX_WITHOUT_LEADING_ZEROS.test(text)) return `#${text.padStart(6, "0")}`;
  if (SHORT_HEX.test(text)) return text.replace(SHORT_HEX, "#$1$1$2$2$3$3").toLowerCase();
  return LONG_HEX.test(text) ? text.replace(LONG_HEX, "#$1").toLowerCase() : undefined;
}

/** Returns null for a malformed colour code. */
export function parseColour(text: string): ParsedColour | null {
  const hex = parseHex(text);
  if (hex !== undefined) return { hex, isApproximate: false, isDescriptive: false };
  if (text.startsWith("#")) return null;
  const colourWord = splitWords(text).find((word) => NAMED_COLOURS.has(word));
  return {
    hex: colourWord === undefined ? undefined : NAMED_COLOURS.get(colourWord),
    isApproximate: true,
    isDescriptive: !NAMED_COLOURS.has(createKeyword(text)),
  };
}

function calculateDistance(firstHex: string, secondHex: string): number {
  const readChannel = (hex: string, offset: number): number =>
    parseInt(hex.slice(offset, offset + 2), 16);
  return Math.hypot(
    ...[1, 3, 5].map((offset) => readChannel(firstHex, offset) - readChannel(secondHex, offset)),
  );
}

/** True when `hex` is a shade of the named colour, so that a row saying "red" finds the red spool. */
export function isShadeOf(hex: string, namedHex: string): boolean {
  if (hex === namedHex) return true;
  const distance = calculateDistance(hex, namedHex);
  if (distance > MAX_NAMED_DISTANCE) return false;
  return [...NAMED_COLOURS.values()].every((other) => calculateDistance(hex, other) >= distance);
}
