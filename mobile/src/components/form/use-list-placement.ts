import { SPACING } from "@layerworth/core/theme/tokens";
import { StatusBar, useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export type ListSide = "top" | "bottom";

const MIN_ANCHORED_WIDTH = 248;
const MAX_SEARCHABLE_WIDTH = 420;
const MAX_SEARCHABLE_HEIGHT = 360;
const SEARCHABLE_TOP_MARGIN = 56;

/** Returns the style that positions a dropdown's list: at `side` of its field, or over the page. */
export function useListPlacement(side: ListSide, isSearchable: boolean): ViewStyle {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();

  if (isSearchable) {
    const width = Math.min(MAX_SEARCHABLE_WIDTH, window.width - 2 * SPACING.lg);
    // Stays in the upper half of the screen, clear of the keyboard.
    const height = Math.min(MAX_SEARCHABLE_HEIGHT, window.height * 0.45);
    const top = insets.top + SEARCHABLE_TOP_MARGIN;
    const left = (window.width - width) / 2;
    return { position: "absolute", top, left, width, height, maxHeight: height };
  }

  // The dropdown adds Android's status bar to a position that, edge to edge, already includes it.
  const statusBarHeight = StatusBar.currentHeight ?? 0;
  return {
    minWidth: MIN_ANCHORED_WIDTH,
    top: -statusBarHeight,
    ...(side === "top"
      ? { marginTop: insets.top + statusBarHeight }
      : { marginBottom: insets.bottom }),
  };
}
