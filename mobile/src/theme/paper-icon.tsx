import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

/** The Material icon names that the date picker asks Paper for. */
const ICON_BY_NAME: Record<string, LucideIcon> = {
  calendar: Calendar,
  "calendar-blank": Calendar,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  close: X,
  "menu-down": ChevronDown,
  "menu-up": ChevronUp,
  "pencil-outline": Pencil,
};

interface PaperIconProps {
  name: string;
  color?: string;
  size: number;
}

export function PaperIcon({ name, color, size }: PaperIconProps): ReactElement | null {
  const Glyph = ICON_BY_NAME[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}
