import { type Order, ORDER_STATUSES } from "@layerworth/core/orders/order";
import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/theme/theme";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import { useStatusActions } from "./use-status-actions";

const MARKER_SIZE = 24;

/** The three stages. Tapping one moves the order to it, forwards or back. */
export function StatusTracker({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { changeStatus } = useStatusActions(order);
  const currentIndex = ORDER_STATUSES.indexOf(order.status);
  const tone = order.status === "done" ? "success" : "primary";

  /** Returns the colour of the line that leads into the step at `index`. */
  function getLineColour(index: number): string {
    if (index === 0 || index === ORDER_STATUSES.length) return "transparent";
    return index <= currentIndex ? colours[tone] : colours.border;
  }

  return (
    <Row role="radiogroup" aria-label={t("orders.detail.status")} gap="none" align="stretch">
      {ORDER_STATUSES.map((status, index) => {
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex || order.status === "done";
        const markerStyle = {
          borderColor: index <= currentIndex ? colours[tone] : colours.inputBorder,
          backgroundColor: isComplete ? colours[tone] : "transparent",
        };
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => changeStatus(status)}
            style={styles.step}
          >
            <Stack gap="xs">
              <Row gap="none">
                <View style={[styles.line, { backgroundColor: getLineColour(index) }]} />
                <View style={[styles.marker, markerStyle]}>
                  {isComplete && <Icon icon={Check} colour={colours.card} size={15} />}
                  {isCurrent && !isComplete && (
                    <View style={[styles.dot, { backgroundColor: colours[tone] }]} />
                  )}
                </View>
                <View style={[styles.line, { backgroundColor: getLineColour(index + 1) }]} />
              </Row>
              <Text
                variant="captionStrong"
                tone={isCurrent ? tone : "neutral"}
                align="center"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                {t(`shared.status.${status}`)}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
  line: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
