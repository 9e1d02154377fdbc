import type { ReactElement } from "react";

import type { PdfViewerProps, PrintService, ShareService } from "@/services/document-services";

/** A browser cannot make a PDF unattended, so the preview's documents stay HTML. */
export const printService: PrintService = {
  renderPdf: async (html) => URL.createObjectURL(new Blob([html], { type: "text/html" })),
  printPdf: async (uri) => void window.open(uri),
};

export const shareService: ShareService = {
  shareFile: async ({ fileName, mimeType, content }) => {
    const link = document.createElement("a");
    link.download = fileName;
    link.href =
      "uri" in content
        ? content.uri
        : URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mimeType }));
    link.click();
  },
};

export function PdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0, background: "white" }} />;
}
