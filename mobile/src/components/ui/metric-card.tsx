import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import { useCardStyle } from "./card";
import { FittedAmount } from "./fitted-amount";
import { Icon } from "./icon";
import { ProgressBar } from "./progress-bar";
import { Row, Stack } from "./stack";
import { Text } from "./text";

interface MetricCardProps {
  label: string;
  value: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** The filled part of the bottom bar, from 0 to 1. */
  fraction?: number;
  style?: StyleProp<ViewStyle>;
}

export function MetricCard({
  label,
  value,
  hint,
  icon,
  tone = "primary",
  fraction = 1,
  style,
}: MetricCardProps): ReactElement {
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };
  return (
    <View style={[useCardStyle(), { flex: 1, justifyContent: "space-between" }, style]}>
      <Stack gap="xs" style={{ padding: SPACING.md }}>
        <Row gap="xs" justify="space-between">
          <Text variant="label" tone="neutral" {...lineProps}>
            {label}
          </Text>
          {icon && <Icon icon={icon} tone={tone} size={16} />}
        </Row>
        <FittedAmount maxFontSize={24}>{value}</FittedAmount>
        {hint !== undefined && (
          <Text variant="caption" tone="neutral" {...lineProps}>
            {hint}
          </Text>
        )}
      </Stack>
      <ProgressBar fraction={fraction} tone={tone} />
    </View>
  );
}
