import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CenteredPage } from "../../components/layout/centered-page";
import { Notice } from "../../components/ui/notice";
import { useSession } from "../../data/session-store";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const { status, workspace } = useSession();
  const [step, setStep] = useState({ email: workspace?.email ?? "", isCodeSent: false });
  return (
    <CenteredPage>
      <div className="space-y-5 p-5 sm:p-7">
        {status === "expired" && <Notice tone="warning">{t("signIn.expired")}</Notice>}
        {status === "accountDeleted" && <Notice tone="primary">{t("account.deleted")}</Notice>}
        {step.isCodeSent ? (
          <CodeForm
            email={step.email}
            onChangeEmail={() => setStep({ ...step, isCodeSent: false })}
          />
        ) : (
          <EmailForm
            initialEmail={step.email}
            onCodeSent={(email) => setStep({ email, isCodeSent: true })}
          />
        )}
      </div>
    </CenteredPage>
  );
}
