import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSendCode } from "@/api/auth";
import { Brand } from "@/components/brand";
import { ErrorNotice } from "@/components/notice";
import { useAuthStore } from "@/state/auth-store";

import { CodeForm } from "./code-form";
import { PhoneForm } from "./phone-form";

export function SignInScreen() {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const sessionErrorCode = useAuthStore((state) => state.errorCode);
  const [accessError, setAccessError] = useState(sessionErrorCode && { code: sessionErrorCode });
  const [delivery, setDelivery] = useState(null);

  function requestCode(phone) {
    setAccessError(null);
    sendCode.mutate(phone, {
      onSuccess: ({ resendAfterSeconds }) =>
        setDelivery({ phone, resendTime: Date.now() + resendAfterSeconds * 1000 })
    });
  }

  function restartSignIn(error) {
    sendCode.reset();
    setAccessError(error);
    setDelivery(null);
  }

  return (
    <main className="sign-in">
      <title>{`${t("signIn.title")} · Trato`}</title>
      <div className="card stack">
        <Brand />
        <h1>{t(delivery ? "signIn.codeTitle" : "signIn.title")}</h1>
        <ErrorNotice error={sendCode.error ?? accessError} />
        {delivery ? (
          <CodeForm
            key={delivery.resendTime}
            {...delivery}
            isResending={sendCode.isPending}
            onResend={() => requestCode(delivery.phone)}
            onRestart={restartSignIn}
          />
        ) : (
          <PhoneForm isSending={sendCode.isPending} onSubmit={requestCode} />
        )}
      </div>
    </main>
  );
}
