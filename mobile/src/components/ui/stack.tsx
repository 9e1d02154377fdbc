import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { type FlexStyle, View, type ViewProps } from "react-native";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | "none";
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** A column of children with a gap between them. */
export function Stack({
  gap = "md",
  align,
  justify,
  fill = false,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    gap: gap === "none" ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

/** A row of vertically centred children with a gap between them. */
export function Row({
  wrap = false,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  const direction = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" } as const;
  return <Stack gap="sm" align="center" style={[direction, style]} {...props} />;
}
