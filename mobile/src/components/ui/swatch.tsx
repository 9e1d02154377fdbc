import { applyOpacity } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme";

/** The outline keeps a black or white filament visible on either background. */
export function Swatch({ colour, size = 20 }: { colour: string; size?: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 1,
        borderColor: applyOpacity(colours.text, 0.35),
        backgroundColor: colour,
      }}
    />
  );
}

/** The key of a chart's colour, beside the row that it belongs to. */
export function LegendDot({ colour }: { colour: string }): ReactElement {
  return <View style={{ width: 8, height: 8, borderRadius: 2, backgroundColor: colour }} />;
}
