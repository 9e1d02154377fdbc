import { getToneColour, ICON_SIZE, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme";

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  colour?: string;
  size?: number;
}

/** An icon is decoration: the control around it carries the label. */
export function Icon({ icon: Glyph, tone, colour, size = ICON_SIZE }: IconProps): ReactElement {
  const { colours } = useTheme();
  const toneColour = tone ? getToneColour(colours, tone) : colours.text;
  return (
    <View aria-hidden>
      <Glyph size={size} color={colour ?? toneColour} strokeWidth={size > 28 ? 1.5 : 2} />
    </View>
  );
}
