import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useRootNavigation } from "@/navigation/routes";
import { usePendingCount, useSyncState } from "@/store/sync-status";

export function SignedOutCard(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const { session, email } = useSyncState();
  const pendingCount = usePendingCount();
  const isExpired = session === "expired";

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isExpired ? CloudOff : CloudUpload}
          tone={isExpired ? "warning" : "primary"}
        />
        <Stack gap="none" fill>
          <Text variant="title">
            {isExpired ? t("sync.status.notSynced") : t("sync.signedOut.title")}
          </Text>
          {isExpired && (
            <Text variant="caption" tone="neutral">
              {email}
            </Text>
          )}
        </Stack>
      </Row>
      <Text tone="neutral">
        {isExpired ? t("sync.expired.message") : t("sync.signedOut.message")}
      </Text>
      {isExpired && (
        <DetailRow label={t("sync.pendingChanges")} value={formatter.formatNumber(pendingCount)} />
      )}
      <Button
        variant={isExpired ? "primary" : "secondary"}
        label={t("sync.signIn.title")}
        onPress={() => navigation.navigate("SignIn")}
      />
    </Card>
  );
}
