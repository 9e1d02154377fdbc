import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

/** A column's letter or a row's number, as the margin of a spreadsheet shows it. */
export function CellLabel({ text, label }: { text: string; label: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      accessible
      aria-label={label}
      role="img"
      style={[styles.box, { backgroundColor: colours.raised }]}
    >
      <Text variant="captionStrong" tone="neutral" isMono>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
