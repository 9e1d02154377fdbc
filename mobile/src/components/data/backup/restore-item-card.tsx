import {
  isConflict,
  type RestoreAction,
  type RestoreItem,
} from "@layerworth/core/backup/plan-restore";
import type { Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";

import { Choice } from "@/components/form/choice";
import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import type { DescriptionContext } from "@/components/records/differences/field-description";
import { getRecordName } from "@/components/records/get-record-name";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";

import { CardHeading } from "../card-heading";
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
      <CardHeading
        title={name}
        mark={<Icon icon={ICON_BY_COLLECTION[collection]} tone="neutral" size={16} />}
        badge={<Badge tone={TONE_BY_ACTION[action]} label={t(`data.restore.action.${action}`)} />}
      />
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
