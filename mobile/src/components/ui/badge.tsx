import { applyOpacity, getToneColour, RADIUS, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme";

import { Icon } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone: Tone;
  /** Replaces the dot. */
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colour = getToneColour(useTheme().colours, tone);
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: applyOpacity(colour, 0.1), borderColor: applyOpacity(colour, 0.25) },
      ]}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={12} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colour }]} />
      )}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
