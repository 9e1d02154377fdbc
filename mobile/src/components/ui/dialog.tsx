import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useCardStyle } from "./card";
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
  const { t } = useTranslation();
  const cardStyle = useCardStyle();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={styles.container}
      >
        <Stack role="dialog" aria-label={title} testID="dialog" style={[cardStyle, styles.dialog]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <Row wrap justify="flex-end" style={styles.actions}>
            {actions}
          </Row>
        </Stack>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 420,
    maxHeight: "90%",
    shadowColor: "transparent",
  },
  dialog: { flexShrink: 1, padding: SPACING.lg },
  content: { gap: SPACING.sm },
  actions: { marginTop: SPACING.xs },
});
