import type { CollectionName } from "@layerworth/core/records/collections";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow } from "@/components/ui/detail-row";
import { Stack } from "@/components/ui/stack";
import { useFormatter } from "@/i18n/locale-provider";
import { useRecords } from "@/store/stores-context";

function CollectionCount({ collection }: { collection: CollectionName }): ReactElement {
  const { t } = useTranslation();
  const value = useFormatter().formatNumber(useRecords(collection).length);
  return <DetailRow label={t(`shared.collection.${collection}`)} value={value} />;
}

export function CollectionCounts(props: { collections: readonly CollectionName[] }): ReactElement {
  return (
    <Stack gap="sm">
      {props.collections.map((collection) => (
        <CollectionCount key={collection} collection={collection} />
      ))}
    </Stack>
  );
}
