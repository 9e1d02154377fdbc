import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_600SemiBold,
};

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_400Regular",
  monoSemibold: "JetBrainsMono_600SemiBold",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  price: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Caps the system's text size in bars of fixed height. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
