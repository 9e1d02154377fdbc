import type { RecordLists } from "@layerworth/core/records/collections";
import { RecordStore } from "@layerworth/core/storage/record-store";
import { seedStorage } from "@layerworth/core/test/seed-storage";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { App } from "@/app";

import { createTestServices, type TestServiceOptions, type TestServices } from "./test-services";

interface RenderAppOptions extends TestServiceOptions {
  records?: Partial<RecordLists>;
  /** Shows onboarding. Otherwise the app starts on the calculator. */
  isFirstLaunch?: boolean;
  locale?: { languageTag: string; currencyCode: string | null };
  /** Changes the stand-ins or the storage before the app starts. */
  prepare?: (services: TestServices) => unknown;
}

async function startApp(services: TestServices) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => undefined);
}

/** Starts the real app on stand-in services. Its clock stands at `NOW` of the record builders. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { records = {}, locale = { languageTag: "en-US", currencyCode: "USD" } } = options;
  const services = createTestServices(options);
  jest.mocked(useLocales).mockReturnValue([locale] as ReturnType<typeof useLocales>);
  await seedStorage(services.storage, records);
  if (!options.isFirstLaunch) {
    const preferences = { hasFinishedOnboarding: true, language: null };
    await services.storage.setItem("preferences", JSON.stringify(preferences));
  }
  await options.prepare?.(services);
  await startApp(services);

  return {
    services,
    /** Returns what a restart would load. */
    readStoredRecords: async () => (await RecordStore.open(services)).getRecords(),
    restart: async () => {
      screen.unmount();
      await startApp(services);
    },
  };
}
