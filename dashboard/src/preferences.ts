import type { Language } from "@layerworth/core/i18n/languages";
import type { ColourScheme } from "@layerworth/core/theme/tokens";
import { create } from "zustand";
import { persist } from "zustand/middleware";

interface Preferences {
  language: Language | "system";
  colourScheme: ColourScheme | "system";
  isSidebarCollapsed: boolean;
}

/** The choices of this browser. They are all that the dashboard stores in it. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: "system", colourScheme: "system", isSidebarCollapsed: false }),
    {
      name: "layerworth-preferences",
    },
  ),
);
