import { isValidEmail, normalizeEmail } from "@layerworth/core/sync/credentials";
import { isRequestError } from "@layerworth/core/sync/requests/request-error";
import { type ReactNode, type SyntheticEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../components/forms/error-notice";
import { Button } from "../../components/ui/button";
import { TextField } from "../../components/ui/field";
import { useCodeRequest } from "./use-code-request";

interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const [text, setText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isRefused = isRequestError(codeRequest.error, "invalid");
  const isInvalid = isRefused || (isSubmitted && !isValidEmail(text));

  function submitEmail(event: SyntheticEvent): void {
    event.preventDefault();
    setIsSubmitted(true);
    const email = normalizeEmail(text);
    if (isValidEmail(email)) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <form noValidate onSubmit={submitEmail} className="space-y-5">
      <div className="space-y-1">
        <h2 className="text-lg font-semibold">{t("signIn.title")}</h2>
        <p className="text-muted">{t("signIn.description")}</p>
      </div>
      <TextField
        autoFocus
        type="email"
        autoComplete="email"
        label={t("signIn.email")}
        inputClassName="h-11"
        value={text}
        error={isInvalid ? t("signIn.invalidEmail") : undefined}
        onChange={({ target }) => {
          setText(target.value);
          if (codeRequest.isError) codeRequest.reset();
        }}
      />
      {!isRefused && <ErrorNotice error={codeRequest.error} />}
      <Button
        type="submit"
        variant="primary"
        isPending={codeRequest.isPending}
        className="h-11 w-full"
      >
        {t("signIn.sendCode")}
      </Button>
    </form>
  );
}
