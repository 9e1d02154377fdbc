import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  isTitleCentred?: boolean;
}

export function Header(props: HeaderProps): ReactElement {
  const { title, subtitle, leading, actions, isTitleCentred = false } = props;
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

  return (
    <View style={{ paddingTop: insets.top, borderBottomWidth: 1, borderColor: colours.border }}>
      <Row gap="xs" testID="header" style={[styles.bar, !leading && styles.barWithoutLeading]}>
        {leading}
        <Stack gap="none" fill>
          <Text
            role="heading"
            variant="title"
            align={isTitleCentred ? "center" : "left"}
            {...lineProps}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="neutral" {...lineProps}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <Row gap="none">{actions}</Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: SPACING.xs },
  barWithoutLeading: { paddingLeft: SPACING.lg },
});
