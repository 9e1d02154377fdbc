import type { PaywallReason } from "@layerworth/core/entitlements/limits";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Notice } from "@/components/ui/notice";
import { useRootNavigation } from "@/navigation/routes";

export function LockedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="warning" icon={Lock} label={t("common.locked")} />;
}

export function LockedNotice({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Notice
      tone="warning"
      icon={Lock}
      message={t("common.lockedMessage")}
      action={{
        label: t("common.unlock"),
        onPress: () => navigation.navigate("Paywall", { reason }),
      }}
    />
  );
}
