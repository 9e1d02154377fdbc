import { writeFile } from "node:fs/promises";

import {
  A4_PAGE,
  type PrintDocument,
  renderHtmlPage,
} from "@layerworth/core/documents/print-document";
import { createCanvas } from "@napi-rs/canvas";
import { test as base } from "@playwright/test";
import jsQR from "jsqr";
import type { PDFPageProxy } from "pdfjs-dist";

const POINTS_PER_INCH = 72;
/** 216 dots per inch, about what a phone's camera resolves on paper. */
const RASTER_SCALE = 3;

export interface PrintedPage {
  width: number;
  height: number;
  text: string;
  /** The text outside the page's left and right edges, or below its bottom edge. */
  clippedText: string;
  links: string[];
  decodeQrCode(): Promise<string | null>;
  /** Returns the share of the page, from 0 to 1, that has exactly this #rrggbb colour. */
  measureColourCoverage(colour: string): Promise<number>;
}

export interface PrintedPdf {
  pages: PrintedPage[];
  text: string;
}

async function rasterizePage(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: RASTER_SCALE });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  return canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
}

async function readPage(page: PDFPageProxy): Promise<PrintedPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items.filter((item) => "str" in item);
  const clippedItems = items.filter(
    ({ transform: [, , , , x, y], width: itemWidth }) => x < 0 || x + itemWidth > width || y < 0,
  );
  const text = items.map((item) => item.str + (item.hasEOL ? " " : "")).join("");

  return {
    width,
    height,
    text: text.replace(/\s+/g, " "),
    clippedText: clippedItems.map((item) => item.str.trim()).join(""),
    links: (await page.getAnnotations()).map((annotation) => annotation.url),
    async decodeQrCode() {
      const image = await rasterizePage(page);
      return jsQR(image.data, image.width, image.height)?.data ?? null;
    },
    async measureColourCoverage(colour) {
      const pixels = Buffer.from((await rasterizePage(page)).data);
      const expectedRgb = parseInt(colour.slice(1), 16);
      let matchCount = 0;
      for (let offset = 0; offset < pixels.length; offset += 4) {
        if (pixels.readUIntBE(offset, 3) === expectedRgb) matchCount += 1;
      }
      return matchCount / (pixels.length / 4);
    },
  };
}

async function readPdf(bytes: Buffer): Promise<PrintedPdf> {
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readPage)),
  );
  return { pages, text: pages.map((page) => page.text).join(" ") };
}

/** `printPdf` prints as expo-print does on Android, and keeps the PDF in the test's output. */
export const test = base.extend<{ printPdf: (source: PrintDocument) => Promise<PrintedPdf> }>({
  printPdf: async ({ page }, use, testInfo) => {
    await use(async (source) => {
      await page.setContent(renderHtmlPage(source));
      const bytes = await page.pdf({
        width: `${A4_PAGE.width / POINTS_PER_INCH}in`,
        height: `${A4_PAGE.height / POINTS_PER_INCH}in`,
      });
      await writeFile(testInfo.outputPath(source.fileName), bytes);
      return readPdf(bytes);
    });
  },
});
