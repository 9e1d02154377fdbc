import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";

import { useCardStyle } from "./card";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListCardProps {
  title: string;
  /** The monospace second line. */
  subtitle?: string;
  leading?: ReactNode;
  /** Shown at the top right: a badge or an amount. */
  accessory?: ReactNode;
  footerStart?: ReactNode;
  footerEnd?: ReactNode;
  onPress: () => void;
}

export function ListCard(props: ListCardProps): ReactElement {
  const { title, subtitle, leading, accessory, footerStart, footerEnd, onPress } = props;
  return (
    <Touchable onPress={onPress} style={[useCardStyle(), { padding: SPACING.md }]}>
      <Row gap="md">
        {leading}
        <Stack gap="xs" fill>
          <Row wrap justify="space-between" style={{ rowGap: SPACING.xs }}>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            {accessory}
          </Row>
          {subtitle !== undefined && (
            <Text variant="caption" tone="neutral" isMono numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {(footerStart !== undefined || footerEnd !== undefined) && (
            <Row wrap justify="space-between" style={{ marginTop: SPACING.xs, rowGap: 0 }}>
              {footerStart}
              {footerEnd}
            </Row>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}
