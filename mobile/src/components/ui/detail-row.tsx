import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./stack";
import { Text } from "./text";

interface DetailRowProps {
  label: string;
  /** An empty value is shown as a dash. */
  value: string | null;
  /** A muted remark after the label, such as a weight. */
  note?: string;
  leading?: ReactNode;
  tone?: Tone;
  isMono?: boolean;
  isStrong?: boolean;
}

/** Screen readers and tests find the row by the label "label: value". */
export function DetailRow(props: DetailRowProps): ReactElement {
  const { label, note, leading, tone, isMono = true, isStrong = false } = props;
  const variant = isStrong ? "bodyStrong" : "body";
  const value = props.value || EMPTY_VALUE;

  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}${note ? `, ${note}` : ""}`}
      wrap
      style={styles.row}
    >
      <Row style={styles.label}>
        {leading}
        <Text variant={variant} tone={isStrong ? undefined : "neutral"}>
          {label}
          {note ? <Text variant="caption" tone="neutral" isMono>{`  ${note}`}</Text> : null}
        </Text>
      </Row>
      <Text variant={variant} tone={tone} isMono={isMono} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, maxWidth: "100%" },
});
