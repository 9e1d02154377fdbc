import { SPACING } from "@layerworth/core/theme/tokens";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/theme/theme";

/** Leaves room for a field's hint or error below the caret. */
const KEYBOARD_CLEARANCE = 64;

/** Returns the padding that keeps content clear of the home bar. The tab bar already does so. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

export interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list or a PDF does. It then has no padding. */
  isScrollable?: boolean;
}

export function ScreenBody({
  children,
  footer,
  isScrollable = true,
}: ScreenBodyProps): ReactElement {
  const { colours } = useTheme();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colours.card, borderColor: colours.border },
              { paddingBottom: SPACING.md + bottomInset },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
