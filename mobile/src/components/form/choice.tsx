import { applyOpacity, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/theme/theme";

import { Field, type FieldBinding, type FieldLabels } from "./field";

interface ChoiceOptions<Value extends string> extends FieldLabels {
  options: readonly { value: Value; label: string }[];
}

interface ChoiceProps<Value extends string> extends ChoiceOptions<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** A few exclusive options that are all visible at once. */
export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { options, value, onChange, isDisabled, ...labels } = props;
  const { colours } = useTheme();
  const selectedStyle = {
    borderColor: colours.primary,
    backgroundColor: applyOpacity(colours.primary, 0.12),
  };
  const restingStyle = { borderColor: colours.border, backgroundColor: colours.background };

  return (
    <Field {...labels}>
      <Row role="radiogroup" aria-label={labels.label} align="stretch" wrap>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                options.length === 2 && styles.halfOption,
                isSelected ? selectedStyle : restingStyle,
              ]}
            >
              <Text variant="bodyStrong" tone={isSelected ? "primary" : "neutral"} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  ...choiceProps
}: FieldBinding<Values, string> & ChoiceOptions<string>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Choice
      value={field.value}
      onChange={field.onChange}
      isDisabled={field.disabled}
      {...choiceProps}
    />
  );
}

const styles = StyleSheet.create({
  halfOption: { minWidth: "46%" },
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
