import type { ReplacedEdit } from "@layerworth/core/sync/conflicts/replaced-edits";
import type { ReactElement } from "react";

import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import type { DescriptionContext } from "@/components/records/differences/field-description";
import { listDifferences } from "@/components/records/differences/list-differences";
import { getRecordName } from "@/components/records/get-record-name";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { Text } from "@/components/ui/text";
import { useRootNavigation } from "@/navigation/routes";

import { useVersionOrigin } from "./use-version-origin";

interface ReplacedEditCardProps {
  edit: ReplacedEdit;
  context: DescriptionContext;
}

export function ReplacedEditCard({ edit, context }: ReplacedEditCardProps): ReactElement {
  const navigation = useRootNavigation();
  const { device, time } = useVersionOrigin(edit.replacedVersion);
  const labels = listDifferences(edit, context).map(({ label }) => label);

  return (
    <ListCard
      title={getRecordName(edit.currentVersion, context.t)}
      subtitle={labels.length > 0 ? labels.join(", ") : undefined}
      leading={<IconTile icon={ICON_BY_COLLECTION[edit.collection]} tone="warning" />}
      footerStart={
        <Text variant="caption" tone="neutral">
          {device}
        </Text>
      }
      footerEnd={
        <Text variant="caption" tone="neutral">
          {time}
        </Text>
      }
      onPress={() => navigation.navigate("ReplacedEdit", { editKey: edit.key })}
    />
  );
}
