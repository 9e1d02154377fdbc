import { applyOpacity, getToneColour, RADIUS, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme";

import { Icon } from "./icon";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.card,
        backgroundColor: applyOpacity(getToneColour(colours, tone), 0.12),
      }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
