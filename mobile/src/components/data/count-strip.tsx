import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useCardStyle } from "@/components/ui/card";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";

const MIN_COUNT_WIDTH = 76;

export interface Count {
  label: string;
  value: number;
  /** The colour of a count that is not zero. */
  tone?: Tone;
}

/** Large figures side by side. Screen readers and tests find each by "label: value". */
export function CountStrip({ counts }: { counts: readonly Count[] }): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start" style={[useCardStyle(), { padding: SPACING.md }]}>
      {counts.map(({ label, value, tone }) => (
        <Stack
          key={label}
          gap="none"
          align="center"
          accessible
          role="group"
          aria-label={`${label}: ${formatter.formatNumber(value)}`}
          style={{ flexGrow: 1, minWidth: MIN_COUNT_WIDTH * fontScale }}
        >
          <Text variant="heading" isMono tone={value === 0 ? "neutral" : tone}>
            {formatter.formatNumber(value)}
          </Text>
          <Text variant="caption" tone="neutral" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
