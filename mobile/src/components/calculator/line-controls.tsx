import { SPACING } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

const MIN_SELECT_WIDTH = 124;
const AMOUNT_WIDTH = 98;

interface LineRowProps {
  select: ReactNode;
  amount: ReactNode;
  removal?: { label: string; onPress: () => void };
}

/** One line of a job: what it is and how much of it. The amount wraps below on a narrow screen. */
export function LineRow({ select, amount, removal }: LineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="none" align="flex-start">
      <Row fill wrap align="flex-start">
        <View style={[styles.select, { flexBasis: MIN_SELECT_WIDTH * fontScale }]}>{select}</View>
        <View style={[styles.amount, { flexBasis: AMOUNT_WIDTH * fontScale }]}>{amount}</View>
      </Row>
      {removal && (
        <View style={styles.removal}>
          <IconButton icon={X} tone="neutral" {...removal} />
        </View>
      )}
    </Row>
  );
}

interface AddLineButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function AddLineButton({ icon = Plus, ...props }: AddLineButtonProps): ReactElement {
  return <Button variant="ghost" icon={icon} style={styles.addition} {...props} />;
}

/** The values of a collapsed card. */
export function SectionSummary({
  text,
  isEmpty,
}: {
  text: string;
  isEmpty: boolean;
}): ReactElement {
  return (
    <Text variant="caption" tone={isEmpty ? "neutral" : undefined} isMono={!isEmpty}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  select: { flexGrow: 100, flexShrink: 1, minWidth: 0 },
  amount: { flexGrow: 1, flexShrink: 1 },
  removal: { marginRight: -SPACING.md },
  addition: { alignSelf: "flex-start", marginLeft: -SPACING.sm, marginVertical: -SPACING.sm },
});
