import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel, useCardStyle } from "./card";
import { Divider } from "./divider";
import { Icon } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  accessory?: ReactNode;
  /** Null for an action that opens no screen. */
  trailingIcon?: LucideIcon | null;
  tone?: Tone;
  onPress: () => void;
}

export function LinkRow(props: LinkRowProps): ReactElement {
  const { icon, title, description, accessory, trailingIcon = ChevronRight, tone } = props;
  return (
    <Touchable
      onPress={props.onPress}
      style={{ minHeight: 52, justifyContent: "center", padding: SPACING.md }}
    >
      <Row gap="md">
        <Icon icon={icon} tone={tone ?? "neutral"} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" tone="neutral">
              {description}
            </Text>
          )}
        </Stack>
        {accessory}
        {trailingIcon && <Icon icon={trailingIcon} tone="neutral" size={18} />}
      </Row>
    </Touchable>
  );
}

/** A card of rows with dividers between them, under an optional section label. */
export function RowGroup(props: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      {props.title !== undefined && <SectionLabel>{props.title}</SectionLabel>}
      <View style={useCardStyle()}>
        {Children.toArray(props.children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}
