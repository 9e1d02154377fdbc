import { PRIVACY_PATH, TERMS_PATH } from "@layerworth/core/api/api-client";
import { isValidEmail, normalizeEmail } from "@layerworth/core/sync/credentials";
import { SPACING } from "@layerworth/core/theme/tokens";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextInput } from "@/components/form/text-input";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useOpenLink } from "@/hooks/use-open-link";
import { useServices } from "@/services/services-context";
import { useSyncState } from "@/store/sync-status";

import { useFailureMessage } from "../use-failure-message";
import { StepHeading } from "./step-heading";
import { useCodeRequest } from "./use-code-request";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  const requestCode = useCodeRequest();
  const getFailureMessage = useFailureMessage();
  const isExpired = useSyncState().session === "expired";
  const [typedEmail, setTypedEmail] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();

  const submission = useAction(async () => {
    if (!isValidEmail(typedEmail)) return setErrorMessage(t("sync.failure.invalidEmail"));
    setErrorMessage(undefined);
    const email = normalizeEmail(typedEmail);
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setErrorMessage(getFailureMessage(error));
    }
  });

  return (
    <Screen
      title={t("sync.signIn.title")}
      exit="close"
      footer={
        <Button
          label={t("sync.signIn.sendCode")}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <StepHeading
        icon={isExpired ? CloudOff : MonitorSmartphone}
        title={isExpired ? t("sync.expired.title") : t("sync.signIn.heading")}
      >
        {isExpired ? t("sync.expired.message") : t("sync.signIn.message")}
      </StepHeading>
      <TextInput
        label={t("sync.signIn.email")}
        placeholder={t("sync.signIn.emailPlaceholder")}
        value={typedEmail}
        error={errorMessage}
        onChangeText={(text) => {
          setTypedEmail(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => submission.run()}
        autoFocus={!isExpired}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
      />
      <Stack gap="none">
        <Text variant="caption" tone="neutral">
          {t("sync.signIn.privacyNote")}
        </Text>
        <Row wrap style={{ marginHorizontal: -SPACING.sm, rowGap: 0 }}>
          <Button
            variant="ghost"
            label={t("account.terms")}
            onPress={() => openLink(apiUrl + TERMS_PATH)}
          />
          <Button
            variant="ghost"
            label={t("account.privacy")}
            onPress={() => openLink(apiUrl + PRIVACY_PATH)}
          />
        </Row>
      </Stack>
    </Screen>
  );
}
