import type { RecordMetadata } from "@layerworth/core/records/record-metadata";
import type { ReplacedEdit } from "@layerworth/core/sync/conflicts/replaced-edits";
import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldValue } from "@/components/records/differences/field-description";
import { FieldValueView } from "@/components/records/differences/field-value-view";
import {
  type Difference,
  listDifferences,
} from "@/components/records/differences/list-differences";
import { useDescriptionContext } from "@/components/records/differences/use-description-context";
import { RowGroup } from "@/components/ui/link-row";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

import { useVersionOrigin } from "./use-version-origin";

function ColumnHeader(props: {
  title: string;
  tone?: Tone;
  version: RecordMetadata;
}): ReactElement {
  const { device, time } = useVersionOrigin(props.version);
  return (
    <Stack gap="none" fill accessible>
      <Text variant="bodyStrong" tone={props.tone}>
        {props.title}
      </Text>
      <Text variant="caption" tone="neutral">{`${device}\n${time}`}</Text>
    </Stack>
  );
}

function getSpokenValue(value: FieldValue): string {
  if (typeof value === "string") return value;
  if ("amount" in value) return value.amount;
  return "colour" in value ? value.colour : "";
}

function DifferenceRow({ label, replacedValue, currentValue }: Difference): ReactElement {
  const { t } = useTranslation();
  const spokenLabel = t("sync.replaced.difference", {
    label,
    replacedValue: getSpokenValue(replacedValue),
    currentValue: getSpokenValue(currentValue),
  });
  return (
    <Stack
      gap="xs"
      accessible
      role="group"
      aria-label={spokenLabel}
      style={{ padding: SPACING.md }}
    >
      <Text variant="captionStrong" tone="neutral">
        {label}
      </Text>
      <Row gap="md" align="flex-start">
        <Stack fill>
          <FieldValueView value={replacedValue} tone="warning" />
        </Stack>
        <Stack fill>
          <FieldValueView value={currentValue} />
        </Stack>
      </Row>
    </Stack>
  );
}

/** The two versions side by side, reduced to the fields in which they differ. */
export function VersionComparison({ edit }: { edit: ReplacedEdit }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const differences = listDifferences(edit, useDescriptionContext());

  return (
    <RowGroup>
      <Row
        gap="md"
        align="flex-start"
        style={{ padding: SPACING.md, backgroundColor: colours.raised }}
      >
        <ColumnHeader
          title={t("sync.replaced.replacedVersion")}
          tone="warning"
          version={edit.replacedVersion}
        />
        <ColumnHeader title={t("sync.replaced.currentVersion")} version={edit.currentVersion} />
      </Row>
      {differences.map((difference) => (
        <DifferenceRow key={difference.label} {...difference} />
      ))}
      {differences.length === 0 && (
        <Text tone="neutral" style={{ padding: SPACING.md }}>
          {t("sync.replaced.noVisibleDifference")}
        </Text>
      )}
    </RowGroup>
  );
}
