import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@layerworth/core/sync/credentials";
import { isRequestError } from "@layerworth/core/sync/requests/request-error";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../components/forms/error-notice";
import { Button } from "../../components/ui/button";
import { TextField } from "../../components/ui/field";
import { Notice } from "../../components/ui/notice";
import { signIn } from "../../data/session-requests";
import { useCodeRequest } from "./use-code-request";

interface CodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const codeRequest = useCodeRequest();
  const verification = useMutation({ mutationFn: (typedCode: string) => signIn(email, typedCode) });
  const isCodeWrong = isRequestError(verification.error, "invalid");

  function verifyCode(typedCode: string): void {
    if (typedCode.length < SIGN_IN_CODE_LENGTH || verification.isPending) return;
    codeRequest.reset();
    verification.mutate(typedCode);
  }

  function changeCode(text: string): void {
    const typedCode = extractSignInCode(text);
    setCode(typedCode);
    if (typedCode !== code) verifyCode(typedCode);
  }

  function resendCode(): void {
    setCode("");
    verification.reset();
    codeRequest.mutate(email);
  }

  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        verifyCode(code);
      }}
      className="space-y-5"
    >
      <div className="space-y-1">
        <h2 className="text-lg font-semibold">{t("signIn.codeTitle")}</h2>
        <p className="wrap-anywhere text-muted">{t("signIn.codeDescription", { email })}</p>
      </div>
      <TextField
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t("signIn.code")}
        inputClassName="h-14 text-center indent-[0.4em] font-mono text-2xl! tracking-[0.4em]"
        value={code}
        error={isCodeWrong ? t("signIn.wrongCode") : undefined}
        onChange={({ target }) => changeCode(target.value)}
      />
      <ErrorNotice error={codeRequest.error ?? (isCodeWrong ? null : verification.error)} />
      {codeRequest.isSuccess && <Notice tone="primary">{t("signIn.codeResent")}</Notice>}
      <Button
        type="submit"
        variant="primary"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isPending={verification.isPending}
        className="h-11 w-full"
      >
        {t("signIn.title")}
      </Button>
      <div className="-mx-3.5 -my-2 flex flex-wrap justify-between">
        <Button variant="ghost" onClick={onChangeEmail}>
          {t("signIn.changeEmail")}
        </Button>
        <Button variant="ghost" isPending={codeRequest.isPending} onClick={resendCode}>
          {t("signIn.resendCode")}
        </Button>
      </div>
    </form>
  );
}
