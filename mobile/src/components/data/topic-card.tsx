import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children?: ReactNode;
}

/** A card that opens with an icon, a title and one sentence. */
export function TopicCard({ icon, title, description, children }: TopicCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Stack gap="none" fill>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="neutral">
            {description}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
