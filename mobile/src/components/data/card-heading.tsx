import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

const MIN_TITLE_WIDTH = 108;

interface CardHeadingProps {
  title: string;
  /** Shown before the title: a swatch or an icon. */
  mark?: ReactNode;
  badge: ReactNode;
}

/** The badge stays at the top right, and moves below only when it would squeeze the title. */
export function CardHeading({ title, mark, badge }: CardHeadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap align="flex-start" style={{ rowGap: SPACING.xs }}>
      <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        {mark}
        <Text variant="title" numberOfLines={3} fill>
          {title}
        </Text>
      </Row>
      {badge}
    </Row>
  );
}
