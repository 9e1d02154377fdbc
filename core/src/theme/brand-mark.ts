/** The Layerworth mark on a 48 × 48 grid: four printed layers that stack into an L. */
export const BRAND_MARK_SIZE = 48;
export const BRAND_MARK_LAYER_HEIGHT = 8;

/** From top to bottom. The top layer takes the success colour, and the rest the primary colour. */
export const BRAND_MARK_LAYERS = [
  { x: 6, y: 5, width: 15 },
  { x: 6, y: 15, width: 15 },
  { x: 6, y: 25, width: 25 },
  { x: 6, y: 35, width: 36 },
] as const;
