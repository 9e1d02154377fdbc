import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FailureView } from "@/components/app/failure-view";
import { ThemeRoot } from "@/components/app/theme-root";
import { useOpenedStores } from "@/hooks/use-opened-stores";
import { LocaleProvider } from "@/i18n/locale-provider";
import { NavigationRoot } from "@/navigation/navigation-root";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";
import type { Stores } from "@/store/stores";
import { StoresContext, useStoredValue } from "@/store/stores-context";
import { FONT_ASSETS } from "@/theme/typography";

void SplashScreen.preventAutoHideAsync();

function OpenedApp({ stores }: { stores: Stores }): ReactElement {
  const { language } = useStoredValue(stores.preferences);
  return (
    <StoresContext value={stores}>
      <LocaleProvider preferredLanguage={language}>
        <ThemeRoot>
          <NavigationRoot />
        </ThemeRoot>
      </LocaleProvider>
    </StoresContext>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const opening = useOpenedStores(services);
  // When the fonts fail to load, the system font takes their place.
  const isReady = (areFontsLoaded || fontError !== null) && opening.status !== "loading";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {opening.status === "ready" ? (
            <OpenedApp stores={opening.stores} />
          ) : (
            <LocaleProvider preferredLanguage={null}>
              <ThemeRoot>
                <FailureView error={opening.error} onRetry={opening.retry} />
              </ThemeRoot>
            </LocaleProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
