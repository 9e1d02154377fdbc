import { applyOpacity } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { useTheme } from "@/theme/theme";

type TouchableProps = Omit<TouchableRippleProps, "children" | "onPress" | "ref"> & {
  onPress: () => void;
  children: ReactElement;
};

/** The base of everything that can be tapped. It shows the press and has the button role. */
export function Touchable({ onPress, ...props }: TouchableProps): ReactElement {
  const pressColour = applyOpacity(useTheme().colours.text, 0.12);
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressColour}
      underlayColor={pressColour}
      onPress={() => onPress()}
      {...props}
    />
  );
}
