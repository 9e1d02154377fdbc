/**
 * The phone app in a browser, for screenshots and smoke tests. Query parameters: `demo` loads the
 * demo workshop, `billing=SCENARIO` sets the fake store's scenario, `api=URL` names the server,
 * `fontScale=2` lays the app out as for large text, and `storage=URL` keeps the data in memory,
 * starting from the JSON list of [key, value] pairs at that address.
 */
import { createApiClient } from "@layerworth/core/api/api-client";
import type { KeyValueStorage } from "@layerworth/core/storage/key-value-storage";
import { createMemoryStorage } from "@layerworth/core/test/memory-storage";
import { seedStorage } from "@layerworth/core/test/seed-storage";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Dimensions } from "react-native";

import { registerApp } from "@/register-app";

import { createDemoRecords } from "../demo-data";
import { BILLING_SCENARIOS, createFakeBilling } from "../fakeBilling";
import { PdfViewer, printService, shareService } from "./services/browser-documents";
import { fileService } from "./services/browser-files";
import { logoStore, tokenStore } from "./services/browser-storage";

const query = new URLSearchParams(location.search);
const apiUrl = query.get("api") ?? `http://${location.hostname}:8000`;
const scenario = BILLING_SCENARIOS.find((name) => name === query.get("billing"));

/** A browser's localStorage holds about 5 MB, which is too little for a large workshop. */
async function openStorage(pairsUrl: string | null): Promise<KeyValueStorage> {
  if (pairsUrl === null) return AsyncStorage;
  const pairs: [string, string][] = await (await fetch(pairsUrl)).json();
  return createMemoryStorage(new Map(pairs));
}

async function loadDemoWorkshop(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem("preferences")) !== null) return;
  await seedStorage(storage, createDemoRecords(new Date()));
  const preferences = { hasFinishedOnboarding: true, language: null };
  await storage.setItem("preferences", JSON.stringify(preferences));
}

/** A browser always reports a scale of 1. Layouts that depend on it can be previewed with another. */
function overrideFontScale(fontScale: number): void {
  const applyScale = (): void => void (Dimensions.get("window").fontScale = fontScale);
  applyScale();
  Dimensions.addEventListener("change", applyScale);
}

async function startPreview(): Promise<void> {
  overrideFontScale(Number(query.get("fontScale") ?? 1));
  const storage = await openStorage(query.get("storage"));
  if (query.has("demo")) await loadDemoWorkshop(storage);
  registerApp({
    billing: createFakeBilling(scenario ?? (query.has("demo") ? "yearly" : "free")),
    storage,
    tokenStore,
    fileService,
    logoStore,
    printService,
    shareService,
    PdfViewer,
    apiUrl,
    apiClient: createApiClient({ baseUrl: apiUrl }),
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  });
}

void startPreview();
