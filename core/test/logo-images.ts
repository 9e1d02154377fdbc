import { createCanvas } from "@napi-rs/canvas";

export const LOGO_COLOUR = "#e4572e";

/** Three bars, like printed layers, that fill `width` × `height` pixels. */
function drawLogo(width: number, height: number) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = LOGO_COLOUR;
  for (const [index, widthFraction] of [1, 0.7, 1].entries()) {
    context.roundRect(0, index * height * 0.36, width * widthFraction, height * 0.28, height / 20);
  }
  context.fill();
  return canvas;
}

export function buildPngLogo(width = 64, height = 64) {
  return new Uint8Array(drawLogo(width, height).toBuffer("image/png"));
}

export function buildJpegLogo(width = 64, height = 64) {
  return new Uint8Array(drawLogo(width, height).toBuffer("image/jpeg"));
}
