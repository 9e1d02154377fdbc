export interface PrintService {
  /** Renders `html` at A4 and resolves with the URI of the PDF. */
  renderPdf(html: string): Promise<string>;
  printPdf(uri: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The file's bytes, or the URI of an existing file. */
  content: Uint8Array | { uri: string };
}

export interface ShareService {
  /** Opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PdfViewerProps {
  uri: string;
  onError(): void;
}
