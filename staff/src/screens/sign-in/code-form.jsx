import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignIn } from "@/api/auth";
import { Button } from "@/components/button";
import { Field } from "@/components/field";
import { useCurrentTime } from "@/components/use-current-time";
import { useRegionFormats } from "@/components/use-region-formats";
import { getErrorMessage } from "@/i18n/error-messages";

const CODE_LENGTH = 6;

export function CodeForm({ phone, resendTime, isResending, onResend, onRestart }) {
  const { t } = useTranslation();
  const { formatPhone } = useRegionFormats();
  const signIn = useSignIn();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const resendSeconds = Math.ceil((resendTime - useCurrentTime(1000)) / 1000);

  function handleChange(text) {
    setCode(text.replace(/\D/g, "").slice(0, CODE_LENGTH));
    setErrorMessage(null);
  }

  function handleError(error) {
    if (error.code === "role_required") onRestart(error);
    else setErrorMessage(getErrorMessage(error));
  }

  function handleSubmit(event) {
    event.preventDefault();
    if (code.length < CODE_LENGTH) setErrorMessage(t("signIn.incompleteCode"));
    else signIn.mutate({ phone, code }, { onError: handleError });
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <Field
        className="code-input"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        label={t("signIn.code")}
        hint={t("signIn.codeSent", { phone: formatPhone(phone) })}
        error={errorMessage}
        value={code}
        onChange={handleChange}
      />
      <Button type="submit" variant="primary" isBusy={signIn.isPending}>
        {t("signIn.submit")}
      </Button>
      <div className="split-row">
        <Button variant="plain" onClick={onRestart}>
          {t("signIn.changeNumber")}
        </Button>
        <Button
          variant="plain"
          isBusy={isResending}
          isDisabled={resendSeconds > 0}
          onClick={onResend}
        >
          {resendSeconds > 0
            ? t("signIn.resendIn", { seconds: resendSeconds })
            : t("signIn.resend")}
        </Button>
      </div>
    </form>
  );
}
