import { getToneColour, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Without a label, the bar is decoration and screen readers skip it. */
  label?: string;
}

export function ProgressBar({ fraction, tone = "primary", label }: ProgressBarProps): ReactElement {
  const { colours } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={{ height: 4, alignSelf: "stretch", backgroundColor: colours.border }}
    >
      <View
        style={{
          height: 4,
          width: `${percentage}%`,
          backgroundColor: getToneColour(colours, tone),
        }}
      />
    </View>
  );
}
