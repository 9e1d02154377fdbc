import { A4_PAGE, PAGE_MARGINS } from "@layerworth/core/documents/print-document";
import { type ReactElement, type SyntheticEvent, useState } from "react";
import { ScrollView, View } from "react-native";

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

const PIXELS_PER_POINT = 96 / 72;
const PAGE_WIDTH = A4_PAGE.width * PIXELS_PER_POINT;
const PAGE_HEIGHT = A4_PAGE.height * PIXELS_PER_POINT;

/** Shows the HTML as one long sheet of A4 width, scaled to fit as the phone's viewer does. */
export function PdfViewer({ uri }: PdfViewerProps): ReactElement {
  const [viewWidth, setViewWidth] = useState(0);
  const [height, setHeight] = useState(PAGE_HEIGHT);
  const scale = viewWidth / PAGE_WIDTH;

  function applyPageMargins({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const body = currentTarget.contentDocument!.body;
    body.style.padding = `${PAGE_MARGINS.top}pt 0 ${PAGE_MARGINS.bottom}pt`;
    setHeight(Math.max(PAGE_HEIGHT, body.offsetHeight));
  }

  return (
    <ScrollView
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: height * scale, overflow: "hidden" }}>
        <iframe
          title="PDF"
          src={uri}
          onLoad={applyPageMargins}
          style={{
            flex: "none",
            width: PAGE_WIDTH,
            height,
            border: 0,
            background: "white",
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      </View>
    </ScrollView>
  );
}
