import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import { Children, type ReactElement, type ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useWindowDimensions, View, type ViewStyle } from "react-native";

import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

export interface FieldLabels {
  label: string;
  /** Leaves the label to screen readers, where a column or row already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function Field(props: FieldLabels & { children: ReactNode }): ReactElement {
  const message = props.error ?? props.hint;
  return (
    <Stack gap="xs">
      {!props.isLabelHidden && (
        <Text variant="captionStrong" tone="neutral" aria-hidden>
          {props.label}
        </Text>
      )}
      {props.children}
      {message !== undefined && (
        <Text variant="caption" tone={props.error ? "danger" : "neutral"} aria-live="polite">
          {message}
        </Text>
      )}
    </Stack>
  );
}

/** Returns the box that every kind of input shares. */
export function useInputBoxStyle(isActive: boolean, hasError: boolean): ViewStyle {
  const { colours } = useTheme();
  const restingBorder = isActive ? colours.primary : colours.inputBorder;
  return {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: hasError ? colours.danger : restingBorder,
    backgroundColor: colours.background,
  };
}

const MIN_FIELD_WIDTH = 116;

/** Fields side by side. They stack when large text leaves them too little width. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.toArray(children).map((field, index) => (
        <View
          key={index}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
        >
          {field}
        </View>
      ))}
    </Row>
  );
}
