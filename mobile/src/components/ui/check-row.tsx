import { MIN_TOUCH_SIZE, RADIUS } from "@layerworth/core/theme/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme";

import { Icon } from "./icon";
import { Row } from "./stack";
import { Touchable } from "./touchable";

const MARK_SIZE = 22;

interface CheckRowProps {
  role?: "checkbox" | "radio";
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A check box or radio button whose whole row can be tapped. */
export function CheckRow(props: CheckRowProps): ReactElement {
  const { role = "checkbox", isChecked } = props;
  const { colours } = useTheme();
  const markStyle = {
    borderRadius: role === "radio" ? MARK_SIZE / 2 : RADIUS.control,
    borderColor: isChecked ? colours.primary : colours.inputBorder,
    backgroundColor: isChecked ? colours.primary : "transparent",
  };

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={props.onPress}
      style={[styles.row, props.style]}
    >
      <Row gap="md">
        <View style={[styles.mark, markStyle]}>
          {isChecked && <Icon icon={Check} colour={colours.onPrimary} size={15} />}
        </View>
        {props.children}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
  },
});
