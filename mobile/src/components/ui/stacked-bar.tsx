import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme";

export interface BarSegment {
  value: number;
  colour: string;
}

interface StackedBarProps {
  segments: readonly BarSegment[];
  height?: number;
}

/** Shows the shares of a total. The rows beside it give the figures, so screen readers skip it. */
export function StackedBar({ segments, height = 12 }: StackedBarProps): ReactElement {
  const { colours } = useTheme();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);

  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, total === 0 && { backgroundColor: colours.raised }]}
    >
      {visibleSegments.map(({ value, colour }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: (value / total) * 100, backgroundColor: colour }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, borderRadius: 3, overflow: "hidden" },
  segment: { flexBasis: 0, minWidth: 3 },
});
