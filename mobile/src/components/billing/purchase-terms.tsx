import { PRIVACY_PATH, TERMS_PATH } from "@layerworth/core/api/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useOpenLink } from "@/hooks/use-open-link";
import { useServices } from "@/services/services-context";

export function PurchaseTerms(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openLink = useOpenLink();

  return (
    <Stack gap="xs">
      <Text variant="caption" tone="neutral" align="center">
        {t("billing.renewalTerms")}
      </Text>
      <Row wrap justify="center" gap="none">
        <Button
          variant="ghost"
          label={t("billing.terms")}
          onPress={() => openLink(apiUrl + TERMS_PATH)}
        />
        <Button
          variant="ghost"
          label={t("billing.privacy")}
          onPress={() => openLink(apiUrl + PRIVACY_PATH)}
        />
      </Row>
    </Stack>
  );
}
