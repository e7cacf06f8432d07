import { Redirect, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConfig } from "@/api/config";
import { ErrorBanner } from "@/components/error-banner";
import { CodeInput } from "@/components/form/code-input";
import { Introduction } from "@/components/introduction";
import { Screen } from "@/components/layout/screen";
import { StatusPill } from "@/components/status-pill";
import { getErrorMessage } from "@/i18n/error-messages";
import { formatCountdown } from "@/i18n/formats";
import { formatPhone } from "@/i18n/phone";

import { ResendControl } from "./resend-control";
import { useCooldown } from "./use-cooldown";

const CODE_LENGTH = 6;

/**
 * Follows PhoneEntryScreen, and passes the typed code to the `verifyCode` mutation. The `sendCode`
 * mutation sends another. Without the route parameter `phone`, it redirects to `phonePath`.
 */
export function CodeEntryScreen({ phonePath, ...formProps }) {
  const { phone, resendAfterSeconds } = useLocalSearchParams();
  if (!phone) return <Redirect href={phonePath} />;
  return (
    <CodeForm phone={phone} resendAfterSeconds={Number(resendAfterSeconds) || 0} {...formProps} />
  );
}

function CodeForm({ phone, resendAfterSeconds, sendCode, verifyCode, onVerified }) {
  const { t } = useTranslation("signIn");
  const { country } = useConfig().data;
  const [code, setCode] = useState("");
  const [lockSeconds, startLock] = useCooldown();
  const isLocked = lockSeconds > 0;
  const connectionError = verifyCode.error?.isTransient ? verifyCode.error : null;
  const refusalMessage =
    verifyCode.error && !connectionError ? getErrorMessage(verifyCode.error) : null;

  function submitCode(completeCode) {
    verifyCode.mutate(
      { phone, code: completeCode },
      { onSuccess: onVerified, onError: handleError }
    );
  }

  function handleError(error) {
    if (error.isTransient) return;
    setCode("");
    // The wrong code that starts the lock carries the delay too, not only the 429 after it.
    if (error.details.retryAfterSeconds) {
      startLock(error.details.retryAfterSeconds);
      verifyCode.reset();
    }
  }

  function handleChange(newCode) {
    if (verifyCode.isPending) return;
    verifyCode.reset();
    setCode(newCode);
  }

  return (
    <Screen hasBackButton>
      <Introduction
        icon={MessageSquareText}
        title={t("codeTitle")}
        message={t("codeSent", { phone: formatPhone(phone, country) })}
      />
      <CodeInput
        length={CODE_LENGTH}
        label={t("code")}
        value={code}
        onChange={handleChange}
        onComplete={submitCode}
        error={isLocked ? t("locked") : refusalMessage}
        hint={verifyCode.isPending && t("verifying")}
        editable={!isLocked}
        autoFocus
        isSmsCode
      />
      <ErrorBanner error={connectionError} onRetry={() => submitCode(code)} />
      {isLocked && (
        <StatusPill
          tone="warning"
          icon={Lock}
          label={t("unlockIn", { time: formatCountdown(lockSeconds) })}
          style={styles.lock}
        />
      )}
      <ResendControl
        phone={phone}
        sendCode={sendCode}
        initialSeconds={resendAfterSeconds}
        isHidden={isLocked}
        onSent={() => handleChange("")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lock: { alignSelf: "center" }
});
