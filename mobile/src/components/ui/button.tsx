import {
  applyOpacity,
  type Colours,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme";

import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type ButtonVariant = "primary" | "secondary" | "ghost" | "danger";

interface ButtonColours {
  fill: string;
  border: string;
  content: string;
}

function getButtonColours(colours: Colours): Record<ButtonVariant, ButtonColours> {
  return {
    primary: { fill: colours.primary, border: colours.primary, content: colours.onPrimary },
    secondary: { fill: colours.raised, border: colours.border, content: colours.text },
    ghost: { fill: "transparent", border: "transparent", content: colours.primary },
    danger: {
      fill: applyOpacity(colours.danger, 0.1),
      border: applyOpacity(colours.danger, 0.25),
      content: colours.danger,
    },
  };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  maxFontScale,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = getButtonColours(useTheme().colours)[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        variant === "ghost" && styles.ghost,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row justify="center">
        {isLoading && <ActivityIndicator size="small" color={content} />}
        {icon && !isLoading && <Icon icon={icon} colour={content} size={18} />}
        <Text
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={{ color: content }}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  ghost: { paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.45 },
});
