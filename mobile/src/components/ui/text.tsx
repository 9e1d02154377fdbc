import { getToneColour, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "@/theme/theme";
import { FONTS, TEXT_STYLES, type TextVariant } from "@/theme/typography";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** "neutral" is the muted colour. Without a tone, the text has the main colour. */
  tone?: Tone;
  /** For every amount, weight and duration. */
  isMono?: boolean;
  align?: "left" | "center" | "right";
  /** Takes the remaining width of a row, and wraps in it. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  tone,
  isMono = false,
  align,
  fill = false,
  style,
  "aria-live": liveRegion,
  ...props
}: TextProps): ReactElement {
  const { colours } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const monoFont = textStyle.fontFamily === FONTS.regular ? FONTS.mono : FONTS.monoSemibold;

  return (
    <NativeText
      // React Native maps aria-live for View only.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      style={[
        textStyle,
        { color: tone ? getToneColour(colours, tone) : colours.text, textAlign: align },
        isMono && { fontFamily: monoFont, letterSpacing: 0 },
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
