import { RADIUS } from "@layerworth/core/theme/tokens";
import { DarkTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Theme } from "./theme";
import { FONTS } from "./typography";

export function createPaperTheme({ scheme, colours }: Theme): MD3Theme {
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    // Paper multiplies this by 1 to 7, depending on the component.
    roundness: RADIUS.control / 2,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colours.primary,
      onPrimary: colours.onPrimary,
      primaryContainer: colours.raised,
      onPrimaryContainer: colours.primary,
      secondary: colours.primary,
      secondaryContainer: colours.raised,
      onSecondaryContainer: colours.text,
      background: colours.background,
      onBackground: colours.text,
      surface: colours.card,
      onSurface: colours.text,
      surfaceVariant: colours.raised,
      onSurfaceVariant: colours.mutedText,
      outline: colours.inputBorder,
      outlineVariant: colours.border,
      error: colours.danger,
      backdrop: colours.backdrop,
      elevation: {
        level0: "transparent",
        level1: colours.card,
        level2: colours.card,
        level3: colours.card,
        level4: colours.raised,
        level5: colours.raised,
      },
    },
  };
}

export function createNavigationTheme({ scheme, colours }: Theme): NavigationTheme {
  return {
    ...DarkTheme,
    dark: scheme === "dark",
    colors: {
      primary: colours.primary,
      background: colours.background,
      card: colours.card,
      text: colours.text,
      border: colours.border,
      notification: colours.danger,
    },
  };
}
