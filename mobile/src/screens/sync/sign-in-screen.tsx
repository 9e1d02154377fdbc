import { isAccountChangePending } from "@layerworth/core/sync/sync-state";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { Screen } from "@/components/layout/screen";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { AccountChangeCard } from "@/components/sync/account-change-card";
import { CodeStep } from "@/components/sync/sign-in/code-step";
import { EmailStep } from "@/components/sync/sign-in/email-step";
import { FirstSyncStep } from "@/components/sync/sign-in/first-sync-step";
import type { ScreenProps } from "@/navigation/routes";
import { useResultSender } from "@/navigation/screen-results";
import { playHaptic } from "@/services/haptics";
import { useStores } from "@/store/stores-context";

type Step = "email" | "code" | "accountChange" | "firstSync";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStores();
  const sendResult = useResultSender<"SignIn">();
  const [step, setStep] = useState<Step>("email");
  const [email, setEmail] = useState(syncEngine.syncState.getValue().email ?? "");
  useHardwareBack(step === "code" ? () => setStep("email") : null);

  /** The owner may have closed the screen while a request was under way. */
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function runFirstSync(): Promise<void> {
    playHaptic("success");
    sendResult(true);
    setStep("firstSync");
    await syncEngine.sync();
    if (syncEngine.activity.getState().error === null) toast.success(t("sync.signIn.done"));
    else toast.info(t("sync.signIn.doneUnsynced"));
    closeScreen();
  }

  function continueAfterSignIn(): void {
    if (isAccountChangePending(syncEngine.syncState.getValue())) setStep("accountChange");
    else void runFirstSync();
  }

  function continueWithCode(recipient: string): void {
    setEmail(recipient);
    setStep("code");
  }

  switch (step) {
    case "email":
      return <EmailStep initialEmail={email} onCodeSent={continueWithCode} />;
    case "code":
      return (
        <CodeStep
          email={email}
          onSignedIn={continueAfterSignIn}
          onChangeEmail={() => setStep("email")}
        />
      );
    case "accountChange":
      return (
        <Screen title={t("sync.signIn.title")} exit="close">
          <AccountChangeCard onConfirmed={() => void runFirstSync()} onDeclined={closeScreen} />
        </Screen>
      );
    case "firstSync":
      return <FirstSyncStep onContinue={closeScreen} />;
  }
}
