import { createApiClient } from "@layerworth/core/api/api-client";
import { createMemoryByteSource } from "@layerworth/core/file-import/byte-source";
import { generateId, NOW } from "@layerworth/core/test/builders";
import { createMemoryStorage } from "@layerworth/core/test/memory-storage";
import { createMemoryLogoStore } from "@layerworth/core/test/sync/memory-logo-store";
import { createMemoryTokenStore } from "@layerworth/core/test/sync/memory-token-store";
import { View } from "react-native";

import type { SharedFile } from "@/services/document-services";
import type { FileReference } from "@/services/services";

import { type BillingScenario, createFakeBilling } from "../../dev/fakeBilling";

const API_URL = "https://api.example.com";

function createFileService() {
  const contents = new Map<string, Uint8Array>();
  const queuedPicks: FileReference[] = [];
  const listeners = new Set<(reference: FileReference) => void>();
  const openUris = new Set<string>();

  function addFile(name: string, content: string | Uint8Array): FileReference {
    const uri = `file:///cache/${contents.size}`;
    contents.set(uri, typeof content === "string" ? new TextEncoder().encode(content) : content);
    return { uri, name };
  }

  return {
    openUris,
    /** Sets the file that the next picker returns. Without one, the picker is cancelled. */
    queuePick: (name: string, content: string | Uint8Array) =>
      queuedPicks.push(addFile(name, content)),
    /** Opens a file with the app, as a file manager would. */
    sendIncomingFile: (name: string, content: string | Uint8Array) =>
      listeners.forEach((listener) => listener(addFile(name, content))),
    pickFile: async () => queuedPicks.shift() ?? null,
    openFile: async ({ uri }: FileReference) => {
      openUris.add(uri);
      return {
        source: createMemoryByteSource(contents.get(uri)!),
        close: () => openUris.delete(uri),
      };
    },
    subscribeToIncomingFiles: (listener: (reference: FileReference) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function rejectAsOffline(): Promise<Response> {
  throw new TypeError("Network request failed");
}

export interface TestServiceOptions {
  billingScenario?: BillingScenario;
  /** The network. By default the phone is offline. */
  fetch?: (request: Request) => Promise<Response>;
}

export function createTestServices({ billingScenario, fetch }: TestServiceOptions = {}) {
  const clock = { now: NOW };
  const getCurrentTime = () => clock.now;
  return {
    clock,
    getCurrentTime,
    generateId,
    billing: createFakeBilling(billingScenario, getCurrentTime),
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    fileService: createFileService(),
    logoStore: createMemoryLogoStore(),
    printService: {
      renderPdf: jest.fn(async (_html: string) => "file:///cache/document.pdf"),
      printPdf: jest.fn(async (_uri: string) => undefined),
    },
    shareService: { shareFile: jest.fn(async (_file: SharedFile) => undefined) },
    PdfViewer: ({ uri }: { uri: string }) => <View testID="pdf-viewer" aria-label={uri} />,
    apiUrl: API_URL,
    apiClient: createApiClient({ baseUrl: API_URL, fetch: fetch ?? rejectAsOffline }),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
