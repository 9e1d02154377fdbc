import type { ApiClient } from "@layerworth/core/api/api-client";
import type { ByteSource } from "@layerworth/core/file-import/byte-source";
import type { KeyValueStorage } from "@layerworth/core/storage/key-value-storage";
import type { LogoStore } from "@layerworth/core/storage/logo-store";
import type { TokenStore } from "@layerworth/core/sync/token-store";
import type { ComponentType } from "react";

import type { Billing } from "./billing";
import type { PdfViewerProps, PrintService, ShareService } from "./document-services";

export interface FileReference {
  uri: string;
  name: string;
}

export interface OpenedFile {
  source: ByteSource;
  /** Also deletes the app's own copy of the file, so a reference can be opened only once. */
  close(): void;
}

export interface FileService {
  /** Resolves with null when the owner cancels. */
  pickFile(mimeTypes?: string[]): Promise<FileReference | null>;
  openFile(reference: FileReference): Promise<OpenedFile>;
  /** Reports files that another app opens with this one. Returns the function that unsubscribes. */
  subscribeToIncomingFiles(listener: (reference: FileReference) => void): () => void;
}

/** Everything that the app needs from outside. The entry point passes it to `App`. */
export interface Services {
  billing: Billing;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  fileService: FileService;
  logoStore: LogoStore;
  printService: PrintService;
  shareService: ShareService;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  apiClient: ApiClient;
  getCurrentTime(): Date;
  generateId(): string;
}
