import type { Tone } from "@layerworth/core/theme/tokens";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "./text";

/** The advance of a JetBrains Mono glyph, plus room for a wider currency sign. */
const CHARACTER_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.2;

interface FittedAmountProps {
  children: string;
  maxFontSize: number;
  tone?: Tone;
  align?: "left" | "center" | "right";
  testID?: string;
}

/** A figure on one line, which shrinks to the width of its parent so that no digit is cut off. */
export function FittedAmount({ children, maxFontSize, ...props }: FittedAmountProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const largestSize = maxFontSize * fontScale;
  const fittingSize = width / (Math.max(1, children.length) * CHARACTER_WIDTH_EM);

  return (
    <View
      style={{ alignSelf: "stretch" }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text
        variant="price"
        isMono
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: Math.min(largestSize, fittingSize),
          lineHeight: largestSize * LINE_HEIGHT_EM,
        }}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}
