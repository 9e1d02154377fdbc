import {
  CHART_COLOURS,
  type ChartColours,
  COLOURS,
  type Colours,
  type ColourScheme,
} from "@layerworth/core/theme/tokens";
import { useColorScheme } from "react-native";

export interface Theme {
  scheme: ColourScheme;
  colours: Colours;
  chartColours: ChartColours;
}

const THEMES: Record<ColourScheme, Theme> = {
  dark: { scheme: "dark", colours: COLOURS.dark, chartColours: CHART_COLOURS.dark },
  light: { scheme: "light", colours: COLOURS.light, chartColours: CHART_COLOURS.light },
};

/** Dark is the brand; light follows the system setting. */
export function useTheme(): Theme {
  return THEMES[useColorScheme() === "light" ? "light" : "dark"];
}
