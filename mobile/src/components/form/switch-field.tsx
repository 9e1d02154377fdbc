import { MIN_TOUCH_SIZE } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Switch } from "react-native-paper";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

import type { FieldBinding } from "./field";

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldBinding<Values, boolean> & { label: string }): ReactElement {
  const { colours } = useTheme();
  const { field } = useController({ control, name });
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Text fill aria-hidden>
        {label}
      </Text>
      <Switch
        // Switch ignores aria-label.
        accessibilityLabel={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ false: colours.inputBorder, true: colours.primary }}
        ios_backgroundColor={colours.inputBorder}
        thumbColor={field.value ? colours.onPrimary : colours.card}
      />
    </Row>
  );
}
