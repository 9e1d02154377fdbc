import { MIN_TOUCH_SIZE, SPACING } from "@layerworth/core/theme/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/link-row";
import { Overlay } from "@/components/ui/overlay";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** An action, such as "Add printer", in place of a choice. */
  isAction?: boolean;
}

export function OptionRow(props: {
  option: SelectOption<string>;
  isSelected: boolean;
}): ReactElement {
  const { label, description, leading, isAction } = props.option;
  return (
    <Row gap="md" style={styles.option}>
      {leading}
      <Stack gap="none" fill>
        <Text variant={isAction ? "bodyStrong" : "body"} tone={isAction ? "primary" : undefined}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="neutral" isMono>
            {description}
          </Text>
        )}
      </Stack>
      {props.isSelected && <Icon icon={Check} tone="primary" size={18} />}
    </Row>
  );
}

interface OptionMenuProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** The options for VoiceOver, to which the dropdown's own list is a single element. */
export function OptionMenu<Value extends string>(props: OptionMenuProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    props.onDismiss();
    props.onChange(value);
  }

  return (
    <Overlay position="bottom" onDismiss={props.onDismiss}>
      <ScrollView>
        <RowGroup>
          {props.options.map((option) => (
            <Touchable
              key={option.value}
              aria-selected={option.value === props.value}
              onPress={() => selectValue(option.value)}
            >
              <OptionRow option={option} isSelected={option.value === props.value} />
            </Touchable>
          ))}
        </RowGroup>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
