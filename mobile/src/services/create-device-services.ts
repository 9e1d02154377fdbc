import { createApiClient } from "@layerworth/core/api/api-client";
import { randomUUID } from "expo-crypto";

import { deviceStorage } from "./device-storage";
import { createFileService } from "./file-service";
import { logoStore } from "./logo-store";
import { PdfViewer } from "./pdf-viewer";
import { printService } from "./print-service";
import type { Services } from "./services";
import { shareService } from "./share-service";
import { tokenStore } from "./token-store";

/** Creates the phone's own services. The entry point adds the billing. */
export function createDeviceServices(serverAddress: string): Omit<Services, "billing"> {
  const apiUrl = serverAddress.replace(/\/+$/, "");
  return {
    storage: deviceStorage,
    tokenStore,
    fileService: createFileService(),
    logoStore,
    printService,
    shareService,
    PdfViewer,
    apiUrl,
    apiClient: createApiClient({ baseUrl: apiUrl }),
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}
