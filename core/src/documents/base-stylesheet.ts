import { COLOURS } from "../theme/tokens";
import { PAGE_MARGINS } from "./print-document";

const { top, right, bottom, left } = PAGE_MARGINS;
const { text, mutedText, border, inputBorder, background, primary } = COLOURS.light;

const FONT_FAMILY = `Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif`;

export const PAGE_FOOTER_DECLARATIONS = `font: 10px ${FONT_FAMILY}; color: ${mutedText};`;

/**
 * The width is that of A4 inside the margins. It is fixed because WebKit lays a page out narrower
 * than Chromium and then shrinks overflow to fit, so both engines arrive at the same scale.
 * WebKit ignores the page margin boxes, and drops backgrounds without `print-color-adjust`.
 * Alternate glyphs, such as tabular figures, are off because they cannot be copied out of the PDF.
 */
export const BASE_STYLESHEET = `
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-right { content: counter(page) " / " counter(pages); ${PAGE_FOOTER_DECLARATIONS} }
}
body { margin: 0; }
.document {
  --text: ${text};
  --muted: ${mutedText};
  --border: ${border};
  --outline: ${inputBorder};
  --tint: ${background};
  --accent: ${primary};
  width: 680px;
  margin: 0 auto;
  color: var(--text);
  font: 14px/1.45 ${FONT_FAMILY};
  font-variant-ligatures: no-contextual;
  text-rendering: geometricPrecision;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
:where(.document *) { box-sizing: border-box; margin: 0; padding: 0; }
.document bdi { white-space: pre-line; unicode-bidi: plaintext; }
.document ul { list-style: none; }
.document .label {
  color: var(--muted);
  font-size: 10px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.document .eyebrow { color: var(--accent); font-size: 15px; font-weight: 600; }
.document .muted { color: var(--muted); }
.document .figure { white-space: nowrap; }
.document .swatch { flex: none; stroke: var(--outline); stroke-width: 1; }
.document .paragraph { min-height: 0.6em; orphans: 2; widows: 2; }
`;
