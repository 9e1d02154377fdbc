import type { Plugin } from "vite";

// Vite leaves package imports of its configuration to Node, which cannot load TypeScript.
import {
  BRAND_MARK_LAYER_HEIGHT,
  BRAND_MARK_LAYERS,
  BRAND_MARK_SIZE,
} from "../core/src/theme/brand-mark.ts";
import { CHART_COLOURS, COLOURS, type ColourScheme, RADIUS } from "../core/src/theme/tokens.ts";

function declareColours(
  prefix: string,
  palettes: Record<ColourScheme, Record<string, string>>,
): string[] {
  return Object.entries(palettes.dark).map(
    ([name, darkColour]) => `--${prefix}-${name}:light-dark(${palettes.light[name]},${darkColour})`,
  );
}

function createTokenStyles(): string {
  const declarations = [
    "color-scheme:dark light",
    ...declareColours("colour", COLOURS),
    ...declareColours("chart", CHART_COLOURS),
    ...Object.entries(RADIUS).map(([name, radius]) => `--corner-${name}:${radius}px`),
  ];
  return `:root{${declarations.join(";")}}`;
}

function createIconUrl(): string {
  const { background, primary, success } = COLOURS.dark;
  const layers = BRAND_MARK_LAYERS.map(
    ({ x, y, width }, index) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${BRAND_MARK_LAYER_HEIGHT}" ` +
      `rx="${BRAND_MARK_LAYER_HEIGHT / 2}" fill="${index === 0 ? success : primary}"/>`,
  );
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">` +
    `<rect width="100%" height="100%" rx="8" fill="${background}"/>${layers.join("")}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Writes core's design tokens, as CSS variables, and the brand mark into index.html. */
export function createThemePlugin(): Plugin {
  return {
    name: "layerworth-theme",
    transformIndexHtml: () => [
      { tag: "style", children: createTokenStyles(), injectTo: "head" },
      { tag: "link", attrs: { rel: "icon", href: createIconUrl() }, injectTo: "head" },
    ],
  };
}
