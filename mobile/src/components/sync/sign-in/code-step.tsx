import { SIGN_IN_CODE_LENGTH } from "@layerworth/core/sync/credentials";
import { isRequestError } from "@layerworth/core/sync/requests/request-error";
import { SPACING } from "@layerworth/core/theme/tokens";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { playHaptic } from "@/services/haptics";
import { useStores } from "@/store/stores-context";

import { useFailureMessage } from "../use-failure-message";
import { CodeInput } from "./code-input";
import { StepHeading } from "./step-heading";
import { useCodeRequest } from "./use-code-request";
import { useCountdown } from "./use-countdown";

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStores();
  const requestCode = useCodeRequest();
  const getFailureMessage = useFailureMessage();
  const { remainingSeconds, restart: restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useAction(async (submittedCode: string) => {
    setErrorMessage(undefined);
    try {
      await syncEngine.signIn(email, submittedCode);
      onSignedIn();
    } catch (error) {
      playHaptic("warning");
      setErrorMessage(getFailureMessage(error));
      // After any other failure the code may still be right, so it stays for another attempt.
      if (isRequestError(error, "invalid")) setCode("");
    }
  });

  const resending = useAction(async () => {
    setErrorMessage(undefined);
    try {
      await requestCode(email);
      setCode("");
      restartCountdown();
      toast.success(t("sync.signIn.resent"));
    } catch (error) {
      setErrorMessage(getFailureMessage(error));
    }
  });

  function changeCode(typedCode: string): void {
    if (typedCode === code) return;
    setCode(typedCode);
    setErrorMessage(undefined);
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verification.run(typedCode);
  }

  return (
    <Screen
      title={t("sync.signIn.title")}
      exit="close"
      footer={
        <Button
          label={t("sync.signIn.title")}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      }
    >
      <StepHeading icon={MailCheck} title={t("sync.signIn.codeHeading")}>
        {`${t("sync.signIn.codeMessage")}\n`}
        <Text variant="bodyStrong">{email}</Text>
      </StepHeading>
      <CodeInput
        label={t("sync.signIn.code")}
        hint={t("sync.signIn.codeHint")}
        error={errorMessage}
        code={code}
        onChangeCode={changeCode}
      />
      <Row wrap justify="space-between" style={{ marginHorizontal: -SPACING.sm, rowGap: 0 }}>
        {remainingSeconds > 0 ? (
          <Text tone="neutral" style={{ marginHorizontal: SPACING.sm }}>
            {t("sync.signIn.resendIn", { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="ghost"
            label={t("sync.signIn.resend")}
            isLoading={resending.isRunning}
            onPress={resending.run}
          />
        )}
        <Button variant="ghost" label={t("sync.signIn.changeEmail")} onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}
