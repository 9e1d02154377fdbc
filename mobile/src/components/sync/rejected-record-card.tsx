import type { RejectedRecord } from "@layerworth/core/sync/pending-changes";
import { RECORD_TOO_LARGE } from "@layerworth/core/sync/push-changes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ICON_BY_COLLECTION } from "@/components/records/collection-icons";
import { getRecordName } from "@/components/records/get-record-name";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { FORM_BY_COLLECTION } from "@/components/workshop/use-record-editor";
import { useRootNavigation } from "@/navigation/routes";

export function RejectedRecordCard({ rejection }: { rejection: RejectedRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { collection, record, errors } = rejection;

  function openRecord(): void {
    if (collection === "profile") navigation.navigate("BusinessProfile");
    else if (collection === "orders") navigation.navigate("OrderDetail", { orderId: record.id });
    else navigation.navigate(FORM_BY_COLLECTION[collection], { recordId: record.id });
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ICON_BY_COLLECTION[collection]} tone="danger" />
        <Stack gap="none" fill>
          <Text variant="title" numberOfLines={2}>
            {getRecordName(record, t)}
          </Text>
          <Text variant="caption" tone="neutral">
            {record.deleted ? t("sync.field.deleted") : t(`shared.collection.${collection}`)}
          </Text>
        </Stack>
      </Row>
      <Text variant="caption" tone="danger" isMono={!errors.includes(RECORD_TOO_LARGE)} selectable>
        {errors.includes(RECORD_TOO_LARGE) ? t("sync.rejected.tooLarge") : errors.join("\n")}
      </Text>
      {!record.deleted && (
        <Button variant="secondary" label={t("common.edit")} onPress={openRecord} />
      )}
    </Card>
  );
}
