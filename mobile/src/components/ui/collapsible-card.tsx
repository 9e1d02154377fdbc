import { SPACING } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "./card";
import { Icon } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CollapsibleHeaderProps {
  icon: LucideIcon;
  title: string;
  summary: ReactNode;
  trailingIcon: LucideIcon;
  isExpanded?: boolean;
  onPress: () => void;
}

export function CollapsibleHeader(props: CollapsibleHeaderProps): ReactElement {
  return (
    <Touchable aria-expanded={props.isExpanded} onPress={props.onPress} style={styles.header}>
      <Row gap="md">
        <Icon icon={props.icon} tone="neutral" />
        <Row fill wrap justify="space-between" style={styles.headerText}>
          <Text variant="bodyStrong">{props.title}</Text>
          {props.summary}
        </Row>
        <Icon icon={props.trailingIcon} tone="neutral" size={18} />
      </Row>
    </Touchable>
  );
}

interface CollapsibleCardProps {
  icon: LucideIcon;
  title: string;
  /** The card's values in a few words, so that they show while it is collapsed. */
  summary: ReactNode;
  isInitiallyExpanded?: boolean;
  /** Keeps the card open, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function CollapsibleCard({
  isInitiallyExpanded = false,
  hasError = false,
  children,
  ...headerProps
}: CollapsibleCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View style={useCardStyle()}>
      <CollapsibleHeader
        {...headerProps}
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Stack style={styles.body}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, justifyContent: "center", padding: SPACING.md },
  headerText: { rowGap: 0 },
  body: { padding: SPACING.md, paddingTop: SPACING.xs },
});
