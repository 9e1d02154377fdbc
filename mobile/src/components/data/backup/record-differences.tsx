import type { RestoreItem } from "@layerworth/core/backup/plan-restore";
import type { ReplacedEdit } from "@layerworth/core/sync/conflicts/replaced-edits";
import type { ReactElement } from "react";

import type { DescriptionContext } from "@/components/records/differences/field-description";
import { FieldValueView } from "@/components/records/differences/field-value-view";
import { listDifferences } from "@/components/records/differences/list-differences";
import { Divider } from "@/components/ui/divider";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

interface RecordDifferencesProps {
  item: RestoreItem;
  context: DescriptionContext;
}

/** The fields in which the phone's version and the backup's differ, side by side. */
export function RecordDifferences({ item, context }: RecordDifferencesProps): ReactElement | null {
  const { key, collection, phoneRecord, backupRecord } = item;
  const versions = { key, collection, currentVersion: phoneRecord, replacedVersion: backupRecord };
  const differences = listDifferences(versions as ReplacedEdit, context);
  if (differences.length === 0) return null;

  return (
    <Stack gap="sm">
      <Row gap="md">
        {(["onPhone", "inBackup"] as const).map((side) => (
          <Text key={side} variant="label" tone="neutral" fill>
            {context.t(`data.restore.${side}`)}
          </Text>
        ))}
      </Row>
      <Divider />
      {differences.map(({ label, currentValue, replacedValue }) => (
        <Stack key={label} gap="none" accessible>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
          <Row gap="md" align="flex-start">
            <Stack fill>
              <FieldValueView value={currentValue} />
            </Stack>
            <Stack fill>
              <FieldValueView value={replacedValue} tone="primary" />
            </Stack>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}
