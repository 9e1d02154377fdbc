import {
  isConflict,
  type RestoreAction,
  type RestoreItem,
} from "@layerworth/core/backup/plan-restore";
import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";

import { Choice } from "@/components/form/choice";
import { ICON_BY_COLLECTION } from "@/components/sync/collection-icons";
import { getRecordName } from "@/components/sync/get-record-name";
import type { DescriptionContext } from "@/components/sync/replaced-edits/field-description";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

import { RecordDifferences } from "./record-differences";

const TONE_BY_ACTION: Record<RestoreAction, Tone> = {
  add: "success",
  update: "primary",
  unchanged: "neutral",
  editedOnPhone: "warning",
  deletedOnPhone: "danger",
  deletedInBackup: "danger",
};

interface RestoreItemCardProps {
  item: RestoreItem;
  context: DescriptionContext;
  isBackupChosen: boolean;
  onChoose: (isBackupChosen: boolean) => void;
}

export function RestoreItemCard({
  item,
  context,
  isBackupChosen,
  onChoose,
}: RestoreItemCardProps): ReactElement {
  const { t } = context;
  const { action, collection } = item;
  const name = getRecordName(item.backupRecord, t);

  return (
    <Card>
      <Row wrap justify="space-between" style={{ rowGap: SPACING.xs }}>
        <Row style={{ flexShrink: 1 }}>
          <Icon icon={ICON_BY_COLLECTION[collection]} tone="neutral" size={18} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
        </Row>
        <Badge tone={TONE_BY_ACTION[action]} label={t(`data.restore.action.${action}`)} />
      </Row>
      {(action === "update" || action === "editedOnPhone") && (
        <RecordDifferences item={item} context={context} />
      )}
      {isConflict(action) && (
        <Choice
          label={name}
          isLabelHidden
          options={(["phone", "backup"] as const).map((value) => ({
            value,
            label: t(`data.restore.choice.${action}.${value}`),
          }))}
          value={isBackupChosen ? "backup" : "phone"}
          onChange={(value) => onChoose(value === "backup")}
        />
      )}
    </Card>
  );
}
