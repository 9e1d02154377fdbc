import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import Pdf from "react-native-pdf";

import { useTheme } from "@/theme/theme";

import type { PdfViewerProps } from "./document-services";

const FIT_WIDTH = 0;

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      spacing={SPACING.md}
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: colours.background }}
    />
  );
}
