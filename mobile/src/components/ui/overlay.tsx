import { SPACING } from "@layerworth/core/theme/tokens";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MAX_WIDTH = 420;
const WIDTH_FRACTION = 0.9;
const MARGIN = SPACING.lg;

interface OverlayProps {
  position: "center" | "bottom";
  onDismiss: () => void;
  /** Must shrink and scroll when it is taller than the screen. */
  children: ReactNode;
}

/** Shows `children` over a backdrop. A tap on the backdrop or Android's back button dismisses it. */
export function Overlay({ position, onDismiss, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper splits the container's style over two views. A percentage would refer to the
  // outer one, which is only as large as the content, and cut the content off.
  const size = {
    width: Math.min(MAX_WIDTH, width * WIDTH_FRACTION),
    maxHeight: height - insets.top - insets.bottom - 2 * MARGIN,
  };

  // The keyboard would cover the overlay.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        style={position === "bottom" && styles.bottom}
        contentContainerStyle={styles.container}
      >
        <View testID="overlay" style={size}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: "flex-end" },
  container: { alignSelf: "center", marginVertical: MARGIN, shadowColor: "transparent" },
});
