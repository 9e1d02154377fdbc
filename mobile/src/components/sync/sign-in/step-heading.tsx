import { SPACING } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function StepHeading({ icon, title, children }: StepHeadingProps): ReactElement {
  return (
    <Stack gap="lg" style={{ marginVertical: SPACING.sm }}>
      <IconTile icon={icon} size={48} />
      <Stack gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="neutral">{children}</Text>
      </Stack>
    </Stack>
  );
}
