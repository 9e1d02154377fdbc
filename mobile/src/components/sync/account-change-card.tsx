import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useStores } from "@/store/stores-context";
import { useSyncState } from "@/store/sync-status";

function AddressRow({ label, email }: { label: string; email: string | null }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant="bodyStrong">{email}</Text>
    </Stack>
  );
}

interface AccountChangeCardProps {
  onConfirmed: () => void;
  onDeclined?: () => void;
}

/** Asks before the records of one account are uploaded to another. */
export function AccountChangeCard(props: AccountChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStores();
  const { email, ownerEmail } = useSyncState();
  const answer = useAction((isConfirmed: boolean) =>
    isConfirmed
      ? syncEngine.confirmAccountChange().then(props.onConfirmed)
      : syncEngine.signOut().then(props.onDeclined),
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ArrowRightLeft} tone="warning" />
        <Text role="heading" variant="title" fill>
          {t("sync.accountChange.title")}
        </Text>
      </Row>
      <Text tone="neutral">{t("sync.accountChange.message")}</Text>
      <Divider />
      <AddressRow label={t("sync.accountChange.previous")} email={ownerEmail} />
      <AddressRow label={t("sync.accountChange.current")} email={email} />
      <Stack gap="sm">
        <Button label={t("sync.accountChange.confirm")} onPress={() => answer.run(true)} />
        <Button
          variant="secondary"
          label={t("sync.accountChange.decline")}
          onPress={() => answer.run(false)}
        />
      </Stack>
    </Card>
  );
}
