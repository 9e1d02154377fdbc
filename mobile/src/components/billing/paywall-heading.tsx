import { FREE_LIMITS, type PaywallReason } from "@layerworth/core/entitlements/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

export type PaywallTopic = PaywallReason | "upgrade" | "renew" | "change";

export function PaywallHeading({ topic }: { topic: PaywallTopic }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
        {t(`billing.topics.${topic}.title`)}
      </Text>
      <Text tone="neutral">{t(`billing.topics.${topic}.message`, FREE_LIMITS)}</Text>
    </Stack>
  );
}
