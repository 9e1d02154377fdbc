import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme";

import { Row, Stack } from "./stack";
import { Text } from "./text";

export function useCardStyle(): ViewStyle {
  const { colours } = useTheme();
  return {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  };
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" tone="neutral">
      {children}
    </Text>
  );
}

interface CardProps {
  title?: string;
  /** Shown at the right of the title, such as a badge or a total. */
  accessory?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, children, style }: CardProps): ReactElement {
  return (
    <Stack style={[useCardStyle(), { padding: SPACING.md }, style]}>
      {title !== undefined && (
        <Row justify="space-between">
          <SectionLabel>{title}</SectionLabel>
          {accessory}
        </Row>
      )}
      {children}
    </Stack>
  );
}
