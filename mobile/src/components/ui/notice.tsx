import {
  applyOpacity,
  getToneColour,
  RADIUS,
  SPACING,
  type Tone,
} from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/theme/theme";

import { Button } from "./button";
import { Icon } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";

const ICON_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, title, icon, action }: NoticeProps): ReactElement {
  const colour = getToneColour(useTheme().colours, tone);
  const tint = {
    backgroundColor: applyOpacity(colour, 0.1),
    borderColor: applyOpacity(colour, 0.25),
  };

  return (
    // Unless collapsable is false, the native view does not contain the text that it announces.
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, tint]}
    >
      <Icon icon={icon ?? ICON_BY_TONE[tone]} tone={tone} />
      <Stack gap="none" fill>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {action && <Button variant="ghost" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  // Lines the button's label up with the message above it.
  action: { alignSelf: "flex-start", marginLeft: -SPACING.sm - 1, marginBottom: -SPACING.sm },
});
