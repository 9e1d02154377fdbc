import { A4_PAGE, PAGE_MARGINS } from "@layerworth/core/documents/print-document";
import { printAsync, printToFileAsync } from "expo-print";

import type { PrintService } from "./document-services";

export const RENDER_TIMEOUT_MS = 60_000;

/** iOS rejects with this code when the owner closes the print dialog. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

/** expo-print never settles when the system ends its web view, so this has a timeout. */
function renderPdf(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded RENDER_TIMEOUT_MS ${RENDER_TIMEOUT_MS}`)),
      RENDER_TIMEOUT_MS,
    );
    // iOS reads `margins` and Android the stylesheet's @page rule. Without `textZoom`, Android
    // applies the phone's text size to the document.
    printToFileAsync({ html, ...A4_PAGE, margins: PAGE_MARGINS, textZoom: 100 })
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function printPdf(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED_ERROR_CODE) throw error;
  }
}

export const printService: PrintService = { renderPdf, printPdf };
