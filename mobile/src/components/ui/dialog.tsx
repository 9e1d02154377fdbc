import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useCardStyle } from "./card";
import { Overlay } from "./overlay";
import { Row, Stack } from "./stack";
import { Text } from "./text";

interface DialogProps {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  onDismiss: () => void;
}

/** Render it only while it is open. A dialog holds no text field: use a form screen for input. */
export function Dialog({ title, children, actions, onDismiss }: DialogProps): ReactElement {
  const cardStyle = useCardStyle();

  return (
    <Overlay position="center" onDismiss={onDismiss}>
      <Stack role="dialog" aria-label={title} testID="dialog" style={[cardStyle, styles.dialog]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <Row wrap justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, padding: SPACING.lg },
  content: { gap: SPACING.sm },
  actions: { marginTop: SPACING.xs },
});
