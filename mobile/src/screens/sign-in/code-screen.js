import { Redirect, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useVerifyCode } from "@/api/auth";
import { useConfig } from "@/api/config";
import { AppText } from "@/components/app-text";
import { CodeInput } from "@/components/code-input";
import { ErrorBanner } from "@/components/error-banner";
import { IconCircle } from "@/components/icon-circle";
import { Screen } from "@/components/screen";
import { StatusPill } from "@/components/status-pill";
import { spacing } from "@/design/tokens";
import { getErrorMessage } from "@/i18n/error-messages";
import { formatCountdown } from "@/i18n/formats";
import { formatPhone } from "@/i18n/phone";

import { ResendControl } from "./resend-control";
import { useCooldown } from "./use-cooldown";

const CODE_LENGTH = 6;

export function CodeScreen() {
  const { phone, resendAfterSeconds } = useLocalSearchParams();
  if (!phone) return <Redirect href="/sign-in" />;
  return <CodeForm phone={phone} resendAfterSeconds={Number(resendAfterSeconds) || 0} />;
}

function CodeForm({ phone, resendAfterSeconds }) {
  const { t } = useTranslation("signIn");
  const { country } = useConfig().data;
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState("");
  const [lockSeconds, startLock] = useCooldown();
  const isLocked = lockSeconds > 0;
  const connectionError = verifyCode.error?.isTransient ? verifyCode.error : null;
  const refusalMessage =
    verifyCode.error && !connectionError ? getErrorMessage(verifyCode.error) : null;

  function submitCode(completeCode) {
    verifyCode.mutate({ phone, code: completeCode }, { onError: handleError });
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
      <View style={styles.introduction}>
        <IconCircle icon={MessageSquareText} size={56} />
        <AppText accessibilityRole="header" variant="title">
          {t("codeTitle")}
        </AppText>
        <AppText tone="muted">{t("codeSent", { phone: formatPhone(phone, country) })}</AppText>
      </View>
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
        initialSeconds={resendAfterSeconds}
        isHidden={isLocked}
        onSent={() => handleChange("")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginVertical: spacing.xs },
  lock: { alignSelf: "center" }
});
