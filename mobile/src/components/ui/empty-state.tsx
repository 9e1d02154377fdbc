import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconTile } from "./icon-tile";
import { Stack } from "./stack";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={props.icon} tone={props.tone ?? "neutral"} size={64} />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {props.title}
        </Text>
        {props.message !== undefined && (
          <Text tone="neutral" align="center">
            {props.message}
          </Text>
        )}
      </Stack>
      {props.children !== undefined && <Stack gap="sm">{props.children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  text: { maxWidth: 320 },
});
