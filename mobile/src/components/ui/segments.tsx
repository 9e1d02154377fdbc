import { MIN_TOUCH_SIZE, SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentsProps<Value extends string> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs with counts. They scroll sideways when they do not fit. */
export function Segments<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();

  return (
    <View role="tablist" style={{ borderBottomWidth: 1, borderColor: colours.border }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const tone = isSelected ? "primary" : "neutral";
          return (
            <Touchable
              key={segment.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(segment.value)}
              style={[
                styles.segment,
                { borderColor: isSelected ? colours.primary : "transparent" },
              ]}
            >
              <Row justify="center" style={styles.label}>
                <Text variant="bodyStrong" tone={tone}>
                  {segment.label}
                </Text>
                {segment.count !== undefined && (
                  <Text variant="caption" tone={tone} isMono>
                    {formatter.formatNumber(segment.count)}
                  </Text>
                )}
              </Row>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 2,
  },
  label: { gap: 6 },
});
